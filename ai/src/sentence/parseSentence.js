import { attachAmounts } from './attachAmounts.js';
import { groupPhrases } from './groupPhrases.js';
import { refineTokens } from './refineTokens.js';
import { selectFoodPhrases } from './selectFoodPhrases.js';
import { tokenize } from './tokenize.js';
import { sliceText } from './tokens.js';

/**
 * Extracts the foods of `sentence`, in any of the six languages, as mentions.
 * @param {object} foodIndex the result of `createFoodIndex`
 * @returns {{name: string, count?: number, unit?: string, unitGrams?: number, size?: string,
 *   isExcluded?: boolean}[]} `name` is as written. `unit` is `serving`, `glass`, `bottle`, `piece`,
 *   `slice`, `g` or `ml`; `unitGrams` is the weight of a household measure such as a spoon.
 */
export function parseSentence(sentence, foodIndex) {
  const reading = tokenize(sentence, foodIndex);
  const { text, grammar } = reading;
  const elements = selectFoodPhrases(groupPhrases(refineTokens(reading), grammar), grammar);
  return attachAmounts(elements, grammar).map(({ atoms, amount, size, isExcluded }) => ({
    name: sliceText(text, atoms),
    ...amount,
    size,
    isExcluded: isExcluded || amount?.count === 0,
  }));
}
