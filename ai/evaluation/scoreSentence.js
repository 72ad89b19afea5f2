import { getDish, listDishTerms } from '@tsugimeshi/catalog';
import { convertToServings, isMeasureUnit } from '../src/foods/portions.js';
import { createTerm } from '../src/text/atoms.js';

const AMOUNT_TOLERANCE_FRACTION = 0.03;

const toKey = (text) => createTerm(text).key;
const isWithinTolerance = (actual, expected) =>
  Math.abs(actual - expected) <= AMOUNT_TOLERANCE_FRACTION * expected;

/** The item shows one of `names`, was read from exactly such a name, or is a dish that has one. */
function isSameFood(item, names) {
  const dishNames = [item.dishId, item.parentDish?.id]
    .flatMap(listDishTerms)
    .map(({ text }) => text);
  const keys = new Set([item.name, item.sourceText, ...dishNames].map(toKey));
  return names.some((name) => keys.has(toKey(name)));
}

function hasSameAmount(item, { count = 1, unit = 'serving', size = 'normal' }) {
  const portion = item.portion ?? { count: 1, unit: 'serving' };
  if (isMeasureUnit(unit) || isMeasureUnit(portion.unit)) {
    return portion.unit === unit && isWithinTolerance(portion.count, count);
  }
  if (item.amount !== size) return false;
  const dish = getDish(item.dishId, 'en');
  // Pieces and servings differ only for a dish that is served as several pieces.
  if (portion.unit === unit || !(dish?.pieceCount > 1)) {
    return isWithinTolerance(portion.count, count);
  }
  return isWithinTolerance(item.quantity, convertToServings({ count, unit }, dish));
}

/** "Bagel with cream cheese" is one catalog dish, and can be labelled as two foods. */
function listNamedParts(item) {
  const names = item.sourceText.split(/ (?:with|on|and|với) /i);
  if (names.length === 1 || item.match !== 'exact') return [];
  return names.map((name, index) => ({
    ...item,
    name,
    sourceText: name,
    dishId: null,
    wholeItem: item,
    ...(index > 0 && { portion: undefined, amount: 'normal' }),
  }));
}

/**
 * Compares result `items` with the labels `{foods, excluded?}` of one sentence.
 * @returns {{correctItems: object[], missedFoods: object[], extraItems: object[], excludedItems: object[]}}
 *   `correctItems` are the right food in the right amount. An item answers one label at most.
 */
export function scoreSentence({ foods, excluded = [] }, items) {
  const unclaimedItems = new Set([...items, ...items.flatMap(listNamedParts)]);
  const correctItems = [];
  const missedFoods = [];
  for (const food of foods) {
    const candidates = [...unclaimedItems].filter((item) =>
      isSameFood(item, [food.name, ...food.englishNames]),
    );
    const correctItem = candidates.find((item) => hasSameAmount(item, food));
    const claimedItem = correctItem ?? candidates[0];
    unclaimedItems.delete(claimedItem);
    unclaimedItems.delete(claimedItem?.wholeItem);
    if (correctItem) correctItems.push(correctItem);
    else missedFoods.push(food);
  }
  const excludedNames = excluded.flatMap((food) =>
    food.name ? [food.name, ...(food.englishNames ?? [])] : food,
  );
  return {
    correctItems,
    missedFoods,
    extraItems: [...unclaimedItems].filter(
      ({ parentDish, wholeItem }) => !parentDish && !wholeItem,
    ),
    excludedItems: [...unclaimedItems].filter((item) => isSameFood(item, excludedNames)),
  };
}
