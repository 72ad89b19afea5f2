import { matchLexicon } from './matchEntries.js';
import { SIZE_TYPES } from './tokens.js';

const RANGE_SIGNS = ['-', '~', '〜', '–', 'or', 'to'];
// Below the cost of two tokens, and high enough that the dish 三杯鸡 beats "three cups of chicken".
const NUMBER_WITH_UNIT_COST = 1.3;
const SINGLE_WORD_COST = 1.06;

function parseDigits(text) {
  const [numerator, denominator = 1] = text.split(/[/⁄]/);
  const isGrouped = /^[1-9]\d{0,2}[.,]\d{3}$/.test(numerator);
  return Number(numerator.replace(/[.,]/, isGrouped ? '' : '.')) / Number(denominator);
}

function matchDigits({ atoms }, index) {
  const [first, second, third] = atoms.slice(index, index + 3);
  const value = parseDigits(first.text);
  const createMatch = (total, atomCount) => [
    { value: total, endIndex: index + atomCount, cost: 0, isStandalone: true },
  ];
  if (/^\d+[/⁄]/.test(second?.text)) return createMatch(value + parseDigits(second.text), 2);
  if (RANGE_SIGNS.includes(second?.text) && third?.script === 'digit') {
    // "7-11" is a shop.
    const isShop = first.text === '7' && third.text === '11';
    return createMatch(isShop ? NaN : (value + parseDigits(third.text)) / 2, 3);
  }
  return createMatch(value, 1);
}

/** Returns `total` followed by the numeral `value`: 二 and 十 make 20, and 两 and 三 "two or three". */
function appendNumeral(total, value) {
  const lastDigit = total % 10;
  if (lastDigit === 0) return value < total ? total + value : undefined;
  if (value === 10 || value === 100) return total - lastDigit + lastDigit * value;
  return value === lastDigit + 1 ? total + 0.5 : undefined;
}

function matchNumberWords(source, index, total, depth = 0) {
  if (depth > 4) return [];
  return matchLexicon(source, index, source.grammar.numbers).flatMap(
    ({ entry, endIndex, cost }) => {
      if (depth > 0 && !entry.isNumeral) return [];
      const value = depth > 0 ? appendNumeral(total, entry.value) : entry.value;
      if (value === undefined) return [];
      const isStandalone = entry.isStandalone || entry.atoms[0].script === 'latin';
      return [
        { value, endIndex, cost, isStandalone },
        ...(entry.isNumeral ? matchNumberWords(source, endIndex, value, depth + 1) : []),
      ];
    },
  );
}

/** Matches a unit with an optional size before it: "large bowls", 大碗. */
function matchUnits(source, index) {
  const { words, units } = source.grammar;
  const sizedUnits = matchLexicon(source, index, words)
    .filter(({ entry }) => SIZE_TYPES.includes(entry.type) && !source.grammar.isVerbFinal)
    .flatMap(({ entry, endIndex }) =>
      matchLexicon(source, endIndex, units)
        .filter((match) => !match.entry.isIgnored)
        .map((match) => ({ ...match, size: entry.type })),
    );
  return [...matchLexicon(source, index, units), ...sizedUnits];
}

function addHalfSuffix(source, amount) {
  const suffixes = matchLexicon(source, amount.endIndex, source.grammar.halfSuffixes);
  const count = (amount.count ?? 1) + 0.5 * (amount.factor ?? 1);
  return [
    amount,
    ...suffixes.map(({ endIndex }) => ({ ...amount, count, endIndex, cost: amount.cost + 0.4 })),
  ];
}

/**
 * Returns the candidate tokens for an amount at `index`: `{type: 'amount', count?, unit?,
 * unitGrams?, size?, endIndex, cost}`. A time, price or head count is a `filler` token.
 */
export function matchAmounts(source, index) {
  const isDigits = source.atoms[index].script === 'digit';
  const numbers = isDigits ? matchDigits(source, index) : matchNumberWords(source, index);
  const createAmount = ({ entry, endIndex, size }, value, cost) => {
    const { unit, unitGrams, factor, isIgnored } = entry;
    const count = value === undefined ? undefined : value * (factor ?? 1);
    const type =
      isIgnored || (count !== undefined && !Number.isFinite(count)) ? 'filler' : 'amount';
    return { type, count, unit, unitGrams, factor, size, endIndex, cost };
  };

  const countedAmounts = numbers.flatMap(({ value, endIndex, cost, isStandalone }) => [
    ...(isStandalone
      ? [createAmount({ entry: {}, endIndex }, value, SINGLE_WORD_COST + cost)]
      : []),
    ...matchUnits(source, endIndex).map((unit) =>
      createAmount(unit, value, NUMBER_WITH_UNIT_COST + cost + unit.cost),
    ),
  ]);
  const bareUnits = (source.grammar.isVerbFinal ? [] : matchUnits(source, index))
    .filter(({ entry }) => !entry.isIgnored && !entry.factor)
    .map((unit) => createAmount(unit, undefined, SINGLE_WORD_COST + unit.cost));
  return [...countedAmounts, ...bareUnits].flatMap((amount) => addHalfSuffix(source, amount));
}
