import { LANGUAGES, resolveLanguage } from '@tsugimeshi/core';
import { expect, it } from 'vitest';
import { getTranslator } from '../../client/src/i18n/translator.js';
import { listMessageTexts } from './support/messageTexts.js';

const DISH_NAME = '<b>=1+1</b> 50% %{name} $& 🍜';

it.each([
  ['zh-TW', '設定'],
  ['zh-HK', '設定'],
  ['zh-Hant-HK', '設定'],
  ['zh-CN', '设置'],
  ['zh-Hans-CN', '设置'],
  ['zh-SG', '设置'],
  ['ko-KR', '설정'],
  ['vi-VN', 'Cài đặt'],
  ['fr-FR', 'Settings'],
])('labels Settings on a %s phone as %s', (languageTag, expectedLabel) => {
  const { t } = getTranslator(resolveLanguage([languageTag]));
  expect(t('navigation.settings')).toBe(expectedLabel);
});

it.each(LANGUAGES)('inserts a name with markup and placeholders unchanged in %s', (language) => {
  const { t } = getTranslator(language);
  const messages = listMessageTexts(language).filter(({ text }) => text.includes('%{name}'));
  expect(messages).not.toHaveLength(0);
  for (const { key, text } of messages) {
    expect(t(key, { name: DISH_NAME })).toBe(text.split('%{name}').join(DISH_NAME));
  }
  const pluralValues = { count: 2, first: DISH_NAME, latest: '', name: 'unexpected' };
  expect(t('progress.graphDescription', pluralValues)).toContain(DISH_NAME);
});

it.each([
  ['en', 0, '0 meals planned'],
  ['en', 1, '1 meal planned'],
  ['en', 1200, '1,200 meals planned'],
  ['ja', 1, '予定1食'],
  ['vi', 1200, 'Đã chọn món cho 1.200 bữa'],
])('selects the %s plural form and number format for %d', (language, count, expectedText) => {
  expect(getTranslator(language).t('home.plannedCount', { count })).toBe(expectedText);
});
