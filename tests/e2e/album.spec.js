import { randomUUID } from 'node:crypto';
import { putBodyPhoto } from '@tsugimeshi/core';
import sharp from 'sharp';
import { uploadPhoto } from '../support/imageFixtures.js';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, openFromMenu } from './support/locators.js';
import { expectLoadedPhoto } from './support/photos.js';
import { putMealLog, putOwnDish } from './support/records.js';

test("Album shows only meal photos by month and shares another device's photo", async ({
  createDieter,
  openApp,
}) => {
  const uploads = ['meal', 'meal', 'dish', 'body'].map((purpose) => ({
    purpose,
    photoKey: randomUUID(),
  }));
  const [recentKey, oldKey, dishKey, bodyKey] = uploads.map((upload) => upload.photoKey);
  const account = await createDieter({
    dayCount: 40,
    mutations: [
      putMealLog({ slot: 'lunch', photoKeys: [recentKey] }),
      putMealLog({ date: '2024-05-20', slot: 'dinner', photoKeys: [oldKey] }),
      putOwnDish({ name: 'Bean stew', kcal: 400, slots: [], photoKey: dishKey }),
      putBodyPhoto({ date: TODAY, photoKey: bodyKey }),
    ],
  });
  await Promise.all(uploads.map((upload) => uploadPhoto(account, upload)));
  const page = await openApp({ account });
  await openFromMenu(page, 'Album');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['January 2027', 'May 2024']);
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(2);
  const recentPhoto = getButton(page, 'January 7, 2027, Lunch');
  await expectLoadedPhoto(recentPhoto);
  await recentPhoto.click();
  await getButton(page, 'Next photo').click();
  await expect(page.getByRole('heading', { name: 'Mon, May 20, 2024 · Dinner' })).toBeVisible();
  await expect(getButton(page, 'Next photo')).toBeDisabled();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('2024-05-20-dinner.jpg');
  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 640,
  });
});

test('a double tap on Remove in the viewer presses nothing in Album', async ({
  createDieter,
  openApp,
}) => {
  const photoKeys = [randomUUID(), randomUUID()];
  const account = await createDieter({ mutations: [putMealLog({ slot: 'lunch', photoKeys })] });
  await Promise.all(
    photoKeys.map((photoKey) => uploadPhoto(account, { photoKey, purpose: 'meal' })),
  );
  const page = await openApp({ account });
  await openFromMenu(page, 'Album');
  const thumbnails = getButton(page, 'January 7, 2027, Lunch');
  await thumbnails.first().click();
  await getButton(page, 'Remove photo').dblclick({ delay: 80 });
  await expect(thumbnails).toHaveCount(1);
  await expect(getButton(page, 'Take a photo')).toHaveCount(0);
});
