// A restored backup holds sessions and links that users have ended since, and revisions behind the
// cursors of their phones. After signing in again a phone pushes all its records and pulls from 0.
import dotenv from 'dotenv';
import { ne } from 'drizzle-orm';
import { connectDatabase } from '../src/database/connectDatabase.js';
import { sessions, signInCodes } from '../src/database/schema/accounts.js';
import { links } from '../src/database/schema/links.js';
import { createLogger } from '../src/services/createLogger.js';

dotenv.config({ quiet: true });
const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  console.error('DATABASE_URL: required; it names the restored database');
  process.exit(1);
}

const { db, pool } = connectDatabase({ databaseUrl }, createLogger({ logLevel: 'warn' }));
try {
  const { sessionCount, linkCount } = await db.transaction(async (transaction) => {
    await transaction.delete(signInCodes);
    const { rowCount: sessionCount } = await transaction.delete(sessions);
    const { rowCount: linkCount } = await transaction
      .update(links)
      .set({ state: 'revoked', label: null })
      .where(ne(links.state, 'revoked'));
    return { sessionCount, linkCount };
  });
  console.log(`Revoked sessions: ${sessionCount}. Revoked links and link codes: ${linkCount}.`);
} finally {
  await pool.end();
}
