// Decides whether neighbouring nouns are one food ("tuna sandwich") or a list ("rice soup kimchi").
import { joinKeys } from '../text/atoms.js';
import {
  areJoined,
  findIngredientTerm,
  getTokenDish,
  hasHeadWord,
  isFilling,
  isHeadWord,
  isNounToken,
} from './tokens.js';

const COORDINATORS = ['and', 'と'];
const MASS_NOUNS = ['ham', 'cheese', 'bacon', 'spinach', 'beef', 'tuna', 'mushroom'];
const KOREAN_PARTICIPLE_PATTERN = /[운은찐긴친]/;

const isNamed = ({ type }) => type === 'food' || type === 'head';
const isIngredient = (token) => Boolean(findIngredientTerm(token));
const isStaple = (token) => Boolean(getTokenDish(token)?.isStaple);
const isDrink = (token) => getTokenDish(token)?.category === 'drink';
const isOwnDish = ({ terms }) => terms?.[0].kind === 'own';

/** Returns whether the food `dependent` says which kind of `head` ("juice", 丼) is meant. */
function qualifiesHeadWord(dependent, head, isSpaced, grammar) {
  if (isDrink(dependent)) return !isStaple(head) && getTokenDish(head)?.category !== 'meal';
  if (isDrink(head) && (isFilling(dependent) || !isIngredient(dependent))) return false;
  if (isIngredient(dependent)) return true;
  // A complete dish before another one is a list, except before a word such as 定食.
  if (hasHeadWord(dependent, grammar)) return head.type === 'head' && !isSpaced;
  return !isSpaced || head.type === 'head';
}

/** Returns whether the food `dependent` describes the food `head` beside it. */
function isCompound(dependent, head, isSpaced, grammar) {
  if (isOwnDish(dependent) || isOwnDish(head) || isStaple(dependent)) return false;
  if (isHeadWord(head, grammar)) return qualifiesHeadWord(dependent, head, isSpaced, grammar);
  const isTight = !isSpaced && !grammar.isHeadInitial;
  if (isStaple(head))
    return (
      isTight &&
      isIngredient(dependent) &&
      !isDrink(dependent) &&
      !/s$/.test(dependent.atoms.at(-1).text)
    );
  if (!isFilling(dependent) || isDrink(head)) return false;
  return hasHeadWord(head, grammar) || (isTight && !isIngredient(head));
}

function continuesHeadInitialPhrase(phraseTokens, token, next, grammar) {
  if (!isNamed(token)) return true;
  const head = phraseTokens.find(isNamed);
  const isTopping = token.type === 'head' || isIngredient(token);
  // "Thịt bò xào hành tây" is one dish, and "rau luộc thịt kho" is two.
  if (phraseTokens.at(-1).type === 'modifier')
    return isIngredient(token) && !isStaple(token) && next?.type !== 'modifier';
  if (getTokenDish(head)?.category === 'meal' && isTopping)
    return !isDrink(token) && !isStaple(token);
  // "Cơm" before a main dish names a rice plate.
  if (getTokenDish(head)?.id === 'rice')
    return phraseTokens.length === 1 && token.type === 'food' && !isDrink(token);
  return isCompound(token, head, false, grammar);
}

function continuesHeadFinalPhrase(phraseTokens, token, next, { grammar, isSpaced }) {
  const previous = phraseTokens.at(-1);
  const lastFood = phraseTokens.findLast(isNamed);
  if (!isNamed(token)) {
    if (!isNounToken(next)) return true;
    if (grammar.isVerbFinal && areJoined(previous, token) && !areJoined(token, next)) return true;
    // After a complete dish a modifier starts the next name: 米饭炒青菜.
    const isComplete = !isIngredient(lastFood) || isStaple(lastFood) || isDrink(lastFood);
    return !isComplete && !(isSpaced && KOREAN_PARTICIPLE_PATTERN.test(token.atoms.at(-1).text));
  }
  if (previous === lastFood) return isCompound(lastFood, token, isSpaced, grammar);
  return (
    !isStaple(token) &&
    (!grammar.isVerbFinal || previous.type === 'unknown' || isHeadWord(token, grammar))
  );
}

/** Returns whether `token` continues the name that `phraseTokens` began. */
function continuesPhrase(phraseTokens, token, next, grammar) {
  const previous = phraseTokens.at(-1);
  const isSpaced = !areJoined(previous, token) && token.atoms[0].script !== 'latin';
  if (isSpaced && grammar.isUnspaced) return false;
  const types = [previous.type, token.type];
  if (isSpaced && types.includes('unknown'))
    return isHeadWord(token, grammar) || types.includes('modifier');
  if (!phraseTokens.some(isNamed)) return true;
  return grammar.isHeadInitial
    ? continuesHeadInitialPhrase(phraseTokens, token, next, grammar)
    : continuesHeadFinalPhrase(phraseTokens, token, next, { grammar, isSpaced });
}

/** Returns whether `elements` end in "a ham and" or 豆腐と, before a compound that shares its head. */
function endsInSharedFilling(elements, phraseTokens, grammar) {
  const [determiner, filling, coordinator] = [-3, -2, -1].map((index) => elements.at(index));
  if (!COORDINATORS.includes(coordinator?.atoms[0].key) || filling?.tokens?.length !== 1)
    return false;
  // An article before a mass noun belongs to a later head noun.
  if (determiner?.type === 'article' && MASS_NOUNS.includes(joinKeys(filling.atoms))) return true;
  if (phraseTokens.length < 2 || !isFilling(filling.tokens[0]) || !isFilling(phraseTokens[0]))
    return false;
  if (grammar.isVerbFinal) return phraseTokens.some(({ type }) => type === 'link');
  const isCounted = filling.atoms.at(-1).text.endsWith('s') || Boolean(determiner?.unit);
  return isHeadWord(phraseTokens.at(-1), grammar) && !isCounted;
}

function collectPhraseTokens(tokens, startIndex, grammar) {
  const phraseTokens = [tokens[startIndex]];
  for (;;) {
    const [token, next] = [0, 1].map((offset) => tokens[startIndex + phraseTokens.length + offset]);
    // 定食のご飯 is a part of that meal, not a kind of rice.
    const isPart =
      getTokenDish(phraseTokens.at(-1))?.category === 'meal' &&
      next &&
      (isStaple(next) || /^(麺|すーぷ)$/.test(joinKeys(next.atoms)));
    if (token?.type === 'link' && isNounToken(next) && !isPart) phraseTokens.push(token, next);
    else if (isNounToken(token) && continuesPhrase(phraseTokens, token, next, grammar))
      phraseTokens.push(token);
    else return phraseTokens;
  }
}

/** Returns `tokens` with each run that names one food replaced by `{type: 'phrase', tokens, atoms}`. */
export function groupPhrases(tokens, grammar) {
  const elements = [];
  for (let index = 0; index < tokens.length;) {
    if (!isNounToken(tokens[index])) {
      elements.push(tokens[index++]);
      continue;
    }
    const phraseTokens = collectPhraseTokens(tokens, index, grammar);
    index += phraseTokens.length;
    if (endsInSharedFilling(elements, phraseTokens, grammar)) {
      const [filling, coordinator] = elements.splice(-2);
      phraseTokens.unshift(...filling.tokens, coordinator);
    }
    elements.push({
      type: 'phrase',
      tokens: phraseTokens,
      atoms: phraseTokens.flatMap(({ atoms }) => atoms),
    });
  }
  return elements;
}
