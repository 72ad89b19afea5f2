import { findSoleIngredientId } from '@tsugimeshi/catalog';
import { toItemName } from '../foods/createItems.js';
import { matchFood } from '../foods/matchFood.js';
import { tokenize } from '../sentence/tokenize.js';
import { isHeadWord } from '../sentence/tokens.js';

/** Returns the ingredient among `terms`, or that of a single food such as "boiled egg". */
function findIngredientId(terms = []) {
  const ingredientTerm = terms.find(({ kind }) => kind === 'ingredient');
  return ingredientTerm?.id ?? findSoleIngredientId(terms[0]?.id);
}

function listIngredientIds(name, foodIndex) {
  const id = findIngredientId(matchFood(name, foodIndex).readings);
  if (id) return [id];
  const { tokens, grammar } = tokenize(name, foodIndex);
  const head = tokens.at(grammar.isHeadInitial ? 0 : -1);
  // "Oat milk" holds no oats to cook with.
  const nouns = isHeadWord(head, grammar) && !grammar.isHeadInitial ? [head] : tokens;
  return nouns.flatMap(({ terms }) => findIngredientId(terms) ?? []);
}

/** Returns `{id, name}` for each distinct ingredient in `mentions`; `id` is null for an unknown one. */
export function resolveIngredients(mentions, foodIndex) {
  const ingredients = mentions
    .filter(({ name, isExcluded }) => !isExcluded && /\p{L}/u.test(name))
    .flatMap(({ name, englishName = '' }) => {
      const ids = [name, englishName]
        .filter((text) => /\p{L}/u.test(text))
        .map((text) => listIngredientIds(text, foodIndex))
        .find((candidates) => candidates.length > 0);
      if (!ids) return { id: null, name: toItemName(name) };
      return ids.map((id) => ({ id, name: foodIndex.getFood({ kind: 'ingredient', id }).name }));
    });
  return [...new Map(ingredients.map((entry) => [entry.id ?? entry.name, entry])).values()];
}
