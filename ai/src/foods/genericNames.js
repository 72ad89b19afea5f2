/**
 * Words too general to be catalog aliases, with the dish that they mean in a diary entry.
 * By language, then dish id.
 */
const GENERIC_NAMES = {
  en: { 'plain-ramen-noodles': 'noodles' },
  ja: { rice: '飯/めし/お米', 'plain-ramen-noodles': '麺/替え玉', 'miso-soup': '汁物' },
  ko: { 'seaweed-soup': '국', ramyeon: '인스턴트 라면' },
  'zh-Hans': {
    rice: '饭',
    'egg-drop-soup': '汤',
    'stir-fried-bok-choy': '青菜',
    'cup-ramen': '方便面/泡面',
  },
  'zh-Hant': { rice: '飯', 'egg-drop-soup': '湯', 'blanched-greens': '青菜', 'cup-ramen': '泡麵' },
  vi: {},
};

/** Returns `{id, text, language, isAlias, isGeneric}` for each general word. */
export const listGenericTerms = () =>
  Object.entries(GENERIC_NAMES).flatMap(([language, names]) =>
    Object.entries(names).flatMap(([id, texts]) =>
      texts.split('/').map((text) => ({ id, text, language, isAlias: true, isGeneric: true })),
    ),
  );
