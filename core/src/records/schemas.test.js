import { expect, test } from 'vitest';
import { addDays } from '../dates/dates.js';
import { DATE_RANGE } from '../limits.js';
import { RECORD_SCHEMAS } from './schemas.js';

test.each([
  [DATE_RANGE.min, true],
  [addDays(DATE_RANGE.min, -1), false],
  [DATE_RANGE.max, true],
  [addDays(DATE_RANGE.max, 1), false],
  ['2000-02-29', true],
  ['2100-02-29', false],
  ['2025-04-31', false],
])('the date %s of a record is valid: %s', (date, isValid) => {
  expect(RECORD_SCHEMAS.weightLog.safeParse({ date, kg: 60 }).success).toBe(isValid);
});
