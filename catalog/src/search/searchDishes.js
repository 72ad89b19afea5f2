import { groupBy } from '@tsugimeshi/core';
import { getDish } from '../dishes.js';
import { listDisplayedNames, listReferencedDishIds } from '../localize.js';
import { memoize } from '../memoize.js';
import { getCatalogDocuments } from './catalogDocuments.js';
import { createDocuments } from './documents.js';
import { getMatchCost } from './matchCost.js';
import { tokenizeQuery } from './tokens.js';
import { listTypoCandidates } from './typos.js';

const DEFAULT_RESULT_LIMIT = 50;

/** Ranks a prefix in the app's language before an exact name in another: "ca" → cake, then cá. */
const OTHER_LANGUAGE_COST = 30;

/**
 * Returns the keys of the `documents` that match, best first. A typo is assumed only if none does
 * and `isKnownQuery()` is false.
 */
function rankDocumentKeys(documents, tokens, language, isKnownQuery = () => false) {
  const costsByKey = new Map();
  const addMatch = (document, matchTokens) => {
    const matchCost = getMatchCost(document, matchTokens);
    if (matchCost === Infinity) return;
    const cost = matchCost + (document.language === language ? 0 : OTHER_LANGUAGE_COST);
    costsByKey.set(document.key, Math.min(cost, costsByKey.get(document.key) ?? Infinity));
  };
  documents.forEach((document) => addMatch(document, tokens));
  if (costsByKey.size === 0 && !isKnownQuery()) {
    listTypoCandidates(documents, tokens).forEach((candidate) =>
      addMatch(candidate.document, candidate.tokens),
    );
  }
  return [...costsByKey.keys()].sort(
    (first, second) => costsByKey.get(first) - costsByKey.get(second),
  );
}

/**
 * Returns at most `limit` standard dishes and foods that match `query`, best first, named in
 * `language`. The query can be in any supported language. A blank query returns [].
 */
export function searchDishes(query, language, { limit = DEFAULT_RESULT_LIMIT } = {}) {
  const tokens = tokenizeQuery(query);
  if (tokens.length === 0) return [];
  return rankDocumentKeys(getCatalogDocuments(), tokens, language)
    .slice(0, limit)
    .map((id) => getDish(id, language));
}

const getDocumentsByDishId = memoize(() => groupBy(getCatalogDocuments(), ({ key }) => key));
const getOwnDocumentCache = memoize(() => new WeakMap());

function getOwnDishDocuments(dish, language) {
  const cache = getOwnDocumentCache(language);
  if (!cache.has(dish)) {
    const catalogDocuments = listReferencedDishIds(dish).flatMap(
      (id) => getDocumentsByDishId().get(id) ?? [],
    );
    cache.set(dish, [
      ...createDocuments([{ key: dish, texts: listDisplayedNames(dish, language) }], language),
      // With no language these rank after the names that the user sees.
      ...catalogDocuments.map((document) => ({ ...document, key: dish, language: null })),
    ]);
  }
  return cache.get(dish);
}

/**
 * Returns those of the user's `dishes` (`{name, id?, items?}`) that match `query`, best first; ties
 * keep their order. A dish is also found by its items and their catalog names and aliases. A blank
 * query returns `dishes`.
 */
export function searchOwnDishes(dishes, query, language) {
  if (query.trim() === '') return dishes;
  const tokens = tokenizeQuery(query);
  if (tokens.length === 0) return [];
  return rankDocumentKeys(
    dishes.flatMap((dish) => getOwnDishDocuments(dish, language)),
    tokens,
    language,
    // "rice" is no typo of "ice", also when none of the user's dishes has rice.
    () => getCatalogDocuments().some((document) => getMatchCost(document, tokens) < Infinity),
  );
}

/** Builds the search documents now, so that the first keystroke does not have to. Optional. */
export function prepareSearch() {
  getCatalogDocuments();
}
