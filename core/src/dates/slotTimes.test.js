import { expect, test } from 'vitest';
import { DEFAULT_MEAL_TIMES } from '../constants.js';
import { getCurrentSlot, isLastNightOffered } from './slotTimes.js';

test.each([
  ['05:29', 'snack'],
  ['05:30', 'breakfast'],
  ['10:00', 'breakfast'],
  ['10:15', 'snack'],
  ['10:30', 'lunch'],
  ['16:00', 'snack'],
  ['22:00', 'dinner'],
  ['22:01', 'snack'],
])('assigns a meal at %s to %s', (time, expectedSlot) => {
  expect(getCurrentSlot(time, DEFAULT_MEAL_TIMES)).toBe(expectedSlot);
});

test('assigns a meal to the nearer of two overlapping slots', () => {
  const mealTimes = { ...DEFAULT_MEAL_TIMES, breakfast: '10:00' };
  expect(getCurrentSlot('10:50', mealTimes)).toBe('breakfast');
  expect(getCurrentSlot('11:10', mealTimes)).toBe('lunch');
});

test('offers last night until 04:00', () => {
  expect(['03:59', '04:00'].map(isLastNightOffered)).toEqual([true, false]);
});
