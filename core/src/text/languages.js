import { LANGUAGES } from '../constants.js';

function matchLanguage(languageTag) {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag !== 'zh') return LANGUAGES.find((language) => language === primarySubtag);
  if (subtags.includes('hans')) return 'zh-Hans';
  return subtags.some((subtag) => ['hant', 'tw', 'hk', 'mo'].includes(subtag))
    ? 'zh-Hant'
    : 'zh-Hans';
}

/** Returns the first supported language among the BCP 47 `languageTags`, or `en`. */
export const resolveLanguage = (languageTags) =>
  languageTags.map(matchLanguage).find(Boolean) ?? 'en';

/** Joins `names` with the list separator of `language`. */
export const joinNames = (names, language = 'en') =>
  names.join(/^(ja|zh)/.test(language) ? '、' : ', ');
