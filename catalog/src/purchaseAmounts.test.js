import { expect, test } from 'vitest';
import { getPurchaseAmount } from './purchaseAmounts.js';

test.each([
  [159, 'onion', 1, 'pieces'],
  [5, 'onion', 1, 'pieces'],
  [153, 'egg', 3, 'pieces'],
  [175, 'egg', 4, 'pieces'],
  [3, 'garlic', 10, 'grams'],
  [100, 'cabbage', 100, 'grams'],
  [159, 'cabbage', 200, 'grams'],
  [960, 'rice', 1, 'kilograms'],
  [1210, 'rice', 1.3, 'kilograms'],
])('buys %d g of %s as %d %s', (grams, ingredientId, amount, unit) => {
  expect(getPurchaseAmount(ingredientId, grams)).toEqual({ amount, unit });
});
