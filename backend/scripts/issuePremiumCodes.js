// Prints new single-use premium codes, one a line. Only their hashes are stored.
import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { connectDatabase } from '../src/database/connectDatabase.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createEntitlementRepository } from '../src/repositories/entitlementRepository.js';
import { generateReadableCode } from '../src/secrets.js';
import { createLogger } from '../src/services/createLogger.js';

const CODE_LENGTH = 16;

function parseInteger(name, text, max) {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= max) return Number(text);
  throw new Error(`--${name}: expected an integer from 1 to ${max}`);
}

async function issueCodes() {
  const { values } = parseArgs({
    options: { count: { type: 'string', default: '1' }, days: { type: 'string', default: '30' } },
  });
  const codeCount = parseInteger('count', values.count, 10_000);
  const durationDays = parseInteger('days', values.days, 3660);
  dotenv.config({ quiet: true });
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error("DATABASE_URL: required; it names the server's database");

  await migrateDatabase(databaseUrl);
  const { db, pool } = connectDatabase({ databaseUrl }, createLogger({ logLevel: 'warn' }));
  try {
    const codes = Array.from({ length: codeCount }, () => generateReadableCode(CODE_LENGTH));
    await createEntitlementRepository(db).insertCodes({ codes, durationDays, now: new Date() });
    for (const code of codes) console.log(code.match(/.{4}/g).join('-'));
  } finally {
    await pool.end();
  }
}

try {
  await issueCodes();
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
