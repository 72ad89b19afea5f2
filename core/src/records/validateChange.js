import { z } from 'zod/v3';
import { isValidDate } from '../dates/dates.js';
import { MS_PER_HOUR } from '../dates/durations.js';
import { calculateAge } from '../goal/dailyGuide.js';
import { calculateMinimumWeight } from '../goal/targetWeight.js';
import { AGE_YEARS_RANGE, MAX_CLOCK_SKEW_MS } from '../limits.js';
import { DATED_RECORD_TYPES, isValidRecordId, RECORD_TYPES } from './recordIds.js';
import { RECORD_SCHEMAS } from './schemas.js';

const MAX_UTC_OFFSET_MS = 14 * MS_PER_HOUR;

const envelopeSchema = z.object({
  type: z.string(),
  id: z.string().regex(/^[\w:-]{1,100}$/),
  updatedAt: z.number().int().min(1).safe(),
  // Printable ASCII, so that JavaScript and PostgreSQL's "C" collation order device ids alike.
  deviceId: z.string().regex(/^[ -~]{1,100}$/),
  isDeleted: z.boolean().default(false),
});

const createFailure = (code, message) => ({ error: { code, message } });
const describeIssue = ({ issues: [{ path, message }] }) =>
  path.length > 0 ? `${path.join('.')}: ${message}` : message;

function hasMatchingId({ type, id }, data) {
  // A tombstone has no data, so its fields are read from the id itself.
  const [date, slot, origin] = id.split(':');
  if (DATED_RECORD_TYPES.includes(type) && !isValidDate(date)) return false;
  return isValidRecordId(type, id, { date, slot, origin, ...data });
}

function findProfileFailure({ birthYear, goal, heightCm, targetWeightKg }, nowMs) {
  const latestLocalDate = new Date(nowMs + MAX_UTC_OFFSET_MS).toISOString();
  if (calculateAge(birthYear, latestLocalDate) < AGE_YEARS_RANGE.min) {
    return createFailure('under_minimum_age', `birthYear: age is below ${AGE_YEARS_RANGE.min}`);
  }
  const minimumKg = calculateMinimumWeight(heightCm);
  if (goal === 'lose' && targetWeightKg < minimumKg) {
    return createFailure('below_minimum_weight', `targetWeightKg: minimum ${minimumKg} kg`);
  }
  return null;
}

/**
 * Validates one untrusted change at the time `nowMs` (epoch milliseconds). Never throws.
 * @returns {{change: object} | {error: {code: string, message: string}}} `change.data` holds only
 *   the fields of the type's schema, and is absent from a tombstone.
 */
export function validateChange(input, nowMs) {
  const { data: envelope, error: envelopeError } = envelopeSchema.safeParse(input);
  if (envelopeError) return createFailure('invalid_change', describeIssue(envelopeError));
  if (!RECORD_TYPES.includes(envelope.type)) {
    return createFailure('unknown_type', `type: expected one of ${RECORD_TYPES.join(', ')}`);
  }

  const { data, error } = envelope.isDeleted
    ? {}
    : RECORD_SCHEMAS[envelope.type].safeParse(input.data);
  if (error) return createFailure('invalid_data', describeIssue(error));
  if (!hasMatchingId(envelope, data)) {
    return createFailure('invalid_id', `id: does not match the ${envelope.type} id format or data`);
  }
  const profileFailure = envelope.type === 'profile' && data && findProfileFailure(data, nowMs);
  if (profileFailure) return profileFailure;
  if (envelope.updatedAt > nowMs + MAX_CLOCK_SKEW_MS) {
    return createFailure('clock_skew', `updatedAt: more than ${MAX_CLOCK_SKEW_MS} ms ahead`);
  }
  return { change: data ? { data, ...envelope } : envelope };
}
