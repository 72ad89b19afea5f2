import { resolve } from 'node:path';
import { SourceError } from '../compiler/problems.js';

/** Runs `command`. A fault in the sources is printed without a stack trace and exits with 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** Resolves a command-line `path` against the directory in which npm was called. */
export const resolveArgumentPath = (path) => resolve(process.env.INIT_CWD ?? '.', path);

/** Returns the `entries` whose id equals one of `selectors`, or whose file path contains one that has a "/" or ".". */
export const selectEntries = (entries, selectors) =>
  entries.filter(({ id, file }) =>
    selectors.some((selector) =>
      /[/.]/.test(selector) ? `catalog/sources/${file}`.includes(selector) : id === selector,
    ),
  );
