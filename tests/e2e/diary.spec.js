import { getDatedRecordId, listDates, putRecord } from '@tsugimeshi/core';
import { expect, test } from './support/fixtures.js';
import { getButton, getGroup, getRadio, getSheet, getTextbox } from './support/locators.js';
import { putMealLog, putOwnDish, putPlanEntry } from './support/records.js';

const YESTERDAY = '2027-01-06';

test('a diary day lists meals, exercise and a total that follows edits and additions', async ({
  createDieter,
  openApp,
}) => {
  const items = [
    { name: 'Dumpling', kcal: 400 },
    { name: 'Broth', kcal: 50 },
  ];
  const exerciseLog = { date: YESTERDAY, type: 'Rowing club', minutes: 30, met: 4, kcal: 120 };
  const mutations = [
    putMealLog({ date: YESTERDAY, slot: 'breakfast', items }),
    putRecord('exerciseLog', {
      ...exerciseLog,
      id: getDatedRecordId(YESTERDAY, crypto.randomUUID()),
    }),
    putOwnDish({ name: 'Bean stew', kcal: 700, slots: ['lunch'] }),
  ];
  const page = await openApp({ account: await createDieter({ mutations }) });
  await getButton(page, 'Diary').click();
  await expect(getGroup(page, 'Today')).toContainText('No meals here yet');
  const day = getGroup(page, 'Yesterday');
  await expect(day).toContainText('Yesterday450 kcal');
  await expect(day).toContainText('Rowing club30 min · 120 kcal');

  await getButton(day, /^Breakfast Dumpling/).click();
  await getButton(page, 'Remove Broth').click();
  await getButton(page, 'Back').click();
  await expect(day).toContainText('Yesterday400 kcal');

  await getButton(day, 'Add a meal: Yesterday').click();
  await getButton(getSheet(page), /^Bean stew/).click();
  await expect(getButton(day, /^Lunch Bean stew/)).toBeVisible();
  await expect(day).toContainText('Yesterday1,100 kcal');

  await getButton(day, /^Rowing club/).click();
  await expect(page.getByRole('heading', { name: 'Exercise', exact: true })).toBeVisible();
  await getButton(page, /^Rowing club/).click();
  await getButton(getSheet(page), 'Delete').click();
  await getButton(page, 'Back').click();
  await expect(day).not.toContainText('Rowing club');
});

test('an old meal is reached by scrolling, by its date and by search', async ({
  createDieter,
  openApp,
}) => {
  const mutations = [
    ...listDates('2026-12-22', 16).map((date) => putMealLog({ date, slot: 'lunch' })),
    putMealLog({ date: '2019-03-04', slot: 'dinner', items: [{ name: 'Phở bò', kcal: 450 }] }),
  ];
  const page = await openApp({ account: await createDieter({ mutations }) });
  const oldDay = getGroup(page, 'Mon, Mar 4, 2019');
  await getButton(page, 'Diary').click();
  await getGroup(page, 'Yesterday').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldDay).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  // A covered list must neither render its other rows nor lose its scroll offset.
  await getButton(oldDay, /^Dinner/).click();
  await getButton(page, 'Have this again').click();
  await getButton(getSheet(page), 'Close').click();
  await expect(page.getByText('Yesterday', { exact: true })).toHaveCount(0);
  await getButton(page, 'Back').click();
  await getButton(page, 'Progress').click();
  await getButton(page, 'Diary').click();
  await expect(oldDay).toBeInViewport();

  await getButton(page, 'Previous week').click();
  await getRadio(page, 'Sat, Dec 26').click();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Sat, Dec 26, 2026');
  await page.getByLabel('Jump to a date').fill('2019-03-05');
  await expect(oldDay).toBeInViewport();
  await getButton(page, 'Back to today').click();
  await expect(getRadio(page, 'Thu, Jan 7')).toBeChecked();

  await getButton(page, 'Search by dish').click();
  await getTextbox(page, 'Search by dish').fill('PHO');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Mon, Mar 4, 2019']);
  await getTextbox(page, 'Search by dish').fill('lasagne');
  await expect(page.getByText('No meals found')).toBeVisible();
});

test('Diary shows a meal that was logged while its tab was hidden', async ({
  createDieter,
  openApp,
}) => {
  const items = [{ name: 'Lentil curry', kcal: 450 }];
  const account = await createDieter({ mutations: [putPlanEntry({ slot: 'lunch', items })] });
  const page = await openApp({ account, time: '12:00' });
  await getButton(page, 'Diary').click();
  await getButton(page, 'Home').click();
  await getButton(page, 'Ate').click();
  await getButton(page, 'Undo').waitFor();

  await getButton(page, 'Diary').click();
  await expect(getGroup(page, 'Today')).toContainText(/450 kcal.*Lentil curry/);
});
