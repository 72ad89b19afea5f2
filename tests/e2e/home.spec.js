import { randomUUID } from 'node:crypto';
import { addDays, putRecord } from '@tsugimeshi/core';
import { toInstant } from '../browser/openAppPage.js';
import { expect, test, TODAY } from './support/fixtures.js';
import {
  getButton,
  getCards,
  getGroup,
  getRadio,
  getSheet,
  getTodayBar,
  listCardNames,
} from './support/locators.js';
import { expectRecords, putMealLog, putOwnDish, putPlanEntry } from './support/records.js';

const CURRY = [{ name: 'Lentil curry', kcal: 450 }];

test('acceptance check 2: standard dishes', async ({ createDieter, openApp }) => {
  const page = await openApp({ account: await createDieter() });
  await expect(getButton(page, 'Add what I ate')).toBeInViewport({ ratio: 1 });
  await expect(getCards(page).first().locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  expect(new Set(await listCardNames(page)).size).toBe(10);
});

test('acceptance check 3: plan and eat', async ({ createDieter, openApp }) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await getButton(getCards(page).first(), 'Choose this').click();
  await getButton(page, 'Ate').click();

  await expectRecords(account, 'mealLog').toMatchObject([{ date: TODAY, method: 'plan' }]);
  await expectRecords(account, 'planEntry').toMatchObject([{ origin: 'user', state: 'eaten' }]);
});

test('acceptance check 6: three meals', async ({ createDieter, openApp }) => {
  const account = await createDieter({
    mutations: [
      putMealLog({ slot: 'breakfast' }),
      putMealLog({ slot: 'lunch' }),
      putPlanEntry({ slot: 'dinner', items: CURRY }),
    ],
  });
  const page = await openApp({ account });
  await getButton(page, 'Ate').click();
  await expect(page.getByText('Three meals logged')).toHaveCount(1);
  await expect(page.getByText(/streak|in a row/i)).toHaveCount(0);
  await expectRecords(account, 'celebration').toHaveLength(1);

  await page.reload();
  for (const phone of [page, await openApp({ account })]) {
    await expect(getTodayBar(phone, 'Dinner')).toHaveAccessibleName(/Eaten/);
    await expect(phone.getByText('Three meals logged')).toHaveCount(0);
  }
});

test('an avoid term removes an own dish from the cards', async ({ createDieter, openApp }) => {
  const mutations = [
    putOwnDish({ name: 'Shrimp fry', kcal: 400, slots: ['lunch'] }),
    putOwnDish({ name: 'Bean stew', kcal: 400, slots: ['lunch'] }),
    putRecord('avoidTerm', { id: randomUUID(), text: 'SHRIMP' }),
  ];
  const page = await openApp({ account: await createDieter({ mutations }), time: '12:00' });
  const names = await listCardNames(page);
  expect(names[0]).toBe('Bean stew');
  expect(names.join()).not.toMatch(/shrimp/i);
});

test('a double tap on Ate logs once, and Undo restores the plan', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({
    mutations: [putPlanEntry({ slot: 'lunch', items: CURRY })],
  });
  const page = await openApp({ account, time: '12:00' });
  await getButton(page, 'Ate').dblclick({ delay: 30 });
  await expectRecords(account, 'mealLog').toHaveLength(1);

  await getButton(page, 'Undo').click();
  await expectRecords(account, 'mealLog').toEqual([]);
  await expectRecords(account, 'planEntry').toMatchObject([{ slot: 'lunch', state: 'planned' }]);
});

test('a swipe shows the next card without opening it', async ({ createDieter, openApp }) => {
  const page = await openApp({ account: await createDieter() });
  await getCards(page)
    .first()
    .hover({ position: { x: 250, y: 60 } });
  await page.mouse.down();
  await page.mouse.move(60, 230, { steps: 8 });
  await page.mouse.up();

  await expect(getCards(page).nth(1)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Previous dish')).toBeVisible();
});

test('a day above the guide offers lighter ideas and no difference', async ({
  createDieter,
  openApp,
}) => {
  const mutations = [putMealLog({ slot: 'lunch', items: [{ name: 'Banquet', kcal: 4000 }] })];
  const page = await openApp({ account: await createDieter({ mutations }), time: '18:00' });
  await expect(getGroup(page, 'Lighter ideas').getByRole('button')).toHaveCount(5);
  await expect(page.locator('body')).not.toContainText(/remaining|\bover\b|[-−]\d|%/i);
});

test('Home moves to the new day when the app stays open overnight', async ({
  createDieter,
  openApp,
}) => {
  const tomorrow = addDays(TODAY, 1);
  const account = await createDieter({ mutations: [putMealLog({ slot: 'dinner' })] });
  const page = await openApp({ account, time: '22:00' });
  await expect(getRadio(page, 'Snack')).toBeChecked();
  await getRadio(page, 'Tomorrow').click();
  await getButton(getCards(page).first(), 'Choose this').click();
  await expectRecords(account, 'planEntry').toMatchObject([{ date: tomorrow, slot: 'breakfast' }]);

  await page.clock.fastForward(toInstant(tomorrow, '07:30') - toInstant(TODAY, '22:00'));
  await expect(getRadio(page, 'Breakfast')).toBeChecked();
  await getButton(page, 'Ate').click();
  await expectRecords(account, 'mealLog').toContainEqual(
    expect.objectContaining({ date: tomorrow, slot: 'breakfast' }),
  );
});

test('a plan keeps Ate on its Today bar after its slot closes', async ({
  createDieter,
  openApp,
}) => {
  const mutations = [putPlanEntry({ slot: 'breakfast', items: CURRY })];
  const page = await openApp({ account: await createDieter({ mutations }), time: '16:00' });
  await getButton(page, 'Ate, Breakfast').click();
  await expect(getTodayBar(page, 'Breakfast')).toHaveAccessibleName(/Eaten, Lentil curry/);
});

test('the guide explains itself', async ({ createDieter, openApp }) => {
  const profile = { birthYear: 1996, startWeightKg: 62, activity: 'high', goal: 'keep' };
  const page = await openApp({ account: await createDieter({ profile }) });
  await getButton(page, "Today's guide 2,238 kcal").click();
  await expect(getSheet(page)).toContainText('What your body uses');
});
