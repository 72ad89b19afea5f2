import { text as readText } from 'node:stream/consumers';
import { addDays, deleteRecord, putRecord } from '@tsugimeshi/core';
import { pushMutations } from '../../dev/server/seed/pushMutations.js';
import { createBodyPhotoChange } from '../support/changeFixtures.js';
import { uploadPhoto } from '../support/imageFixtures.js';
import { linkAccounts, pushChanges, signIn, startTestBackend } from '../support/index.js';
import { expect, test as appTest, TODAY } from './support/fixtures.js';
import {
  getButton,
  getCards,
  getGroup,
  getRadio,
  getSheet,
  getTextbox,
} from './support/locators.js';
import { putMealLog, putPlanEntry } from './support/records.js';
import { signInOnScreen } from './support/signInOnScreen.js';

const TABLET_VIEWPORT = { width: 1024, height: 768 };
const CODE_PATTERN = /^[2-9A-Z]{4}-[2-9A-Z]{4}$/;

const test = appTest.extend({
  pro: async ({ backend }, provide) =>
    provide(await signIn(backend, { role: 'pro', displayName: 'Aoba Clinic' })),

  async secondBackend({ backend }, provide) {
    const instance = await startTestBackend({ databaseUrl: backend.databaseUrl });
    await provide(instance);
    await instance.close();
  },
});

async function openLinksScreen(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Link code/).click();
}

const getPendingCode = (page) => getGroup(page, CODE_PATTERN);
const getClientRows = (page) => getButton(getGroup(page, 'Clients'), /Last record:|No records yet/);

test('acceptance check 12: Link code', async ({ createDieter, secondBackend, openApp, pro }) => {
  const dieter = await createDieter();
  const mealPhotoKey = await uploadPhoto(dieter);
  const bodyPhotoKey = await uploadPhoto(dieter, { purpose: 'body' });
  await pushChanges(dieter, createBodyPhotoChange(bodyPhotoKey));
  const lunch = putMealLog({ date: addDays(TODAY, -2), slot: 'lunch', photoKeys: [mealPhotoKey] });
  await pushMutations(dieter, [
    putPlanEntry({
      date: addDays(TODAY, 2),
      slot: 'dinner',
      items: [{ name: 'Lentil stew', kcal: 480 }],
    }),
    lunch,
  ]);

  const dieterPage = await openApp({ account: dieter, time: '12:00' });
  const proPage = await openApp({
    account: pro,
    backend: secondBackend,
    viewport: TABLET_VIEWPORT,
  });
  const proRequestUrls = [];
  proPage.on('request', (request) => proRequestUrls.push(request.url()));
  await openLinksScreen(dieterPage);
  await getButton(dieterPage, 'Create a code').click();
  await expect(getSheet(dieterPage)).toContainText('even when Hide weight is on');
  expect((await dieter.request('GET', '/links')).body.pendingCodes).toEqual([]);
  await getButton(dieterPage, 'Agree and continue').click();
  const code = await getPendingCode(getSheet(dieterPage)).getAttribute('aria-label');

  await test.step('the professional enters the code and sees plans and meal photos', async () => {
    await expect(proPage.getByText('No clients yet')).toBeVisible();
    await getButton(proPage, 'Add a client').click();
    await getTextbox(proPage, 'Code from your client').fill(` ${code.toLowerCase()} `);
    await getButton(proPage, 'Link').click();
    await expect(getButton(proPage, /Dinner.*Lentil stew/)).toBeVisible();
    await expect(getGroup(dieterPage, 'Aoba Clinic')).toBeVisible();
    await expect(getPendingCode(dieterPage)).toHaveCount(0);

    await getRadio(proPage, 'Diary').click();
    await getButton(proPage, /Vegetable soup/).click();
    await expect(
      getSheet(proPage)
        .getByAltText(/1 of 1/)
        .first(),
    ).toHaveJSProperty('naturalWidth', 640);
  });

  await test.step('an open meal closes when the client deletes it', async () => {
    await pushMutations(dieter, [deleteRecord('mealLog', lunch.id)]);
    await expect(getSheet(proPage)).toHaveCount(0);
  });

  await test.step('a meal logged on the other instance appears without a reload', async () => {
    await getButton(dieterPage, 'Back').click();
    await getButton(dieterPage, 'Back').click();
    const dishName = await getCards(dieterPage).first().getAttribute('aria-label');
    await getButton(getCards(dieterPage).first(), 'Choose this').click();
    await getButton(dieterPage, 'Ate').click();
    await expect(getGroup(proPage, 'Today')).toContainText(dishName);
  });

  await test.step('no body photo is shared, and the device stores nothing of the client', async () => {
    expect(proRequestUrls.join()).toContain(mealPhotoKey);
    expect(proRequestUrls.join()).not.toContain(bodyPhotoKey);
    expect((await pro.request('GET', `/media/${bodyPhotoKey}`)).status).toBe(404);
    const storedText = JSON.stringify(await proPage.context().storageState({ indexedDB: true }));
    expect(storedText).not.toMatch(new RegExp(`Mika|Lentil|${mealPhotoKey}|${dieter.user.id}`));
  });

  await test.step('revoking removes the client, and an open meal with them', async () => {
    await getButton(getGroup(proPage, 'Today'), /Lunch/).click();
    await openLinksScreen(dieterPage);
    await getButton(dieterPage, 'End link').click();
    await getButton(getSheet(dieterPage), 'End link').click();
    await expect(dieterPage.getByText('Only you', { exact: true })).toBeVisible();
    await expect(proPage.getByText('No clients yet')).toBeVisible();
    await expect(proPage.locator('body')).not.toContainText(/Mika|kcal/);
  });
});

test("a dieter enters a professional's code after a malformed and a cancelled one", async ({
  createDieter,
  openApp,
  pro,
}) => {
  const proPage = await openApp({
    account: pro,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(proPage, 'Add a client').click();
  await getButton(proPage, 'Create a code').click();
  await getButton(getSheet(proPage), 'Copy').click();
  await expect(proPage.getByText('Code copied')).toBeVisible();
  const cancelledCode = await proPage.evaluate(() => navigator.clipboard.readText());
  await getButton(getSheet(proPage), 'Cancel code').click();
  await expect(getPendingCode(proPage)).toHaveCount(0);
  await getButton(proPage, 'Create a code').click();
  const code = await getPendingCode(getSheet(proPage)).getAttribute('aria-label');
  const [download] = await Promise.all([
    proPage.waitForEvent('download'),
    getButton(getSheet(proPage), 'Share').click(),
  ]);
  expect(await readText(await download.createReadStream())).toContain(code);
  await getButton(proPage, 'Close').click();
  await getButton(proPage, 'Back').click();
  await expect(getButton(proPage, /^1 unused code/)).toContainText(code);

  const page = await openApp({ account: await createDieter() });
  await openLinksScreen(page);
  async function enterCode(text) {
    await getTextbox(page, 'Code from your trainer or clinic').fill(text);
    await getButton(page, 'Link').click();
  }
  await enterCode('1234');
  await expect(page.getByText('A code has 8 letters and digits')).toBeVisible();
  await enterCode(cancelledCode);
  await getButton(page, 'Agree and continue').click();
  await expect(page.getByText('That code has been used or has expired')).toBeVisible();
  await enterCode(code);
  await getButton(page, 'Agree and continue').click();
  await expect(getGroup(page, 'Aoba Clinic')).toBeVisible();

  await getButton(proPage, /^Mika/).click();
  await expect(proPage.getByText('Nothing in these seven days')).toBeVisible();
  await getButton(proPage, 'Label and link').click();
  await getButton(proPage, 'End link').click();
  await getButton(
    proPage.getByRole('dialog', { name: 'End the link with Mika?' }),
    'End link',
  ).click();
  await expect(proPage.getByText('No clients yet')).toBeVisible();
  await expect(page.getByText('Only you', { exact: true })).toBeVisible();

  await test.step('without clients the role can change, and onboarding can delete the account', async () => {
    await getButton(proPage, 'Use it for my own meals instead').click();
    await getButton(proPage, 'Switch').click();
    await getButton(proPage, 'Delete account').click();
    await getSheet(proPage).getByRole('switch').click();
    await getButton(proPage, 'Delete everything').click();
    await expect(proPage.getByText('The account was deleted')).toBeVisible();
  });
});

test('a professional labels, searches and sorts clients, and the next account sees none', async ({
  backend,
  createDieter,
  openApp,
  pro,
}) => {
  await linkAccounts(pro, await createDieter({ displayName: 'Zoe', dayCount: 1 }));
  await linkAccounts(pro, await createDieter({ displayName: 'Ánh' }));
  const page = await openApp({ account: pro, viewport: TABLET_VIEWPORT });
  await expect(getClientRows(page)).toContainText(['Zoe', 'Ánh']);
  await getRadio(page, 'Name').click();
  await expect(getClientRows(page)).toContainText(['Ánh', 'Zoe']);

  await getButton(page, /^Zoe/).click();
  await getButton(page, 'Label and link').click();
  await getTextbox(page, 'Private label').fill('Tuesday group');
  await getButton(page, 'Save').click();
  await getTextbox(page, 'Search name or label').fill('tuesday');
  await expect(getClientRows(page)).toHaveText([/Zoe/]);
  await getTextbox(page, 'Search name or label').fill('anh');
  await expect(getClientRows(page)).toHaveText([/Ánh/]);

  const otherPro = await signIn(backend, { role: 'pro', displayName: 'Ken' });
  await pro.request('DELETE', '/auth/session');
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await page.route('**/clients', (route) => route.abort());
  await signInOnScreen(page, backend, otherPro.user.email);
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await expect(getClientRows(page)).toHaveCount(0);
});

test("a professional in Los Angeles reads a Tokyo client's history on the client's clock", async ({
  createDieter,
  openApp,
  pro,
}) => {
  const dishName = '<b>=1+1</b> 50% %{name} 🍜';
  const dieter = await createDieter({
    profile: { hideWeight: true },
    mutations: [
      putMealLog({ slot: 'breakfast', localTime: '07:30', items: [{ name: dishName, kcal: 300 }] }),
      putMealLog({ date: '2024-03-05', slot: 'dinner' }),
      putRecord('weightLog', { id: TODAY, date: TODAY, kg: 61.5 }),
    ],
  });
  await linkAccounts(pro, dieter);
  // 09:00 in Tokyo is 16:00 of the previous date in Los Angeles.
  const page = await openApp({ account: pro, time: '09:00', timezoneId: 'America/Los_Angeles' });
  await getButton(page, /^Mika/).click();
  await expect(page.getByRole('heading', { name: 'Jan 7 – Jan 13' })).toBeVisible();
  await getRadio(page, 'Diary').click();
  await expect(getGroup(page, 'Today')).toContainText(`${dishName}7:30 AM`);
  await expect(getGroup(page, 'Tue, Mar 5, 2024')).toContainText('Vegetable soup');
  await expect(getButton(page, 'Earlier days')).toHaveCount(0);

  await page.context().setOffline(true);
  await getRadio(page, 'Weight').click();
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await expect(getGroup(page, 'Latest weigh-ins')).toContainText('Today61.5 kg');
});
