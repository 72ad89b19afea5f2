import { LANGUAGES } from '@tsugimeshi/core';
import { DISH_KINDS } from '../constants.js';
import { memoize } from '../memoize.js';
import { getLocalizedSection, getSection } from '../tables.js';
import { createDocuments } from './documents.js';

function listEntries(language) {
  const names = getLocalizedSection('dishes.names', language);
  const aliases = getLocalizedSection('dishes.aliases', language);
  return getSection('dishes')
    .map(([id, kindIndex], index) => ({
      key: id,
      kind: DISH_KINDS[kindIndex],
      texts: [names[index]].concat(aliases[index]),
    }))
    .filter(({ kind }) => kind !== 'roughEstimate');
}

/** Returns the search documents of every dish and food in every language, keyed by dish id. */
export const getCatalogDocuments = memoize(() =>
  LANGUAGES.flatMap((language) => createDocuments(listEntries(language), language)),
);
