import { expect, test } from 'vitest';
import {
  toCentimeters,
  toDisplayMinimumWeight,
  toDisplayWeight,
  toFeetAndInches,
  toStoredWeight,
} from './units.js';

test('reads back every weight typed in tenths of a pound', () => {
  const pounds = Array.from({ length: 8000 }, (_, index) => (600 + index) / 10);
  const storeAndDisplayWeight = (weight) =>
    toDisplayWeight(toStoredWeight(weight, 'imperial'), 'imperial');
  expect(toStoredWeight(150.2, 'imperial')).toBe(68.13);
  expect(pounds.map(storeAndDisplayWeight)).toEqual(pounds);
});

test('rounds a minimum up in pounds and leaves it unchanged in kg', () => {
  expect(toDisplayMinimumWeight(41.7, 'imperial')).toBe(92);
  expect(toDisplayMinimumWeight(47.4, 'metric')).toBe(47.4);
});

test('converts between feet and inches and cm', () => {
  expect(toCentimeters({ feet: 6, inches: 0 })).toBe(182.9);
  expect(toFeetAndInches(182.9)).toEqual({ feet: 6, inches: 0 });
  expect(toFeetAndInches(160)).toEqual({ feet: 5, inches: 3 });
});
