import { addDays, listDates } from '@tsugimeshi/core';
import { getBoard, getCell, openBoard } from './support/board.js';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, getGroup, getRadio, getSheet, getTextbox } from './support/locators.js';
import { expectRecords, fetchRecords, putMealLog, putPlanEntry } from './support/records.js';

const getCheckbox = (page, name) => getSheet(page).getByRole('checkbox', { name });

test('acceptance check 7: From last week', async ({ createDieter, openApp }) => {
  const mutations = listDates(addDays(TODAY, -6), 6).flatMap((date) => [
    putMealLog({ date, slot: 'lunch', items: [{ name: `Lunch of ${date}`, kcal: 500 }] }),
    putMealLog({ date, slot: 'dinner' }),
  ]);
  const page = await openApp({ account: await createDieter({ mutations }) });
  await openBoard(page);
  await expect(getButton(page, 'From last week')).toBeDisabled();
  await expect(getButton(page, 'Auto-fill')).toBeDisabled();
  await expect(page.getByText('Log meals on 1 more day,')).toBeVisible();

  await getButton(page, 'Previous week').click();
  await getCell(page, 'Jan 6', 'Lunch').click();
  await getButton(page, 'Open this meal').click();
  await getButton(page, 'Have this again').click();
  await getButton(getSheet(page), 'Ate').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Today').click();
  await getButton(page, 'From last week').click();
  await expect(getCell(page, 'Jan 7', 'Lunch')).toHaveAccessibleName(/Eaten, Lunch of 2027-01-06$/);
  await expect(getCell(page, 'Jan 8', 'Lunch')).toHaveAccessibleName(
    /Planned, Lunch of 2027-01-01$/,
  );
});

test("one tap plans the week offline around the user's event, and one Undo reverts it", async ({
  createDieter,
  openApp,
}) => {
  const mutations = [putPlanEntry({ date: '2027-01-09', slot: 'dinner', eventNote: 'Wedding' })];
  const page = await openApp({
    account: await createDieter({ dayCount: 30, mutations }),
    time: '12:00',
  });
  await openBoard(page);
  await page.context().setOffline(true);
  const generatedMainMeals = getButton(getBoard(page), /(Breakfast|Lunch|Dinner), Planned,/);

  await getButton(page, 'Auto-fill').dblclick({ delay: 30 });
  await expect(generatedMainMeals).toHaveCount(19);
  await expect(getCell(page, 'Jan 7', 'Breakfast')).toHaveAccessibleName(/Not set$/);
  await getButton(page, 'Undo').click();
  await expect(generatedMainMeals).toHaveCount(0);

  await getButton(page, 'Auto-fill').click();
  await expect(generatedMainMeals).toHaveCount(19);
  await page.getByText('Week planned').click();
  await getButton(page, 'Auto-fill').click();
  await expect(page.getByText('There is nothing to fill this week')).toBeVisible();
  await expect(getCell(page, 'Jan 9', 'Dinner')).toHaveAccessibleName(/Planned by you, Wedding$/);
});

test('the slot editor picks, copies in three taps, moves, notes an event and clears', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await openBoard(page);
  await getCell(page, 'Jan 8', 'Dinner').click();
  await getButton(page, 'Pick dishes').click();
  for (const name of ['Gyudon', 'Miso soup']) {
    await page.getByLabel('Search dishes and foods').fill(name);
    await getCheckbox(page, new RegExp(`^${name} \\d`)).click();
  }
  await getButton(page, /^Choose this ·/).click();

  await getCell(page, 'Jan 8', 'Dinner').click();
  await getCheckbox(page, 'Jan 10').click();
  await getButton(page, 'Copy to 1 day').click();
  await expect(getCell(page, 'Jan 10', 'Dinner')).toHaveAccessibleName(
    /Planned by you, Gyudon, Miso soup$/,
  );

  await getCell(page, 'Jan 10', 'Dinner').click();
  await getButton(page, 'Move').click();
  await expect(getSheet(page)).toContainText('Planned now: Gyudon, Miso soup');
  await getButton(page, 'Next day').click();
  await getRadio(page, 'Lunch').click();
  await getButton(page, 'Move here').click();
  await getCell(page, 'Jan 11', 'Lunch').click();
  await getButton(page, 'Write a note').click();
  await getTextbox(page, 'Note').fill(' With Sam ');
  await getButton(page, 'Save').click();
  await getCell(page, 'Jan 9', 'Dinner').click();
  await getCheckbox(page, 'Drinking party').click();
  await getCell(page, 'Jan 8', 'Dinner').click();
  await getButton(page, 'Clear').click();

  await expectRecords(account, 'planEntry').toMatchObject([
    {
      id: '2027-01-11:lunch:user',
      eventNote: 'With Sam',
      items: [{ name: 'Gyudon' }, { name: 'Miso soup' }],
    },
    { id: '2027-01-09:dinner:user', eventNote: 'Drinking party', items: [] },
  ]);
});

test('the Week strip opens the board at its day, and paging loses no date', async ({
  createDieter,
  openApp,
}) => {
  const page = await openApp({ account: await createDieter(), date: '2026-12-26' });
  const expectDayNumbers = (dayNumbers) =>
    expect
      .poll(() =>
        getBoard(page)
          .getByRole('group')
          .evaluateAll((rows) => rows.map((row) => Number(row.ariaLabel.split(' ').at(-1)))),
      )
      .toEqual(dayNumbers);

  await getButton(getGroup(page, 'This week'), /Dec 28/).click();
  await expectDayNumbers([28, 29, 30, 31, 1, 2, 3]);
  await getButton(page, 'Next week').click();
  await expectDayNumbers([4, 5, 6, 7, 8, 9, 10]);
  await getButton(page, 'Previous week').click();
  await expectDayNumbers([28, 29, 30, 31, 1, 2, 3]);
  await getButton(page, 'Today').click();
  await expectDayNumbers([26, 27, 28, 29, 30, 31, 1]);
  await page.clock.fastForward('24:00:00');
  await expectDayNumbers([27, 28, 29, 30, 31, 1, 2]);
});

test('a treat day is planned for eight weeks and keeps extending', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  const expectTreatDates = (firstDate, weekCount) =>
    expect
      .poll(async () =>
        (await fetchRecords(account, 'planEntry'))
          .map(({ date, origin }) => `${date} ${origin}`)
          .sort(),
      )
      .toEqual(
        Array.from({ length: weekCount }, (_, index) => `${addDays(firstDate, 7 * index)} treat`),
      );

  await openBoard(page);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Treat day/).click();
  await getButton(page, 'Choose a dish').click();
  await page.getByLabel('Search dishes and foods').fill('Margherita');
  await getCheckbox(page, /^Margherita pizza/).click();
  await getButton(page, /^Choose this ·/).click();
  await getRadio(page, 'Sunday').click();
  await getRadio(page, 'Lunch').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(getCell(page, 'Jan 10', 'Lunch')).toHaveAccessibleName(
    /Treat day, Margherita pizza$/,
  );
  await expectTreatDates('2027-01-10', 8);

  await getCell(page, 'Jan 10', 'Lunch').click();
  await getButton(page, 'Clear').click();
  await expectTreatDates('2027-01-17', 7);
  await page.clock.fastForward(4 * 86_400_000);
  await expectTreatDates('2027-01-17', 8);
});
