import { expect, test } from 'vitest';
import { buildExerciseMutations, listLatestExerciseLogs } from './exerciseLogs.js';

const context = { nowMs: 2, createUuid: () => 'new' };
const fields = { date: '2027-01-07', type: 'walking', met: 3.5, minutes: 30 };

test('stores MET × kg × hours', () => {
  expect(buildExerciseMutations({ fields, weightKg: 54.5 }, context)).toMatchObject([
    { id: '2027-01-07:new', data: { ...fields, kcal: 95, loggedAt: 2 } },
  ]);
});

test('replaces an edited log in place, and moves it when its date changes', () => {
  const editedLog = { ...fields, id: '2027-01-07:old', kcal: 105, loggedAt: 1 };
  const editLog = (edits) =>
    buildExerciseMutations({ fields: { ...fields, ...edits }, weightKg: 60, editedLog }, context);

  expect(editLog({ minutes: 60 })).toMatchObject([
    { id: '2027-01-07:old', data: { kcal: 210, loggedAt: 1 } },
  ]);
  expect(editLog({ date: '2026-12-31' })).toMatchObject([
    { id: '2027-01-07:old', isDeleted: true },
    { id: '2026-12-31:new', data: { date: '2026-12-31' } },
  ]);
});

test('lists the latest log of each type, most recent first', () => {
  const logs = [
    { type: 'yoga', date: '2027-01-06', loggedAt: 5 },
    { type: 'walking', date: '2027-01-06', loggedAt: 6 },
    { type: 'walking', date: '2027-01-01', loggedAt: 7 },
    { type: 'golf', date: '2027-01-03' },
  ];
  expect(listLatestExerciseLogs(logs)).toEqual([logs[1], logs[0], logs[3]]);
});
