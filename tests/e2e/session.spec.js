import { addDays } from '@tsugimeshi/core';
import { signIn } from '../support/index.js';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, getCards, getTextbox, getTodayBar } from './support/locators.js';
import { expectRecords, fetchRecords, putMealLog } from './support/records.js';
import { requestCode, signInOnScreen } from './support/signInOnScreen.js';

test('a second phone signs in with unnormalized input and finds the diary', async ({
  backend,
  createDieter,
  openApp,
}) => {
  const account = await createDieter({ mutations: [putMealLog({ slot: 'breakfast' })] });
  const page = await openApp();
  const code = await requestCode(page, backend, ` ${account.user.email.toUpperCase()} `);
  await getTextbox(page, 'Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText("That code doesn't match");
  const fullWidthCode = code.replace(/\d/g, (digit) => `${'０１２３４５６７８９'[digit]} `);
  await getTextbox(page, 'Six-digit code').fill(fullWidthCode);
  await getButton(page, 'Sign in').click();

  await expect(getTodayBar(page, 'Breakfast')).toContainText('Vegetable soup');
  await expectRecords(account, 'profile').toMatchObject([{ targetDate: addDays(TODAY, 150) }]);
});

test('a restart without the server opens the diary and its queue', async ({
  backend,
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await getCards(page).first().waitFor();
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await getButton(getCards(page).first(), 'Choose this').click();
  await getButton(page, 'Ate').waitFor();
  await page.reload();
  await getButton(page, 'Ate').click();

  await page.unrouteAll();
  await expectRecords(account, 'mealLog').toHaveLength(1);
});

test('a refused session keeps its queue for that user alone', async ({
  backend,
  createDieter,
  openApp,
}) => {
  const [account, otherAccount] = [await createDieter(), await createDieter()];
  const page = await openApp({ account });
  const revokeSessions = ({ user }) =>
    backend.queryRows('delete from sessions where user_id = $1', [user.id]);
  await getCards(page).first().waitFor();
  await page.context().setOffline(true);
  await getButton(getCards(page).first(), 'Choose this').click();
  await getButton(page, 'Ate').waitFor();
  await revokeSessions(account);
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('Please sign in again');

  await signInOnScreen(page, backend, otherAccount.user.email);
  await expect(getCards(page).first()).toBeVisible();
  expect(await fetchRecords(otherAccount, 'planEntry')).toEqual([]);
  await revokeSessions(otherAccount);
  await page.reload();

  await signInOnScreen(page, backend, account.user.email);
  await expect(getButton(page, 'Ate')).toBeVisible();
  const renewedAccount = await signIn(backend, { email: account.user.email });
  await expectRecords(renewedAccount, 'planEntry').toHaveLength(1);
});
