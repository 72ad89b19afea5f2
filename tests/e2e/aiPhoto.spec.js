import sharp from 'sharp';
import { pushMutations } from '../../dev/server/seed/pushMutations.js';
import { countAiUses } from '../support/aiRequests.js';
import { uploadPhoto } from '../support/imageFixtures.js';
import { startTestBackend } from '../support/index.js';
import {
  FAILURE_MESSAGE,
  getLogButton,
  openLogMethod,
  spendAiUses,
  submitSentence,
} from './support/ai.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getGroup } from './support/locators.js';
import { chooseFromLibrary, createPhotoFile } from './support/photos.js';
import { expectRecords, fetchRecords, putMealLog } from './support/records.js';

const SAMPLE_ITEMS = [{ dishId: 'roast-chicken' }, { dishId: 'green-salad' }];
const SLOW_LINK_BYTES_PER_SECOND = 200_000 / 8;

/** Resolves to a 12-megapixel JPEG whose texture survives downscaling, as a photograph's does. */
async function createCameraSizedFile() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const buffer = await sharp({ create: { width: 504, height: 378, channels: 3, noise } })
    .resize(4032)
    .jpeg({ quality: 90 })
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/**
 * Throttles `page` to 200 kbit/s and loses the server's first AI replies: one for each of `faults`,
 * by a connection `reset` or by `stall`. Resolves to the live list of AI request methods.
 */
async function degradeConnection(page, faults) {
  const methods = [];
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', async ({ requestId, request: { method } }) => {
    const fault = method === 'OPTIONS' ? undefined : faults[methods.push(method) - 1];
    if (fault === 'reset')
      await session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    else if (!fault) await session.send('Fetch.continueRequest', { requestId });
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/ai/*', requestStage: 'Response' }],
  });
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 300,
    downloadThroughput: SLOW_LINK_BYTES_PER_SECOND,
    uploadThroughput: SLOW_LINK_BYTES_PER_SECOND,
  });
  return methods;
}

test('photos are read as a labelled sample, saved unread, or read later on another phone', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await openLogMethod(page, 'Photo');
  await expect(page.getByText('Reading a meal is one AI use')).toBeVisible();
  const files = ['08:00', '13:00', '13:05'].map((time) =>
    createPhotoFile({ dateTimeOriginal: `2027:01:05 ${time}:00` }),
  );
  await chooseFromLibrary(page, await Promise.all(files));
  await getButton(getGroup(page, 'Tue, Jan 5 · Lunch'), 'Read these photos').click();
  await expect(page.getByText('Sample result')).toBeVisible();
  await expect(page.getByText(/approximate/)).toHaveCount(1);
  expect(await fetchRecords(account, 'mealLog')).toEqual([]);

  await getLogButton(page).click();
  await expectRecords(account, 'mealLog').toMatchObject([
    {
      slot: 'lunch',
      localTime: '13:00',
      method: 'photo',
      items: SAMPLE_ITEMS,
      photoKeys: { length: 2 },
    },
  ]);
  await getButton(page, 'Save photo').click();
  await expectRecords(account, 'mealLog').toMatchObject([
    { slot: 'lunch' },
    { slot: 'breakfast', items: [] },
  ]);
  expect(await countAiUses(account)).toBe(1);

  // Another phone saves a photo, which this one must download to read it from Meal detail.
  const photoKey = crypto.randomUUID();
  const log = putMealLog({ slot: 'breakfast', method: 'photo', items: [], photoKeys: [photoKey] });
  await uploadPhoto(account, { photoKey, purpose: 'meal' });
  await pushMutations(account, [log]);
  await getButton(page, /^Breakfast, Eaten/).click();
  await getButton(page, 'Read this photo').click();
  await getLogButton(page).click();
  await expectRecords(account, 'mealLog').toMatchObject([
    { slot: 'lunch' },
    { slot: 'breakfast', items: [] },
    { id: log.id, items: SAMPLE_ITEMS, photoKeys: [photoKey] },
  ]);
});

test('without a model the app says so, and Write logs the foods with the photo', async ({
  backend,
  createDieter,
  openApp,
}) => {
  const productionBackend = await startTestBackend({
    databaseUrl: backend.databaseUrl,
    hasFakes: false,
  });
  try {
    const account = await createDieter();
    const page = await openApp({ account, backend: productionBackend });
    await openLogMethod(page, 'Photo');
    await expect(page.getByText("Reading photos isn't set up here")).toBeVisible();
    await chooseFromLibrary(page, [await createPhotoFile()]);
    await expect(getButton(page, 'Save photo')).toBeEnabled();
    await expect(getButton(page, 'Pick')).toBeEnabled();
    await getButton(page, 'Write').click();
    await submitSentence(page, 'a banana');
    await getLogButton(page).click();
    await expectRecords(account, 'mealLog').toMatchObject([
      { items: [{ dishId: 'banana' }], photoKeys: { length: 1 } },
    ]);
    await page.close();
  } finally {
    await productionBackend.close();
  }
});

test('at 200 kbit/s with lost replies, a photo is still read and costs one use', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  // With the last free use, a second charge would be refused.
  await spendAiUses(account, 9);
  const page = await openApp({ account });
  await openLogMethod(page, 'Photo');
  await chooseFromLibrary(page, [await createCameraSizedFile()]);
  const methods = await degradeConnection(page, ['reset', 'stall']);
  await getButton(page, 'Read this photo').click();
  await expect(getButton(page, 'Save photo')).toBeDisabled();
  await expect(getButton(page, 'Remove photo')).toHaveCount(0);

  await expect.poll(() => methods, { timeout: 30_000 }).toEqual(['POST', 'GET']);
  await page.clock.fastForward(20_000);
  await expect(page.getByText(FAILURE_MESSAGE)).toBeVisible();
  expect(await fetchRecords(account, 'mealLog')).toEqual([]);

  await getButton(page, 'Try again').click();
  await getLogButton(page).click();
  await expectRecords(account, 'mealLog').toMatchObject([{ items: SAMPLE_ITEMS }]);
  expect(methods).toEqual(['POST', 'GET', 'GET']);
  expect(await countAiUses(account)).toBe(10);
});
