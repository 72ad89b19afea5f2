import { expect, test } from 'vitest';
import { scoreSentence } from './scoreSentence.js';

// One serving of gyoza is six pieces.
const ITEM = {
  name: '焼き餃子',
  sourceText: 'ぎょうざ',
  dishId: 'gyoza',
  amount: 'normal',
  quantity: 0.5,
  portion: { count: 3, unit: 'piece' },
};

test.each([
  [{ count: 3, unit: 'piece' }, 1],
  [{ count: 0.5, unit: 'serving' }, 1],
  [{ count: 3, unit: 'serving' }, 0],
  [{ count: 4, unit: 'piece' }, 0],
  [{ count: 3, unit: 'g' }, 0],
  [{ count: 3, unit: 'piece', size: 'large' }, 0],
  [{ count: 3, unit: 'piece', englishNames: ['siu mai'] }, 0],
  [{}, 0],
])('three gyoza against the label %o score %d', (label, expectedCount) => {
  const foods = [{ name: 'チャオズ', englishNames: ['potstickers'], ...label }];
  expect(scoreSentence({ foods }, [ITEM]).correctItems).toHaveLength(expectedCount);
});

test('an item that the sentence rules out is reported', () => {
  expect(scoreSentence({ foods: [], excluded: ['餃子'] }, [ITEM]).excludedItems).toEqual([ITEM]);
});
