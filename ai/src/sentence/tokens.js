import { findSoleIngredientId, getDish, getIngredient } from '@tsugimeshi/catalog';
import { joinKeys } from '../text/atoms.js';

const NOUN_TYPES = ['food', 'head', 'modifier', 'unknown'];
const FILLING_GROUPS = ['meat', 'fish', 'shellfish', 'vegetable', 'mushroom', 'seaweed'];
const FILLING_ID_PATTERN = /cheese$|^(tofu|tofu-pouch|egg|peanut-butter|potato|mozzarella)$/;

export const SIZE_TYPES = ['small', 'large'];
export const CLAUSE_BOUNDARY_TYPES = ['separator', 'conjunction', 'subordinator'];

/** Returns whether `token` can be part of a food's name. */
export const isNounToken = (token) => NOUN_TYPES.includes(token?.type);

/** Returns whether no space stands between the tokens `first` and `second`. */
export const areJoined = (first, second) =>
  Boolean(first && second) && first.atoms.at(-1).end === second.atoms[0].start;

/** Returns the part of `text` that `atoms` span. */
export const sliceText = (text, atoms) => text.slice(atoms[0].start, atoms.at(-1).end);

/** Returns the reading of `token` as an ingredient, or undefined. */
export const findIngredientTerm = (token) => token.terms?.find(({ kind }) => kind === 'ingredient');

/** Returns the catalog dish that `token` is read as, or undefined. */
export const getTokenDish = ({ terms }) =>
  terms?.[0].kind === 'dish' ? getDish(terms[0].id, 'en') : undefined;

export const isStaple = (token) => Boolean(getTokenDish(token)?.isStaple);
export const isDrink = (token) => getTokenDish(token)?.category === 'drink';
export const isOwnDish = ({ terms }) => terms?.[0].kind === 'own';
export const isPlural = ({ atoms }) => /[^su]s$/.test(atoms.at(-1).text);

/** Returns the ingredient that `token` names, also as a single food such as "feta". */
function getTokenIngredient(token) {
  const dish = getTokenDish(token);
  const soleIngredientId = dish?.kind === 'food' ? findSoleIngredientId(dish.id) : undefined;
  return getIngredient(findIngredientTerm(token)?.id ?? soleIngredientId, 'en');
}

/** Returns whether `token` is a savoury ingredient that dishes are named after. */
export function isFilling(token) {
  const { id, group } = getTokenIngredient(token) ?? {};
  return (FILLING_GROUPS.includes(group) && id !== 'kimchi') || FILLING_ID_PATTERN.test(id);
}

/** Returns whether `headAtoms` stand where `grammar` puts the head noun of the name `atoms`. */
export function hasHead(atoms, headAtoms, grammar) {
  const { length } = headAtoms;
  const endAtoms = grammar.isHeadInitial ? atoms.slice(0, length) : atoms.slice(-length);
  return (
    joinKeys(endAtoms) === joinKeys(headAtoms) &&
    endAtoms.every(
      ({ accents }, index) =>
        !accents || !headAtoms[index]?.accents || accents === headAtoms[index].accents,
    )
  );
}

/** Returns whether `token` is exactly a kind of dish, such as "sandwich" or 丼. */
export const isHeadWord = ({ atoms }, grammar) =>
  grammar.heads.some((head) => head.key === joinKeys(atoms) && hasHead(atoms, head.atoms, grammar));

/** Returns whether the head noun of `token` is a kind of dish, as in "ham sandwich" or 牛丼. */
export const hasHeadWord = ({ atoms }, grammar) =>
  grammar.heads.some((head) => hasHead(atoms, head.atoms, grammar));
