import { GRAMS_PER_PIECE } from '@tsugimeshi/catalog';
import { expect, it } from 'vitest';
import { groupByAisle } from './shoppingSections.js';

it('finds every ingredient that is bought by the piece in an aisle of the catalog', () => {
  const entries = Object.keys(GRAMS_PER_PIECE).map((id) => ({ id, amount: 1 }));
  expect(groupByAisle(entries, 'en').map(({ aisle }) => aisle)).toEqual([
    'produce',
    'dairy',
    'bakery',
  ]);
});
