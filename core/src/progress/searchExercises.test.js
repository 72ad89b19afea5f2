import { expect, test } from 'vitest';
import { searchExercises } from './searchExercises.js';

const EXERCISES = [
  { name: 'Brisk walking', category: 'walking' },
  { name: 'Đạp xe', category: 'cycling' },
  { name: 'ヨガ', category: 'studio' },
];

test.each([
  [' ', ['Brisk walking', 'Đạp xe', 'ヨガ']],
  ['WALK  brisk', ['Brisk walking']],
  ['dap xe', ['Đạp xe']],
  ['よが', ['ヨガ']],
  ['ﾖｶﾞ', ['ヨガ']],
  ['studio', ['ヨガ']],
  ['chess', []],
])('searching %j finds %j', (query, expectedNames) => {
  const matches = searchExercises(EXERCISES, query, (category) => category);
  expect(matches.map(({ name }) => name)).toEqual(expectedNames);
});
