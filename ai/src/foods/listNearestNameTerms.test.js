import { getDish, listDishes, listDishTerms } from '@tsugimeshi/catalog';
import { expect, test } from 'vitest';
import { listNearestNameTerms } from './listNearestNameTerms.js';

const formatTerm = ({ language, text }) => `${language} ${text.toLowerCase()}`;

test('every nearest name refers to a catalog dish', () => {
  expect(listNearestNameTerms().filter(({ id }) => !getDish(id, 'en'))).toEqual([]);
});

test('no nearest name is a name in the catalog', () => {
  const catalogTerms = new Set(
    listDishes('en').flatMap(({ id }) => listDishTerms(id).map(formatTerm)),
  );
  const terms = listNearestNameTerms().map(formatTerm);
  expect(terms.filter((term) => catalogTerms.has(term))).toEqual([]);
});
