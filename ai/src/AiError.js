/**
 * An expected failure of an AI feature. `code` is `ai_unreadable`, `ai_not_configured`,
 * `ai_no_records`, `ai_no_open_slots`, `ai_unavailable` or `ai_timeout`.
 */
export class AiError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AiError';
    this.code = code;
  }
}
