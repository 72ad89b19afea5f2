import { createAvoidTermMatcher, foldText } from '@tsugimeshi/core';
import { listDishTerms } from './dishes.js';
import {
  getDishIngredients,
  listIngredientAncestorIds,
  listIngredients,
  listIngredientTerms,
} from './ingredients.js';
import { listDisplayedNames, listReferencedDishIds } from './localize.js';
import { memoize } from './memoize.js';

const foldTerms = (terms) =>
  terms.map(({ text, language }) => ({ text: foldText(text), language }));
const getDishTerms = memoize((id) => foldTerms(listDishTerms(id)));
const getIngredientTerms = memoize((id) =>
  foldTerms([id, ...listIngredientAncestorIds(id)].flatMap(listIngredientTerms)),
);
const getEnglishIngredientNames = memoize(
  () => new Set(listIngredients('en').map(({ name }) => name.toLowerCase())),
);

function createTermFilter(termText, language) {
  const isMatch = createAvoidTermMatcher(termText);
  // English "ham" is not an unaccented spelling of Vietnamese "hầm" (stewed).
  const isEnglish = language !== 'vi' && getEnglishIngredientNames().has(foldText(termText));
  const hasMatchingTerm = (terms) =>
    isMatch({
      displayedNames: [],
      relatedNames: terms
        .filter((term) => !isEnglish || term.language !== 'vi')
        .map((term) => term.text),
    });
  const isIngredientAvoided = memoize((id) => hasMatchingTerm(getIngredientTerms(id)));
  const isDishAvoided = memoize(
    (dishId) =>
      hasMatchingTerm(getDishTerms(dishId)) ||
      getDishIngredients(dishId).some(({ id }) => isIngredientAvoided(id)),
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
