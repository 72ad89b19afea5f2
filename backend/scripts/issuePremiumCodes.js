// Prints new single-use premium codes, one a line. Only their hashes are stored.
import { parseArgs } from 'node:util';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createEntitlementRepository } from '../src/repositories/entitlementRepository.js';
import { generateReadableCode } from '../src/secrets.js';
import { runDatabaseScript } from './runDatabaseScript.js';

const CODE_LENGTH = 16;

function parseIntegerOption(name, text, max) {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= max) return Number(text);
  throw new Error(`--${name}: expected an integer from 1 to ${max}`);
}

await runDatabaseScript(async ({ db, databaseUrl }) => {
  const { values } = parseArgs({
    options: { count: { type: 'string', default: '1' }, days: { type: 'string', default: '30' } },
  });
  const codeCount = parseIntegerOption('count', values.count, 10_000);
  const durationDays = parseIntegerOption('days', values.days, 3660);

  await migrateDatabase(databaseUrl);
  const codes = Array.from({ length: codeCount }, () => generateReadableCode(CODE_LENGTH));
  await createEntitlementRepository(db).insertCodes({ codes, durationDays, now: new Date() });
  for (const code of codes) console.log(code.match(/.{4}/g).join('-'));
});
