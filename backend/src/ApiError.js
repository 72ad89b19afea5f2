/** The HTTP status of each error code. The app translates the code; docs/api.md explains it. */
export const ERROR_STATUSES = {
  malformed_body: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_code: 401,
  not_found: 404,
  link_code_not_found: 404,
  role_locked: 409,
  already_linked: 409,
  link_role_mismatch: 409,
  request_id_reused: 409,
  ai_not_configured: 409,
  link_code_expired: 410,
  receipt_used: 410,
  body_too_large: 413,
  too_many_changes: 413,
  image_too_large: 413,
  storage_full: 413,
  unsupported_media_type: 415,
  invalid_request: 422,
  invalid_email: 422,
  invalid_image: 422,
  nesting_too_deep: 422,
  range_too_large: 422,
  invalid_receipt: 422,
  ai_unreadable: 422,
  ai_no_records: 422,
  ai_no_open_slots: 422,
  rate_limited: 429,
  too_many_link_codes: 429,
  ai_free_limit: 429,
  ai_daily_limit: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  media_unavailable: 503,
  ai_unavailable: 503,
  ai_timeout: 504,
};

/** An error that is sent to the caller as `{error: {code, message}}`. */
export class ApiError extends Error {
  /**
   * @param {string} code a key of `ERROR_STATUSES`
   * @param {string} message technical English, naming the parameter or limit
   * @param {{cause?: Error, headers?: object}} [options] `cause` is logged and never sent
   */
  constructor(code, message, { cause, headers } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.headers = headers;
  }
}

/** Returns the error for a token, or a request in flight, whose account was deleted. */
export const createAccountDeletedError = () =>
  new ApiError('account_deleted', 'The account of this token was deleted');
