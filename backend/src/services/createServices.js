import { createAiService } from '@tsugimeshi/ai';
import { createLogger } from './createLogger.js';
import { createPremiumCodeVerifier } from './createPremiumCodeVerifier.js';
import { createMailer } from './mail/createMailer.js';
import { createMediaStore } from './media/createMediaStore.js';

/** Returns the production services for `startServer`. `clock.now()` is epoch milliseconds. */
export async function createServices(settings) {
  return {
    ai: createAiService({ model: settings.model, ocrConcurrency: settings.ocrConcurrency }),
    clock: { now: () => Date.now() },
    logger: createLogger(settings),
    mailer: createMailer(settings),
    mediaStore: await createMediaStore(settings),
    receiptVerifier: createPremiumCodeVerifier(),
  };
}
