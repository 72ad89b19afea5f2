import { expect, test } from './support/fixtures.js';
import { getButton, getTodayBar } from './support/locators.js';
import { expectRecords, putMealLog, putPlanEntry } from './support/records.js';

/** Runs in the page: uses up the real quota of localStorage, which backs AsyncStorage. */
function fillStorage() {
  let value = '';
  for (let length = 2 ** 23; length >= 1; length /= 2) {
    try {
      localStorage.setItem('padding', value + 'x'.repeat(length));
      value += 'x'.repeat(length);
    } catch {
      // Over the quota; half of the length is tried next.
    }
  }
}

test('a full storage is shown, and the same tap works once there is space', async ({
  createDieter,
  openApp,
}) => {
  const items = [{ name: 'Lentil curry', kcal: 450 }];
  const account = await createDieter({ mutations: [putPlanEntry({ slot: 'lunch', items })] });
  const page = await openApp({ account, time: '12:00' });
  await getButton(page, 'Ate').waitFor();
  await page.evaluate(fillStorage);
  await getButton(page, 'Ate').click();
  await expect(page.getByText('Free up some storage on your phone')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('padding'));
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
  await page.evaluate((key) => localStorage.setItem(key, '[{"type":'), shardKey);
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(breakfastBar).not.toContainText('Vegetable soup');

  await page.unrouteAll();
  await expect(breakfastBar).toContainText('Vegetable soup');
});
