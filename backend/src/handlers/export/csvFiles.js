import { compareMealLogs, SLOTS } from '@tsugimeshi/core';
import { stringify } from 'csv-stringify/sync';

// Excel reads UTF-8 only after a byte order mark, and evaluates a cell that starts with = + - or @.
const CSV_OPTIONS = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\r\n;\t]/,
};
const ITEM_COLUMNS = ['name', 'amount', 'quantity', 'kcal'];

// A photo-only meal or an event-only plan has no items and still gets a row.
const listItemRows = (record) =>
  (record.items?.length ? record.items : [{}]).map((item) => ({ ...record, ...item }));

const compareSlots = (first, second) => SLOTS.indexOf(first.slot) - SLOTS.indexOf(second.slot);

/** The CSV files of an export. `listRows` maps the records of one date to rows. */
export const CSV_FILES = [
  {
    name: 'meals.csv',
    type: 'mealLog',
    columns: ['date', 'slot', 'localTime', ...ITEM_COLUMNS, 'method', 'photoKeys'],
    listRows: (logs) =>
      logs
        .sort(compareMealLogs)
        .flatMap((log) => listItemRows({ ...log, photoKeys: log.photoKeys.join(' ') })),
  },
  {
    name: 'plans.csv',
    type: 'planEntry',
    columns: ['date', 'slot', ...ITEM_COLUMNS, 'eventNote', 'origin', 'state'],
    listRows: (plans) => plans.sort(compareSlots).flatMap(listItemRows),
  },
  { name: 'weights.csv', type: 'weightLog', columns: ['date', 'kg'] },
  {
    name: 'exercise.csv',
    type: 'exerciseLog',
    columns: ['date', 'type', 'minutes', 'met', 'kcal'],
  },
];

/** Yields the text of one of `CSV_FILES` from `records`, an async iterable in date order. */
export async function* generateCsv({ columns, listRows = (rows) => rows }, records) {
  const formatRecords = (dateRecords) =>
    stringify(listRows(dateRecords), { ...CSV_OPTIONS, columns });
  yield stringify([columns], { ...CSV_OPTIONS, bom: true });
  let dateRecords = [];
  for await (const record of records) {
    if (dateRecords.length > 0 && dateRecords[0].date !== record.date) {
      yield formatRecords(dateRecords);
      dateRecords = [];
    }
    dateRecords.push(record);
  }
  yield formatRecords(dateRecords);
}
