import { getExercise, localizeItems } from '@tsugimeshi/catalog';
import {
  compareMealLogs,
  getWeightUnit,
  selectVisiblePlan,
  SLOTS,
  toDisplayWeight,
} from '@tsugimeshi/core';
import { stringify } from 'csv-stringify/sync';
import { getLabel } from './csvLabels.js';

// Excel reads UTF-8 only after a byte order mark, and evaluates a cell that starts with = + - or @.
const CSV_OPTIONS = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\r\n;\t]/,
};
// Where the decimal separator is a comma, Excel splits columns at semicolons.
const CSV_DIALECTS = {
  point: { delimiter: ',' },
  comma: { delimiter: ';', cast: { number: (value) => String(value).replace('.', ',') } },
};
const ITEM_COLUMNS = ['name', 'amount', 'quantity', 'kcal'];
// The records of a date are sorted in memory; a date with more is written in several batches.
const MAX_BUFFERED_RECORD_COUNT = 50;

function listItemRows({ date, slot, items }, cells, language) {
  const row = { date, slot: getLabel('slot', slot, language), ...cells };
  // A photo-only meal or an event-only plan has no items and still gets a row.
  if (!items?.length) return [row];
  return localizeItems(items, language).map(({ name, amount, quantity, kcal }) => ({
    name,
    amount: getLabel('amount', amount ?? 'normal', language),
    quantity: quantity ?? 1,
    kcal,
    ...row,
  }));
}

const listMealRows = (logs, { language, photoFileNames }) =>
  logs.sort(compareMealLogs).flatMap((log) => {
    const method = getLabel('method', log.method, language);
    const photos = log.photoKeys.map((photoKey) => photoFileNames.get(photoKey)).join(' ');
    return listItemRows(log, { localTime: log.localTime, method, photos }, language);
  });

// A slot can also hold entries that its visible plan replaced; only data.json lists those.
const listPlanRows = (plans, { language }) =>
  SLOTS.flatMap((slot) => {
    const plan = selectVisiblePlan(plans.filter((entry) => entry.slot === slot));
    if (!plan) return [];
    const origin = getLabel('origin', plan.origin, language);
    const state = getLabel('state', plan.state, language);
    return listItemRows(plan, { eventNote: plan.eventNote, origin, state }, language);
  });

/** The CSV files of an export. `listRows(records, options)` maps the records of one date to rows. */
export const CSV_FILES = [
  {
    name: 'meals.csv',
    type: 'mealLog',
    columns: ['date', 'slot', 'localTime', ...ITEM_COLUMNS, 'method', 'photos'],
    listRows: listMealRows,
  },
  {
    name: 'plans.csv',
    type: 'planEntry',
    columns: ['date', 'slot', ...ITEM_COLUMNS, 'eventNote', 'origin', 'state'],
    listRows: listPlanRows,
  },
  {
    name: 'weights.csv',
    type: 'weightLog',
    columns: ['date', 'weight'],
    listRows: (logs, { units }) =>
      logs.map(({ date, kg }) => ({ date, weight: toDisplayWeight(kg, units) })),
  },
  {
    name: 'exercise.csv',
    type: 'exerciseLog',
    columns: ['date', 'exercise', 'minutes', 'met', 'kcal'],
    listRows: (logs, { language }) =>
      logs.map((log) => ({ ...log, exercise: getExercise(log.type, language)?.name ?? log.type })),
  },
];

function getHeader(column, { language, units }) {
  const unit = { kcal: 'kcal', met: 'MET', weight: getWeightUnit(units) }[column];
  const label = getLabel('column', column, language);
  return unit ? `${label} (${unit})` : label;
}

/**
 * Yields the text of one of `CSV_FILES` from `records`, an async iterable in date order.
 * `options` is `{language, units, decimalSeparator, photoFileNames}`.
 */
export async function* generateCsv({ columns, listRows }, records, options) {
  const csvOptions = { ...CSV_OPTIONS, ...CSV_DIALECTS[options.decimalSeparator] };
  const formatRecords = (dateRecords) =>
    stringify(listRows(dateRecords, options), { ...csvOptions, columns });
  const headers = columns.map((column) => getHeader(column, options));
  yield stringify([headers], { ...csvOptions, bom: true });
  let dateRecords = [];
  for await (const record of records) {
    const isNextDate = dateRecords.length > 0 && dateRecords[0].date !== record.date;
    if (isNextDate || dateRecords.length === MAX_BUFFERED_RECORD_COUNT) {
      yield formatRecords(dateRecords);
      dateRecords = [];
    }
    dateRecords.push(record);
  }
  yield formatRecords(dateRecords);
}
