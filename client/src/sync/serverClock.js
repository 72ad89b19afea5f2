/** A smaller correction of the clock offset is not worth a storage write. */
const MIN_CLOCK_CORRECTION_MS = 1000;

/** Returns the phone's estimate of the server's clock, kept as `clockOffsetMs` in `metadata`. */
export function createServerClock({ metadata, getNowMs }) {
  return {
    /** Converts a reading of the phone's clock to server time, both in epoch milliseconds. */
    toServerTime: (deviceTimeMs) => deviceTimeMs + metadata.get().clockOffsetMs,

    /** Resolves to the reply of `sendRequest()`, whose `serverTime` corrects the offset. */
    async measureRequest(sendRequest) {
      const sentAtMs = getNowMs();
      const reply = await sendRequest();
      // The server read its clock at some time during the request, which lasts for hours if the
      // app is suspended. The reply therefore only bounds the offset.
      const minOffsetMs = reply.serverTime - getNowMs();
      const maxOffsetMs = reply.serverTime - sentAtMs;
      const previousOffsetMs = metadata.get().clockOffsetMs;
      const clockOffsetMs = Math.max(minOffsetMs, Math.min(maxOffsetMs, previousOffsetMs));
      if (Math.abs(clockOffsetMs - previousOffsetMs) >= MIN_CLOCK_CORRECTION_MS) {
        metadata.set({ clockOffsetMs });
      }
      return reply;
    },
  };
}
