import { createAiService } from '@tsugimeshi/ai';
import { createServices } from '@tsugimeshi/backend/services/createServices.js';
import { parseSettings } from '@tsugimeshi/backend/settings.js';
import { startServer } from '@tsugimeshi/backend/startServer.js';
import { isValidDate } from '@tsugimeshi/core';
import { SAMPLE_PHOTOS } from '../samplePhotos.js';
import { createFakePhotoReader } from './createFakePhotoReader.js';
import { createFakeReceiptVerifier } from './createFakeReceiptVerifier.js';
import { createSamplePhoto } from './createSamplePhoto.js';
import { ensureDatabase } from './postgres.js';
import { TEST_LOGINS } from './seed/seedTestLogins.js';
import { startInbox } from './startInbox.js';

const DEV_ENVIRONMENT = {
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'error',
  // Every request comes from one address here.
  SIGN_IN_CODES_PER_IP_PER_HOUR: '1000000',
};

const createFakeServices = ({ model, ocrConcurrency }, { receiptVerifier }) => ({
  ai: createAiService({ model, ocrConcurrency, photoReader: createFakePhotoReader() }),
  receiptVerifier: createFakeReceiptVerifier(receiptVerifier),
});

async function sendSamplePhoto(context) {
  const { date, time } = context.req.query();
  const sample = SAMPLE_PHOTOS.find((photo) => photo.time === time);
  if (!sample || !isValidDate(date)) return context.notFound();
  return context.body(await createSamplePhoto({ ...sample, date }), 200, {
    'Content-Type': 'image/jpeg',
  });
}

/**
 * Starts the production server with a local SMTP inbox and the /dev routes, creating the database
 * if it is missing.
 * @param {object} options any option not listed here replaces the service of that name: `clock`,
 *   `logger`, `mailer`, `mediaStore`, `ai`, `receiptVerifier`
 * @param {string} options.databaseUrl
 * @param {number} [options.port] 0 selects a free port
 * @param {boolean} [options.hasFakes] false leaves out the fake photo reader and receipts
 * @param {object} [options.environment] variables as in .env.example
 * @param {object} [options.settings] replaces parsed settings, such as `{mailTimeoutMs: 200}`
 * @returns {Promise<object>} the result of `startServer`, with `url`, `databaseUrl` and `inbox`
 */
export async function startDevBackend({
  databaseUrl,
  port = 0,
  hasFakes = true,
  environment,
  settings: settingOverrides,
  ...serviceOverrides
}) {
  await ensureDatabase(databaseUrl);
  const inbox = await startInbox();

  function addDevRoutes(app) {
    app.get('/dev/mail', (context) => context.json(inbox.listMessages(context.req.query('to'))));
    app.get('/dev/logins', (context) => context.json(TEST_LOGINS));
    app.get('/dev/photo', sendSamplePhoto);
  }

  try {
    const settings = {
      ...parseSettings({
        ...DEV_ENVIRONMENT,
        ...environment,
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.smtpUrl,
        PORT: String(port),
      }),
      ...settingOverrides,
    };
    const productionServices = await createServices(settings);
    const services = {
      ...productionServices,
      ...(hasFakes && createFakeServices(settings, productionServices)),
      ...serviceOverrides,
    };
    const server = await startServer({ settings, services, extendApp: addDevRoutes });
    return {
      ...server,
      url: `http://127.0.0.1:${server.port}`,
      databaseUrl,
      inbox,
      async close() {
        await server.close();
        await inbox.close();
      },
    };
  } catch (error) {
    await inbox.close();
    throw error;
  }
}
