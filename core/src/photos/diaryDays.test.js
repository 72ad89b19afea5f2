import { expect, test } from 'vitest';
import { buildDiaryDays, listMealPhotos } from './diaryDays.js';

const createLog = (date, slot, photoKeys = []) => ({
  id: `${date}:${slot}`,
  date,
  slot,
  items: [],
  photoKeys,
});

test('the diary lists days with a meal or exercise, and the included date, newest first', () => {
  const days = buildDiaryDays({
    mealLogs: [createLog('2026-12-31', 'snack'), createLog('2026-12-31', 'breakfast')],
    exerciseLogs: [{ date: '2027-01-02', minutes: 30 }],
    includedDate: '2027-01-07',
  });
  expect(days).toMatchObject([
    { date: '2027-01-07', meals: [], exerciseLogs: [] },
    { date: '2027-01-02', meals: [], exerciseLogs: [{ minutes: 30 }] },
    { date: '2026-12-31', meals: [{ slot: 'breakfast' }, { slot: 'snack' }] },
  ]);
});

test('the album lists each photo once, the newest day first and in slot order', () => {
  const photos = listMealPhotos([
    createLog('2027-01-01', 'lunch', ['a']),
    createLog('2027-01-01', 'lunch', ['a']),
    createLog('2027-01-03', 'dinner', ['b', 'c']),
    createLog('2027-01-03', 'breakfast', ['d']),
    createLog('2027-01-04', 'lunch'),
  ]);
  expect(photos.map((photo) => photo.photoKey)).toEqual(['d', 'b', 'c', 'a']);
});
