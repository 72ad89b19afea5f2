import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSampleMutations } from '../../../tests/fixtures/createSampleMutations.js';
import { createTombstone } from '../../../tests/support/changeFixtures.js';
import { RECORD_TYPES } from './recordIds.js';
import { validateChange } from './validateChange.js';

const NOW_MS = Date.UTC(2027, 0, 7);
const UUID = '0b9f1c1e-52d3-4f0a-8c47-6a1d2e3f4a5b';
const CHANGES = Object.fromEntries(
  createSampleMutations().map((mutation) => [
    mutation.type,
    { ...mutation, updatedAt: NOW_MS, deviceId: 'device-a' },
  ]),
);

const getErrorCode = (type, { data, ...fields }) =>
  validateChange({ ...CHANGES[type], ...fields, data: { ...CHANGES[type].data, ...data } }, NOW_MS)
    .error?.code;

test.each(RECORD_TYPES)('a %s and its tombstone are accepted unchanged', (type) => {
  for (const change of [CHANGES[type], createTombstone(CHANGES[type])]) {
    expect(validateChange(change, NOW_MS)).toEqual({ change });
  }
});

test("fields outside the schema and a tombstone's data are removed", () => {
  const { weightLog } = CHANGES;
  const input = { ...weightLog, userId: UUID, data: { ...weightLog.data, waistCm: 70 } };
  expect(validateChange(input, NOW_MS).change).toEqual(weightLog);
  expect(validateChange({ ...input, isDeleted: true }, NOW_MS).change).not.toHaveProperty('data');
});

const createItems = (itemCount, kcal) => ({
  data: { items: Array(itemCount).fill({ name: 'Rice', kcal }) },
});

test.each([
  [
    'a stamp five minutes ahead',
    'weightLog',
    (excess) => ({ updatedAt: NOW_MS + 300_000 + excess }),
    'clock_skew',
  ],
  ['400 kg', 'weightLog', (excess) => ({ data: { kg: 400 + excess } }), 'invalid_data'],
  ['25 kg', 'weightLog', (excess) => ({ data: { kg: 25 - excess } }), 'invalid_data'],
  [
    '200 characters',
    'dish',
    (excess) => ({ data: { name: '🍜'.repeat(200 + excess) } }),
    'invalid_data',
  ],
  ['100 items', 'mealLog', (excess) => createItems(100 + excess, 1), 'invalid_data'],
  ['10,000 kcal', 'mealLog', (excess) => createItems(1, 10_000 + excess), 'invalid_data'],
  [
    '18 years of age',
    'profile',
    (excess) => ({ data: { birthYear: 2009 + excess } }),
    'under_minimum_age',
  ],
])('%s is the limit', (_, type, createFields, expectedCode) => {
  expect(getErrorCode(type, createFields(0))).toBeUndefined();
  expect(getErrorCode(type, createFields(1))).toBe(expectedCode);
});

test.each([
  ['weightLog', { type: 'waterLog' }, 'unknown_type'],
  ['weightLog', { updatedAt: 1.5 }, 'invalid_change'],
  ['weightLog', { id: '2025-01-08' }, 'invalid_id'],
  ['weightLog', { id: '2025-02-30', isDeleted: true }, 'invalid_id'],
  ['mealLog', { id: `2025-01-08:${UUID}` }, 'invalid_id'],
  ['planEntry', { data: { origin: 'auto' } }, 'invalid_id'],
  ['planEntry', { id: `2025-01-07:dinner:user:${UUID}` }, 'invalid_id'],
  ['planEntry', { id: `2025-01-07:dinner:treat:${UUID}`, data: { origin: 'treat' } }, undefined],
  ['avoidTerm', { data: { text: 'egg\0' } }, 'invalid_data'],
  ['avoidTerm', { data: { text: '\ud83c' } }, 'invalid_data'],
  ['profile', { data: { heightCm: 160, targetWeightKg: 47 } }, 'below_minimum_weight'],
])('a %s with %j gives the error %s', (type, fields, expectedCode) => {
  expect(getErrorCode(type, fields)).toBe(expectedCode);
});

test('any JSON value in any field gives a change or an error', () => {
  const property = fc.property(
    fc.constantFrom(...Object.values(CHANGES)),
    fc.jsonValue(),
    (change, value) => {
      const replaceEachField = (object) =>
        Object.keys(object).map((name) => ({ ...object, [name]: value }));
      const inputs = [
        value,
        ...replaceEachField(change),
        ...replaceEachField(change.data).map((data) => ({ ...change, data })),
      ];
      return inputs
        .map((input) => validateChange(input, NOW_MS))
        .every((result) => Object.hasOwn(result, 'change') !== Object.hasOwn(result, 'error'));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
