import { createAvoidTermMatcher, foldText } from '@tsugimeshi/core';
import { listDishTerms } from './dishes.js';
import {
  getDishIngredients,
  listContainedIngredientIds,
  listIngredientAncestorIds,
  listIngredients,
  listIngredientTerms,
} from './ingredients.js';
import { listDisplayedNames, listReferencedDishIds } from './localize.js';
import { memoize } from './memoize.js';

/** One Han character or Hangul syllable, or two kana: such a term is part of many unrelated words. */
const SHORT_TERM_PATTERN = /^([\u4e00-\u9fff\uac00-\ud7af]|[\u3040-\u30ff]{2})$/;

const foldTerms = (terms) =>
  terms.map(({ text, language }) => ({ text: foldText(text), language }));
const getDishTerms = memoize((id) => foldTerms(listDishTerms(id)));
const getIngredientTerms = memoize((id) =>
  foldTerms([id, ...listIngredientAncestorIds(id)].flatMap(listIngredientTerms)),
);
const getEnglishIngredientNames = memoize(
  () => new Set(listIngredients('en').map(({ name }) => name.toLowerCase())),
);
const listDishIngredientIds = (dishId) => [
  ...getDishIngredients(dishId).map(({ id }) => id),
  ...listContainedIngredientIds(dishId),
];

function createTermFilter(termText, language) {
  const isMatch = createAvoidTermMatcher(termText);
  const foldedTerm = foldText(termText);
  // English "ham" is not an unaccented spelling of Vietnamese "hầm" (stewed).
  const isEnglish = language !== 'vi' && getEnglishIngredientNames().has(foldedTerm);
  const hasMatchingTerm = (terms) =>
    isMatch({
      displayedNames: [],
      relatedNames: terms
        .filter((term) => !isEnglish || term.language !== 'vi')
        .map((term) => term.text),
    });
  const hasExactTerm = (terms) => terms.some(({ text }) => text === foldedTerm);
  // A short term that names an ingredient means only that one: 牛 is beef, not 牛乳 (milk).
  const isShortIngredientName =
    SHORT_TERM_PATTERN.test(foldedTerm) &&
    listIngredients('en').some(({ id }) => hasExactTerm(getIngredientTerms(id)));
  const hasAvoidedTerm = isShortIngredientName ? hasExactTerm : hasMatchingTerm;
  const isIngredientAvoided = memoize((id) => hasAvoidedTerm(getIngredientTerms(id)));
  const isDishAvoided = memoize(
    (dishId) =>
      hasAvoidedTerm(getDishTerms(dishId)) ||
      listDishIngredientIds(dishId).some(isIngredientAvoided),
  );
  return (displayedNames, dishIds) =>
    isMatch({ displayedNames, relatedNames: [] }) || dishIds.some(isDishAvoided);
}

/**
 * Returns a predicate that is true for a dish (`{name, id?, items?}`) that one of `termTexts`
 * excludes. It checks the names shown in `language` and, for each catalog dish referred to, the
 * names, aliases and main ingredients in every language.
 */
export function createAvoidFilter(termTexts, language) {
  if (termTexts.length === 0) return () => false;
  const termFilters = termTexts.map((termText) => createTermFilter(termText, language));
  return (dish) => {
    const displayedNames = listDisplayedNames(dish, language).map(foldText);
    const dishIds = listReferencedDishIds(dish);
    return termFilters.some((isAvoided) => isAvoided(displayedNames, dishIds));
  };
}
