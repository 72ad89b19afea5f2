import { v5 as createNameBasedUuid } from 'uuid';

const UUID_NAMESPACE = '6f0c2f0e-8a53-4b0e-9d5c-3f1f6b7a2c41';
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const UNDATED_RECORD_TYPES = ['profile', 'dish', 'avoidTerm', 'treatDay'];

/** Record types whose id starts with the record's date. */
export const DATED_RECORD_TYPES = [
  'planEntry',
  'mealLog',
  'exerciseLog',
  'weightLog',
  'bodyPhoto',
  'celebration',
  'weeklyReview',
];

export const RECORD_TYPES = [...UNDATED_RECORD_TYPES, ...DATED_RECORD_TYPES];

/** Returns the same UUID for the same `name` on every device. */
export const deriveUuid = (name) => createNameBasedUuid(name, UUID_NAMESPACE);

/** Returns the id of a plan entry. `seriesId` applies to origin `treat` only. */
export const getPlanEntryId = ({ date, slot, origin, seriesId }) =>
  [date, slot, origin, seriesId].filter(Boolean).join(':');

/** Returns the id of a meal log, exercise log or body photo. */
export const getDatedRecordId = (date, uuid) => `${date}:${uuid}`;

const isUuidAfterPrefix = (id, prefix) =>
  id.startsWith(`${prefix}:`) && UUID_PATTERN.test(id.slice(prefix.length + 1));

/**
 * Returns whether `id` has the form that `type` prescribes. `fields` holds the record's `date`,
 * and for a plan entry also its `slot` and `origin`.
 */
export function isValidRecordId(type, id, fields) {
  switch (type) {
    case 'profile':
    case 'treatDay':
      return id === type;
    case 'dish':
    case 'avoidTerm':
      return UUID_PATTERN.test(id);
    case 'weightLog':
    case 'celebration':
    case 'weeklyReview':
      return id === fields.date;
    case 'planEntry': {
      const baseId = getPlanEntryId(fields);
      return id === baseId || (fields.origin === 'treat' && isUuidAfterPrefix(id, baseId));
    }
    default:
      return isUuidAfterPrefix(id, fields.date);
  }
}
