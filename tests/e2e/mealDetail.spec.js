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
import { expectRecords, putMealLog, putOwnDish } from './support/records.js';

test('a logged meal is edited, moved, deleted and restored', async ({ createDieter, openApp }) => {
  const items = [
    { name: 'Broth', kcal: 50 },
    { name: 'Dumpling', kcal: 100 },
  ];
  const account = await createDieter({ mutations: [putMealLog({ slot: 'lunch', items })] });
  const page = await openApp({ account });
  await getTodayBar(page, 'Lunch').click();
  await getButton(page, /^Dumpling/).click();
  await getRadio(page, 'Large').click();
  await getButton(page, 'Increase').click();
  await expect(getTextbox(page, 'Calories')).toHaveValue('260');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Eaten' })).toContainText('310 kcal');
  await getButton(page, 'Remove Broth').dblclick({ delay: 30 });

  await getButton(page, 'Move to another day or meal').click();
  await getButton(page, 'Previous day').click();
  await getRadio(page, 'Dinner').click();
  await getButton(page, 'Move here').click();
  await expect(page.getByRole('heading', { name: 'Yesterday · Dinner' })).toBeVisible();

  await getButton(page, 'Delete this meal').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Dumpling/)).toBeVisible();
  await expectRecords(account, 'mealLog').toMatchObject([
    {
      date: addDays(TODAY, -1),
      slot: 'dinner',
      items: [{ amount: 'large', quantity: 2, kcal: 260 }],
    },
  ]);
});

test('a card opens its items, which can be edited before Ate', async ({
  createDieter,
  openApp,
}) => {
  const mutations = [putOwnDish({ name: 'Bean stew', kcal: 400, slots: ['lunch'] })];
  const account = await createDieter({ mutations });
  const page = await openApp({ account, time: '12:00' });
  await getButton(getCards(page).first(), /^Bean stew/).click();
  await getButton(page, /^Bean stew Normal/).click();
  await getTextbox(page, 'Quantity').fill('0,5');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Ate').click();

  await expect(getTodayBar(page, 'Lunch')).toHaveAccessibleName('Lunch, Eaten, Bean stew');
  await expectRecords(account, 'mealLog').toMatchObject([
    { items: [{ quantity: 0.5, kcal: 200 }] },
  ]);

  await getRadio(page, 'Lunch').click();
  await expect(getButton(page, 'Choose this')).toHaveCount(0);
  await getButton(page, 'Add to this meal').click();
  await expect(getRadio(getSheet(page), 'Lunch')).toBeChecked();
});

test('skipping a meal moves Home to the next slot and ends its cards', async ({
  createDieter,
  openApp,
}) => {
  const page = await openApp({ account: await createDieter(), time: '12:00' });
  await getTodayBar(page, 'Lunch').click();
  await getButton(page, 'Skip this meal').click();
  await getButton(page, 'Back').click();
  await expect(getRadio(page, 'Dinner')).toBeChecked();

  await getRadio(page, 'Lunch').click();
  await expect(getCards(page)).toHaveCount(0);
  await getButton(page, "Don't skip after all").click();
  await expect(getCards(page).first()).toBeVisible();
});
