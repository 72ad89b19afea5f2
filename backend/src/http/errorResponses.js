import { HTTPException } from 'hono/http-exception';
import { ApiError } from '../ApiError.js';
import { isTransientDatabaseError } from '../database/databaseErrors.js';

/** Returns the `invalid_request` error that names the first issue of a ZodError. */
export function createValidationError({ issues: [{ path, message }] }) {
  return new ApiError('invalid_request', `${path.join('.') || 'body'}: ${message}`);
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError('malformed_body', 'The request body is not valid JSON');
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError('unsupported_media_type', 'Content-Type: expected application/json');
  }
  return isTransientDatabaseError(error)
    ? new ApiError('database_unavailable', 'The database is unavailable; retry later')
    : new ApiError('internal_error', 'Internal server error');
}

/** Returns the Hono error handler, which replies `{error: {code, message}}` and logs a 5xx. */
export const createErrorHandler = (logger) => (error, context) => {
  const { code, message, status, headers } = toApiError(error);
  if (status >= 500) logger.error({ error }, 'request failed');
  return context.json({ error: { code, message } }, status, headers);
};
