import { executeOnServer, getDatabaseUrl } from '../../dev/server/postgres.js';

/** Global setup of a test runner: ends the run with the setup hint if PostgreSQL is unusable. */
export default async function checkPostgres() {
  try {
    await executeOnServer(getDatabaseUrl(), 'select 1');
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
