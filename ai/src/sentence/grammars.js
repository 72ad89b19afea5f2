// A lexicon lists words separated by white space; a hyphen joins the words of a phrase. Each key of
// its `words` is a token type. A type that ends in Next or Previous acts on the food on that side.
// `heads` are kinds of dish, and `compoundHeads` those that are named after several fillings.
import { groupBy } from '@tsugimeshi/core';
import { createTerm } from '../text/atoms.js';
import { ENGLISH } from './lexicons/en.js';
import { JAPANESE } from './lexicons/ja.js';
import { KOREAN } from './lexicons/ko.js';
import { VIETNAMESE } from './lexicons/vi.js';
import { CHINESE } from './lexicons/zh.js';

/** Letters that English loanwords such as "café" and "jalapeño" do not have. */
export const VIETNAMESE_LETTER_PATTERN = /[ăâđơưàáãìíòóõùúýĩũôê\u1ea0-\u1ef9]/i;

const createEntries = (words, fields) =>
  words
    .trim()
    .split(/\s+/)
    .map((word) => ({ ...createTerm(word), ...fields }));

const mapEntries = (table, getFields) =>
  Object.entries(table ?? {}).flatMap(([words, value]) => createEntries(words, getFields(value)));

const indexByKey = (entries) => groupBy(entries, ({ key }) => key);

function compileGrammar(lexicon) {
  const { ignoredUnit, ...words } = { ...lexicon.words, head: lexicon.heads };
  return {
    ...lexicon,
    words: indexByKey(
      Object.entries(words).flatMap(([type, list]) => createEntries(list, { type })),
    ),
    numbers: indexByKey([
      ...mapEntries(lexicon.numbers, (value) => ({ value, isNumeral: true })),
      ...mapEntries(lexicon.numberPrefixes, (value) => ({ value })),
      ...mapEntries(lexicon.quantities, (value) => ({ value, isStandalone: true })),
    ]),
    units: indexByKey([
      ...Object.entries(lexicon.units).flatMap(([unit, list]) => createEntries(list, { unit })),
      ...Object.entries(lexicon.measures).flatMap(([unit, table]) =>
        mapEntries(table, (factor) => ({ unit, factor })),
      ),
      ...mapEntries(lexicon.householdGrams, (unitGrams) => ({ unit: 'serving', unitGrams })),
      ...createEntries(ignoredUnit, { isIgnored: true }),
    ]),
    halfSuffixes: indexByKey(createEntries(lexicon.halfSuffix)),
    heads: createEntries(lexicon.heads),
    compoundHeads: Object.fromEntries(
      Object.entries(lexicon.compoundHeads ?? {}).map(([kind, list]) => [
        kind,
        createEntries(list),
      ]),
    ),
    patterns: Object.entries(lexicon.patterns ?? {}),
    wordSegmenter: lexicon.isUnspaced
      ? new Intl.Segmenter(lexicon.language, { granularity: 'word' })
      : undefined,
  };
}

const GRAMMARS = Object.fromEntries(
  [ENGLISH, JAPANESE, KOREAN, CHINESE, { ...CHINESE, language: 'zh-Hant' }, VIETNAMESE].map(
    (lexicon) => [lexicon.language, compileGrammar(lexicon)],
  ),
);

function listTextLanguages(text, language) {
  if (/[가-힣]/.test(text)) return ['ko'];
  if (/[ぁ-ヺ]/.test(text)) return ['ja'];
  if (/\p{sc=Han}/u.test(text)) return /^(ja|zh)/.test(language) ? [language] : ['zh-Hans', 'ja'];
  return language === 'vi' ? ['vi', 'en'] : ['en', 'vi'];
}

/** Returns the grammars that the script of `text` allows, the likeliest for `language` first. */
export const listGrammars = (text, language) =>
  listTextLanguages(text, language).map((textLanguage) => GRAMMARS[textLanguage]);
