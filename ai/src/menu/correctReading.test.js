import { expect, test } from 'vitest';
import { createFoodIndex } from '../foods/foodIndex.js';
import { correctReading } from './correctReading.js';

test.each([
  ['ko', '해물 누릉지탕', '해물 누룽지탕'],
  ['zh-Hans', '招牌宫保鸡于', '招牌宫保鸡丁'],
  ['zh-Hans', '红烧羊肉面', '红烧羊肉面'],
  ['ko', '마라상귀', '마라상귀'],
])('%s: %s is corrected only where it names no other food', (language, reading, expected) => {
  expect(correctReading(reading, createFoodIndex({ language }))).toBe(expected);
});
