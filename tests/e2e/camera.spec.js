import { expect, test } from './support/fixtures.js';
import { getButton, getSheet } from './support/locators.js';
import { expectLoadedPhoto } from './support/photos.js';
import { expectRecords } from './support/records.js';

async function openDiaryMeal(page) {
  await getButton(page, 'Diary').click();
  return getButton(page, /^Lunch Photo/);
}

test('a photo taken offline shows at once, survives a restart and reaches a second device', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account, time: '12:00', permissions: ['camera'] });
  await getButton(page, 'Add what I ate').click();
  await page.context().setOffline(true);
  await getButton(getSheet(page), 'Photo').click();
  await getButton(page, 'Take a photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Save photo').click();
  await expectLoadedPhoto(await openDiaryMeal(page));
  await getButton(page, 'Offline').click();
  await expect(page.getByText('1 photo is saved on this phone')).toBeVisible();

  // The record syncs while the upload still fails, so the second device first gets a 404.
  await page.route('**/media', (route) => route.abort());
  await page.context().setOffline(false);
  await expectRecords(account, 'mealLog').toHaveLength(1);
  const secondPage = await openApp({ account, time: '12:00' });
  const firstResponse = secondPage.waitForResponse(/\/media\/.+size=thumbnail/);
  const meal = await openDiaryMeal(secondPage);
  expect((await firstResponse).status()).toBe(404);

  await page.reload();
  await page.unroute('**/media');
  await expectLoadedPhoto(meal);
});
