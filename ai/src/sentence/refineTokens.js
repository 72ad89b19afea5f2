// Corrections that depend on a token's neighbours, which the search in tokenize.js does not see.
import { areJoined, isHeadWord, isNounToken, sliceText } from './tokens.js';

const SIZE_TYPES = ['small', 'large'];
const PARTICLE_TYPES = ['conjunction', 'link', 'verb', 'filler', 'venue'];
const MIN_HIRAGANA_NAME_LENGTH = 3;

const isScript = ({ atoms }, script) => atoms.every((atom) => atom.script === script);

/** A one-character grammar word between unknown characters of its script belongs to their word. */
function isInsideUnknownWord(token, previous, next) {
  const { script } = token.atoms[0];
  const isUnknownNeighbor = (other) => other?.type === 'unknown' && isScript(other, script);
  if (token.atoms.length > 1 || !PARTICLE_TYPES.includes(token.type)) return false;
  if (script !== 'hangul' || !areJoined(token, next)) return false;
  return isUnknownNeighbor(next) || (!areJoined(previous, token) && isNounToken(next));
}

function mergeUnknownTokens(tokens) {
  const mergedTokens = [];
  tokens.forEach((token, index) => {
    const previous = mergedTokens.at(-1);
    const isUnknown =
      token.type === 'unknown' || isInsideUnknownWord(token, previous, tokens[index + 1]);
    const isSameWord =
      isUnknown &&
      previous?.type === 'unknown' &&
      areJoined(previous, token) &&
      isScript(previous, 'hiragana') === isScript(token, 'hiragana');
    if (isSameWord) previous.atoms = [...previous.atoms, ...token.atoms];
    else mergedTokens.push({ ...token, ...(isUnknown && { type: 'unknown' }) });
  });
  return mergedTokens;
}

/** Returns whether the unknown `token` is a verb, an adjective or an ending. */
function isPredicate(token, previous, next, { text, grammar }) {
  if (previous?.type === 'negatePrevious' && areJoined(previous, token)) {
    return !isScript(token, 'han') && !isScript(token, 'katakana');
  }
  if (grammar.predicatePattern) return grammar.predicatePattern.test(sliceText(text, token.atoms));
  const isEnding = (other) =>
    other?.type === 'unknown' &&
    isScript(other, 'hiragana') &&
    (other.atoms.length < MIN_HIRAGANA_NAME_LENGTH ||
      /[たてでだいるすくら]$/.test(other.atoms.at(-1).text));
  return isEnding(token) || (isScript(token, 'han') && areJoined(token, next) && isEnding(next));
}

function refineToken(token, previous, next, reading) {
  const { grammar } = reading;
  const { type, foodReading, count, unit } = token;
  if (type === 'unknown') {
    return isPredicate(token, previous, next, reading) ? { ...token, type: 'filler' } : token;
  }
  // 배 in 배고파서 is no pear.
  const isSyllable = grammar.predicatePattern && isNounToken(token) && token.atoms.length === 1;
  if (isSyllable && next?.type === 'unknown' && areJoined(token, next)) {
    return { ...token, type: isPredicate(next, token, undefined, reading) ? 'filler' : 'unknown' };
  }
  const asFood = foodReading && { ...foodReading, atoms: token.atoms };
  // Unaccented "nho" is "small" after a food and "grapes" elsewhere.
  if (SIZE_TYPES.includes(type) && grammar.isHeadInitial && asFood) {
    return isNounToken(previous) || isNounToken(next) ? token : asFood;
  }
  // A unit without a number ends a name: "burrito bowl", "granola bar", 肉包.
  const isBareUnit = type === 'amount' && count === undefined && !token.size;
  if (isBareUnit && isNounToken(previous) && !SIZE_TYPES.includes(next?.type)) {
    if (next?.atoms[0].text === 'of') return token;
    return asFood || { type: isHeadWord(token, grammar) ? 'head' : 'modifier', atoms: token.atoms };
  }
  // So does a number word: "chín" in "phở tái chín", unaccented "nam" in "chao nam".
  const isNumberWord = type === 'amount' && !unit && token.atoms[0].script === 'latin' && count > 2;
  if (
    isNumberWord &&
    grammar.isHeadInitial &&
    (isNounToken(previous) || !isNounToken(next) || next.type === 'modifier')
  ) {
    return asFood || { type: isNounToken(previous) ? 'modifier' : 'filler', atoms: token.atoms };
  }
  return token;
}

/** Returns the tokens of `reading` (the result of `tokenize`) with unknown characters as words. */
export function refineTokens(reading) {
  const tokens = mergeUnknownTokens(reading.tokens);
  return tokens.map((token, index) =>
    refineToken(token, tokens[index - 1], tokens[index + 1], reading),
  );
}
