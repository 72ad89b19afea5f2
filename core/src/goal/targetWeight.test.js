import { expect, it } from 'vitest';
import { calculateMinimumWeight, suggestTargetDate } from './targetWeight.js';

it.each([
  [150, 41.7],
  [157, 45.7],
  [160, 47.4],
  [170, 53.5],
  [200, 74],
])('gives %d cm a minimum weight of %d kg', (heightCm, expectedKg) => {
  expect(calculateMinimumWeight(heightCm)).toBe(expectedKg);
});

it('accepts exactly 0.5 kg a week and suggests that date for a faster pace', () => {
  const goal = { weightKg: 64.4, targetWeightKg: 59.4, today: '2027-01-07' };
  expect(suggestTargetDate({ ...goal, targetDate: '2027-03-18' })).toBeNull();
  expect(suggestTargetDate({ ...goal, targetDate: '2027-03-17' })).toBe('2027-03-18');
});
