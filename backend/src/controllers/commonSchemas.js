import { z } from '@hono/zod-openapi';
import {
  countCharacters,
  isStorableText,
  LANGUAGES,
  MAX_NAME_LENGTH,
  ROLES,
} from '@tsugimeshi/core';

function isValidTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const uuidSchema = z.guid();
export const idParamsSchema = z.object({ id: uuidSchema });
export const binarySchema = z.string().openapi({ format: 'binary' });
export const instantSchema = z.iso.datetime();
export const roleSchema = z.enum(ROLES);
export const languageSchema = z.enum(LANGUAGES);
export const timeZoneSchema = z
  .string()
  .max(100, { abort: true })
  .refine(isValidTimeZone, 'must be an IANA time zone');

/** Returns the schema of trimmed, storable text of at most `maxLength` code points. */
export const createTextSchema = (maxLength) =>
  z
    .string()
    .trim()
    .refine(isStorableText, 'must not contain NUL or a lone surrogate')
    .refine(
      // A code point has at most two UTF-16 units, so a longer text needs no counting.
      (text) => text.length <= 2 * maxLength && countCharacters(text) <= maxLength,
      `must be at most ${maxLength} characters`,
    );
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const displayNameSchema = shortTextSchema.min(1, 'must not be blank');

export const userSchema = z
  .object({
    id: uuidSchema,
    email: z.email(),
    role: roleSchema,
    displayName: z.string().nullable(),
    language: languageSchema,
    timeZone: z.string(),
    createdAt: instantSchema,
  })
  .openapi('User');

// Bounded before normalisation, whose cost is quadratic in a run of combining marks.
export const typedCredentialSchema = z.string().max(1000);

export const entitlementSchema = z
  .object({ premium: z.boolean(), expiresAt: instantSchema.nullable() })
  .openapi('Entitlement');

export const aiUsageSchema = z
  .object({
    used: z.int(),
    limit: z.int(),
    period: z.enum(['total', 'day']),
    resetsAt: instantSchema.optional(),
  })
  .openapi('AiUsage');
