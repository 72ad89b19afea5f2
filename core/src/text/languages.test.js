import { expect, test } from 'vitest';
import { resolveLanguage } from './languages.js';

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['fr-FR', 'ja-JP'], 'ja'],
  [['de'], 'en'],
])('resolves %j to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});
