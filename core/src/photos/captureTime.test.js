import { expect, test } from 'vitest';
import { getPhotoTarget, groupPhotosByMeal, parseCaptureTime } from './captureTime.js';

const today = '2027-01-07';
const defaultTarget = { date: today, slot: 'lunch' };
const getTarget = (dateTimeOriginal) =>
  getPhotoTarget(parseCaptureTime(dateTimeOriginal), { defaultTarget, today });

test.each([
  ['00:00:00', 'snack'],
  ['03:59:59', 'snack'],
  ['04:00:00', 'breakfast'],
  ['08:00:00', 'breakfast'],
  ['10:29:59', 'breakfast'],
  ['10:30:00', 'lunch'],
  ['15:29:59', 'lunch'],
  ['15:30:00', 'snack'],
  ['16:59:59', 'snack'],
  ['17:00:00', 'dinner'],
  ['21:59:59', 'dinner'],
  ['22:00:00', 'snack'],
])('a photo taken at %s goes to %s of its own date', (time, slot) => {
  expect(getTarget(`2027:01:05 ${time}`)).toEqual({ date: '2027-01-05', slot });
});

test.each([
  undefined,
  '',
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '1970:01:01 00:00:12',
  '2026:02:30 08:00:00',
  '2027:01:05 25:00:00',
  '2027:01:08 08:00:00',
])('a photo with the capture time %j goes to the default meal', (dateTimeOriginal) => {
  expect(getTarget(dateTimeOriginal)).toEqual(defaultTarget);
});

test('photos are grouped by meal and ordered by date, slot and capture time', () => {
  const createPhoto = (date, slot, time) => ({
    target: { date, slot },
    capturedAt: { date, time },
  });
  const lateLunch = createPhoto('2027-01-05', 'lunch', '13:10');
  const breakfast = createPhoto('2027-01-05', 'breakfast', '08:00');
  const earlyLunch = createPhoto('2027-01-05', 'lunch', '12:05');
  const snack = createPhoto('2027-01-04', 'snack', '23:00');
  expect(groupPhotosByMeal([lateLunch, breakfast, earlyLunch, snack])).toEqual([
    { target: snack.target, photos: [snack] },
    { target: breakfast.target, photos: [breakfast] },
    { target: lateLunch.target, photos: [earlyLunch, lateLunch] },
  ]);
});
