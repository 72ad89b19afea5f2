import { writeStoredValue } from '../browser/appStorage.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextbox, getTodayBar } from './support/locators.js';
import { expectRecords, putMealLog, putPlanEntry } from './support/records.js';

/** Runs in the page: fails each IndexedDB write as a full disk does, until `allowWrites()`. */
function refuseWrites() {
  const { put } = IDBObjectStore.prototype;
  window.allowWrites = () => void (IDBObjectStore.prototype.put = put);
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('The storage is full', 'QuotaExceededError');
  };
}

test('a full storage is shown, and the same tap works once there is space', async ({
  createDieter,
  openApp,
}) => {
  const items = [{ name: 'Lentil curry', kcal: 450 }];
  const account = await createDieter({ mutations: [putPlanEntry({ slot: 'lunch', items })] });
  const page = await openApp({ account, time: '12:00' });
  await getButton(page, 'Ate').waitFor();
  await page.evaluate(refuseWrites);
  await getButton(page, 'Ate').click();
  await expect(page.getByText('Free up some storage on your phone')).toBeVisible();

  await page.evaluate(() => window.allowWrites());
  await getButton(page, 'Ate').click();
  await expectRecords(account, 'mealLog').toMatchObject([{ items }]);
});

test('the app opens with an unreadable shard and recovers it from the server', async ({
  backend,
  createDieter,
  openApp,
}) => {
  const account = await createDieter({ mutations: [putMealLog({ slot: 'breakfast' })] });
  const page = await openApp({ account, time: '12:00' });
  const breakfastBar = getTodayBar(page, 'Breakfast');
  await expect(breakfastBar).toContainText('Vegetable soup');

  const shardKey = `user/${account.user.id}/shard/mealLog/2027-01`;
  await writeStoredValue(page, shardKey, '[{"type":');
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(breakfastBar).not.toContainText('Vegetable soup');

  await page.unrouteAll();
  await expect(breakfastBar).toContainText('Vegetable soup');
});

test('a malformed stored session leads to sign-in', async ({ createDieter, openApp }) => {
  const page = await openApp({ account: await createDieter() });
  await getButton(page, 'Add what I ate').waitFor();

  for (const value of ['{"account":', '{"account":{}}', '{"signInId":"a","account":{"user":{}}}']) {
    await writeStoredValue(page, 'session', value);
    await page.reload();
    await expect(getTextbox(page, /^Email/), value).toBeVisible();
  }
});
