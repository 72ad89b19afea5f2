import { expect, test } from 'vitest';
import FOOD_ENERGY from '../generated/foodEnergy.json' with { type: 'json' };
import { compileFoodEnergy } from './compileFoodEnergy.js';

test("generated/foodEnergy.json agrees with the catalog's sources", () => {
  expect(compileFoodEnergy(), 'run "npm run ai:build"').toMatchObject(FOOD_ENERGY);
});
