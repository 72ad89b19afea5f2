import { randomUUID } from 'node:crypto';
import { signIn } from '../support/index.js';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, getCards, getRadio, getTextbox } from './support/locators.js';
import { expectRecords } from './support/records.js';
import { signInOnScreen } from './support/signInOnScreen.js';

async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getTextbox(page, label).fill(text);
  }
}

test('a new user goes from sign-in through account setup and onboarding to Home', async ({
  backend,
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openApp();
  const continueButton = getButton(page, 'Continue');
  await signInOnScreen(page, backend, email);
  await getTextbox(page, 'Your name').fill('Ken');
  await continueButton.click();

  await expect(page.getByRole('listitem')).toContainText([
    /Not medical advice.*not a medical device/,
    /general estimates.*national food composition table/,
    /AI calories are approximate/,
    /Results are not guaranteed/,
    /doctor.*condition.*pregnant or nursing.*eating disorder/,
  ]);
  await getButton(page, 'I understand').click();

  await fillFields(page, { 'Birth year': '2010', Height: '１７２', 'Current weight': '625' });
  await continueButton.click();
  await expect(page.getByRole('alert')).toContainText(['Choose one', 'ages 18', '25 to 400 kg']);
  await getRadio(page, 'Male').click();
  await fillFields(page, { 'Birth year': '1989', 'Current weight': ' 76,0 kg' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await continueButton.click();

  await getRadio(page, /^Mostly sitting/).click();
  await getButton(page, 'Back').click();
  await expect(getTextbox(page, 'Birth year')).toHaveValue('1989');
  await continueButton.click();
  await expect(getRadio(page, /^Mostly sitting/)).toBeChecked();
  await continueButton.click();

  await getTextbox(page, 'Target weight').fill('70');
  await page.getByLabel('Target date').fill('2027-02-01');
  await getButton(page, 'Use April 1, 2027').click();
  await expect(page.getByText('About 0.5 kg a week')).toBeVisible();
  await page.getByLabel('Target date').fill('2027-06-24');
  await continueButton.click();

  await page.getByLabel('Lunch').fill('06:00');
  await expect(page.getByRole('alert')).toContainText('breakfast before lunch');
  await expect(continueButton).toBeDisabled();
  await page.getByLabel('Lunch').fill('12:30');
  await getRadio(page, 'Remind me').click();
  await continueButton.click();

  await expect(page.getByText('1,870')).toHaveCSS('font-size', '48px');
  await getButton(page, 'See my next meal').click();
  await expect(getCards(page).first()).toBeVisible();
  await expect(getButton(page, /^Today's guide/)).toContainText('1,870 kcal');

  const account = await signIn(backend, { email });
  await expectRecords(account, 'profile').toMatchObject([
    { startWeightKg: 76, targetWeightKg: 70, mealTimes: { lunch: '12:30' }, remindersOn: true },
  ]);
  await expectRecords(account, 'weightLog').toMatchObject([{ date: TODAY, kg: 76 }]);
  const notificationState = await page.evaluate("localStorage.getItem('dev/notifications')");
  expect(JSON.parse(notificationState).permission).toBe('granted');
});

test('acceptance check 1: minimum weight', async ({ backend, openApp }) => {
  const page = await openApp({ account: await signIn(backend, { displayName: 'Mika' }) });
  const continueButton = getButton(page, 'Continue');
  await getButton(page, 'I understand').click();
  await getRadio(page, 'Female').click();
  await fillFields(page, { 'Birth year': '1992', Height: '160', 'Current weight': '55' });
  await continueButton.click();
  await getRadio(page, /^Often on my feet/).click();
  await continueButton.click();

  await getTextbox(page, 'Target weight').fill('45');
  await expect(page.getByRole('alert')).toContainText('minimum 47.4 kg');
  await continueButton.click();
  await expect(getTextbox(page, 'Target weight')).toBeFocused();
  await getTextbox(page, 'Target weight').fill('47.4');
  await continueButton.click();
  await expect(page.getByRole('heading')).toHaveText('When do you eat?');
});

test('the first step offers sign-out and the professional role', async ({ backend, openApp }) => {
  const { user, ...session } = await signIn(backend, { displayName: 'Mika' });
  const page = await openApp({ account: { user, ...session } });
  await getButton(page, 'Sign out').click();
  await signInOnScreen(page, backend, user.email);
  await getButton(page, "I'm a trainer or clinic").click();

  await expect(getButton(page, 'I understand')).toBeHidden();
  expect((await signIn(backend, { email: user.email })).user.role).toBe('pro');
});
