import { buffer as readBuffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { signIn } from '../support/index.js';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, getCards, getSheet, getTodayBar } from './support/locators.js';
import { putMealLog } from './support/records.js';

test("the export needs device authentication and follows the app's language and the phone's region", async ({
  createDieter,
  openApp,
}) => {
  const mutations = [
    putMealLog({ slot: 'breakfast', items: [{ name: '=1+1', quantity: 1.5, kcal: 300 }] }),
  ];
  const page = await openApp({ account: await createDieter({ mutations }), locale: 'vi-VN' });
  let exportCount = 0;
  page.on('request', (request) => {
    if (request.url().includes('/account/export')) exportCount += 1;
  });
  await getButton(page, 'Cài đặt').click();
  await getButton(page, 'Xuất dữ liệu của tôi').click();
  const exportButton = getButton(page, 'Mở khóa và xuất');
  page.once('dialog', (dialog) => dialog.dismiss());
  await exportButton.click();

  page.once('dialog', (dialog) => dialog.accept());
  const [download] = await Promise.all([page.waitForEvent('download'), exportButton.click()]);
  const files = unzipSync(await readBuffer(await download.createReadStream()));
  expect(download.suggestedFilename()).toBe(`tsugimeshi-${TODAY}.zip`);
  expect(strFromU8(files['meals.csv'])).toContain(`${TODAY};Bữa sáng;;'=1+1;Vừa;1,5;300;`);
  expect(exportCount).toBe(1);
});

test('a second phone follows the first live, and erases its copy when the account is deleted', async ({
  backend,
  createDieter,
  openApp,
}) => {
  const account = await createDieter({ mutations: [putMealLog({ slot: 'breakfast' })] });
  const secondAccount = await signIn(backend, { email: account.user.email });
  const secondPage = await openApp({ account: secondAccount, time: '12:00' });
  const page = await openApp({ account, time: '12:00' });
  const readStorage = async (phonePage) =>
    JSON.stringify(await phonePage.context().storageState({ indexedDB: true }));
  await expect(getTodayBar(secondPage, 'Breakfast')).toContainText('Vegetable soup');
  await getButton(getCards(page).first(), 'Choose this').click();
  await expect(getButton(secondPage, 'Ate')).toBeVisible();
  expect(await readStorage(secondPage)).toContain(account.user.id);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await expect(getSheet(page)).toContainText(account.user.email);
  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await getSheet(page).getByRole('switch').click();
  await page.route('**/account', (route) => route.abort());
  await getButton(page, 'Delete everything').click();
  await expect(getSheet(page)).toContainText("Can't reach the server");
  await page.unrouteAll();
  await getButton(page, 'Delete everything').click();

  for (const phonePage of [page, secondPage]) {
    await expect(phonePage.getByText('The account was deleted')).toBeVisible();
    await expect.poll(() => readStorage(phonePage)).not.toContain(account.user.id);
  }
});
