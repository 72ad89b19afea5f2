import { matchFood } from '../foods/matchFood.js';
import { attachAmounts } from './attachAmounts.js';
import { groupPhrases } from './groupPhrases.js';
import { refineTokens } from './refineTokens.js';
import { selectFoodPhrases } from './selectFoodPhrases.js';
import { tokenize } from './tokenize.js';
import { sliceText } from './tokens.js';

/** In "two eggs on toast" the count is of the eggs, although the catalog has the whole as a dish. */
function splitCountedFood(mention, foodIndex) {
  const [, countedName, otherName] = /^(.+s) (?:with|on|and) (.+)$/i.exec(mention.name) ?? [];
  if (!countedName || !(mention.count > 1) || mention.unit === 'serving') return mention;
  const [whole, ...parts] = [mention.name, countedName, otherName].map((name) =>
    matchFood(name, foodIndex),
  );
  const isList = whole.terms[0]?.kind !== 'own' && parts.every(({ isExact }) => isExact);
  return isList
    ? [
        { ...mention, name: countedName },
        { name: otherName, isExcluded: mention.isExcluded },
      ]
    : mention;
}

/**
 * Extracts the foods of `sentence`, in any of the six languages, as mentions.
 * @param {object} foodIndex the result of `createFoodIndex`
 * @returns {{name: string, count?: number, unit?: string, unitGrams?: number, size?: string,
 *   isExcluded?: boolean}[]} `name` is as written. `unit` is `serving`, `glass`, `bottle`, `piece`,
 *   `slice`, `animal`, `g` or `ml`; `unitGrams` is the weight of a household measure such as a spoon.
 */
export function parseSentence(sentence, foodIndex) {
  const reading = tokenize(sentence, foodIndex);
  const { text, grammar } = reading;
  const elements = selectFoodPhrases(groupPhrases(refineTokens(reading), grammar), grammar);
  const mentions = attachAmounts(elements, grammar).map(({ atoms, amount, size, isExcluded }) => ({
    name: sliceText(text, atoms),
    ...amount,
    size,
    isExcluded: isExcluded || amount?.count === 0,
  }));
  return mentions.flatMap((mention) => splitCountedFood(mention, foodIndex));
}
