import { expect, test } from 'vitest';
import { createAvoidTermMatcher } from './avoidTerms.js';
import { foldText } from './foldText.js';

test.each([
  ['SHRIMP', 'Shrimp fry', true],
  ['えび', 'エビフライ', true],
  ['ﾗｰﾒﾝ', '味噌らーめん', true],
  ['pho', 'Phở bò', true],
  ['PHỞ'.normalize('NFD'), 'Phở bò', true],
  ['cá', 'Cà phê', false],
  ['パン', 'ハンバーグ', false],
  ['.*', 'Curry', false],
  [' ', 'Fried rice', false],
])('matches the term "%s" against the displayed name "%s": %s', (term, name, isExpectedMatch) => {
  const names = { displayedNames: [foldText(name)], relatedNames: [] };
  expect(createAvoidTermMatcher(term)(names)).toBe(isExpectedMatch);
});

test.each([
  ['bo', 'Rice bowl', false],
  ['bo', 'Phở bò tái', true],
  ['海老', '海老天丼', true],
])('matches the term "%s" against the related name "%s": %s', (term, name, isExpectedMatch) => {
  const names = { displayedNames: [], relatedNames: [foldText(name)] };
  expect(createAvoidTermMatcher(term)(names)).toBe(isExpectedMatch);
});
