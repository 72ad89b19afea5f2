import { findSoleIngredientId, getCuisineForLanguage, getDish } from '@tsugimeshi/catalog';
import { refineTokens } from '../sentence/refineTokens.js';
import { tokenize } from '../sentence/tokenize.js';
import { joinKeys } from '../text/atoms.js';
import { countEdits, listFeatures } from '../text/similarity.js';
import { findNearestTerms } from './findNearestTerms.js';
import { getTermCost } from './foodIndex.js';

const MAX_SIMILAR_TERM_COUNT = 150;
const MIN_CLOSE_SIMILARITY = 0.3;
const FOREIGN_CUISINE_PENALTY = 0.05;
const MIN_TYPO_LENGTHS = { hangul: 7, katakana: 5, hiragana: 5 };

/** Returns `{term, similarity}` for the terms nearest to `query`, by Dice coefficient, best first. */
function rankSimilarTerms(query, foodIndex, { language }) {
  const features = listFeatures(query);
  const sharedCounts = new Map();
  for (const feature of features) {
    for (const term of foodIndex.listTermsWithFeature(feature)) {
      sharedCounts.set(term, (sharedCounts.get(term) ?? 0) + 1);
    }
  }
  const familiarCuisines = [undefined, 'common', getCuisineForLanguage(language)];
  return Array.from(sharedCounts, ([term, sharedCount]) => ({
    term,
    similarity:
      (2 * sharedCount) / (features.length + term.featureCount) -
      getTermCost(term, language) -
      (familiarCuisines.includes(term.cuisine) ? 0 : FOREIGN_CUISINE_PENALTY),
  }))
    .filter(({ similarity }) => similarity > 0)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_SIMILAR_TERM_COUNT);
}

/** Spells Hangul as letters, with each tense consonant as the plain one that precedes it in Unicode. */
const toPlainJamo = (key) =>
  key
    .normalize('NFD')
    .replace(/[\u1101\u1104\u1108\u110a\u110d\u11a9]/g, (jamo) =>
      String.fromCharCode(jamo.charCodeAt(0) - 1),
    );

/** Removes voicing marks, long vowels and small kana, which is where spellings of a word differ. */
const toPlainKana = (key) => key.normalize('NFD').replace(/[\u3099\u309aーっぁぃぅぇぉ]/g, '');

/** Latin words are corrected one by one in the tokenizer; this covers kana and Hangul. */
function isTypoOf(query, term) {
  const { script } = query.atoms.at(-1);
  if (!(script in MIN_TYPO_LENGTHS)) return false;
  const keys = [query.key, term.key].map(script === 'hangul' ? toPlainJamo : toPlainKana);
  const [typedKanji, kanji] = keys.map((key) => key.replace(/\P{sc=Han}/gu, ''));
  const maxEditCount = keys.some((key) => key.length >= MIN_TYPO_LENGTHS[script]) ? 1 : 0;
  return keys[0].length >= 3 && typedKanji === kanji && countEdits(...keys) <= maxEditCount;
}

/** Returns the catalog food that is just the ingredient `term`, which has a real serving; or `term`. */
function preferServedFood(term, similarTerms) {
  if (term.kind !== 'ingredient') return term;
  if (getDish(term.id, 'en')?.kind === 'food') return { ...term, kind: 'dish' };
  const isSameFood = ({ id, key }) =>
    key.includes(term.key) &&
    /^(cooked|plain|boiled|steamed)-/.test(id) &&
    findSoleIngredientId(id) === term.id;
  return similarTerms.find(isSameFood) ?? term;
}

/**
 * Looks up the food `name` among the user's dishes and the catalog.
 * @returns {{key: string, terms: object[], isExact: boolean, readings: object[],
 *   similarTerms: object[], closeTerms: object[]}}
 *   `terms` is empty if nothing fits, and has several entries for toppings on a base. `isExact` is
 *   false if they are only the same kind of food. `readings` are all the terms spelled like `name`.
 */
export function matchFood(name, foodIndex) {
  const reading = tokenize(name, foodIndex);
  const { grammar, tokens } = reading;
  const atoms = tokens.flatMap((token) => token.atoms).filter(({ script }) => script);
  const query = { key: joinKeys(atoms), atoms };
  const candidates = rankSimilarTerms(query, foodIndex, grammar);
  const similarTerms = candidates.map(({ term }) => term);

  const spelledTerms = tokens.length === 1 && (tokens[0].terms ?? tokens[0].foodReading?.terms);
  const canBeTypo = tokens.some(({ type }) => type !== 'food');
  const readings =
    spelledTerms || similarTerms.filter((term) => canBeTypo && isTypoOf(query, term));
  const isExact = readings.length > 0 && !readings[0].isNearest;
  const terms =
    readings.length > 0
      ? [preferServedFood(readings[0], similarTerms)]
      : findNearestTerms(query, refineTokens(reading), candidates, { foodIndex, grammar });
  const closeTerms = similarTerms.filter(
    (_, index) => candidates[index].similarity >= MIN_CLOSE_SIMILARITY,
  );
  return { key: query.key, terms, isExact, readings, similarTerms, closeTerms };
}
