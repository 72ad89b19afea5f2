// A restored backup holds sessions and links that users have ended since, and revisions behind the
// cursors of their phones. After signing in again a phone pushes all its records and pulls from 0.
import { ne } from 'drizzle-orm';
import { sessions, signInCodes } from '../src/database/schema/accounts.js';
import { links } from '../src/database/schema/links.js';
import { runDatabaseScript } from './runDatabaseScript.js';

await runDatabaseScript(async ({ db }) => {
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
});
