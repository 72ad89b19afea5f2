// Final consonants U+11A8–U+11C2 and compound vowels, as the keys that type them.
const FINAL_CONSONANT_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';
const FIRST_FINAL_CONSONANT_CODE = 0x11a8;
const COMPOUND_VOWEL_KEYS = {
  ㅘ: 'ㅗㅏ',
  ㅙ: 'ㅗㅐ',
  ㅚ: 'ㅗㅣ',
  ㅝ: 'ㅜㅓ',
  ㅞ: 'ㅜㅔ',
  ㅟ: 'ㅜㅣ',
  ㅢ: 'ㅡㅣ',
};

const KEYS_BY_JAMO = new Map(
  [
    ...FINAL_CONSONANT_KEYS.split(' ').map((keys, index) => [
      String.fromCharCode(FIRST_FINAL_CONSONANT_CODE + index),
      keys,
    ]),
    ...Object.entries(COMPOUND_VOWEL_KEYS),
  ].map((entry) => entry.map((text) => text.normalize('NFKD'))),
);
const JAMO_PATTERN = new RegExp(`[${[...KEYS_BY_JAMO.keys()].join('')}]`, 'g');

/** Returns whether the folded `text` contains a Hangul syllable or jamo. */
export const hasHangul = (text) => /[\u1100-\u11ff가-힣]/.test(text);

/**
 * Spells the Hangul in `text` as keystrokes, so that each state of the input method is a prefix of
 * the finished word: 김치찍 is typed on the way to 김치찌개. The result is in NFD.
 */
export const decomposeHangul = (text) =>
  text.normalize('NFD').replace(JAMO_PATTERN, (jamo) => KEYS_BY_JAMO.get(jamo));
