import { getSpellingCost } from '../text/atoms.js';

const MAX_LEXICON_ATOM_COUNT = 8;

/**
 * Returns `{entry, endIndex, cost}` for each entry that the atoms of `source` spell from
 * `startIndex`. `listEntries(key)` returns the entries with that key, or undefined.
 */
export function matchEntries(source, startIndex, listEntries, maxAtomCount) {
  const { atoms, hasAccents } = source;
  const matches = [];
  const lastIndex = Math.min(atoms.length, startIndex + maxAtomCount);
  let key = '';
  for (let endIndex = startIndex + 1; endIndex <= lastIndex; endIndex += 1) {
    key += atoms[endIndex - 1].key;
    for (const entry of listEntries(key) ?? []) {
      const cost = getSpellingCost(atoms.slice(startIndex, endIndex), entry.atoms, hasAccents);
      if (cost < Infinity) matches.push({ entry, endIndex, cost });
    }
  }
  return matches;
}

/** Like `matchEntries` for a Map of a grammar. The particle と never matches the katakana ト. */
export const matchLexicon = (source, startIndex, entriesByKey) =>
  matchEntries(source, startIndex, (key) => entriesByKey.get(key), MAX_LEXICON_ATOM_COUNT).filter(
    ({ entry, cost }) => cost < 1 && entry.atoms[0].script === source.atoms[startIndex].script,
  );
