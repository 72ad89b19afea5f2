import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMutationContext } from '../../../tests/support/createMutationContext.js';
import { buildDayMeals } from '../meals/dayMeals.js';
import { importMealPhotos, moveBodyPhoto, removeMealPhoto } from './photoMutations.js';

const date = '2027-01-05';
const context = createMutationContext('2027-01-07', '12:00');
const log = {
  id: `${date}:log`,
  date,
  slot: 'lunch',
  items: [{ name: 'Soup', kcal: 200 }],
  photoKeys: ['first'],
};
const photo = { photoKey: 'second', capturedAt: { date, time: '13:20' } };
const buildLunch = (...mealLogs) => buildDayMeals({ date, mealLogs, planEntries: [] }).lunch;

test('a photo joins the existing log of its slot', () => {
  expect(importMealPhotos(buildLunch(log), [photo], context)).toMatchObject([
    { id: log.id, data: { items: log.items, photoKeys: ['first', 'second'] } },
  ]);
});

test('a photo in an empty slot starts a log without items at its capture time', () => {
  expect(importMealPhotos(buildLunch(), [photo], context)).toMatchObject([
    { data: { method: 'photo', items: [], photoKeys: ['second'], localTime: '13:20' } },
  ]);
});

test('a photo that was moved from another date is logged at the meal time', () => {
  const movedPhoto = { ...photo, capturedAt: { date: '2026-12-31', time: '23:00' } };
  expect(importMealPhotos(buildLunch(), [movedPhoto], context)).toMatchObject([
    { data: { date, localTime: '12:00' } },
  ]);
});

test('a log that holds 100 photos is left as it is and a second one starts', () => {
  const fullLog = { ...log, photoKeys: Array.from({ length: 100 }, () => randomUUID()) };
  const mutations = importMealPhotos(buildLunch(fullLog), [photo], context);
  expect(mutations).toMatchObject([{ data: { photoKeys: ['second'] } }]);
  expect(mutations[0].id).not.toBe(log.id);
});

test('removing the last photo keeps a log with items and deletes one without', () => {
  expect(removeMealPhoto(buildLunch(log), 'first')).toMatchObject([
    { data: { items: log.items, photoKeys: [] } },
  ]);
  expect(removeMealPhoto(buildLunch({ ...log, items: [] }), 'first')).toEqual([
    { type: 'mealLog', id: log.id, isDeleted: true },
  ]);
});

test('a body photo moves to an id of its new date, and stays for the same date', () => {
  const bodyPhoto = { id: `${date}:key`, date, photoKey: 'key' };
  expect(moveBodyPhoto(bodyPhoto, date)).toEqual([]);
  expect(moveBodyPhoto(bodyPhoto, '2026-12-01')).toMatchObject([
    { id: `${date}:key`, isDeleted: true },
    { id: '2026-12-01:key', data: { date: '2026-12-01', photoKey: 'key' } },
  ]);
});
