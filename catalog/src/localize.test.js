import { expect, test } from 'vitest';
import { describeItems, getDish, localizeDish, localizeItems } from './index.js';
import { listReferencedDishIds } from './localize.js';

const getItems = (id) => getDish(id, 'en').items;

test('translates set meals and rough estimates', () => {
  expect(localizeItems(getItems('karaage-set'), 'ja')).toEqual(getDish('karaage-set', 'ja').items);
  expect(describeItems([...getItems('karaage-set'), ...getItems('rough-ramen')], 'ja')).toBe(
    '唐揚げ定食、ラーメン',
  );
});

test('keeps typed names and the names of own dishes', () => {
  const items = [
    { name: 'Half rice', kcal: 100, dishId: 'rice', hasCustomName: true },
    { name: 'Stew', kcal: 300, dishId: 'own', parentDish: { id: 'own', name: 'Sunday lunch' } },
  ];
  expect(localizeItems(items, 'ja')).toEqual(items);
});

test('renames a frequent dish but not one that the user named', () => {
  const dish = { name: 'Rice', items: getItems('rice') };
  expect(localizeDish({ ...dish, source: 'frequent' }, 'ja').name).toBe('ご飯');
  expect(localizeDish({ ...dish, source: 'user' }, 'ja')).toMatchObject({
    name: 'Rice',
    items: [{ name: 'ご飯' }],
  });
});

test("leaves a user's own ids out of the referenced dishes, which key process-wide caches", () => {
  const items = [{ dishId: 'rice', parentDish: { id: 'karaage-set' } }, { dishId: 'own-2' }, {}];
  expect(listReferencedDishIds({ id: 'own-1', items })).toEqual(['rice', 'karaage-set']);
});
