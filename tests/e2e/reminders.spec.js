import { toInstant } from '../browser/openAppPage.js';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, getRadio, getSheet, openFromMenu } from './support/locators.js';
import { expectRecords, fetchRecords, putPlanEntry } from './support/records.js';

const STORAGE_KEY = 'dev/notifications';
const DISH_NAME = '<b>=1+1</b> 50% %{name} 🍜';

const readSystemState = (page) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key)), STORAGE_KEY);
const listScheduled = async (page) => (await readSystemState(page)).scheduled;
const expectScheduled = (page) => expect.poll(() => listScheduled(page));
const expectNextNotification = (page) => expect.poll(async () => (await listScheduled(page))[0]);
const getSwitch = (page, name) => page.getByRole('switch', { name });

/** Restarts the app after replacing `fields` of the simulated system's notification state. */
async function relaunchApp(page, fields) {
  const state = { scheduled: [], ...(await readSystemState(page)), ...fields };
  await page.evaluate(
    (entry) => localStorage.setItem(...entry),
    [STORAGE_KEY, JSON.stringify(state)],
  );
  await page.reload();
}

async function openReminders(page) {
  await openFromMenu(page, 'Settings');
  await getButton(page, /^Meal times and reminders/).click();
}

test('reminders follow the switches, meal times, language and time zone, and end at sign-out', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  let devTools;
  const setTimeZone = (timezoneId) =>
    devTools.send('Emulation.setTimezoneOverride', { timezoneId });
  const page = await openApp({
    account,
    time: '11:00',
    timezoneId: undefined,
    async preparePage(newPage) {
      devTools = await newPage.context().newCDPSession(newPage);
      await setTimeZone('Asia/Tokyo');
    },
  });
  await openReminders(page);
  await getSwitch(page, 'Before each meal').click();
  // Three a day for 14 days, less today's breakfast; then 14 evenings more.
  await expectScheduled(page).toHaveLength(41);
  await getSwitch(page, 'Evening reminder').click();
  await expectScheduled(page).toHaveLength(55);

  const lunchField = page.locator('input[aria-label="Lunch"]');
  await lunchField.fill('00:30');
  await expect(page.getByRole('alert')).toBeVisible();
  await lunchField.fill('12:30');
  await expectNextNotification(page).toMatchObject({
    triggerAtMs: toInstant(TODAY, '12:00').getTime(),
  });
  await expectRecords(account, 'profile').toMatchObject([{ mealTimes: { lunch: '12:30' } }]);

  await setTimeZone('Asia/Taipei');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expectNextNotification(page).toMatchObject({
    triggerAtMs: Date.parse(`${TODAY}T12:00+08:00`),
  });

  await getButton(page, 'Back').click();
  await getButton(page, /^Language/).click();
  await getRadio(page, '日本語').click();
  await expectNextNotification(page).toMatchObject({ title: '12:30は昼食の時間です' });
  await expectScheduled(page).toHaveLength(55);

  await getButton(page, 'ログアウト').click();
  await getButton(getSheet(page), 'ログアウト').click();
  await expectScheduled(page).toEqual([]);
});

test('"Ate" on a notice logs the dishes that it named, also from a killed app', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({
    profile: { remindersOn: true },
    mutations: [putPlanEntry({ slot: 'lunch', items: [{ name: DISH_NAME, kcal: 600 }] })],
  });
  const page = await openApp({ account, time: '11:00' });
  await openReminders(page);
  await getButton(page, 'Allow notifications').click();
  await expectNextNotification(page).toMatchObject({
    body: `On the menu: ${DISH_NAME}`,
    hasEatAction: true,
  });
  const [{ id, data }] = await listScheduled(page);

  await relaunchApp(page, {
    response: { id: 'stale', data: { ...data, planHash: 'earlier' }, isEatAction: true },
  });
  await expect(page.getByRole('heading', { name: 'Today · Lunch' })).toBeVisible();
  expect(await fetchRecords(account, 'mealLog')).toEqual([]);

  await relaunchApp(page, { response: { id, data, isEatAction: true } });
  await expectRecords(account, 'mealLog').toMatchObject([{ slot: 'lunch', method: 'plan' }]);
  await expectNextNotification(page).toMatchObject({
    triggerAtMs: toInstant(TODAY, '18:30').getTime(),
  });

  await account.request('DELETE', '/account');
  await page.reload();
  await expectScheduled(page).toEqual([]);
});

test('denied notifications show "Off in system" and lead to the system settings', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({ profile: { remindersOn: true } });
  const page = await openApp({ account, time: '11:00' });
  await relaunchApp(page, { permission: 'denied' });
  await openReminders(page);
  await expect(getSwitch(page, 'Off in system')).toHaveCount(2);
  expect(await listScheduled(page)).toEqual([]);

  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Open phone settings').click();
  await expect(getSwitch(page, 'Off in system')).toHaveCount(0);
  await expectScheduled(page).toHaveLength(55);
});
