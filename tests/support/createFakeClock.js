/** Returns a clock that stays at `startMs` (epoch milliseconds) until a test moves it. */
export function createFakeClock(startMs = Date.now()) {
  let nowMs = startMs;
  return {
    now: () => nowMs,
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
