import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, sep } from 'node:path';
import { parse as parseCsv } from 'csv-parse/sync';
import { parseDocument } from 'yaml';
import { FOOD_TABLE_PATH, PICTURE_DIRECTORY, SOURCE_DIRECTORY } from './paths.js';
import { SourceError } from './problems.js';

/**
 * Returns `{id, file, fields}` for each top-level key of `yamlText`. The key `defaults` holds
 * fields for every entry of the file.
 * @throws {SourceError} On a YAML syntax error or a repeated key.
 */
export function parseSourceFile(file, yamlText) {
  const document = parseDocument(yamlText);
  if (document.errors.length > 0) throw new SourceError(`${file}: ${document.errors[0].message}`);
  const { defaults, ...entries } = document.toJS() ?? {};
  return Object.entries(entries).map(([id, fields]) => ({
    id,
    file,
    fields: { ...defaults, ...fields },
  }));
}

/** Returns the entries of every YAML file under sources/`directory`, in path order. */
export const loadEntries = (directory) =>
  readdirSync(join(SOURCE_DIRECTORY, directory), { recursive: true })
    .filter((path) => path.endsWith('.yaml'))
    .map((path) => [directory, ...path.split(sep)].join('/'))
    .sort()
    .flatMap((file) => parseSourceFile(file, readFileSync(join(SOURCE_DIRECTORY, file), 'utf8')));

/** Returns the entries of dishes, single foods and rough estimates, with their `kind`. */
export function loadDishEntries() {
  const loadKind = (directory, kind, getCuisine = () => 'common') =>
    loadEntries(directory).map((entry) => ({
      ...entry,
      kind,
      fields: { cuisine: getCuisine(entry), ...entry.fields },
    }));
  return [
    ...loadKind('dishes', 'dish', ({ file }) => file.split('/')[1]),
    ...loadKind('foods', 'food'),
    ...loadKind('rough-estimates', 'roughEstimate'),
  ];
}

/** Returns the rows of the CSV file at `path` as objects keyed by its header. */
export const loadCsv = (path) =>
  parseCsv(readFileSync(path), { columns: true, bom: true, comment: '#', comment_no_infix: true });

/** Returns the ids of the rendered pictures, sorted. */
export const listRenderedPictureIds = () =>
  readdirSync(PICTURE_DIRECTORY)
    .filter((name) => name.endsWith('.webp'))
    .map((name) => basename(name, '.webp'))
    .sort();

/** Reads everything that `compileCatalog` needs. */
export const loadSources = () => ({
  foodTable: loadCsv(FOOD_TABLE_PATH),
  ingredients: loadEntries('ingredients'),
  servingUnits: loadEntries('serving-units'),
  dishes: loadDishEntries(),
  exercises: loadEntries('exercises'),
  pictureIds: listRenderedPictureIds(),
});
