import { expect, test } from 'vitest';
import { classifyAiFailure } from './classifyAiFailure.js';

test.each([
  ['fridge', 'ai_unreadable', 'input'],
  ['menu', 'invalid_image', 'input'],
  ['plan', 'ai_unreadable', 'server'],
  ['review', 'ai_unreadable', 'server'],
  ['sentence', 'ai_timeout', 'server'],
  ['photo', undefined, 'server'],
  ['photo', 'timeout', 'connection'],
  ['photo', 'server_error', 'connection'],
  ['review', 'ai_no_records', 'refusal'],
  ['sentence', 'ai_daily_limit', 'refusal'],
])('a %s request that fails with %s has the cause %s', (feature, code, expectedCause) => {
  expect(classifyAiFailure(feature, code)).toBe(expectedCause);
});
