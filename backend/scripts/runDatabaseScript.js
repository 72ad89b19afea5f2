import dotenv from 'dotenv';
import { connectDatabase } from '../src/database/connectDatabase.js';
import { createLogger } from '../src/services/createLogger.js';

/**
 * Runs `script({db, databaseUrl})` on the database of `DATABASE_URL`, from the environment or .env.
 * A failure is printed without a stack trace and sets the exit code to 1.
 */
export async function runDatabaseScript(script) {
  try {
    dotenv.config({ quiet: true });
    const databaseUrl = process.env.DATABASE_URL;
    if (!databaseUrl) throw new Error("DATABASE_URL: required; it names the server's database");
    const { db, close } = connectDatabase({ databaseUrl }, createLogger({ logLevel: 'warn' }));
    await script({ db, databaseUrl }).finally(close);
  } catch (error) {
    console.error(error.message || error.code);
    if (error.cause) console.error(error.cause.message);
    process.exitCode = 1;
  }
}
