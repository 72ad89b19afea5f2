import { openLogMethod } from './support/ai.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getGroup } from './support/locators.js';
import { chooseFromLibrary } from './support/photos.js';

test("the dev panel sets the plan and provides photos of today's meals", async ({
  createDieter,
  openApp,
}) => {
  const page = await openApp({ account: await createDieter() });
  await page.goto(page.url().replace('panel=off&', ''));
  await getButton(page, 'Dev panel').click();
  await getButton(page, 'Set the plan to premium').click();
  await expect(page.getByText('premium ✓')).toBeVisible();
  const filePaths = [];
  for (const time of ['08:00', '13:00', '23:00']) {
    const downloadEvent = page.waitForEvent('download');
    await getButton(page, `Save a photo taken today at ${time}`).click();
    const download = await downloadEvent;
    filePaths.push(test.info().outputPath(download.suggestedFilename()));
    await download.saveAs(filePaths.at(-1));
  }
  await getButton(page, 'Dev panel').click();

  await openLogMethod(page, 'Photo');
  await expect(page.getByText('20 uses available today')).toBeVisible();
  await chooseFromLibrary(page, filePaths);
  await expect(getGroup(page, 'Today · Breakfast')).toContainText('8:00 AM');
  await expect(getGroup(page, 'Today · Lunch')).toContainText('1:00 PM');
  await expect(getGroup(page, 'Today · Snack')).toContainText('11:00 PM');
});
