import { compareStrings } from '../collections.js';
import { deleteRecord, putRecord } from '../records/changes.js';

/** Returns the mutation that sets the weigh-in of `date` to `kg`. */
export const putWeightLog = (date, kg) => putRecord('weightLog', { id: date, date, kg });

/** Returns the mutations that save a weigh-in. An `editedLog` of another date is moved to `date`. */
export const buildWeightMutations = ({ date, kg, editedLog }) => [
  ...(editedLog && editedLog.date !== date ? [deleteRecord('weightLog', editedLog.id)] : []),
  putWeightLog(date, kg),
];

/** Returns a copy of `weightLogs`, oldest first. */
export const sortWeightLogs = (weightLogs) =>
  [...weightLogs].sort((first, second) => compareStrings(first.date, second.date));
