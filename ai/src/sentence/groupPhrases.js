// Decides whether neighbouring nouns are one food ("tuna sandwich") or a list ("eggs toast coffee").
import { getDish, getIngredient } from '@tsugimeshi/catalog';
import { areJoined, findIngredientTerm, hasHeadWord, isHeadWord, isNounToken } from './tokens.js';

const FILLING_GROUPS = ['meat', 'fish', 'shellfish', 'vegetable', 'mushroom', 'seaweed'];
const FILLING_IDS = ['cheese', 'tofu', 'egg', 'peanut-butter', 'potato', 'tofu-pouch'];
const COORDINATORS = ['and', 'と'];

const isNamed = ({ type }) => type === 'food' || type === 'head';
const getTokenDish = ({ terms }) =>
  terms?.[0].kind === 'dish' ? getDish(terms[0].id, 'en') : undefined;

function isFilling(token) {
  const ingredient = getIngredient(findIngredientTerm(token)?.id, 'en');
  if (!ingredient || ingredient.id === 'kimchi') return false;
  return FILLING_GROUPS.includes(ingredient.group) || FILLING_IDS.includes(ingredient.id);
}

/** Returns whether the food `dependent` describes the food `head` beside it. */
function isCompound(dependent, head, isSpaced, grammar) {
  if ([dependent, head].some(({ terms }) => terms?.[0].kind === 'own')) return false;
  const dish = getTokenDish(dependent);
  const headDish = getTokenDish(head);
  if (dish?.isStaple) return false;
  if (isHeadWord(head, grammar)) {
    const isDrink = headDish?.category === 'drink';
    if (dish?.category === 'drink') return isDrink || !headDish?.isStaple;
    if (isDrink && (isFilling(dependent) || !findIngredientTerm(dependent))) return false;
    if (hasHeadWord(dependent, grammar) && !findIngredientTerm(dependent)) {
      return head.type === 'head' && !isSpaced;
    }
    return !isSpaced || head.type === 'head' || Boolean(findIngredientTerm(dependent));
  }
  if (headDish?.isStaple)
    return (
      !isSpaced &&
      !grammar.isHeadInitial &&
      Boolean(findIngredientTerm(dependent)) &&
      dish?.category !== 'drink'
    );
  if (!isFilling(dependent) || headDish?.category === 'drink') return false;
  return (
    hasHeadWord(head, grammar) || (!isSpaced && !grammar.isHeadInitial && !findIngredientTerm(head))
  );
}

/** Returns whether `token` continues the name that `phraseTokens` began. */
function continuesPhrase(phraseTokens, token, next, grammar) {
  const previous = phraseTokens.at(-1);
  const isSpaced = !areJoined(previous, token) && token.atoms[0].script !== 'latin';
  if (isSpaced && grammar.isUnspaced) return false;
  const lastFood = phraseTokens.findLast(isNamed);
  if (isSpaced && [previous, token].some(({ type }) => type === 'unknown')) {
    return isHeadWord(token, grammar) || [previous, token].some(({ type }) => type === 'modifier');
  }
  if (!lastFood) return true;
  if (grammar.isHeadInitial) {
    if (!isNamed(token)) return true;
    const head = phraseTokens.find(isNamed);
    // "thịt bò xào hành tây" is one dish, and "rau luộc thịt kho" is two.
    if (previous.type === 'modifier')
      return (
        Boolean(findIngredientTerm(token)) &&
        !getTokenDish(token)?.isStaple &&
        next?.type !== 'modifier'
      );
    return isCompound(token, head, false, grammar);
  }
  const isComplete =
    !findIngredientTerm(lastFood) ||
    getTokenDish(lastFood)?.isStaple ||
    getTokenDish(lastFood)?.category === 'drink';
  if (!isNamed(token)) {
    const startsNextName =
      isNounToken(next) &&
      (isComplete ||
        (isSpaced && !areJoined(token, next) && /[운은찐긴친]$/.test(token.atoms.at(-1).text)));
    return (
      !startsNextName ||
      (grammar.isVerbFinal && areJoined(previous, token) && !areJoined(token, next))
    );
  }
  if (previous !== lastFood)
    return (
      !getTokenDish(token)?.isStaple &&
      (!grammar.isVerbFinal || previous.type === 'unknown' || isHeadWord(token, grammar))
    );
  return isCompound(lastFood, token, isSpaced, grammar);
}

const createPhrase = (tokens) => ({
  type: 'phrase',
  tokens,
  atoms: tokens.flatMap(({ atoms }) => atoms),
});

/** Returns whether `elements` end in "a ham and" or 豆腐と, before a compound that shares its head. */
function endsInSharedFilling(elements, phrase, grammar) {
  const [determiner, filling, coordinator] = [-3, -2, -1].map((index) => elements.at(index));
  if (!COORDINATORS.includes(coordinator?.atoms[0].key) || filling?.tokens?.length !== 1)
    return false;
  const isMarked = grammar.isVerbFinal
    ? phrase.tokens.some(({ type }) => type === 'link')
    : isHeadWord(phrase.tokens.at(-1), grammar) &&
      (determiner?.type === 'article' || !filling.atoms.at(-1).text.endsWith('s')) &&
      !determiner?.unit;
  return (
    isMarked &&
    phrase.tokens.length > 1 &&
    isFilling(filling.tokens[0]) &&
    isFilling(phrase.tokens[0])
  );
}

/** Returns `tokens` with each run that names one food replaced by `{type: 'phrase', tokens, atoms}`. */
export function groupPhrases(tokens, grammar) {
  const elements = [];
  for (let index = 0; index < tokens.length;) {
    if (!isNounToken(tokens[index])) {
      elements.push(tokens[index++]);
      continue;
    }
    const phraseTokens = [tokens[index++]];
    for (;;) {
      const [token, next] = tokens.slice(index, index + 2);
      if (token?.type === 'link' && isNounToken(next)) {
        phraseTokens.push(token, next);
        index += 2;
      } else if (isNounToken(token) && continuesPhrase(phraseTokens, token, next, grammar)) {
        phraseTokens.push(tokens[index++]);
      } else break;
    }
    const phrase = createPhrase(phraseTokens);
    if (endsInSharedFilling(elements, phrase, grammar)) {
      const [filling, coordinator] = elements.splice(-2);
      elements.push(createPhrase([...filling.tokens, coordinator, ...phraseTokens]));
    } else elements.push(phrase);
  }
  return elements;
}
