const LIMIT_CODES_BY_PERIOD = { total: 'ai_free_limit', day: 'ai_daily_limit' };

/** Returns whether the error `code` means that the AI quota is exhausted. */
export const isAiLimitCode = (code) => Object.values(LIMIT_CODES_BY_PERIOD).includes(code);

/** Returns how many AI uses the last known `aiUsage` allows at `nowMs`. */
export const countAvailableAiUses = ({ used, limit, resetsAt }, nowMs) =>
  Date.parse(resetsAt) <= nowMs ? limit : Math.max(0, limit - used);

/**
 * Returns why an AI request of the last known `account` would be refused: `ai_not_configured`,
 * `ai_offline`, `ai_free_limit` or `ai_daily_limit`. Returns null if it is worth sending.
 */
export function getAiRefusalCode(
  { aiUsage, canReadPhotos },
  { isOnline, nowMs, needsPhotoReader },
) {
  if (needsPhotoReader && canReadPhotos === false) return 'ai_not_configured';
  if (!isOnline) return 'ai_offline';
  const isExhausted = aiUsage && countAvailableAiUses(aiUsage, nowMs) === 0;
  return isExhausted ? LIMIT_CODES_BY_PERIOD[aiUsage.period] : null;
}
