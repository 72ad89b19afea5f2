import { expect, test } from 'vitest';
import { parseDecimal, parseInteger } from './parseNumber.js';

test.each(['62,5', '62.5', '６２．５', ' 62.5 kg', '62.5㎏', '62。5', '62.5公斤'])(
  'reads the weight "%s" as 62.5',
  (text) => expect(parseDecimal(text, 'kg')).toBe(62.5),
);

test.each(['', 'abc', '-62', '6e1', '62.5.1', '62 5', '150 lb', '125斤'])(
  'refuses the weight "%s" in a kg field',
  (text) => expect(parseDecimal(text, 'kg')).toBeNull(),
);

test.each([
  ['1,200', 1200],
  ['1.200', 1200],
  ['１ ２００ kcal', 1200],
  ['120.5', 121],
])('reads the kcal "%s" as %d', (text, expectedKcal) => {
  expect(parseInteger(text, 'kcal')).toBe(expectedKcal);
});
