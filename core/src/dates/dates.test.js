import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  fromWallClock,
  getWeekday,
  isValidDate,
  listDates,
  toOffsetWallClock,
  toWallClock,
} from './dates.js';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Los_Angeles', 'America/New_York', 'Pacific/Auckland'])(
  'keeps dates unshifted in %s, across daylight saving',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(listDates('2027-03-13', 3)).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
    expect(addDays('2027-01-03', -7)).toBe('2026-12-27');
    expect(getWeekday('2027-03-14')).toBe(0);
    for (const time of ['00:30', '12:30', '23:59']) {
      expect(toWallClock(fromWallClock('2027-03-14', time))).toEqual({ date: '2027-03-14', time });
    }
  },
);

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['0000-01-01', false],
  ['2027-1-7', false],
])('reports the validity of %s as %s', (date, isExpectedValid) => {
  expect(isValidDate(date)).toBe(isExpectedValid);
});

test('converts an evening in Los Angeles to the next morning at the offset of Tokyo', () => {
  expect(toOffsetWallClock('2027-01-06T17:30:00-08:00', 540)).toEqual({
    date: '2027-01-07',
    time: '10:30',
  });
});
