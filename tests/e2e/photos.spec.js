import sharp from 'sharp';
import { uploadPhoto } from '../support/imageFixtures.js';
import { expect, test, TODAY } from './support/fixtures.js';
import {
  getButton,
  getCards,
  getGroup,
  getRadio,
  getSheet,
  getTodayBar,
} from './support/locators.js';
import {
  chooseFromLibrary,
  countPhotoFiles,
  createPhotoFile,
  expectLoadedPhoto,
} from './support/photos.js';
import { expectRecords, fetchRecords, putMealLog, putOwnDish } from './support/records.js';

async function openAddPhotos(page) {
  await getButton(page, 'Add what I ate').click();
  await getButton(getSheet(page), 'Photo').click();
}

const createPhotoFiles = (...times) =>
  Promise.all(times.map((time) => createPhotoFile({ dateTimeOriginal: `2027:01:05 ${time}:00` })));

test('acceptance check 8: bulk photos land in breakfast, lunch and snack', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await openAddPhotos(page);
  await chooseFromLibrary(page, await createPhotoFiles('23:00', '08:00', '13:00'));
  await expect(getGroup(page, 'Tue, Jan 5 · Breakfast')).toContainText('8:00 AM');
  await expect(getGroup(page, 'Tue, Jan 5 · Lunch')).toContainText('1:00 PM');
  await expect(getGroup(page, 'Tue, Jan 5 · Snack')).toContainText('11:00 PM');
  await getButton(page, 'Save 3 photos').click();

  const describeLog = (log) =>
    `${log.date} ${log.localTime} ${log.slot} ${log.method} ${log.photoKeys.length}`;
  await expect
    .poll(async () => (await fetchRecords(account, 'mealLog')).map(describeLog).sort())
    .toEqual([
      '2027-01-05 08:00 breakfast photo 1',
      '2027-01-05 13:00 lunch photo 1',
      '2027-01-05 23:00 snack photo 1',
    ]);
});

test('the preview reports bad files, and a corrected photo joins a log until Undo', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({ mutations: [putMealLog({ slot: 'breakfast' })] });
  const page = await openApp({ account, time: '12:00' });
  await openAddPhotos(page);
  const validFile = await createPhotoFile();
  await chooseFromLibrary(page, [
    { ...validFile, buffer: validFile.buffer.subarray(0, -500) },
    { name: 'text.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') },
    await createPhotoFile({ dateTimeOriginal: '0000:00:00 00:00:00' }),
    ...(await createPhotoFiles('19:00')),
  ]);
  await expect(page.getByText("2 files couldn't be opened as photos")).toBeVisible();
  await getButton(getGroup(page, 'Tue, Jan 5 · Dinner'), 'Remove photo').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(getGroup(page, 'Today · Lunch'), 'Change').click();
  await getRadio(getSheet(page), 'Breakfast').click();
  await getButton(page, 'Move here').click();
  await getButton(page, 'Save photo').click();

  await expectRecords(account, 'mealLog').toMatchObject([
    { slot: 'breakfast', method: 'pick', photoKeys: [expect.any(String)] },
  ]);
  await getButton(page, 'Undo').click();
  await expectRecords(account, 'mealLog').toMatchObject([{ date: TODAY, photoKeys: [] }]);
});

test('denied camera access shows the settings hint and Pick still works', async ({
  createDieter,
  openApp,
}) => {
  const page = await openApp({ account: await createDieter(), permissions: [] });
  await openAddPhotos(page);
  await getButton(page, 'Take a photo').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getButton(page, 'Choose from library')).toBeEnabled();
  await getButton(page, 'Log another way').click();
  await getButton(page, 'Pick').click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
});

test('a photo added in Meal detail is shared upright without metadata, then removed', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await getTodayBar(page, 'Lunch').click();
  await getButton(page, 'Add photos').click();
  await chooseFromLibrary(page, [
    await createPhotoFile({ width: 2560, height: 640, orientation: 6 }),
  ]);
  await getButton(page, 'Photo 1 of 1').click();
  await expectRecords(account, 'mealLog').toMatchObject([{ slot: 'lunch', items: [] }]);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const { width, height, exif, xmp } = await sharp(await (await download).path()).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 512, height: 2048 });

  await getButton(page, 'Remove photo').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await expectRecords(account, 'mealLog').toEqual([]);
});

test('a refused photo is shown and can be retried, and account deletion erases its file', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await page.route(
    '**/media',
    (route) => route.fulfill({ status: 413, json: { error: { code: 'storage_full' } } }),
    { times: 1 },
  );
  await openAddPhotos(page);
  await chooseFromLibrary(page, await createPhotoFiles('08:00'));
  await getButton(page, 'Save photo').click();
  await getButton(page, "Some changes didn't sync").click();
  await expect(page.getByText("your account's photo storage is full")).toBeVisible();
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();

  expect(await countPhotoFiles(page)).toBe(1);
  await account.request('DELETE', '/account');
  await page.reload();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect.poll(() => countPhotoFiles(page)).toBe(0);
});

test("an own dish's photo shows on its card, its plan and its log", async ({
  createDieter,
  openApp,
}) => {
  const photoKey = crypto.randomUUID();
  const mutations = [putOwnDish({ name: 'Bean stew', kcal: 400, slots: ['lunch'], photoKey })];
  const account = await createDieter({ mutations });
  await uploadPhoto(account, { photoKey, purpose: 'dish' });
  const page = await openApp({ account, time: '12:00' });
  await expectLoadedPhoto(getCards(page).first());
  await getButton(getCards(page).first(), 'Choose this').click();
  await expect(getCards(page)).toHaveCount(0);
  await expectLoadedPhoto(page);
  await getButton(page, 'Ate').click();
  await getButton(page, 'Diary').click();
  await expectLoadedPhoto(getButton(page, /^Lunch Bean stew/));
});
