// Names that the catalog lacks, under the id of a dish of the same kind and about the same energy.
// They resolve as `nearest`, and stay on the server; a true synonym is an alias in the catalog.
import { ENGLISH_NAMES } from './en.js';
import { JAPANESE_NAMES } from './ja.js';
import { KOREAN_NAMES } from './ko.js';
import { VIETNAMESE_NAMES } from './vi.js';
import { SIMPLIFIED_CHINESE_NAMES } from './zhHans.js';
import { TRADITIONAL_CHINESE_NAMES } from './zhHant.js';

const NAMES_BY_LANGUAGE = {
  en: ENGLISH_NAMES,
  ja: JAPANESE_NAMES,
  ko: KOREAN_NAMES,
  'zh-Hans': SIMPLIFIED_CHINESE_NAMES,
  'zh-Hant': TRADITIONAL_CHINESE_NAMES,
  vi: VIETNAMESE_NAMES,
};

/** Returns `{id, text, language, isAlias, isNearest}` for each such name. */
export const listNearestNameTerms = () =>
  Object.entries(NAMES_BY_LANGUAGE).flatMap(([language, names]) =>
    Object.entries(names).flatMap(([id, texts]) =>
      texts.split('/').map((text) => ({ id, text, language, isAlias: true, isNearest: true })),
    ),
  );
