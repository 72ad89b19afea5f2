import { addDays } from '@tsugimeshi/core';
import sharp from 'sharp';
import { countAiUses } from '../support/aiRequests.js';
import { FAILURE_MESSAGE, getLogButton, openLogMethod, submitSentence } from './support/ai.js';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, getGroup, getRadio, getSheet, getTextbox } from './support/locators.js';
import { chooseFromLibrary } from './support/photos.js';
import { expectRecords, fetchRecords, putPlanEntry } from './support/records.js';

const TILE_NAMES = ['Same as last time', 'Pick', 'Write', 'Photo', 'Printed menu', 'Roughly'];

async function createMenuFile(lines) {
  const rows = lines.map((line, index) => `<text x="80" y="${140 + 90 * index}">${line}</text>`);
  const svg = `<svg width="900" height="600" font-family="sans-serif" font-size="40">${rows.join('')}</svg>`;
  const buffer = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
  return { name: 'menu.jpg', mimeType: 'image/jpeg', buffer };
}

test('the six tiles fit below the usual meals, and offline disables the AI ones', async ({
  createDieter,
  openApp,
}) => {
  // Before 04:00 the sheet also holds "Last night".
  const page = await openApp({ account: await createDieter({ dayCount: 21 }), time: '00:30' });
  await getButton(page, 'Add what I ate').click();
  await page.getByRole('checkbox', { name: 'Last night' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline. AI needs a connection.")).toBeInViewport();

  const tiles = getButton(getSheet(page), new RegExp(`^(${TILE_NAMES.join('|')})$`));
  await expect(tiles).toContainText(TILE_NAMES);
  await expect(getGroup(page, 'Your usual meals')).toBeInViewport({ ratio: 1 });
  await expect(tiles.last()).toBeInViewport({ ratio: 1 });
  await expect(tiles.and(page.getByRole('button', { disabled: true }))).toContainText([
    'Write',
    'Printed menu',
  ]);
  await expect(getButton(page, 'Photo')).toBeEnabled();
});

test('Write keeps the text after a failure, and logs the edited result once confirmed', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter();
  const page = await openApp({ account });
  await openLogMethod(page, 'Write');
  await expect(page.getByText('10 free uses available')).toBeVisible();
  await submitSentence(page, '...');
  await expect(page.getByText(FAILURE_MESSAGE)).toBeVisible();
  await expect(getTextbox(page, 'What did you eat?')).toHaveValue('...');
  expect(await countAiUses(account)).toBe(0);

  await submitSentence(page, 'two bananas, miso soup, zorblax and quuxle');
  await expect(getLogButton(page)).toBeDisabled();
  await getButton(getGroup(page, 'Zorblax'), 'Roughly').click();
  await getRadio(page, 'Ramen').click();
  await getButton(page, /^Large/).click();
  await getButton(getGroup(page, 'Quuxle'), 'Enter kcal').click();
  await getTextbox(page, 'Calories').fill('123');
  await getButton(page, 'Save').click();
  const alternatives = getGroup(getGroup(page, 'Miso soup'), 'Or was it one of these?').getByRole(
    'button',
  );
  await expect(alternatives).toHaveCount(3);
  const [alternativeName] = (await alternatives.first().innerText()).split('\n');
  await alternatives.first().click();
  await getButton(page, 'Previous day').click();
  await getRadio(page, 'Dinner').click();
  expect(await fetchRecords(account, 'mealLog')).toEqual([]);

  await getLogButton(page).click();
  await expect(getSheet(page)).toHaveCount(0);
  await expectRecords(account, 'mealLog').toMatchObject([
    {
      date: addDays(TODAY, -1),
      slot: 'dinner',
      method: 'write',
      items: [
        { dishId: 'banana', quantity: 2 },
        { name: alternativeName },
        { name: 'Zorblax', amount: 'large' },
        { name: 'Quuxle', kcal: 123 },
      ],
    },
  ]);
  expect(await countAiUses(account)).toBe(1);
});

test("an event's printed menu is read, and only the dishes that are kept are logged", async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({
    mutations: [putPlanEntry({ slot: 'dinner', eventNote: 'Team party' })],
  });
  const page = await openApp({ account, time: '19:00' });
  await getButton(page, 'Printed menu').click();
  await chooseFromLibrary(page, [
    await createMenuFile(['Miso soup $4.00', 'Grilled salmon $18.50', 'Green salad $7.00']),
  ]);
  await getButton(page, 'Read the menu').click();

  await getButton(page, 'Remove Green salad').click();
  await expect(getGroup(page, 'Green salad')).toHaveCount(0);
  await expect(getGroup(page, 'Miso soup')).toBeVisible();
  await getButton(page, 'Remove all').click();
  await expect(getLogButton(page)).toBeDisabled();
  await getButton(page, 'Add back Grilled salmon').click();
  await getLogButton(page).click();
  await expectRecords(account, 'mealLog').toMatchObject([
    { slot: 'dinner', method: 'menu', items: [{ dishId: 'grilled-salmon' }], photoKeys: [] },
  ]);
});

test("a menu in another language is named in the user's own", async ({ createDieter, openApp }) => {
  const page = await openApp({ account: await createDieter(), locale: 'ja-JP' });
  await getButton(page, '食べたものを追加').click();
  await getButton(page, 'メニュー表').click();
  await getButton(page, /^メニューの言語/).click();
  await getRadio(page, 'English').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /ライブラリ/).click();
  await (
    await fileChooser
  ).setFiles(await createMenuFile(['Grilled salmon $18.50', 'Banana $2.00']));
  await getButton(page, 'メニューを読み取る').click();
  await expect(getGroup(page, 'バナナ')).toBeVisible();
});
