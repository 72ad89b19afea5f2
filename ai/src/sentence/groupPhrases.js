// Decides whether neighbouring nouns are one food ("tuna sandwich") or a list ("rice soup kimchi").
import { joinKeys } from '../text/atoms.js';
import { countFillingElements } from './compounds.js';
import {
  areJoined,
  findIngredientTerm,
  getTokenDish,
  hasHeadWord,
  isDrink,
  isFilling,
  isHeadWord,
  isNounToken,
  isOwnDish,
  isPlural,
  isStaple,
} from './tokens.js';

const KOREAN_PARTICIPLE_PATTERN = /[운은찐긴친]/;

const isNamed = ({ type }) => type === 'food' || type === 'head';
const isIngredient = (token) => Boolean(findIngredientTerm(token));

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
  const isJoinedHeadFinal = !isSpaced && !grammar.isHeadInitial;
  if (isStaple(head)) {
    return (
      isJoinedHeadFinal && isIngredient(dependent) && !isDrink(dependent) && !isPlural(dependent)
    );
  }
  if (!isFilling(dependent) || isDrink(head)) return false;
  return hasHeadWord(head, grammar) || (isJoinedHeadFinal && !isIngredient(head));
}

function continuesHeadInitialPhrase(phraseTokens, token, next, grammar) {
  if (!isNamed(token)) return true;
  const head = phraseTokens.find(isNamed);
  // Synonyms are paired: "bắp ngô".
  if (token.terms && token.terms[0].id === head.terms?.[0].id) return true;
  const isTopping = token.type === 'head' || isIngredient(token);
  // "Thịt bò xào hành tây" is one dish, and "rau luộc thịt kho" is two.
  if (phraseTokens.at(-1).type === 'modifier') {
    return isIngredient(token) && !isStaple(token) && next?.type !== 'modifier';
  }
  if (getTokenDish(head)?.category === 'meal' && isTopping) {
    return !isDrink(token) && !isStaple(token);
  }
  // "Cơm" before a main dish names a rice plate.
  if (getTokenDish(head)?.id === 'rice') {
    return phraseTokens.length === 1 && token.type === 'food' && !isDrink(token);
  }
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
  if (isSpaced && types.includes('unknown')) {
    return isHeadWord(token, grammar) || types.includes('modifier');
  }
  if (!phraseTokens.some(isNamed)) return true;
  return grammar.isHeadInitial
    ? continuesHeadInitialPhrase(phraseTokens, token, next, grammar)
    : continuesHeadFinalPhrase(phraseTokens, token, next, { grammar, isSpaced });
}

function collectPhraseTokens(tokens, startIndex, grammar) {
  const phraseTokens = [tokens[startIndex]];
  for (;;) {
    const index = startIndex + phraseTokens.length;
    const [token, next] = tokens.slice(index, index + 2);
    // 定食のご飯 is a part of that meal, not a kind of rice.
    const isPart =
      getTokenDish(phraseTokens.at(-1))?.category === 'meal' &&
      next &&
      (isStaple(next) || /^(麺|すーぷ)$/.test(joinKeys(next.atoms)));
    if (token?.type === 'link' && isNounToken(next) && !isPart) phraseTokens.push(token, next);
    else if (isNounToken(token) && continuesPhrase(phraseTokens, token, next, grammar)) {
      phraseTokens.push(token);
    } else return phraseTokens;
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
    let fillingCount = countFillingElements(elements, phraseTokens, grammar);
    while (fillingCount > 0) {
      const fillings = elements.splice(-fillingCount);
      phraseTokens.unshift(...fillings.flatMap((element) => element.tokens ?? element));
      fillingCount = countFillingElements(elements, phraseTokens, grammar);
    }
    elements.push({
      type: 'phrase',
      tokens: phraseTokens,
      atoms: phraseTokens.flatMap(({ atoms }) => atoms),
    });
  }
  return elements;
}
