import { listDocumentTerms } from './documents.js';

// A lower cost ranks first. The surcharges of a term add up to less than one step between these.
const EXACT_COST = 0;
const WORD_COST = 10;
const PREFIX_COST = 20;
const INFIX_COST = 30;

const MAX_UNMATCHED_TEXT_COST = 8;
const OMITTED_ACCENT_COST = 1;
const REORDERED_WORDS_COST = 1;
const ALIAS_COST = 0.5;
const SEPARATE_TERMS_COST = 20;

/** "burger" finds "cheeseburger", while "ice" does not find "rice". */
const MIN_LATIN_INFIX_LENGTH = 4;

function getLatinTokenCost(term, token) {
  const text = term[token.form];
  if (token.wholeWords.some((word) => text.includes(word))) return WORD_COST;
  if (text.includes(token.wordStart)) return PREFIX_COST;
  return token.text.length >= MIN_LATIN_INFIX_LENGTH && text.includes(token.text)
    ? INFIX_COST
    : Infinity;
}

/** Without spaces between words, either end of a term counts as a word. */
function getUnspacedTokenCost(term, token) {
  if (term.folded.includes(token.folded)) {
    const isAtBoundary =
      term.folded.includes(` ${token.folded}`) || term.folded.includes(`${token.folded} `);
    return isAtBoundary ? WORD_COST : PREFIX_COST;
  }
  if (term[token.form].includes(token.wordStart)) return PREFIX_COST;
  return term[token.form].includes(token.text) ? INFIX_COST : Infinity;
}

function getTermCost(term, tokens) {
  let positionCost = 0;
  let accentCost = 0;
  let matchedLength = 0;
  for (const token of tokens) {
    const tokenCost = token.isLatin
      ? getLatinTokenCost(term, token)
      : getUnspacedTokenCost(term, token);
    if (tokenCost === Infinity) return Infinity;
    positionCost = Math.max(positionCost, tokenCost);
    if (!term.folded.includes(token.folded)) accentCost = OMITTED_ACCENT_COST;
    matchedLength += token.loose.length;
  }
  term.letterCount ??= term.loose.replaceAll(' ', '').length;
  const coverage = Math.min(1, matchedLength / term.letterCount);
  if (coverage === 1 && positionCost === WORD_COST) {
    const isInOrder = term.loose.replaceAll(' ', '') === tokens.map(({ loose }) => loose).join('');
    return EXACT_COST + accentCost + (isInOrder ? 0 : REORDERED_WORDS_COST);
  }
  return positionCost + accentCost + (1 - coverage) * MAX_UNMATCHED_TEXT_COST;
}

/** Returns how poorly `document` matches all `tokens`: 0 for its exact name, Infinity for no match. */
export function getMatchCost(document, tokens) {
  if (!tokens.every((token) => document.loose.includes(token.requiredText))) return Infinity;
  const cost = listDocumentTerms(document).reduce(
    (lowestCost, term, index) =>
      Math.min(lowestCost, getTermCost(term, tokens) + (index > 0 ? ALIAS_COST : 0)),
    Infinity,
  );
  return cost === Infinity && tokens.length > 1
    ? getTermCost(document, tokens) + SEPARATE_TERMS_COST
    : cost;
}
