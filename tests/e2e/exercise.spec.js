import { putWeightLog } from '@tsugimeshi/core';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, getRadio, getSheet, getTextbox, openFromMenu } from './support/locators.js';
import { expectRecords } from './support/records.js';

test("exercise raises today's guide, and is edited, moved and deleted", async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({
    profile: { birthYear: 1996, startWeightKg: 70, activity: 'high', goal: 'keep' },
    mutations: [putWeightLog(TODAY, 62)],
  });
  const page = await openApp({ account });
  const sheet = getSheet(page);
  const guide = getButton(page, /^Today's guide/);
  await expect(guide).toContainText('2,238 kcal');

  await openFromMenu(page, 'Exercise');
  await getButton(page, 'Add exercise').click();
  await getRadio(sheet, 'Running').click();
  await expect(getButton(sheet, 'Easy stroll')).toBeHidden();
  await getTextbox(sheet, 'Search exercises').fill(' STROLL');
  await getButton(sheet, 'Easy stroll').click();
  await getTextbox(sheet, 'Duration').fill('0');
  await getButton(sheet, 'Save').click();
  await expect(sheet.getByRole('alert')).toHaveText('Enter a number from 1 to 1,440.');
  await getRadio(sheet, '45 min').click();
  // 2.8 MET × 62 kg × 0.75 h.
  await expect(sheet).toContainText('130 kcal');
  await getButton(sheet, 'Save').dblclick();
  await getButton(page, 'Back').click();
  await expect(guide).toContainText('2,368 kcal');

  await openFromMenu(page, 'Exercise');
  await getButton(page, /^Easy stroll.*130 kcal/).click();
  await getButton(sheet, 'Easy stroll').click();
  await expect(sheet).toContainText(/Recent\W*Easy stroll\W*Walking/);
  await getButton(sheet, 'Walking').click();
  await getButton(sheet, 'Previous day').click();
  await getTextbox(sheet, 'Duration').fill('６０');
  await getButton(sheet, 'Save').click();
  // 3.8 MET × the 70 kg of that date × 1 h.
  await expectRecords(account, 'exerciseLog').toMatchObject([
    { date: '2027-01-06', type: 'walking', minutes: 60, kcal: 266 },
  ]);

  await getButton(page, /^Walking.*266 kcal/).click();
  await getButton(sheet, 'Delete').click();
  await expect(page.getByText('No exercise logged')).toBeVisible();
  await expectRecords(account, 'exerciseLog').toEqual([]);
});
