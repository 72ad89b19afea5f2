import { countEdits } from '../text/similarity.js';

const MIN_WORD_LENGTH = 4;
// In a shorter word a changed letter usually makes another word: "beer" and "beet".
const MIN_SUBSTITUTION_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 8;

const listDistinctLetters = (word) => [...new Set(word)].sort().join('');

function countTypos(typedKey, key) {
  if (Math.abs(typedKey.length - key.length) > 2) return Infinity;
  const editCount = countEdits(typedKey, key);
  const length = Math.max(typedKey.length, key.length);
  const hasSameLetters = listDistinctLetters(typedKey) === listDistinctLetters(key);
  if (length < MIN_SUBSTITUTION_LENGTH && !hasSameLetters) return Infinity;
  return editCount <= (length >= MIN_TWO_EDIT_LENGTH ? 2 : 1) ? editCount : Infinity;
}

/** Returns the Latin word `atom` respelled as the nearest word of a food name, or unchanged. */
export function correctTypo(atom, foodIndex, textLanguage) {
  if (atom.script !== 'latin' || atom.text.length < MIN_WORD_LENGTH) return atom;
  let best = { typoCount: Infinity };
  for (const word of foodIndex.listWordsWithInitial(atom.key[0])) {
    if (word.language === 'vi' && textLanguage !== 'vi') continue;
    if (word.key === atom.key) return atom;
    const typoCount = countTypos(atom.key, word.key);
    if (typoCount < best.typoCount) best = { typoCount, word };
  }
  return best.word ? { ...atom, key: best.word.key, isCorrected: true } : atom;
}
