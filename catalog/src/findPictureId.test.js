import { expect, test } from 'vitest';
import { findPictureId } from './index.js';

test('prefers the picture of the catalog dish', () => {
  expect(findPictureId({ dishId: 'rough-ramen', name: 'Curry' })).toBe('shoyu-ramen');
});

test.each([
  ["Mum's curry", 'curry-rice'],
  ['Curry from the canteen', 'curry-rice'],
  ['母のカレー（甘口）', 'curry-rice'],
  ['엄마표 김치찌개', 'kimchi-stew'],
  ['Phở bò mẹ nấu', 'beef-pho'],
  ['Apple orchard picnic', 'covered-dish'],
  ['Half price', 'covered-dish'],
  ['', 'covered-dish'],
])('gives the own dish "%s" the picture %s', (name, expectedId) => {
  expect(findPictureId({ dishId: 'own', name })).toBe(expectedId);
});
