import { matchFood } from '../foods/matchFood.js';
import { createTerm } from '../text/atoms.js';
import { countEdits, listFeatures } from '../text/similarity.js';

const MIN_CORRECTABLE_LENGTH = 3;

/** Characters that Tesseract's Japanese model reads as one of a similar shape. */
const JAPANESE_CONFUSABLES = [
  [/[井午弁]$/, '丼'],
  [/汗/g, '汁'],
  [/(?<=[ァ-ヶ])[一―—-]/g, 'ー'],
  [/力(?=[ァ-ー])/g, 'カ'],
  [/口(?=[ッー])|(?<=[ァ-ー])口/g, 'ロ'],
  [/二(?=[ァ-ー])/g, 'ニ'],
  [/卜/g, 'ト'],
  [/夕(?=[ァ-ー])/g, 'タ'],
];

/** Each word of `table` is a culinary character, followed by what Tesseract misreads it as. */
const parseConfusables = (table) =>
  table
    .split(/\s+/)
    .map(([character, ...misreadings]) => [
      new RegExp(`[${misreadings.join('')}]`, 'g'),
      character,
    ]);

const CONFUSABLES = {
  ja: JAPANESE_CONFUSABLES,
  'zh-Hans':
    parseConfusables(`煎彰茧竟闻划郊 饼镜 蛋绰 饺锋 卤讽 涮测 酱桨痪咨 煮者 葱获 酪栈 饨钝斌 蒸薪
    噌嘲嗣噶 薯鞠 粥络旨癌弗 蚝昨 馍馈 煸煽灿炳 栗蔷 藕藉 蟹竖丢 鳕钙 荔劳 豌吏绽 芹痢羡 喱吗邑 笼宠党 粢窗
    咾哮吡 粽烷 蚵晤 辣疗 焖炯 汤疡 鱿铠 腐诡 爪扑`),
  'zh-Hant':
    parseConfusables(`煎評 蔥委 粥弗繼 飩餓飾 煸煽 豆殖戰 佐估 蔬讓 酒沮泗 鹽監 蛤幅 藻漲澡 咾噬哮
    漬潰汗 壽詞 醬臣囂 籠租篆 粽烷 剉判 蘋頻 葡蔽 翅怒 瓜挫 瓣辯辦 蒜詩 燙暘 涮測 蘇穌 茄匣徊暫 鹹賊 飯販 莓每`),
};

const isFoodCharacter = ({ key, script }, foodIndex) =>
  !['han', 'hangul'].includes(script) ||
  foodIndex
    .listTermsWithFeature(` ${key}`)
    .some(({ language }) => language === foodIndex.textLanguage);

/** Returns the share, from 0 to 1, of the characters and character pairs of `name` that food names have. */
export function measurePlausibility(name, foodIndex) {
  const features = listFeatures(createTerm(name));
  const knownFeatures = features.filter(
    (feature) => foodIndex.listTermsWithFeature(feature).length > 0,
  );
  return knownFeatures.length / (features.length || 1);
}

/** Returns whether `atoms[index]` is more likely a misreading of `expectedAtom` than another word. */
function isMisreading(atoms, index, expectedAtom, foodIndex) {
  const atom = atoms[index];
  const pairs = [atoms[index - 1]?.key + atom.key, atom.key + atoms[index + 1]?.key];
  if (pairs.some((pair) => foodIndex.listTermsWithFeature(pair).length > 0)) return false;
  if (atom.script !== 'hangul') return !isFoodCharacter(atom, foodIndex);
  // The small strokes of a syllable, which are the ones misread, are its vowel and final consonant.
  const [jamo, expectedJamo] = [atom, expectedAtom].map(({ text }) => text.normalize('NFD'));
  return jamo[0] === expectedJamo[0] && countEdits(jamo, expectedJamo) === 1;
}

/** Replaces one misread character of a known food within the longer name `text`: 해물 누릉지탕. */
function correctEmbeddedName(text, terms, foodIndex) {
  const { atoms } = createTerm(text);
  const corrections = terms.flatMap((term) =>
    atoms.slice(term.atoms.length - 1).flatMap((_, offset) => {
      const indexes = term.atoms.flatMap(({ key }, index) =>
        key === atoms[offset + index].key ? [] : index,
      );
      const [index] = indexes;
      if (
        indexes.length !== 1 ||
        !isMisreading(atoms, offset + index, term.atoms[index], foodIndex)
      ) {
        return [];
      }
      const { start, end } = atoms[offset + index];
      return text.slice(0, start) + term.atoms[index].text + text.slice(end);
    }),
  );
  return new Set(corrections).size === 1 ? corrections[0] : text;
}

/**
 * Returns the OCR result `name` with misread characters replaced. A known food that is one
 * character away replaces it only if no food name has that character, so 羊肉面 never becomes 牛肉面.
 */
export function correctReading(name, foodIndex) {
  const confusables = CONFUSABLES[foodIndex.textLanguage] ?? [];
  const text = confusables.reduce((result, rule) => result.replace(...rule), name);
  const { key, atoms } = createTerm(text);
  if (atoms.length < MIN_CORRECTABLE_LENGTH || atoms.every(({ script }) => script === 'latin')) {
    return text;
  }
  const { readings, similarTerms } = matchFood(text, foodIndex);
  if (readings[0]?.key === key) return text;
  const terms = similarTerms.filter(
    (term) =>
      term.language === foodIndex.textLanguage && term.atoms.length >= MIN_CORRECTABLE_LENGTH,
  );
  const unknownAtom = atoms.find((atom) => !isFoodCharacter(atom, foodIndex));
  const candidates = terms.filter(
    (term) => unknownAtom && !term.key.includes(unknownAtom.key) && countEdits(key, term.key) === 1,
  );
  const isUnambiguous = new Set(candidates.map(({ id }) => id)).size === 1;
  return isUnambiguous
    ? candidates[0].atoms.map((atom) => atom.text).join('')
    : correctEmbeddedName(text, terms, foodIndex);
}
