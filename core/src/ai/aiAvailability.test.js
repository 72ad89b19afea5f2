import { expect, test } from 'vitest';
import { countAvailableAiUses, getAiRefusalCode } from './aiAvailability.js';

const RESETS_AT = '2027-01-07T15:00:00.000Z';
const RESET_MS = Date.parse(RESETS_AT);
const createFreeUsage = (used) => ({ used, limit: 10, period: 'total' });
const EXHAUSTED_DAY = { used: 20, limit: 20, period: 'day', resetsAt: RESETS_AT };

test.each([
  ['an account that was never fetched', {}, { needsPhotoReader: true }, null],
  ['nine free uses', { aiUsage: createFreeUsage(9) }, {}, null],
  ['ten free uses', { aiUsage: createFreeUsage(10) }, {}, 'ai_free_limit'],
  ['twenty uses today', { aiUsage: EXHAUSTED_DAY }, {}, 'ai_daily_limit'],
  ['twenty uses yesterday', { aiUsage: EXHAUSTED_DAY }, { nowMs: RESET_MS }, null],
  ['no connection', { aiUsage: createFreeUsage(10) }, { isOnline: false }, 'ai_offline'],
  ['text without a model', { canReadPhotos: false }, {}, null],
  [
    'a photo without a model',
    { canReadPhotos: false },
    { needsPhotoReader: true },
    'ai_not_configured',
  ],
])('the refusal code for %s', (_, account, conditions, expectedCode) => {
  expect(getAiRefusalCode(account, { isOnline: true, nowMs: RESET_MS - 1, ...conditions })).toBe(
    expectedCode,
  );
});

test('the available count is never negative, and is renewed at the reset', () => {
  expect(countAvailableAiUses(createFreeUsage(3), RESET_MS)).toBe(7);
  expect(countAvailableAiUses(createFreeUsage(12), RESET_MS)).toBe(0);
  expect(countAvailableAiUses(EXHAUSTED_DAY, RESET_MS)).toBe(20);
});
