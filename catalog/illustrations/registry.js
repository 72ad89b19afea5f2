import { readdirSync } from 'node:fs';
import { registerRamps } from './palette.js';

async function importDirectory(directory) {
  const directoryUrl = new URL(`${directory}/`, import.meta.url);
  const fileNames = readdirSync(directoryUrl)
    .filter((name) => /^\w+\.js$/.test(name))
    .sort();
  return Promise.all(fileNames.map(async (name) => ({ file: `${directory}/${name}`, exports: await import(new URL(name, directoryUrl).href) })));
}

/**
 * Returns a Map of the functions in `modules` whose name starts with `prefix`: with `draw`, `drawFriedEgg` has the key `friedEgg`.
 * @throws {Error} If two modules export the same name.
 */
export function collectFunctions(modules, prefix) {
  const functions = new Map();
  for (const { file, exports } of modules) {
    for (const exportName of Object.keys(exports).filter((name) => name.startsWith(prefix))) {
      const name = exportName.slice(prefix.length).replace(/^./, (initial) => initial.toLowerCase());
      if (functions.has(name)) throw new Error(`Duplicate export ${exportName} in ${modules.find((other) => exportName in other.exports).file} and ${file}`);
      functions.set(name, exports[exportName]);
    }
  }
  return functions;
}

const partModules = await importDirectory('parts');
partModules.forEach(({ file, exports }) => registerRamps(exports.RAMPS ?? {}, file));

export const PARTS = collectFunctions(partModules, 'draw');
export const TEMPLATES = collectFunctions(await importDirectory('templates'), 'arrange');
