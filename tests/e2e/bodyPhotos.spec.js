import { expect, test } from './support/fixtures.js';
import { getButton, getGroup, getSheet } from './support/locators.js';
import {
  chooseFromLibrary,
  countPhotoFiles,
  createPhotoFile,
  expectLoadedPhoto,
} from './support/photos.js';
import { fetchRecords } from './support/records.js';

const setVisibility = (page, value) =>
  page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('body photos need authentication, compare two dates and lock in the background', async ({
  backend,
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await getButton(page, 'Progress').click();
  const refusedPrompt = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await getButton(page, /^Body photos/).click();
  await refusedPrompt;
  await expect(getButton(page, 'Add photos')).toBeHidden();
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Unlock').click();

  await getButton(page, 'Add photos').click();
  const captureTimes = ['2026:10:01 07:00:00', '2026:12:01 07:00:00', undefined];
  await chooseFromLibrary(
    page,
    await Promise.all(
      captureTimes.map((dateTimeOriginal) => createPhotoFile({ dateTimeOriginal })),
    ),
  );
  const comparison = getGroup(page, 'Side by side');
  const panes = comparison.getByRole('group');
  await expect(panes).toContainText(['Oct 1, 2026', 'Jan 7, 2027']);
  await expectLoadedPhoto(comparison);
  await page.getByRole('checkbox', { name: 'Dec 1, 2026' }).click();
  await expect(comparison).toContainText('37 days apart');
  await expect
    .poll(() =>
      backend.queryRows('select purpose from photos where user_id = $1', [account.user.id]),
    )
    .toEqual(Array(3).fill({ purpose: 'body' }));

  await panes.first().getByLabel('Date').fill('2026-11-15');
  await getButton(getGroup(page, 'Jan 7, 2027'), 'Remove photo').click();
  await getButton(getSheet(page), 'Delete').click();
  await expect(panes).toContainText(['Oct 1, 2026', 'Nov 15, 2026']);
  expect(await countPhotoFiles(page)).toBe(2);
  await expect
    .poll(async () => (await fetchRecords(account, 'bodyPhoto')).map(({ date }) => date).sort())
    .toEqual(['2026-10-01', '2026-11-15']);

  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);
});
