import { addDays, listDates, putWeightLog } from '@tsugimeshi/core';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, getRadio, getSheet, getTextbox } from './support/locators.js';
import { expectRecords } from './support/records.js';

const getGraph = (page) => page.getByRole('img', { name: /^Weight graph/ });

async function logWeight(page, text) {
  await getButton(page, 'Log weight').click();
  await getTextbox(page, 'Weight').fill(text);
  await getButton(page, 'Save').click();
}

test('a weigh-in is logged, edited, moved, deleted and restored', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await getButton(page, 'Progress').click();
  await expect(page.getByText('No weigh-ins in this period')).toBeVisible();

  await logWeight(page, '625');
  await expect(page.getByRole('alert')).toHaveText('Enter a weight from 25 to 400 kg.');
  await getTextbox(page, 'Weight').fill('６２，５');
  await getButton(page, 'Save').click();
  await expect(getGraph(page)).toHaveAccessibleName(/one weigh-in: 62.5 kg \(January 7, 2027\)/);
  await expect(page.getByText('−1.5 kg')).toBeVisible();

  await getButton(page, 'Today, 62.5 kg').click();
  await getTextbox(page, 'Weight').fill('62.1');
  await getSheet(page).getByLabel('Date').fill('2026-12-30');
  await getButton(page, 'Save').click();
  await expectRecords(account, 'weightLog').toMatchObject([{ date: '2026-12-30', kg: 62.1 }]);

  await getButton(page, 'See all').click();
  await getButton(page, /Dec 30, 2026, 62.1 kg/).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No weigh-ins yet')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Weigh-in deleted');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Back').click();
  await expect(getGraph(page)).toHaveAccessibleName(/62.1 kg/);
});

test('each period and the history reach back through two years', async ({
  createDieter,
  openApp,
}) => {
  const mutations = listDates(addDays(TODAY, -729), 730).map((date) => putWeightLog(date, 63));
  const page = await openApp({ account: await createDieter({ mutations }) });
  await getButton(page, 'Progress').click();
  const expectedCounts = { Month: 31, '3 months': 91, Year: 366, All: 730 };
  for (const [period, expectedCount] of Object.entries(expectedCounts)) {
    await getRadio(page, period).click();
    await expect(getGraph(page)).toHaveAccessibleName(new RegExp(`with ${expectedCount} weigh`));
  }

  await getButton(page, 'See all').click();
  await getButton(page, 'Today, 63 kg').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(getButton(page, /Jan 8, 2025/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('reaching the target offers "keep" once', async ({ createDieter, openApp }) => {
  const account = await createDieter();
  const page = await openApp({ account });
  const offer = page.getByText('You reached your target');
  await getButton(page, 'Progress').click();
  await logWeight(page, '57');
  await getButton(page, 'Keep current weight').click();
  await expectRecords(account, 'profile').toMatchObject([{ goal: 'keep' }]);
  await getButton(page, 'Undo').click();
  await expect(offer).toBeVisible();

  await getButton(page, 'Not now').click();
  await logWeight(page, '56.5');
  await getButton(page, 'Today, 56.5 kg').waitFor();
  await expect(offer).toBeHidden();
  await expectRecords(account, 'profile').toMatchObject([{ goal: 'lose', keepOfferedForKg: 57 }]);
});

test('the Goal screen applies the checks of onboarding, in lb and ft too', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({ profile: { heightCm: 160 } });
  const page = await openApp({ account });
  await getButton(page, 'Progress').click();
  await getButton(page, 'Goal and body').click();
  await getRadio(page, 'lb · ft').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTextbox(page, 'Height, inches')).toHaveValue('3');

  await getTextbox(page, 'Target weight').fill('100');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('minimum 104.5 lb');
  await expect(getTextbox(page, 'Target weight')).toBeFocused();
  await getTextbox(page, 'Target weight').fill('104.5');
  await getTextbox(page, 'Current weight').fill('150.2');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Today, 150.2 lb')).toBeVisible();
  await expectRecords(account, 'profile').toMatchObject([
    { units: 'imperial', heightCm: 160, startWeightKg: 64, targetWeightKg: 47.4 },
  ]);
});
