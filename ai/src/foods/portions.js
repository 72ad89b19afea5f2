import { getDish, getServingLabel } from '@tsugimeshi/catalog';
import { countServings, roundTo } from '@tsugimeshi/core';

// These are cut into pieces for serving, so "two sandwiches" means two servings.
const WHOLE_DISH_PATTERN = /sandwich|sando|pizza|quesadilla|omelet|tamagoyaki|dashimaki|maki$/;

/** Typical weights, in grams, of units that the catalog does not serve a food in. */
const UNIT_GRAMS = [
  { unit: 'bottle', idPattern: /wine|makgeolli/, grams: 750 },
  { unit: 'glass', idPattern: /soju/, grams: 50 },
  { unit: 'animal', idPattern: /chicken/, grams: 600 },
];
const MEAL_SLICE_GRAMS = 90;
const BITE_SIZED_PIECE_GRAMS = 25;
const NUT_GRAMS = 1.5;
const MIN_SLICEABLE_GRAMS = 100;

const STATED_UNITS = {
  glass: 'serving',
  bottle: 'serving',
  slice: 'piece',
  sushi: 'piece',
  animal: 'piece',
};

/** Returns whether `unit` measures weight or volume, rather than counting servings or pieces. */
export const isMeasureUnit = (unit) => unit === 'g' || unit === 'ml';

/** Returns the weight of one serving of `food` in grams, or undefined if it is not known. */
function getServingGrams({ grams, items }) {
  if (grams || !items?.length) return grams;
  const total = items.reduce(
    (sum, item) => sum + getDish(item.dishId, 'en')?.grams * countServings(item),
    0,
  );
  return total || undefined;
}

/** Returns the weight of a piece of `food` that is not one of the pieces that it is served in. */
function getPieceGrams({ count, unit }, food, label) {
  if (food.pieceCount) {
    const isWholeProduce =
      food.kind === 'food' &&
      label.endsWith('piece') &&
      food.grams / food.pieceCount >= MIN_SLICEABLE_GRAMS;
    return unit === 'slice' && isWholeProduce ? BITE_SIZED_PIECE_GRAMS : undefined;
  }
  if (food.category === 'meal') return unit === 'slice' && count > 1 ? MEAL_SLICE_GRAMS : undefined;
  if (count > 3 && label.includes('handful')) return NUT_GRAMS;
  const isBiteSized = food.category === 'side' && count > (unit === 'slice' ? 1 : 3);
  return isBiteSized ? Math.min(BITE_SIZED_PIECE_GRAMS, food.grams / 2) : undefined;
}

/** Returns the weight of one unit of `mention` where that is not the food's own serving or piece. */
function getUnitGrams(mention, food) {
  const { unit = 'piece', unitGrams } = mention;
  const label = getServingLabel(food.id, 'en') ?? '';
  const typicalUnit = UNIT_GRAMS.find(
    (entry) => entry.unit === unit && entry.idPattern.test(food.id),
  );
  if (unitGrams || typicalUnit) return unitGrams ?? typicalUnit.grams;
  return unit === 'piece' || unit === 'slice' ? getPieceGrams(mention, food, label) : undefined;
}

function isCountedInPieces({ count, unit }, { id, pieceCount }) {
  if (unit === 'slice' || unit === 'sushi') return true;
  if (![undefined, 'piece', 'animal'].includes(unit) || WHOLE_DISH_PATTERN.test(id)) return false;
  // "Half the gyoza" is half a serving, not half a dumpling.
  return count >= 1 || pieceCount <= 1;
}

/**
 * Converts the `count` and `unit` of `mention` to servings of `food`. A millilitre counts as a gram.
 * Returns undefined for a weight of a food whose serving has no known weight.
 */
export function convertToServings(mention, food) {
  const { count, unit } = mention;
  if (count === undefined) return 1;
  const servingGrams = getServingGrams(food);
  if (isMeasureUnit(unit)) return servingGrams && count / servingGrams;
  const unitGrams = getUnitGrams(mention, food);
  if (unitGrams && servingGrams) return (count * unitGrams) / servingGrams;
  return isCountedInPieces(mention, food) ? count / (food.pieceCount ?? 1) : count;
}

/** Returns the amount of `mention` as `{count, unit}` in servings, pieces, g or ml, if it has one. */
export function describePortion(mention, food) {
  const { count, unit } = mention;
  if (count === undefined) return undefined;
  const hasPieces = food && (food.pieceCount || getUnitGrams(mention, food));
  const impliedUnit = hasPieces && isCountedInPieces(mention, food) ? 'piece' : 'serving';
  return { count: roundTo(count, 2), unit: STATED_UNITS[unit] ?? unit ?? impliedUnit };
}
