import { getDish, getIngredient } from '@tsugimeshi/catalog';
import { joinKeys } from '../text/atoms.js';

const NOUN_TYPES = ['food', 'head', 'modifier', 'unknown'];
const FILLING_GROUPS = ['meat', 'fish', 'shellfish', 'vegetable', 'mushroom', 'seaweed'];
const FILLING_IDS = ['cheese', 'tofu', 'egg', 'peanut-butter', 'potato', 'tofu-pouch'];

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

/** Returns whether `token` is a savoury ingredient that dishes are named after. */
export function isFilling(token) {
  const { id, group } = getIngredient(findIngredientTerm(token)?.id, 'en') ?? {};
  return (FILLING_GROUPS.includes(group) && id !== 'kimchi') || FILLING_IDS.includes(id);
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
