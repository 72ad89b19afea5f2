import { LANGUAGES } from '@tsugimeshi/core';
import sections from '../generated/catalog.json' with { type: 'json' };
import { memoize } from './memoize.js';

/** Returns the section `name` of the built catalog. Each is a JSON string, parsed on first use. */
export const getSection = memoize((name) => JSON.parse(sections[name]));

/** Returns the section `name` in `language`, or in English if that language is unsupported. */
export const getLocalizedSection = (name, language) =>
  getSection(`${name}.${LANGUAGES.includes(language) ? language : 'en'}`);

/**
 * Returns accessors for the sections of `tableName`, which are parallel arrays.
 * @param {(row: Array, name: string, language: string) => object} decodeRow
 */
export function createTable(tableName, decodeRow) {
  const getRowIndexes = memoize(
    () => new Map(getSection(tableName).map(([id], rowIndex) => [id, rowIndex])),
  );
  const getRecordCache = memoize(() => new Map());
  const getRowIndex = (id) => getRowIndexes().get(id);

  function getRecord(id, language) {
    const rowIndex = getRowIndex(id);
    if (rowIndex === undefined) return undefined;
    const cache = getRecordCache(language);
    if (!cache.has(id)) {
      const name = getLocalizedSection(`${tableName}.names`, language)[rowIndex];
      cache.set(id, decodeRow(getSection(tableName)[rowIndex], name, language));
    }
    return cache.get(id);
  }

  function listTerms(id) {
    const rowIndex = getRowIndex(id);
    if (rowIndex === undefined) return [];
    return LANGUAGES.flatMap((language) => {
      const name = getLocalizedSection(`${tableName}.names`, language)[rowIndex];
      const aliases = getLocalizedSection(`${tableName}.aliases`, language)[rowIndex];
      return [name, ...aliases].map((text, index) => ({ text, language, isAlias: index > 0 }));
    });
  }

  const listRecords = memoize((language) =>
    getSection(tableName).map(([id]) => getRecord(id, language)),
  );

  return { getRowIndex, getRecord, listRecords, listTerms };
}
