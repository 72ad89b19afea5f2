import { matchFood } from '../foods/matchFood.js';
import { mapWithYields } from '../mapWithYields.js';
import { correctReading, measurePlausibility } from './correctReading.js';
import { isHeading } from './headings.js';

const MIN_CONFIDENCE_PERCENT = 40;
const MIN_UNPRICED_CONFIDENCE_PERCENT = 70;
const PLAUSIBILITY_WEIGHT = 80;
const HEADING_HEIGHT_RATIO = 1.45;
const DESCRIPTION_HEIGHT_RATIO = 0.8;
const COLUMN_TOLERANCE_IN_LINES = 6;
// A number that is followed by more than a currency sign belongs to the name: "12 oz ribeye".
const PRICE_PATTERN =
  /(?:\s[\p{Lu}\\半羊]|[$¥₩€£\\]|NT\$?)?\s*\d[\d.,\s]*(?:\S|vn[dđ])?\s*(?:[(（][^)）]*[)）]?)?[\s\p{P}\p{S}]*$/iu;

function cleanName(text) {
  return text
    .normalize('NFKC')
    .replace(/^[A-Z]?\d{1,3}[.)]\s*/, '')
    .replace(/[.·・…_-]{3,}.*/, '')
    .replace(PRICE_PATTERN, '')
    .replace(/\s*\([^)]*$/, '')
    .replace(/^[^\p{L}\d]+|[^\p{L})]+$/gu, '')
    .replace(/(?<=[\p{sc=Han}ぁ-ー])\s+|\s+(?=[\p{sc=Han}ぁ-ー])/gu, '')
    .replace(/\s+/g, ' ');
}

/** Returns `run` with its likeliest name: a reading that is a known food, else the most plausible. */
async function interpretRun(run, foodIndex) {
  const readings = await mapWithYields(run.readings, ({ text, confidence }) => {
    const name = correctReading(cleanName(text), foodIndex);
    return {
      name,
      confidence,
      hasPrice: PRICE_PATTERN.test(text.normalize('NFKC')),
      match: matchFood(name, foodIndex),
      score: confidence + PLAUSIBILITY_WEIGHT * measurePlausibility(name, foodIndex),
    };
  });
  readings.sort((first, second) => second.score - first.score);
  const isSpelledAsKnown = ({ match }) => match.isExact && match.terms[0].key === match.key;
  const reading = readings.find(isSpelledAsKnown) ?? readings[0];
  const letterCount = reading.name.match(/\p{L}/gu)?.length ?? 0;
  const minLetterCount = /\p{sc=Latin}/u.test(reading.name) ? 3 : 2;
  const isName = letterCount >= minLetterCount && reading.name.length < 2 * letterCount;
  return { ...run, ...reading, isName, height: run.bottom - run.top };
}

/** Returns whether the next run on the row of `line` is a price. */
function isFollowedByPrice(line, lines) {
  const middle = (line.top + line.bottom) / 2;
  const [next] = lines
    .filter(
      ({ left, top, bottom }) =>
        left >= line.right && Math.abs((top + bottom) / 2 - middle) < 0.7 * line.height,
    )
    .sort((first, second) => first.left - second.left);
  if (!next) return false;
  if (next.isName) return next.readings.some(({ text }) => /^\S?\d[\d.,]+\S{0,3}$/.test(text));
  // The edge of the page is a run too, but not one of the shape of text.
  const heightRatio = next.height / line.height;
  return (
    heightRatio > 0.5 && heightRatio < 1.6 && next.readings.some(({ text }) => /\d/.test(text))
  );
}

function sortInReadingOrder(lines, lineHeight) {
  const columns = [];
  for (const line of lines.toSorted((first, second) => first.left - second.left)) {
    const previousLine = columns.at(-1)?.at(-1);
    const isNewColumn =
      !previousLine || line.left - previousLine.left >= COLUMN_TOLERANCE_IN_LINES * lineHeight;
    if (isNewColumn) columns.push([]);
    columns.at(-1).push(line);
  }
  return columns.flatMap((column) => column.sort((first, second) => first.top - second.top));
}

/** Returns the dish names among the OCR `runs` of one page, without prices, headings and notes. */
export async function selectDishNames(runs, foodIndex) {
  const lines = await mapWithYields(runs, (run) => interpretRun(run, foodIndex));
  const candidates = lines
    .filter(({ isName }) => isName)
    .map((line) => ({ ...line, hasPrice: line.hasPrice || isFollowedByPrice(line, lines) }));
  // Text without one recognizable food is no menu, or was read in the wrong language.
  const hasKnownFood = candidates.some(
    ({ match, confidence }) => match.terms.length > 0 && confidence >= MIN_CONFIDENCE_PERCENT,
  );
  if (!hasKnownFood) return [];

  const pricedLines = candidates.filter(({ hasPrice }) => hasPrice);
  const isPricedMenu = pricedLines.length >= candidates.length / 3;
  const heights = (isPricedMenu ? pricedLines : candidates).map(({ height }) => height);
  const lineHeight = heights.sort((first, second) => first - second)[
    Math.floor(heights.length / 2)
  ];

  const isDish = ({ name, readings, confidence, hasPrice, height, match }) => {
    if (/\d:\d\d|\d{3}[- ]\d{3,4}|%|www\.|@/.test(readings[0].text) && match.terms.length === 0) {
      return false;
    }
    if (hasPrice) return match.isExact || !isHeading(name);
    if (isHeading(name) || height > HEADING_HEIGHT_RATIO * lineHeight) return false;
    if (!isPricedMenu) {
      return match.terms.length > 0 || confidence >= MIN_UNPRICED_CONFIDENCE_PERCENT;
    }
    const isDescription =
      height < DESCRIPTION_HEIGHT_RATIO * lineHeight || /[,、]|^\p{Ll}/u.test(name);
    return match.isExact && !isDescription;
  };
  return sortInReadingOrder(candidates.filter(isDish), lineHeight).map(({ name }) => name);
}
