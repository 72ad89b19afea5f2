import { getDish } from '@tsugimeshi/catalog';
import { expect, test } from 'vitest';
import { listGenericTerms } from './genericNames.js';

test('every generic name refers to a catalog dish', () => {
  expect(listGenericTerms().filter(({ id }) => !getDish(id, 'en'))).toEqual([]);
});
