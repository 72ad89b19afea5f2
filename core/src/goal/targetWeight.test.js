import { expect, test } from 'vitest';
import {
  answerKeepOffer,
  calculateMinimumWeight,
  isKeepOfferDue,
  suggestTargetDate,
} from './targetWeight.js';

test.each([
  [150, 41.7],
  [157, 45.7],
  [160, 47.4],
  [170, 53.5],
  [200, 74],
])('gives %d cm a minimum weight of %d kg', (heightCm, expectedKg) => {
  expect(calculateMinimumWeight(heightCm)).toBe(expectedKg);
});

test('accepts exactly 0.5 kg a week and suggests that date for a faster pace', () => {
  const goal = { weightKg: 64.4, targetWeightKg: 59.4, today: '2027-01-07' };
  expect(suggestTargetDate({ ...goal, targetDate: '2027-03-18' })).toBeNull();
  expect(suggestTargetDate({ ...goal, targetDate: '2027-03-17' })).toBe('2027-03-18');
});

test('offers "keep" once for each target that is reached', () => {
  const profile = { goal: 'lose', targetWeightKg: 57, targetDate: '2027-06-01' };
  expect(isKeepOfferDue(profile, 57.1)).toBe(false);
  expect(isKeepOfferDue(profile, 57)).toBe(true);
  expect(answerKeepOffer(profile, true)).toMatchObject({ goal: 'keep', targetWeightKg: null });

  const declinedProfile = answerKeepOffer(profile, false);
  expect(isKeepOfferDue(declinedProfile, 56)).toBe(false);
  expect(isKeepOfferDue({ ...declinedProfile, targetWeightKg: 56 }, 56)).toBe(true);
});
