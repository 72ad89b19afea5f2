import { describe, expect, test } from 'vitest';
import {
  calculateDailyGuide,
  calculateExerciseKcal,
  calculateGuideBreakdown,
  getWeightOnDate,
} from './dailyGuide.js';

const date = '2027-01-07';

const createProfile = (sex, birthYear, heightCm, activity, targetWeightKg, targetDate) => ({
  sex,
  birthYear,
  heightCm,
  activity,
  goal: targetWeightKg ? 'lose' : 'keep',
  targetWeightKg,
  targetDate,
});

describe('calculateDailyGuide', () => {
  test.each([
    ['the TDEE for keep', 62, ['female', 1996, 162, 'high'], 2238],
    ['an ordinary deficit', 76, ['male', 1989, 172, 'low', 70, '2027-06-24'], 1870],
    ['the midpoint constant', 68, ['other', 1990, 165, 'mid', 64, '2027-05-07'], 1916],
    ['the deficit cap', 130, ['male', 1982, 180, 'low', 100, '2027-07-07'], 2367],
    ['the BMR floor', 54.5, ['female', 2006, 156, 'low', 50, '2027-03-11'], 1254],
    ['the fixed floor', 47, ['female', 1959, 148, 'low'], 1200],
    ['a passed target date', 70.2, ['male', 1989, 172, 'low', 70, '2026-12-01'], 1850],
    ['a reached target', 69.5, ['male', 1989, 172, 'low', 70, '2027-06-24'], 2061],
  ])('applies %s', (_, weightKg, profileFields, expectedKcal) => {
    const profile = createProfile(...profileFields);
    expect(calculateDailyGuide({ profile, weightKg, exerciseKcal: 0, date })).toBe(expectedKcal);
  });

  test('adds exercise on top of the floor, and its terms sum to the guide', () => {
    const profile = createProfile('female', 2006, 156, 'low', 50, '2027-03-11');
    const exerciseKcal = calculateExerciseKcal({ met: 3.5, weightKg: 54.5, minutes: 30 });
    expect(calculateGuideBreakdown({ profile, weightKg: 54.5, exerciseKcal, date })).toEqual({
      expenditureKcal: 1630,
      deficitKcal: 500,
      floorAdjustmentKcal: 124,
      exerciseKcal: 95,
      guideKcal: 1349,
    });
  });
});

describe('getWeightOnDate', () => {
  const profile = { startWeightKg: 70 };
  const weightLogs = [
    { date: '2027-01-09', kg: 67 },
    { date: '2027-01-07', kg: 68 },
    { date: '2027-01-02', kg: 69 },
  ];

  test.each([
    ['2027-01-01', 70],
    ['2027-01-07', 68],
    ['2027-01-08', 68],
  ])('uses the latest log on or before %s, else the start weight', (day, expectedKg) => {
    expect(getWeightOnDate({ profile, weightLogs, date: day })).toBe(expectedKg);
  });
});
