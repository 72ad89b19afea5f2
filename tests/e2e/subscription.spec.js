import { FAKE_RECEIPTS } from '../../dev/fakeReceipts.js';
import { countAiUses } from '../support/aiRequests.js';
import { readStoredValue } from '../browser/appStorage.js';
import { openLogMethod, pickFirstDish, spendAiUses, submitSentence } from './support/ai.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getGroup, getSheet, getTextbox, openFromMenu } from './support/locators.js';
import { chooseFromLibrary, createPhotoFile } from './support/photos.js';
import { expectRecords } from './support/records.js';

const UPGRADE_MESSAGE = 'Upgrade to Premium to use AI every day.';

const setEntitlement = (account, state) =>
  account.request('POST', '/entitlement', { receipt: FAKE_RECEIPTS[state] });

/** Waits until the app has stored the account's quota. */
const waitForQuota = (page) =>
  expect.poll(() => readStoredValue(page, 'session')).toContain('aiUsage');

async function openSubscription(page) {
  await openFromMenu(page, 'Settings');
  await getButton(page, /^Subscription/).click();
  return getGroup(page, 'Your plan');
}

test('acceptance check 9: at the free limit Photo shows the upgrade message and Pick still works', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  await spendAiUses(account, 10);
  const page = await openApp({ account });
  await waitForQuota(page);
  await getButton(page, 'Add what I ate').click();
  for (const name of ['Photo', 'Write', 'Printed menu']) {
    await getButton(page, name).click();
    await expect(getSheet(page)).toContainText(UPGRADE_MESSAGE);
    await expect(getButton(page, 'Take a photo')).toHaveCount(0);
    await getButton(page, 'Continue without AI').click();
  }
  await pickFirstDish(page);
  await expectRecords(account, 'mealLog').toMatchObject([{ method: 'pick' }]);

  await openLogMethod(page, 'Photo');
  await getButton(page, 'Save a photo without reading it').click();
  await chooseFromLibrary(page, [await createPhotoFile()]);
  await getButton(page, 'Save photo').click();
  await expectRecords(account, 'mealLog').toMatchObject([{ photoKeys: { length: 1 } }]);
  expect(await countAiUses(account)).toBe(10);
});

test('See Premium asks before it discards typed text', async ({ createDieter, openApp }) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await waitForQuota(page);
  const accountResponse = page.waitForResponse(/\/account$/);
  await openLogMethod(page, 'Write');
  await accountResponse;
  await spendAiUses(account, 10);
  await submitSentence(page, 'a banana');

  await getButton(page, 'See Premium').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTextbox(page, 'What did you eat?')).toHaveValue('a banana');
  await getButton(page, 'See Premium').click();
  await getButton(page, 'Discard').click();
  await expect(getGroup(page, 'Your plan')).toBeVisible();
});

test('a purchase lifts the limit, applies offline, and the limit returns at expiry', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  await spendAiUses(account, 10);
  const page = await openApp({ account });
  const planCard = getGroup(page, 'Your plan');
  await waitForQuota(page);
  await openLogMethod(page, 'Write');
  await getButton(page, 'See Premium').click();
  await getButton(page, 'Start Premium').click();
  await expect(planCard).toContainText(/Active until .*20 uses available today/s);
  await getButton(page, 'Back').click();
  await openLogMethod(page, 'Write');
  await submitSentence(page, 'a banana');
  await expect(getGroup(page, 'Banana')).toBeVisible();

  await page.route(/\/(account|entitlement)$/, (route) => route.abort());
  await setEntitlement(account, 'expired');
  await page.reload();
  await openSubscription(page);
  await page.context().setOffline(true);
  await expect(getButton(page, 'Restore purchase')).toBeDisabled();
  await expect(planCard).toContainText('Active until');

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(planCard).toContainText(/Premium ended on .*Free AI uses all used/s);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openLogMethod(page, 'Write');
  await expect(getSheet(page)).toContainText(UPGRADE_MESSAGE);
});

test('Restore finds a purchase, a code extends it, and its daily limit says to try tomorrow', async ({
  backend,
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  const planCard = await openSubscription(page);
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByText('No active Premium on this account')).toBeVisible();
  const { body: purchased } = await setEntitlement(account, 'premium');
  await getButton(page, 'Restore purchase').click();
  await expect(planCard).toContainText('Active until');

  const { entitlements } = backend.dependencies.repositories;
  await entitlements.insertCodes({ codes: ['ABCDEFGHJKLMNPQR'], durationDays: 7, now: new Date() });
  await getButton(page, 'Enter a premium code').click();
  await getTextbox(page, 'Premium code').fill('ABCD-EFGH');
  await getButton(page, 'Redeem').click();
  await expect(page.getByText("We don't recognize that code.")).toBeVisible();
  await getTextbox(page, 'Premium code').fill(' abcd-efgh jklm-ＮＰＱＲ');
  await getButton(page, 'Redeem').click();
  await expect(getSheet(page)).toHaveCount(0);
  const { body: extended } = await account.request('GET', '/entitlement');
  expect(Date.parse(extended.expiresAt) - Date.parse(purchased.expiresAt)).toBe(7 * 86_400_000);

  // Another phone spends the day's uses while the Write sheet is open.
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openLogMethod(page, 'Write');
  await expect(page.getByText('20 uses available today')).toBeVisible();
  await spendAiUses(account, 20);
  await submitSentence(page, 'a banana');
  await expect(getSheet(page)).toContainText('Please try tomorrow.');
  await expect(getButton(page, 'See Premium')).toHaveCount(0);
  await expect(getTextbox(page, 'What did you eat?')).toHaveValue('a banana');
});
