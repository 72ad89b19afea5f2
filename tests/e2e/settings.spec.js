import { signIn } from '../support/index.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRadio, getSheet, getTextbox, openFromMenu } from './support/locators.js';
import { expectRecords } from './support/records.js';
import { signInOnScreen } from './support/signInOnScreen.js';

test('name, units, Hide weight and appearance are saved and outlive a restart', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await openFromMenu(page, 'Settings');
  await getButton(page, 'Change name: Mika').click();
  await getTextbox(page, 'Your name').fill(' ');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await getTextbox(page, 'Your name').fill(' みか ');
  await getButton(page, 'Save').click();
  await getButton(page, /^Units/).click();
  await getRadio(page, 'lb and ft').click();
  await page.getByRole('switch', { name: 'Hide weight' }).click();
  await getButton(page, /^Appearance/).click();
  await getRadio(page, 'Dark').click();
  await expectRecords(account, 'profile').toMatchObject([{ units: 'imperial', hideWeight: true }]);
  expect((await account.request('GET', '/account')).body.user.displayName).toBe('みか');

  await page.reload();
  await openFromMenu(page, 'Settings');
  await expect(getButton(page, 'Change name: みか')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(240, 246, 252)',
  );

  await getButton(page, 'About and sources').click();
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByRole('link')).toContainText([
    'Standard Tables of Food Composition in Japan',
    'Compendium of Physical Activities',
  ]);
  await expect(page.getByRole('main')).toContainText(/general estimates.*doctor/s);
});

test('signing out says first that a change is unsynced, and the next sign-in sends it', async ({
  backend,
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await openFromMenu(page, 'Settings');
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Hide weight' }).click();
  await getButton(page, 'Sign out').click();
  await expect(getSheet(page).getByRole('alert')).toContainText("1 change hasn't synced yet");
  await getButton(getSheet(page), 'Sign out').click();
  await getTextbox(page, 'Email').waitFor();

  await page.context().setOffline(false);
  await signInOnScreen(page, backend, account.user.email);
  await expectRecords(account, 'profile').toMatchObject([{ hideWeight: true }]);
});

test("a professional's settings have no diary rows", async ({ backend, openApp }) => {
  const page = await openApp({
    account: await signIn(backend, { role: 'pro', displayName: 'Ken' }),
  });
  // Settings is one press from a professional's first screen, or is that screen.
  await getButton(page, 'Settings')
    .or(page.getByRole('heading', { name: 'Settings' }))
    .click();
  await expect(getButton(page, /^Language/)).toBeVisible();
  await expect(
    getButton(page, /^(Goal|Units|Meal times|Treat day|Foods to avoid|Sync)/),
  ).toHaveCount(0);
  await getButton(page, 'Sign out').click();
  await getButton(getSheet(page), 'Sign out').click();
  await expect(getTextbox(page, 'Email')).toBeVisible();
});

test('the language and Privacy are available before sign-in, and the typed address stays', async ({
  openApp,
}) => {
  const page = await openApp({ locale: 'zh-HK' });
  await page.getByRole('textbox').fill('mika@example.com');
  await getButton(page, '語言: 繁體中文').click();
  await getRadio(page, 'English').click();
  await getButton(page, 'Privacy').click();
  await expect(page.getByRole('heading', { name: 'Who sees it' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getTextbox(page, 'Email')).toHaveValue('mika@example.com');
});
