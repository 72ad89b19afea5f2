import { matchFood } from '../foods/matchFood.js';
import { attachAmounts } from './attachAmounts.js';
import { groupPhrases } from './groupPhrases.js';
import { refineTokens } from './refineTokens.js';
import { selectFoodPhrases } from './selectFoodPhrases.js';
import { tokenize } from './tokenize.js';
import { sliceText } from './tokens.js';

/**
 * Splits a name such as "eggs on toast", which the catalog has as one dish, if a count or a further
 * word describes only its first food: "two eggs on toast", "onion bagel with cream cheese".
 */
function splitListedFoods(mention, foodIndex) {
  const [, firstName, conjunction, otherName] =
    /^(.+) (with|on|and) (.+)$/i.exec(mention.name) ?? [];
  if (!firstName) return mention;
  const [whole, first, other] = [mention.name, firstName, otherName].map((name) =>
    matchFood(name, foodIndex),
  );
  const isCounted =
    first.isExact && /s$/i.test(firstName) && mention.count > 1 && mention.unit !== 'serving';
  const isQualified = !whole.isExact && !/and/i.test(conjunction) && first.terms.length > 0;
  const isList = whole.terms[0]?.kind !== 'own' && other.isExact && (isCounted || isQualified);
  return isList
    ? [
        { ...mention, name: firstName },
        { name: otherName, isExcluded: mention.isExcluded },
      ]
    : mention;
}

/**
 * Extracts the foods of `sentence`, in any of the six languages, as mentions.
 * @param {object} foodIndex the result of `createFoodIndex`
 * @returns {{name: string, count?: number, unit?: string, unitGrams?: number, size?: string,
 *   isExcluded?: boolean}[]} `name` is as written. `unit` is `serving`, `glass`, `bottle`, `piece`,
 *   `slice`, `sushi`, `animal`, `g` or `ml`; `unitGrams` is the weight of a household measure such as a spoon.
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
  return mentions.flatMap((mention) => splitListedFoods(mention, foodIndex));
}
