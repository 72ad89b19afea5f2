// A candidate is `{term, similarity}`; lists of them are ordered best first.
import { getIngredient } from '@tsugimeshi/catalog';
import {
  findIngredientTerm,
  getTokenDish,
  hasHead,
  isFilling,
  isNounToken,
} from '../sentence/tokens.js';
import { joinKeys } from '../text/atoms.js';

const MIN_SIMILARITY = 0.72;
// A variant replaces the plain dish only if it shares more of the name than the head noun.
const MIN_VARIANT_GAIN = 0.08;
const PLAIN_BASE_PATTERN = /^plain-|^green-salad$|yogurt$/;
const QUALIFIER_TYPES = ['conjunction', 'placeNext', 'separator'];
const FRYING_PATTERN = /fr(y|ied)$|sauteed|炒|볶|xao|chien/;
const OIL_TERM = { kind: 'ingredient', id: 'oil' };

/** The oil has more energy than the vegetable: "sautéed kale", 가지볶음. */
function isFriedVegetable(head, nouns) {
  const group = getIngredient(findIngredientTerm(head)?.id, 'en')?.group;
  return (
    ['vegetable', 'mushroom'].includes(group) &&
    getTokenDish(head)?.kind !== 'dish' &&
    nouns.some(({ type, atoms }) => type === 'modifier' && FRYING_PATTERN.test(joinKeys(atoms)))
  );
}

/** Returns the tokens that name the food, head noun first, without "with …" and the like. */
function listNounTokens(tokens, grammar) {
  const firstNounIndex = tokens.findIndex(isNounToken);
  const endIndex = tokens.findIndex(
    ({ type, atoms }, index) =>
      index > firstNounIndex &&
      !grammar.isVerbFinal &&
      QUALIFIER_TYPES.includes(type) &&
      atoms[0].key !== 'and',
  );
  const nouns = tokens.slice(0, endIndex < 0 ? undefined : endIndex).filter(isNounToken);
  return grammar.isHeadInitial ? nouns : nouns.reverse();
}

/** Finds a dish of which `query` is a shortened or slightly different name. */
function findNameVariant(query, head, candidates, { foodIndex, grammar }) {
  const dishes = candidates.filter(
    ({ term }) => !(foodIndex.getFood(term).items?.length > 1) || term.kind === 'own',
  );
  // Gravy is not the head noun of "mashed potatoes with gravy".
  const isList = ({ atoms }) => atoms.some(({ key }) => key === 'with' || key === 'and');
  const longerName = dishes.find(
    ({ term }) => hasHead(term.atoms, query.atoms, grammar) && !isList(term),
  );
  if (longerName && (head || query.key.length > 1)) return longerName.term;
  const [{ term, similarity } = {}] = dishes;
  if (!(similarity >= MIN_SIMILARITY) || term.key.length < query.key.length - 1) return undefined;
  const sharesHead = head ? term.key.includes(joinKeys(head.atoms)) : !term.key.includes(query.key);
  return sharesHead ? term : undefined;
}

/**
 * Returns the terms of the same kind of food as `query`, a name that the index lacks: one term, or
 * several for toppings on a plain base, or none.
 */
export function findNearestTerms(query, tokens, candidates, context) {
  const { foodIndex, grammar } = context;
  const nouns = listNounTokens(tokens, grammar);
  const head = nouns.find(({ type }) => type === 'food' || type === 'head');
  const dishCandidates = candidates.filter(({ term }) => term.kind !== 'ingredient');
  const nameVariant = findNameVariant(query, head, dishCandidates, context);
  if (nameVariant || !head) return nameVariant ? [nameVariant] : [];

  const headTerm = head.terms?.[0];
  const headFood = headTerm && foodIndex.getFood(headTerm);
  const otherFoods = nouns.filter(({ terms }) => terms && terms[0].id !== headTerm?.id);
  // "Apple strudel" is no kind of apple.
  const hasUnknownHead = nouns.slice(0, nouns.indexOf(head)).some(({ type }) => type === 'unknown');
  if (hasUnknownHead && (!headTerm || findIngredientTerm(head))) return [];

  const variants = dishCandidates.filter(({ term }) => hasHead(term.atoms, head.atoms, grammar));
  if (!headFood || headFood.kcal === null) {
    const term = variants[0]?.term ?? otherFoods[0]?.terms[0];
    return term ? [term] : [];
  }
  const plainSimilarity = candidates.find(({ term }) => term === headTerm)?.similarity ?? 0;
  const variant = variants.find(
    ({ term, similarity }) =>
      similarity >= plainSimilarity + MIN_VARIANT_GAIN &&
      nouns.some((token) => token !== head && term.key.includes(joinKeys(token.atoms))),
  );
  if (variant) return [variant.term];
  // "Nước mía" is sugarcane juice, which water says nothing about.
  if (headTerm.id === 'water' && nouns.length > 1) return [];
  if (isFriedVegetable(head, nouns)) {
    return [...otherFoods.map(({ terms }) => terms[0]), headTerm, OIL_TERM];
  }
  // Plain rice or lettuce alone would leave out the energy of what is on it.
  const isBase =
    headFood.isStaple ||
    PLAIN_BASE_PATTERN.test(headFood.id) ||
    (headFood.kind !== 'dish' && [head, ...otherFoods].every(isFilling));
  // The rye of "rye toast" is the bread itself.
  const toppings = isBase ? otherFoods.filter(({ terms }) => !/bread$/.test(terms[0].id)) : [];
  return [...toppings.map(({ terms }) => terms[0]), headTerm];
}
