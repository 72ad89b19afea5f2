import { getDish, getServingLabel } from '@tsugimeshi/catalog';
import { countServings } from '@tsugimeshi/core';

// These are cut into pieces for serving, so "two sandwiches" means two servings.
const WHOLE_DISH_PATTERN = /sandwich|sando|pizza|quesadilla|omelet|tamagoyaki|gimbap/;
const BOTTLE_GRAMS = [
  [/wine/, 750],
  [/makgeolli/, 750],
  [/soju/, 360],
];
const SHOT_GRAMS = 50;
const PIZZA_SLICE_GRAMS = 90;
const BITE_SIZED_PIECE_GRAMS = 25;
const NUT_GRAMS = 1.5;

/** Returns the weight of one serving of `food` in grams, or undefined if it is not known. */
function getServingGrams({ grams, items }) {
  if (grams || !items?.length) return grams;
  const total = items.reduce(
    (sum, item) => sum + getDish(item.dishId, 'en')?.grams * countServings(item),
    0,
  );
  return total || undefined;
}

/** Returns the weight of one `unit` of `food` where that is not the food's own serving or piece. */
function getUnitGrams({ count, unit, unitGrams }, food) {
  const id = food.id ?? '';
  const label = getServingLabel(id, 'en') ?? '';
  if (unitGrams)
    return /handful|tablespoon/.test(label) && unitGrams >= 15 && unitGrams <= 25
      ? undefined
      : unitGrams;
  if (unit === 'bottle' && !label.includes('bottle')) {
    return BOTTLE_GRAMS.find(([pattern]) => pattern.test(id))?.[1];
  }
  if (unit === 'glass') return label.includes('bottle') && /soju/.test(id) ? SHOT_GRAMS : undefined;
  if (food.pieceCount || food.category === 'drink' || ['serving', 'bottle'].includes(unit)) {
    return undefined;
  }
  if (unit === 'slice' && /pizza/.test(id)) return PIZZA_SLICE_GRAMS;
  if (count > 3 && label.includes('handful')) return NUT_GRAMS;
  const isCutUp = food.category === 'side' && count > (unit === 'slice' ? 1 : 3);
  return isCutUp ? Math.min(BITE_SIZED_PIECE_GRAMS, food.grams / 2) || undefined : undefined;
}

/**
 * Converts the `count` and `unit` of `mention` to servings of `food`. A millilitre counts as a gram.
 * Returns undefined for a weight of a food whose serving has no known weight.
 */
export function convertToServings(mention, food) {
  const { count, unit } = mention;
  if (count === undefined) return 1;
  const servingGrams = getServingGrams(food);
  if (unit === 'g' || unit === 'ml') return servingGrams && count / servingGrams;
  const unitGrams = getUnitGrams(mention, food);
  if (unitGrams && servingGrams) return (count * unitGrams) / servingGrams;
  // "Half the gyoza" is half a serving, not half a dumpling.
  const isCounted = unit === 'piece' || (!unit && count >= 1);
  const isPieces = unit === 'slice' || (isCounted && !WHOLE_DISH_PATTERN.test(food.id));
  return isPieces ? count / (food.pieceCount ?? 1) : count;
}

const STATED_UNITS = { glass: 'serving', bottle: 'serving', slice: 'piece' };

/** Returns the amount of `mention` as `{count, unit}` in servings, pieces, g or ml, if it has one. */
export const describePortion = ({ count, unit }, food) =>
  count === undefined
    ? undefined
    : {
        count,
        unit: STATED_UNITS[unit] ?? unit ?? (food?.pieceCount && count >= 1 ? 'piece' : 'serving'),
      };
