/** Words of dish names that people write in either script, with their other spellings. */
const SPELLINGS = {
  焼き: ['やき', '焼'],
  揚げ: ['あげ', '揚'],
  炒め: ['いため'],
  巻き: ['まき', '巻'],
  漬け: ['づけ', '漬'],
  茹で: ['ゆで'],
  和え: ['あえ'],
  ご飯: ['ごはん', '御飯'],
  味噌: ['みそ'],
  醤油: ['しょうゆ', 'しょう油'],
  豆腐: ['とうふ', 'どうふ'],
  生姜: ['しょうが'],
  餃子: ['ぎょうざ', 'ギョーザ'],
  寿司: ['ずし', 'すし'],
  団子: ['だんご'],
  野菜: ['やさい'],
  大根: ['だいこん'],
  昆布: ['こんぶ'],
  そば: ['蕎麦'],
  えび: ['海老'],
  エビ: ['海老'],
  なす: ['茄子'],
  ごま: ['胡麻'],
  のり: ['海苔'],
  いちご: ['苺'],
  卵: ['たまご', '玉子'],
  芋: ['いも'],
  魚: ['さかな', 'ざかな'],
  鶏: ['とり', '鳥'],
  豚: ['ぶた'],
  鮭: ['さけ', 'しゃけ'],
  鯖: ['さば'],
  餅: ['もち'],
  塩: ['しお'],
  唐: ['から'],
};
const WORD_PATTERN = new RegExp(`(${Object.keys(SPELLINGS).join('|')})`);

/** Returns the Japanese `name` and its mixed spellings: 焼き芋, 焼きいも, やき芋 and so on. */
export const listKanaSpellings = (name) =>
  name
    .split(WORD_PATTERN)
    .reduce(
      (prefixes, part) =>
        prefixes.flatMap((prefix) =>
          [part, ...(SPELLINGS[part] ?? [])].map((text) => prefix + text),
        ),
      [''],
    );
