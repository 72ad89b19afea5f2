// Corrections that depend on a token's neighbours, which the search in tokenize.js does not see.
// A filler with `isUnknown` is a word that no lexicon has.
import { areJoined, isHeadWord, isNounToken, SIZE_TYPES, sliceText } from './tokens.js';

const PARTICLE_TYPES = ['conjunction', 'link', 'verb', 'filler', 'venue'];
const MIN_HIRAGANA_NAME_LENGTH = 3;
const JAPANESE_ENDING_PATTERN = /[たてでだいるすくら]/;

const isScript = ({ atoms }, script) => atoms.every((atom) => atom.script === script);
const toUnknownFiller = ({ atoms }) => ({ type: 'filler', atoms, isUnknown: true });
const toFood = ({ foodReading, atoms }) => foodReading && { ...foodReading, atoms };

/** A Korean particle cannot start a word or stand inside one. */
function isInsideUnknownWord(token, previous, next) {
  if (token.atoms.length > 1 || !PARTICLE_TYPES.includes(token.type)) return false;
  // Many food names end in 이, and most polite verbs in 요.
  if (/[이요]/.test(token.atoms[0].text) && previous?.type === 'unknown') {
    return areJoined(previous, token);
  }
  if (!isScript(token, 'hangul') || !areJoined(token, next)) return false;
  return next.type === 'unknown' || (!areJoined(previous, token) && isNounToken(next));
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

/** Marks the Korean verbs and adverbs: 배 in 배고파서 is no pear, and 게 in 맛있게 no crab. */
function markKoreanPredicates(tokens, { text, grammar }) {
  const markedTokens = [...tokens];
  const isFragment = (token) =>
    token.type === 'unknown' || (isNounToken(token) && token.atoms.length === 1);
  tokens.forEach((token, lastIndex) => {
    if (
      !isFragment(token) ||
      (areJoined(token, tokens[lastIndex + 1]) && isNounToken(tokens[lastIndex + 1]))
    ) {
      return;
    }
    let firstIndex = lastIndex;
    while (
      areJoined(tokens[firstIndex - 1], tokens[firstIndex]) &&
      isFragment(tokens[firstIndex - 1])
    ) {
      firstIndex -= 1;
    }
    const fragments = tokens.slice(firstIndex, lastIndex + 1);
    const word = sliceText(
      text,
      fragments.flatMap(({ atoms }) => atoms),
    );
    if (word.length > 1 && grammar.predicatePattern.test(word)) {
      markedTokens.splice(firstIndex, fragments.length, ...fragments.map(toUnknownFiller));
    }
  });
  return markedTokens;
}

/** Returns whether the unknown `token` is a Japanese verb, adjective or ending. */
function isJapanesePredicate(token, next) {
  const isEnding = (other) =>
    other?.type === 'unknown' &&
    isScript(other, 'hiragana') &&
    JAPANESE_ENDING_PATTERN.test(other.atoms.at(-1).text);
  if (isScript(token, 'han')) return areJoined(token, next) && isEnding(next);
  // ずんだ in ずんだもち starts a name, although it ends like a verb.
  const startsName =
    isNounToken(next) &&
    areJoined(token, next) &&
    isScript(next, 'hiragana') &&
    token.atoms.length >= MIN_HIRAGANA_NAME_LENGTH &&
    !/[たてでくい]/.test(token.atoms.at(-1).text);
  if (startsName) return false;
  const isFragment = token.atoms.length < MIN_HIRAGANA_NAME_LENGTH && !isNounToken(next);
  return isEnding(token) || (isScript(token, 'hiragana') && isFragment);
}

/** Chooses between a Vietnamese grammar word and the food that is spelled like it without accents. */
function refineVietnameseToken(token, [secondPrevious, previous, next]) {
  const { type, count, unit, atoms } = token;
  const food = toFood(token);
  if (type === 'amount' && !unit && atoms[0].script === 'latin' && count > 2) {
    // "Chín" in "phở tái chín" is not nine.
    const isCount = !isNounToken(previous) && isNounToken(next) && next.type !== 'modifier';
    return isCount
      ? token
      : (food ?? { type: isNounToken(previous) ? 'modifier' : 'filler', atoms });
  }
  if (!food || type === 'amount') return token;
  if (SIZE_TYPES.includes(type)) {
    const followsFood = isNounToken(previous?.type === 'amount' ? secondPrevious : previous);
    return followsFood || isNounToken(next) ? token : food;
  }
  // "I" and "mother" are far more common than garlic and sesame.
  if (['toi', 'me', 'gan'].includes(atoms[0].text)) {
    return previous?.type === 'modifier' ? food : token;
  }
  return atoms[0].text === 'cua' && next?.type === 'filler' ? token : food;
}

function refineToken(token, neighbors, { text, grammar }) {
  const [, previous, next] = neighbors;
  const menuSize = grammar.menuSizes?.get(sliceText(text, token.atoms));
  const isSeparateWord =
    !areJoined(previous, token) && !(areJoined(token, next) && isNounToken(next));
  if (menuSize && isNounToken(previous) && isSeparateWord) {
    return { type: menuSize, atoms: token.atoms };
  }
  if (token.type === 'unknown') {
    return isJapanesePredicate(token, next) ? toUnknownFiller(token) : token;
  }
  // A unit without a number ends a name: "burrito bowl", "granola bar", 肉包.
  const isBareUnit = token.type === 'amount' && token.count === undefined && !token.size;
  const startsAmount =
    SIZE_TYPES.includes(next?.type) ||
    next?.atoms[0].text === 'of' ||
    (grammar.isHeadInitial && next?.type === 'food');
  if (isBareUnit && isNounToken(previous) && !startsAmount) {
    return (
      toFood(token) ?? {
        type: isHeadWord(token, grammar) ? 'head' : 'modifier',
        atoms: token.atoms,
      }
    );
  }
  return grammar.language === 'vi' ? refineVietnameseToken(token, neighbors) : token;
}

/** Returns the tokens of `reading` (the result of `tokenize`) with unknown characters as words. */
export function refineTokens(reading) {
  const { grammar } = reading;
  const mergedTokens = mergeUnknownTokens(reading.tokens);
  const tokens = grammar.predicatePattern
    ? markKoreanPredicates(mergedTokens, reading)
    : mergedTokens;
  return tokens.map((token, index) =>
    refineToken(
      token,
      [-2, -1, 1].map((offset) => tokens[index + offset]),
      reading,
    ),
  );
}
