// Finds the cheapest reading of a text as foods, amounts and grammar words (Viterbi search). It
// needs no spaces, and a long name such as "macaroni and cheese" wins over its parts.
import { getTermCost } from '../foods/foodIndex.js';
import { normalizeText, splitAtoms } from '../text/atoms.js';
import { correctTypo } from './correctTypos.js';
import { listGrammars, VIETNAMESE_LETTER_PATTERN } from './grammars.js';
import { matchAmounts } from './matchAmounts.js';
import { matchEntries, matchLexicon } from './matchEntries.js';

const WORD_COST = 0.97;
const FOOD_COST = 1;
const PATTERN_COST = 1.05;
const MODIFIER_COST = 1.08;
const HEAD_COST = 1.1;
const UNKNOWN_WORD_COST = 1.6;
const UNKNOWN_CHARACTER_COST = 1.25;
const SPLIT_WORD_COST = 0.3;
const SPLIT_KATAKANA_COST = 0.6;
const SPLIT_HANGUL_COST = 0.2;
const KNOWN_BOUNDARY_WEIGHT = 0.3;
const SPANNED_SPACE_COST = 1.2;
// "Chips and guac" is one dish, unless "chips" ends a longer name such as "tortilla chips".
const SPANNED_CONJUNCTION_COST = 1.02;
const SECOND_LANGUAGE_COST = 0.7;
const MAX_NAME_ATOM_COUNT = 40;
const PARTICLE_TYPES = ['conjunction', 'link', 'verb', 'filler', 'placePrevious', 'venue', 'each'];

/** Returns the cost of a token boundary before each atom, and after the last. */
function listBoundaryCosts({ text, atoms, grammar }) {
  const wordStarts = new Set(
    Array.from(grammar.wordSegmenter?.segment(text) ?? [], ({ index }) => index),
  );
  const costs = atoms.map(({ script, start, text: character }, index) => {
    const previous = atoms[index - 1];
    if (previous?.end !== start || !previous.script) return 0;
    if (/[ーっッゃゅょャュョァィゥェォんン]/.test(character)) return 2 * SPLIT_KATAKANA_COST;
    if (script === 'hangul') return previous.script === script ? SPLIT_HANGUL_COST : 0;
    if (wordStarts.has(start) || !grammar.isUnspaced || previous.script !== script) return 0;
    return script === 'katakana' ? SPLIT_KATAKANA_COST : SPLIT_WORD_COST;
  });
  return [...costs, 0];
}

function matchFoods(source, index) {
  const { foodIndex, grammar, atoms, text } = source;
  const maxAtomCount = Math.min(foodIndex.maxAtomCount, MAX_NAME_ATOM_COUNT);
  const matches = matchEntries(source, index, foodIndex.listTerms, maxAtomCount)
    .map((match) => ({ ...match, cost: match.cost + getTermCost(match.entry, grammar.language) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost);
  return [...new Set(matches.map(({ endIndex }) => endIndex))].map((endIndex) => {
    const spanMatches = matches.filter((match) => match.endIndex === endIndex);
    const [{ entry, cost }] = spanMatches;
    // In Japanese and Chinese a space separates the entries of a list.
    const spansSpace =
      grammar.isUnspaced &&
      entry.kind !== 'own' &&
      /\P{ASCII} \P{ASCII}/u.test(text.slice(atoms[index].start, atoms[endIndex - 1].end));
    const spansConjunction =
      entry.kind !== 'own' && entry.atoms.some(({ key }) => key === 'and' || key === 'with');
    return {
      type: 'food',
      terms: spanMatches.map((match) => match.entry),
      endIndex,
      cost:
        FOOD_COST +
        cost +
        (spansSpace ? SPANNED_SPACE_COST : 0) +
        (spansConjunction ? SPANNED_CONJUNCTION_COST : 0),
    };
  });
}

function matchPatterns({ text, atoms, grammar }, index) {
  return grammar.patterns.flatMap(([type, pattern]) => {
    pattern.lastIndex = atoms[index].start;
    const match = pattern.exec(text);
    const atomCount = match?.[0].replaceAll(' ', '').length;
    return match ? { type, endIndex: index + atomCount, cost: PATTERN_COST } : [];
  });
}

function listCandidates(source, index) {
  const { grammar, atoms } = source;
  const { script } = atoms[index];
  const foods = matchFoods(source, index);
  const words = matchLexicon(source, index, grammar.words).map(({ entry, endIndex, cost }) => ({
    type: entry.type,
    endIndex,
    cost: cost + ({ modifier: MODIFIER_COST, head: HEAD_COST }[entry.type] ?? WORD_COST),
  }));
  const otherReadings = [...words, ...matchAmounts(source, index)].map((token) => ({
    ...token,
    foodReading: foods.find(({ endIndex }) => endIndex === token.endIndex),
  }));
  const unknownCost = script === 'latin' ? UNKNOWN_WORD_COST : UNKNOWN_CHARACTER_COST;
  return [
    ...foods,
    ...otherReadings,
    ...matchPatterns(source, index),
    { type: script ? 'unknown' : 'separator', endIndex: index + 1, cost: unknownCost },
  ];
}

/** A Korean particle is attached to the end of a word. */
const isKoreanParticle = ({ type, endIndex }, index, atoms) =>
  atoms[index].script === 'hangul' && endIndex === index + 1 && PARTICLE_TYPES.includes(type);

function findCheapestTokens(source) {
  const { atoms } = source;
  const boundaryCosts = listBoundaryCosts(source);
  // For each position, the cheapest path that ends in a known token and in an unknown one.
  const paths = boundaryCosts.map(() => [{ cost: Infinity }, { cost: Infinity }]);
  paths[0][0].cost = 0;
  atoms.forEach((_, index) => {
    for (const token of listCandidates(source, index)) {
      const state = Number(token.type === 'unknown');
      paths[index].forEach((previous, previousState) => {
        // A split costs most between a known and an unknown token, and nothing between unknown ones.
        const splitWeight = state === previousState ? KNOWN_BOUNDARY_WEIGHT * (1 - state) : 1;
        const splitCost = isKoreanParticle(token, index, atoms)
          ? SPLIT_HANGUL_COST - boundaryCosts[index]
          : splitWeight * boundaryCosts[index];
        const cost = previous.cost + token.cost + splitCost;
        const endPaths = paths[token.endIndex];
        if (cost < endPaths[state].cost) endPaths[state] = { cost, token, index, previous };
      });
    }
  });
  const [best] = paths.at(-1).sort((first, second) => first.cost - second.cost);
  const tokens = [];
  for (let path = best; path.token; path = path.previous) {
    tokens.push({ ...path.token, atoms: atoms.slice(path.index, path.token.endIndex) });
  }
  return { tokens: tokens.reverse(), cost: best.cost };
}

function readWithGrammar(source) {
  const reading = findCheapestTokens(source);
  const unknownAtoms = new Set(
    reading.tokens.flatMap(({ type, atoms }) => (type === 'unknown' ? atoms : [])),
  );
  const atoms = source.atoms.map((atom) =>
    unknownAtoms.has(atom) ? correctTypo(atom, source.foodIndex, source.grammar.language) : atom,
  );
  if (!atoms.some((atom) => atom.isCorrected)) return reading;
  return { ...findCheapestTokens({ ...source, atoms }), cost: reading.cost };
}

/**
 * Reads `inputText` in the language that explains it best.
 * @returns {{text: string, grammar: object, tokens: object[]}} `text` is normalized. A token has
 *   `type` and `atoms`; a `food` token also has `terms`, best first.
 */
export function tokenize(inputText, foodIndex) {
  const text = normalizeText(inputText);
  const source = {
    text,
    atoms: splitAtoms(text),
    hasAccents: VIETNAMESE_LETTER_PATTERN.test(text),
    foodIndex,
  };
  const [{ grammar, tokens }] = listGrammars(text, foodIndex.textLanguage)
    .map((candidate, index) => {
      const reading = readWithGrammar({ ...source, grammar: candidate });
      return { ...reading, grammar: candidate, cost: reading.cost + index * SECOND_LANGUAGE_COST };
    })
    .sort((first, second) => first.cost - second.cost);
  return { text, grammar, tokens };
}
