import { expect, test } from 'vitest';
import { createAvoidFilter, getDish } from './index.js';

test.each([
  ['えび', 'ja', 'shrimp-fry', true],
  ['えび', 'ja', 'shrimp-tempura', true],
  ['えび', 'en', 'shrimp-fry', true],
  ['えび', 'en', 'shrimp-tempura', true],
  ['Prawns', 'ko', 'fresh-spring-rolls', true],
  ['pork', 'en', 'gyoza', true],
  ['豚肉', 'ja', 'mapo-tofu-set', true],
  ['fish', 'en', 'salmon-onigiri', true],
  ['cá', 'vi', 'grilled-salmon', true],
  ['cá', 'vi', 'coffee', false],
  ['pho', 'vi', 'beef-pho', true],
  ['bo', 'vi', 'gyudon', true],
  ['bo', 'vi', 'oyakodon', false],
  ['ham', 'en', 'gimbap', true],
  ['ham', 'en', 'rough-stew', false],
  ['ham', 'vi', 'rough-stew', true],
  ['egg', 'en', 'tuna-mayo-onigiri', true],
  ['卵', 'ja', 'custard-pudding', true],
  ['milk', 'en', 'cheese-pizza', true],
  ['dairy', 'en', 'milk-chocolate', true],
  ['dairy', 'en', 'dark-chocolate', false],
  ['nuts', 'en', 'yogurt-parfait', true],
  ['小麦', 'ja', 'kake-udon', true],
  ['牛', 'ja', 'bulgogi', true],
  ['牛', 'en', 'gyudon', true],
  ['牛', 'ja', 'latte', false],
  ['牛', 'ja', 'kinpira', false],
  ['魚', 'ja', 'grilled-salmon', true],
  ['魚', 'ja', 'shrimp-fry', false],
  ['そば', 'en', 'makguksu', true],
  ['そば', 'ja', 'shoyu-ramen', false],
  [' ', 'en', 'rice', false],
])('with the term "%s" in %s, %s is avoided: %s', (term, language, id, expected) => {
  expect(createAvoidFilter([term], language)(getDish(id, language))).toBe(expected);
});

test('matches the name of an own dish by substring, keeping voicing marks', () => {
  const isAvoided = createAvoidFilter(['shrimp', 'パン'], 'en');
  expect(['Shrimpy fry', 'あんぱん', 'ハンバーグ'].map((name) => isAvoided({ name }))).toEqual([
    true,
    true,
    false,
  ]);
});

test('checks the items of an own dish', () => {
  const isAvoided = createAvoidFilter(['shrimp'], 'ja');
  const createDish = (items) => ({ name: 'Friday', source: 'user', items });
  expect(isAvoided(createDish(getDish('nigiri-sushi', 'ja').items))).toBe(true);
  expect(isAvoided(createDish([{ name: 'Shrimp toast', kcal: 200 }]))).toBe(true);
  expect(isAvoided(createDish(getDish('rice', 'ja').items))).toBe(false);
});
