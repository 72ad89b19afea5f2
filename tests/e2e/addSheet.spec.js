import { addDays } from '@tsugimeshi/core';
import { expect, test, TODAY } from './support/fixtures.js';
import {
  getButton,
  getCards,
  getRadio,
  getSheet,
  getTextbox,
  getTodayBar,
} from './support/locators.js';
import { expectRecords, fetchRecords, putMealLog, putPlanEntry } from './support/records.js';

const YESTERDAY = addDays(TODAY, -1);
const ITEMS = [
  { name: 'Lentil curry', kcal: 450 },
  { name: 'Mango lassi', kcal: 120, category: 'drink' },
];

/** Resolves to the number of taps on `page` while `performTaps` runs. */
async function countTaps(page, performTaps) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.onpointerdown = () => (window.tapCount += 1);
  });
  await performTaps();
  return page.evaluate(() => window.tapCount);
}

async function logLargeRamen(page) {
  await getButton(page, 'Add what I ate').click();
  await getButton(page, 'Roughly').click();
  await getRadio(page, 'Ramen').click();
  await getButton(page, /^Large/).click();
}

test('acceptance check 4: same as last time', async ({ createDieter, openApp }) => {
  const mutations = [putMealLog({ date: YESTERDAY, slot: 'lunch', items: ITEMS })];
  const account = await createDieter({ mutations });
  const page = await openApp({ account });
  await getButton(page, 'Add').click();
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Same as last time').click();
    await getButton(getSheet(page), /^Lunch/).click();
  });

  expect(tapCount).toBe(2);
  await expectRecords(account, 'mealLog').toContainEqual(
    expect.objectContaining({ date: TODAY, slot: 'lunch', method: 'same', items: ITEMS }),
  );
});

test('acceptance check 11: offline logging', async ({ createDieter, openApp }) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await getCards(page).first().waitFor();
  await page.context().setOffline(true);
  await logLargeRamen(page);
  await expect(page.getByRole('status')).toContainText('logged');
  await page.clock.fastForward('00:10');
  await getButton(page, 'Offline').click();
  await expect(getSheet(page)).toContainText('1 change is saved on this phone');
  expect(await fetchRecords(account, 'mealLog')).toEqual([]);

  await page.context().setOffline(false);
  await expectRecords(account, 'mealLog').toMatchObject([
    { method: 'rough', items: [{ name: 'Ramen', amount: 'large' }] },
  ]);
});

test('from Home a planned meal is 1 tap, a usual meal 2 and Roughly 4', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({
    mutations: [
      putMealLog({ date: addDays(TODAY, -2), slot: 'lunch', items: ITEMS }),
      putMealLog({ date: YESTERDAY, slot: 'lunch', items: ITEMS }),
      putPlanEntry({ slot: 'lunch', items: [{ name: 'Bean stew', kcal: 400 }] }),
    ],
  });
  const page = await openApp({ account, time: '12:00' });
  const logUsualMeal = async () => {
    await getButton(page, 'Add what I ate').click();
    await getButton(getSheet(page), /^Lentil curry, Mango lassi/).click();
  };

  expect(await countTaps(page, () => getButton(page, 'Ate').click())).toBe(1);
  expect(await countTaps(page, logUsualMeal)).toBe(2);
  expect(await countTaps(page, () => logLargeRamen(page))).toBe(4);
  await expectRecords(account, 'mealLog').toHaveLength(5);
});

test('Pick logs a search result together with a typed item', async ({ createDieter, openApp }) => {
  const name = '<b>=1+1</b> 50% %{name} $& 🍜';
  const account = await createDieter();
  const page = await openApp({ account, time: '12:00' });
  await getButton(page, 'Add').click();
  await getButton(page, 'Pick').click();
  await getTextbox(page, 'Search dishes and foods').pressSequentially('bibimbpa');
  await page.getByRole('checkbox', { name: /^Bibimbap 1/ }).click();
  await getButton(page, 'Type a name and calories').click();
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Calories').fill('20000');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 0 to 10,000.');
  await getTextbox(page, 'Calories').fill('１，２００');
  await getButton(page, 'Save').click();
  await expect(getButton(page, `Remove ${name}`)).toBeVisible();
  await getButton(page, /^Log ·/).click();

  await expect(getTodayBar(page, 'Lunch')).toContainText(`Bibimbap, ${name}`);
  await expectRecords(account, 'mealLog').toMatchObject([
    { method: 'pick', items: [{ dishId: 'bibimbap' }, { name, kcal: 1200 }] },
  ]);
});

test("Last night logs to yesterday's dinner", async ({ createDieter, openApp }) => {
  const account = await createDieter();
  const page = await openApp({ account, time: '00:30' });
  await getButton(page, 'Add').click();
  await page.getByRole('checkbox', { name: 'Last night' }).click();
  await getButton(page, 'Roughly').click();
  await getRadio(page, 'Ramen').click();
  await getButton(page, /^Small/).dblclick({ delay: 30 });
  await expectRecords(account, 'mealLog').toMatchObject([{ date: YESTERDAY, slot: 'dinner' }]);
});
