import { expect, test } from './support/fixtures.js';
import {
  getButton,
  getGroup,
  getRadio,
  getSheet,
  getTextbox,
  getTodayBar,
  listCardNames,
  openFromMenu,
} from './support/locators.js';
import { expectRecords, putMealLog, putOwnDish } from './support/records.js';

test('acceptance check 5: Avoid terms', async ({ createDieter, openApp }) => {
  const mutations = ['shrimp fry', 'Bean stew'].map((name) =>
    putOwnDish({ name, kcal: 400, slots: ['dinner'] }),
  );
  const account = await createDieter({ mutations });
  const page = await openApp({ account });
  await getRadio(page, 'Dinner').click();
  await expect(getGroup(page, 'shrimp fry')).toBeAttached();

  await openFromMenu(page, 'My Menu');
  await getButton(page, 'Foods to avoid').click();
  await expect(page.getByText('This is not an allergy check.')).toBeVisible();
  await getTextbox(page, 'Food or ingredient').fill('shrimp, zzz');
  await getButton(page, 'Add').click();
  await expect(page.getByText('No dish matches yet')).toBeVisible();
  await getButton(page, 'Remove zzz').click();
  await getTextbox(page, 'Food or ingredient').fill(' SHRIMP ');
  await getButton(page, 'Add').click();
  await expect(page.getByText('That is already on your list.')).toBeVisible();
  await getButton(page, /^shrimp Removes \d+ dishes$/).click();
  await expect(getSheet(page).getByText('shrimp fry', { exact: true })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  const cardNames = await listCardNames(page);
  expect(cardNames).toContain('Bean stew');
  expect(cardNames.join()).not.toMatch(/shrimp/i);
  await expectRecords(account, 'avoidTerm').toMatchObject([{ text: 'shrimp' }]);
});

test('My Menu creates, edits, adds and deletes dishes', async ({ createDieter, openApp }) => {
  const name = '<b>=1+1</b> 50% %{name} 🍜';
  const mutations = ['2027-01-05', '2027-01-06'].map((date) => putMealLog({ date, slot: 'lunch' }));
  const account = await createDieter({ mutations });
  const page = await openApp({ account });
  await openFromMenu(page, 'My Menu');
  await getRadio(page, 'Lunch').click();
  await getButton(page, /^Vegetable soup/).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Anything you log twice appears here')).toBeVisible();

  await getButton(page, 'Create dish').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Calories').fill('1,200');
  await getButton(page, 'Save').click();
  await getGroup(page, name).getByRole('button').click();
  await page.getByRole('checkbox', { name: 'Dinner' }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Find a dish').click();
  await page.getByLabel('Search dishes and foods').fill('Gyudon');
  await page.getByRole('checkbox', { name: /^Gyudon \d/ }).click();
  await getButton(page, /^Add ·/).click();
  await expect(getGroup(page, 'Gyudon')).toBeVisible();
  await expectRecords(account, 'dish').toMatchObject([
    { source: 'frequent', isHidden: true },
    { source: 'user', name, kcal: 1200, slots: ['lunch', 'dinner'] },
    { source: 'standard', name: 'Gyudon', slots: ['lunch'] },
  ]);
});

test('a logged meal is saved to My Menu and planned again', async ({ createDieter, openApp }) => {
  const account = await createDieter({ mutations: [putMealLog({ slot: 'lunch' })] });
  const page = await openApp({ account });
  await getTodayBar(page, 'Lunch').click();
  await getButton(page, 'Save to My Menu').click();
  await getTextbox(page, 'Name').fill('Winter soup');
  await getButton(page, 'Save').click();
  await getButton(page, 'Have this again').click();
  await getButton(page, 'Plan it').click();

  const items = [{ name: 'Vegetable soup', kcal: 300 }];
  await expectRecords(account, 'dish').toMatchObject([
    { name: 'Winter soup', kcal: 300, slots: ['lunch'], items },
  ]);
  await expectRecords(account, 'planEntry').toMatchObject([{ id: '2027-01-08:lunch:user', items }]);
});
