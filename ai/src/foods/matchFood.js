import { refineTokens } from '../sentence/refineTokens.js';
import { tokenize } from '../sentence/tokenize.js';
import { findIngredientTerm, hasHead, isHeadWord, isNounToken } from '../sentence/tokens.js';
import { joinKeys } from '../text/atoms.js';
import { countEdits, listFeatures } from '../text/similarity.js';
import { getTermCost } from './foodIndex.js';

const MAX_SIMILAR_TERM_COUNT = 150;
const MIN_SIMILARITY = 0.72;
// A variant replaces the plain dish only if it shares more of the name than the head noun.
const MIN_VARIANT_GAIN = 0.08;
const MIN_TYPO_LENGTHS = { hangul: 6, katakana: 4, hiragana: 4 };

/** Returns `{term, similarity}` for the terms nearest to `query`, by Dice coefficient, best first. */
function rankSimilarTerms(query, foodIndex, grammar) {
  const features = listFeatures(query);
  const sharedCounts = new Map();
  for (const term of features.flatMap(foodIndex.listTermsWithFeature)) {
    sharedCounts.set(term, (sharedCounts.get(term) ?? 0) + 1);
  }
  return Array.from(sharedCounts, ([term, sharedCount]) => ({
    term,
    similarity:
      (2 * sharedCount) / (features.length + term.featureCount) -
      getTermCost(term, grammar.language),
  }))
    .filter(({ similarity }) => similarity > 0)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_SIMILAR_TERM_COUNT);
}

/** Latin words are corrected one by one in the tokenizer; this covers kana and Hangul. */
function isTypoOf(query, term) {
  const { script } = query.atoms.at(-1);
  const form = script === 'hangul' ? 'NFD' : 'NFC';
  const [typedKey, key] = [query.key, term.key].map((text) => text.normalize(form));
  const minLength = MIN_TYPO_LENGTHS[script] ?? Infinity;
  const haveSameKanji =
    query.key.replace(/\P{sc=Han}/gu, '') === term.key.replace(/\P{sc=Han}/gu, '');
  return (
    Math.max(typedKey.length, key.length) >= minLength &&
    haveSameKanji &&
    countEdits(typedKey, key) === 1
  );
}

/** Returns the tokens that name the food, head noun first, without "with …" and the like. */
function listNounTokens(tokens, grammar) {
  const firstNounIndex = tokens.findIndex(isNounToken);
  const endIndex = tokens.findIndex(
    ({ type, atoms }, index) =>
      index > firstNounIndex &&
      !grammar.isVerbFinal &&
      ['conjunction', 'placeNext', 'separator'].includes(type) &&
      atoms[0].key !== 'and',
  );
  const nouns = tokens.slice(0, endIndex < 0 ? undefined : endIndex).filter(isNounToken);
  return grammar.isHeadInitial ? nouns : nouns.reverse();
}

/** Returns the terms of the same kind of food as a name that the index lacks; [] if there is none. */
function findNearestTerms(query, nouns, similarTerms, { foodIndex, grammar }) {
  const dishTerms = similarTerms.filter(({ term }) => term.kind !== 'ingredient');
  const head = nouns.find(({ type }) => type === 'food' || type === 'head');
  const [closest] = dishTerms;
  const isSet = ({ term }) => foodIndex.getFood(term).items?.length > 1;
  const longerName = dishTerms.find((candidate) =>
    hasHead(candidate.term.atoms, query.atoms, grammar),
  );
  if (longerName && (head || query.key.length > 1)) return [longerName.term];
  const sharesHead = !head || closest?.term.key.includes(joinKeys(head.atoms));
  if (
    closest?.similarity >= MIN_SIMILARITY &&
    sharesHead &&
    !isSet(closest) &&
    closest.term.key.length >= query.key.length - 1
  )
    return [closest.term];
  if (!head) return [];

  const headTerm = head.terms?.[0];
  const toppings = nouns.filter((token) => token !== head && token.type === 'food');
  // Plain rice or bread would leave out the energy of what is on it.
  if (
    headTerm &&
    foodIndex.getFood(headTerm).isStaple &&
    toppings.length > 0 &&
    !isHeadWord(head, grammar)
  ) {
    return [...toppings.map(({ terms }) => terms[0]), headTerm];
  }
  // "Apple strudel" is no kind of apple.
  const hasUnknownHead = nouns.slice(0, nouns.indexOf(head)).some(({ type }) => type === 'unknown');
  if (hasUnknownHead && (!headTerm || findIngredientTerm(head))) return [];

  const variants = dishTerms.filter(({ term }) => hasHead(term.atoms, head.atoms, grammar));
  if (!headTerm || foodIndex.getFood(headTerm).kcal === null) {
    const term =
      variants[0]?.term ?? toppings.find((token) => !findIngredientTerm(token))?.terms[0];
    return term ? [term] : [];
  }
  const plainSimilarity = similarTerms.find(({ term }) => term === headTerm)?.similarity ?? 0;
  const variant = variants.find(
    ({ term, similarity }) =>
      similarity >= plainSimilarity + MIN_VARIANT_GAIN &&
      nouns.some((token) => token !== head && term.key.includes(joinKeys(token.atoms))),
  );
  return [variant?.term ?? headTerm];
}

/**
 * Looks up the food `name` among the user's dishes and the catalog.
 * @returns {{key: string, terms: object[], isExact: boolean, readings: object[], similarTerms: object[]}} `terms`
 *   is empty if nothing fits, and has several entries for toppings on a staple. `isExact` is false
 *   if they are only the same kind of food. `readings` are all the terms spelled like `name`.
 */
export function matchFood(name, foodIndex) {
  const reading = tokenize(name, foodIndex);
  const { grammar } = reading;
  const atoms = reading.tokens.flatMap((token) => token.atoms).filter(({ script }) => script);
  if (atoms.length === 0)
    return { key: '', terms: [], isExact: false, readings: [], similarTerms: [] };
  const query = { key: joinKeys(atoms), atoms };
  const rankedTerms = rankSimilarTerms(query, foodIndex, grammar);
  const similarTerms = rankedTerms.map(({ term }) => term);

  const [token] = reading.tokens;
  const spelledTerms = reading.tokens.length === 1 && (token.terms ?? token.foodReading?.terms);
  const hasUnknown = reading.tokens.some(({ type }) => type !== 'food');
  const readings =
    spelledTerms || similarTerms.filter((term) => hasUnknown && isTypoOf(query, term));
  if (readings.length > 0)
    return { key: query.key, terms: [readings[0]], isExact: true, readings, similarTerms };

  const nouns = listNounTokens(refineTokens(reading), grammar);
  const terms = findNearestTerms(query, nouns, rankedTerms, { foodIndex, grammar });
  return { key: query.key, terms, isExact: false, readings, similarTerms };
}
