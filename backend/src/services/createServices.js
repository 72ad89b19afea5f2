import { createLogger } from './createLogger.js';
import { createMailer } from './mail/createMailer.js';
import { createMediaStore } from './media/createMediaStore.js';

/** Returns the production services for `startServer`. `clock.now()` is epoch milliseconds. */
export async function createServices(settings) {
  return {
    clock: { now: () => Date.now() },
    logger: createLogger(settings),
    mailer: createMailer(settings),
    mediaStore: await createMediaStore(settings),
  };
}
