import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readItems } from './readItems.js';
import { scoreSentence } from './scoreSentence.js';

const formatAmount = (...parts) => parts.filter((part) => part && part !== 'normal').join(' ');
const formatFood = ({ name, count, unit, size }) => formatAmount(name, count, unit, size);
const formatItem = ({ sourceText, dishId, match, portion, amount }) =>
  formatAmount(`${sourceText} → ${dishId ?? match}`, portion?.count, portion?.unit, amount);

/** Reads the labelled sentences of `language` in `directory`. Returns `{counts, misses}`. */
export async function evaluateSentences(ai, language, { directory }) {
  const sentences = JSON.parse(await readFile(join(directory, `${language}.json`), 'utf8'));
  const counts = {
    total: 0,
    correct: 0,
    nearest: 0,
    withoutKcal: 0,
    extra: 0,
    excluded: 0,
    failures: 0,
  };
  const misses = [];
  for (const sentence of sentences) {
    const { items, failure } = await readItems(ai.readSentence, { language, text: sentence.text });
    const { correctItems, missedFoods, extraItems, excludedItems } = scoreSentence(sentence, items);
    const withoutKcalCount = correctItems.filter(({ kcal }) => kcal === null).length;
    counts.total += sentence.foods.length;
    counts.correct += correctItems.length - withoutKcalCount;
    counts.nearest += correctItems.filter(({ match }) => match === 'nearest').length;
    counts.withoutKcal += withoutKcalCount;
    counts.extra += extraItems.length;
    counts.excluded += excludedItems.length;
    counts.failures += Number(Boolean(failure));
    if (missedFoods.length + extraItems.length + withoutKcalCount > 0) {
      misses.push(
        `${sentence.text}\n  missed: ${missedFoods.map(formatFood).join('; ')}\n  read: ${failure ?? items.map(formatItem).join('; ')}`,
      );
    }
  }
  return { counts, misses };
}
