import { expect, test } from 'vitest';
import { compareVersions, listPhotoKeys, toEpochMs } from './changes.js';

test('versions are ordered by updatedAt, then by deviceId in ASCII order', () => {
  const versions = [
    { updatedAt: 9, deviceId: 'z' },
    { updatedAt: 10, deviceId: 'B' },
    { updatedAt: 10, deviceId: 'a' },
  ];
  expect([...versions].reverse().sort(compareVersions)).toEqual(versions);
  expect(compareVersions(versions[0], { ...versions[0] })).toBe(0);
});

test.each([
  [{ photoKeys: ['first', 'second'] }, ['first', 'second']],
  [{ photoKey: 'first' }, ['first']],
  [{ photoKey: null }, []],
  [undefined, []],
])('the data %j names the photos %j', (data, expectedKeys) => {
  expect(listPhotoKeys(data)).toEqual(expectedKeys);
});

test('a timestamp is epoch milliseconds or ISO 8601, and 0 if absent', () => {
  expect([1000, '1970-01-01T09:00:01+09:00', undefined].map(toEpochMs)).toEqual([1000, 1000, 0]);
});
