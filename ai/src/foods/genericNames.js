/** Words that are no catalog name, with the dish that is nearest to them. By language, then dish id. */
const GENERIC_NAMES = {
  en: {
    'plain-ramen-noodles': 'noodles',
    'cooked-pork-loin': 'meat',
    'tomato-soup': 'soup',
    'chinese-spring-rolls': 'spring rolls',
    'spaghetti-bolognese': 'spag bol',
  },
  ja: {
    rice: '飯/めし/お米',
    'plain-ramen-noodles': '麺/替え玉',
    'miso-soup': '汁/汁物',
    'cooked-pork-loin': '肉/お肉',
    tsukemono: '漬け物',
  },
  ko: {
    'seaweed-soup': '국',
    'plain-somen': '면',
    'cooked-pork-loin': '고기',
    'lemon-lime-soda': '음료수',
    'shrimp-tempura': '튀김',
  },
  'zh-Hans': {
    rice: '饭',
    'egg-drop-soup': '汤',
    'yangchun-noodles': '面',
    'cup-ramen': '方便面/泡面',
    'stir-fried-bok-choy': '青菜/炒菜/素菜',
    'smashed-cucumber': '凉菜',
    'zha-cai': '咸菜',
    'cooked-pork-loin': '肉',
  },
  'zh-Hant': {
    rice: '飯',
    'egg-drop-soup': '湯',
    'yangchun-noodles': '麵',
    'cup-ramen': '泡麵',
    'blanched-greens': '青菜',
    'cooked-pork-loin': '肉',
  },
  vi: {
    'canh-rau': 'canh',
    'plain-ramen-noodles': 'mì',
    'cooked-pork-loin': 'thịt/heo/lợn',
    broccoli: 'bông cải',
  },
};

/** Returns `{id, text, language, isAlias, isGeneric}` for each such word. */
export const listGenericTerms = () =>
  Object.entries(GENERIC_NAMES).flatMap(([language, names]) =>
    Object.entries(names).flatMap(([id, texts]) =>
      texts.split('/').map((text) => ({ id, text, language, isAlias: true, isGeneric: true })),
    ),
  );
