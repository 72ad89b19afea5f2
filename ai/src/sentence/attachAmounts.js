// Gives each amount, size and negation to the food that it describes. A clause is the run of
// elements between two conjunctions or punctuation marks. Each rule takes a position:
// `{element, before, after, earlierPhrases, grammar, isTrailing}`, where `before` and `after` are
// the rest of the clause, nearest element first.
import { isMeasureUnit } from '../foods/portions.js';
import { joinKeys } from '../text/atoms.js';
import { FLUID_OUNCE_ML, OUNCE_GRAMS } from './lexicons/en.js';
import { areJoined, CLAUSE_BOUNDARY_TYPES, getTokenDish, SIZE_TYPES } from './tokens.js';

const LEFTOVER_PATTERN = /^(left|残|남|剩|bo)/;
const MIN_BEER_ML = 200;
const MAX_NEGATION_DISTANCE_TOKENS = 3;

const isPhrase = (element) => element?.type === 'phrase';
const hasType = (elements, ...types) => elements.some(({ type }) => types.includes(type));
const listUntilPhrase = (elements) => elements.slice(0, Math.max(0, elements.findIndex(isPhrase)));
const findTarget = ({ before, after }, isBackward) =>
  (isBackward ? [...before, ...after] : [...after, ...before]).find(isPhrase);

/** Returns `amount` as a volume where it measures a drink: "12 oz cola", 맥주 500. */
function convertDrinkAmount(amount, phrase) {
  const dish = getTokenDish(phrase.tokens.at(-1));
  if (dish?.category !== 'drink') return amount;
  const { count, unit, factor } = amount;
  if (factor === OUNCE_GRAMS) return { count: (count / factor) * FLUID_OUNCE_ML, unit: 'ml' };
  return !unit && dish.id === 'beer' && count >= MIN_BEER_ML ? { count, unit: 'ml' } : amount;
}

/** Combines a further `amount` with the one that `phrase` has: "2 cans" and "330 ml". */
function addAmount(phrase, { count, unit, unitGrams, size }) {
  const current = phrase.amount;
  const added = { count: count ?? 1, unit, unitGrams };
  phrase.size = size ?? phrase.size;
  if (!current) phrase.amount = added;
  else if (isMeasureUnit(current.unit)) current.count *= isMeasureUnit(unit) ? 1 : added.count;
  else if (unit === 'ml') phrase.amount = { ...added, count: added.count * current.count };
  else if (count === undefined) phrase.amount = { ...added, count: current.count };
  else if (!unit && (count < 1 || current.count === 1)) current.count *= count;
  else phrase.amount = added;
}

/** In "a blueberry pancake" the article counts a piece, and in "a large fries" it does not. */
function attachArticle({ after }) {
  const target = after.find(({ type }) => !SIZE_TYPES.includes(type));
  if (isPhrase(target) && !target.atoms.at(-1).text.endsWith('s') && !target.amount) {
    addAmount(target, { count: 1 });
  }
}

/** Returns whether an amount between two foods has a counter that suits only the first. */
function isUnitOfPreviousFood({ element, before: [previous], after: [next] }) {
  if (!isPhrase(previous) || !isPhrase(next) || previous.amount) return false;
  const [previousDish, nextDish] = [previous, next].map(({ tokens }) =>
    getTokenDish(tokens.at(-1)),
  );
  const acceptsUnit = (dish) => {
    if (['glass', 'bottle', 'ml'].includes(element.unit)) return dish?.category === 'drink';
    return element.unit === 'piece' && dish?.pieceCount > 0;
  };
  return (
    acceptsUnit(previousDish) &&
    !acceptsUnit(nextDish) &&
    (element.unit !== 'piece' || element.count > 2)
  );
}

function isAmountBackward(position) {
  const {
    element,
    before: [previous],
    after: [next],
    grammar,
    isTrailing,
  } = position;
  if (joinKeys(element.atoms) === '半' && isPhrase(next)) return false;
  // Where spaces are optional, one marks the end of an entry: 米饭200克 炒青菜.
  const isJoinedBackward = areJoined(previous, element);
  if (
    grammar.isUnspaced &&
    isPhrase(previous) &&
    isPhrase(next) &&
    isJoinedBackward !== areJoined(element, next)
  ) {
    return isJoinedBackward;
  }
  return isTrailing || isUnitOfPreviousFood(position);
}

function attachAmount(position) {
  const { element, before, after, earlierPhrases } = position;
  const clauseTarget = findTarget(position, isAmountBackward(position));
  const isRemark = !element.unit && element.count >= 1 && before.length + after.length > 2;
  const target = clauseTarget ?? (isRemark ? undefined : earlierPhrases.at(-1));
  // "A three egg omelette" is one omelette.
  if (!target || (!element.unit && /^eggomelet/.test(joinKeys(target.atoms)))) return;
  const isShared = hasType(after.slice(0, 2), 'each') || before[0]?.type === 'eachNext';
  const sharingPhrases = isShared ? [...earlierPhrases, ...before.filter(isPhrase)] : [];
  for (const phrase of new Set([target, ...sharingPhrases.filter(({ amount }) => !amount)])) {
    addAmount(phrase, convertDrinkAmount(element, phrase));
  }
}

function isSizeBackward({ element, before: [previous], after: [next], grammar, isTrailing }) {
  if (element.type.endsWith('Next')) return false;
  if (previous?.type === 'amount') return isTrailing;
  return grammar.isVerbFinal || (isPhrase(previous) && (grammar.isHeadInitial || !isPhrase(next)));
}

function attachSize(position) {
  const { element, before, after, earlierPhrases } = position;
  const isStandalone = !hasType([...before, ...after], 'filler');
  const target =
    findTarget(position, isSizeBackward(position)) ?? (isStandalone && earlierPhrases.at(-1));
  // An adverb away from the food describes something else: "a little tired, had soup".
  const gap = listUntilPhrase(after.includes(target) ? after : before);
  const isDistant =
    gap.some(({ isUnknown }) => isUnknown) ||
    (after.includes(target) && hasType(gap, 'verb', 'meal'));
  const isAdverb = before.includes(target) && after[0]?.isUnknown;
  if (target && !isDistant && !isAdverb) target.size = element.type.replace('Next', '');
}

function attachNegation({ element, before, after, grammar }) {
  // "Left half the rice" is an amount.
  const fraction = [...before, ...after].find(({ type, count }) => type === 'amount' && count < 1);
  const isPartial = fraction || hasType([before[0], after[0]].filter(Boolean), 'small');
  if (isPartial && LEFTOVER_PATTERN.test(element.atoms[0].key)) return;

  const isForward = element.type === 'negateNext' && after.some(isPhrase);
  // Chinese and Vietnamese can also put the food first: 米饭没吃.
  const followsTopic = grammar.language !== 'en' && after.every(({ type }) => type === 'verb');
  if (!isForward && element.type === 'negateNext' && !followsTopic) return;
  const scope = isForward ? after : before;
  const gap = listUntilPhrase(scope);
  if (hasType(gap, 'meal') || gap.length > MAX_NEGATION_DISTANCE_TOKENS) return;
  // Another word is negated: "no time, had toast", 没胃口喝了粥.
  if (gap.some(({ isUnknown }) => isUnknown) || (isForward && hasType(gap.slice(1), 'verb'))) {
    return;
  }
  const phrases = scope.filter(isPhrase);
  for (const phrase of hasType(scope, 'alternative') ? phrases : phrases.slice(0, 1)) {
    phrase.isExcluded = true;
  }
}

const RULES = {
  article: attachArticle,
  amount: attachAmount,
  small: attachSize,
  large: attachSize,
  smallNext: attachSize,
  largeNext: attachSize,
  negateNext: attachNegation,
  negatePrevious: attachNegation,
};

function splitClauses(elements) {
  const clauses = [[]];
  for (const element of elements) {
    if (CLAUSE_BOUNDARY_TYPES.includes(element.type)) clauses.push([]);
    else clauses.at(-1).push({ ...element });
  }
  return clauses;
}

/** Returns whether the amounts of `clause` stand after their foods. */
function hasTrailingAmounts(clause, grammar) {
  const types = clause
    .map(({ type }) => type)
    .filter((type) => ['phrase', 'amount', 'article'].includes(type));
  return types[0] === 'phrase' && (types.at(-1) === 'amount' || Boolean(grammar.isVerbFinal));
}

/** Returns the phrases of `elements`, each with its `amount`, `size` and `isExcluded` if it has them. */
export function attachAmounts(elements, grammar) {
  const earlierPhrases = [];
  for (const clause of splitClauses(elements)) {
    const isTrailing = hasTrailingAmounts(clause, grammar);
    clause.forEach((element, index) => {
      const [before, after] = [clause.slice(0, index).reverse(), clause.slice(index + 1)];
      // "A big breakfast" and "skipped lunch" describe no food.
      if (after[0]?.type === 'meal' && !before.some(isPhrase)) return;
      RULES[element.type]?.({ element, before, after, earlierPhrases, grammar, isTrailing });
    });
    earlierPhrases.push(...clause.filter(isPhrase));
  }
  return earlierPhrases;
}
