// Rules that need a whole name, because its head noun comes last: whether the foods before it are
// its fillings or flavours ("strawberry banana smoothie", 白菜猪肉饺子, "ham and cheese sandwich").
import { getIngredient } from '@tsugimeshi/catalog';
import { joinKeys } from '../text/atoms.js';
import {
  areJoined,
  findIngredientTerm,
  getTokenDish,
  hasHead,
  isDrink,
  isFilling,
  isHeadWord,
  isOwnDish,
  isPlural,
  isStaple,
} from './tokens.js';

const COORDINATORS = ['and', 'と'];
const MASS_NOUNS = ['ham', 'cheese', 'bacon', 'spinach', 'beef', 'tuna', 'mushroom'];
const SWEET_GROUPS = ['fruit', 'nut', 'legume', 'potato', 'confectionery', 'dairy', 'seasoning'];
const SWEET_FLAVOR_ID_PATTERN = /^(matcha|oatmeal|honey|caramels|peanut-butter|pumpkin)$|chocolate/;

/** Returns whether the name `atoms` ends in one of `grammar.compoundHeads[kind]`. */
const hasCompoundHead = (atoms, kind, grammar) =>
  grammar.compoundHeads[kind]?.some((head) => hasHead(atoms, head.atoms, grammar));

function isSweetFlavor(token) {
  if (SWEET_FLAVOR_ID_PATTERN.test(token.terms?.[0].id)) return true;
  const group = getIngredient(findIngredientTerm(token)?.id, 'en')?.group;
  return SWEET_GROUPS.includes(group) && !isFilling(token) && !isDrink(token);
}

/** Returns whether `phrase`, directly before `nameTokens`, says what that dish is made with. */
function isFillingOf(phrase, nameTokens, grammar) {
  if (phrase?.type !== 'phrase' || [...phrase.tokens, ...nameTokens].some(isOwnDish)) return false;
  const token = phrase.tokens.at(-1);
  if (token.atoms[0].script !== 'latin' && !areJoined(phrase, nameTokens[0])) return false;
  if (isPlural(token) || isStaple(token)) return false;
  const atoms = nameTokens.flatMap((nameToken) => nameToken.atoms);
  if (hasCompoundHead(atoms, 'sweet', grammar) && isSweetFlavor(token)) {
    return getTokenDish(nameTokens.at(-1))?.category !== 'meal' || !grammar.isUnspaced;
  }
  if (hasCompoundHead(atoms, 'savory', grammar) && isFilling(token)) return true;
  // Bread can hold a whole dish: "chicken salad wrap".
  return (
    hasCompoundHead(atoms, 'bread', grammar) &&
    isHeadWord({ atoms }, grammar) &&
    !isDrink(token) &&
    !hasCompoundHead(phrase.atoms, 'bread', grammar)
  );
}

/** Returns whether `elements` end in "a ham and" or 豆腐と, before a compound that shares its head. */
function endsInSharedFilling(elements, nameTokens, grammar) {
  const [determiner, filling, coordinator] = [-3, -2, -1].map((index) => elements.at(index));
  if (!COORDINATORS.includes(coordinator?.atoms[0].key) || filling?.tokens?.length !== 1) {
    return false;
  }
  // An article before a mass noun belongs to a later head noun.
  if (determiner?.type === 'article' && MASS_NOUNS.includes(joinKeys(filling.atoms))) return true;
  if (nameTokens.length < 2 || !isFilling(filling.tokens[0]) || !isFilling(nameTokens[0])) {
    return false;
  }
  if (grammar.isVerbFinal) return nameTokens.some(({ type }) => type === 'link');
  const isCounted = isPlural(filling) || Boolean(determiner?.unit);
  return isHeadWord(nameTokens.at(-1), grammar) && !isCounted;
}

/** Returns how many of the last `elements` (0 to 2) are the next part of the name `nameTokens`. */
export function countFillingElements(elements, nameTokens, grammar) {
  if (isFillingOf(elements.at(-1), nameTokens, grammar)) return 1;
  return endsInSharedFilling(elements, nameTokens, grammar) ? 2 : 0;
}
