import { foldText, removeAccents } from './foldText.js';

const LATIN_LETTERS = 'a-z\\u00c0-\\u024f\\u1e00-\\u1eff';
const LATIN_LETTER_PATTERN = new RegExp(`[${LATIN_LETTERS}]`);

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/**
 * Compiles an avoid term into a predicate on `{displayedNames, relatedNames}`, two arrays of
 * strings folded with `foldText`. Displayed names match by substring. Related names (other
 * languages, aliases, ingredients) match a Latin-script term as a whole word and any other term by
 * substring. A term without accents also matches accented names.
 */
export function createAvoidTermMatcher(termText) {
  const term = foldText(termText);
  if (term === '') return () => false;

  const isLatin = LATIN_LETTER_PATTERN.test(term);
  const prepareName = isLatin && removeAccents(term) === term ? removeAccents : (name) => name;
  const wordPattern = new RegExp(
    `(^|[^${LATIN_LETTERS}])${escapePattern(term)}($|[^${LATIN_LETTERS}])`,
  );
  const hasSubstring = (name) => prepareName(name).includes(term);
  const hasWord = (name) => wordPattern.test(prepareName(name));

  return ({ displayedNames, relatedNames }) =>
    displayedNames.some(hasSubstring) || relatedNames.some(isLatin ? hasWord : hasSubstring);
}
