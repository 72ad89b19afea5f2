import { LANGUAGES } from '@tsugimeshi/core';

/** Each language's name in that language, so that it is recognised whatever the app shows. */
export const LANGUAGE_NAMES = {
  en: 'English',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  vi: 'Tiếng Việt',
};

/** The languages as the `options` of an `OptionList`. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }));
