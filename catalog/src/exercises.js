import { createTable } from './tables.js';

const exerciseTable = createTable('exercises', ([id, met, category, code], name) => ({
  id,
  name,
  met,
  category,
  code,
}));

/**
 * Returns `{id, name, met, category, code}` in `language`, or undefined. `met` and `code` are from
 * the 2024 Adult Compendium of Physical Activities.
 */
export const getExercise = (id, language) => exerciseTable.getRecord(id, language);

/** Returns every exercise type in `language`, in display order. */
export const listExercises = (language) => exerciseTable.listRecords(language);
