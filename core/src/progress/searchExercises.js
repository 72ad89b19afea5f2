import { foldText, removeAccents } from '../text/foldText.js';

/**
 * Returns those of `exercises` whose `name` or `getCategoryName(category)` contains every word of
 * `query`. A word typed without accents also matches accented text.
 */
export function searchExercises(exercises, query, getCategoryName) {
  const words = foldText(query).split(' ');
  return exercises.filter(({ name, category }) => {
    const text = foldText(`${name} ${getCategoryName(category)}`);
    return words.every((word) => text.includes(word) || removeAccents(text).includes(word));
  });
}
