import { isAiLimitCode } from './aiAvailability.js';

const REFUSAL_CODES = ['ai_not_configured', 'ai_no_records', 'ai_no_open_slots', 'rate_limited'];
/** `server_error` is a response from a proxy, so the API's own reply is also unknown. */
const CONNECTION_CODES = ['network', 'timeout', 'server_error'];
const INPUT_CODES = ['ai_unreadable', 'invalid_image', 'image_too_large'];
/** These read no text or photo, so `ai_unreadable` can only mean an invalid model response. */
const GENERATIVE_FEATURES = ['plan', 'review'];

/**
 * Returns the cause of the error `code` of an AI `feature`: `refusal` (the code has its own
 * message), `connection`, `input` (the user can correct the text or photo) or `server`.
 */
export function classifyAiFailure(feature, code) {
  if (REFUSAL_CODES.includes(code) || isAiLimitCode(code)) return 'refusal';
  if (CONNECTION_CODES.includes(code)) return 'connection';
  return INPUT_CODES.includes(code) && !GENERATIVE_FEATURES.includes(feature) ? 'input' : 'server';
}
