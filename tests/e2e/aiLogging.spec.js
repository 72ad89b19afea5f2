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

/** A 390 × 844 phone without its status bar (47 px) and home bar (34 px). */
const SAFE_AREA_VIEWPORT = { width: 390, height: 763 };

test('the six tiles fit below the usual meals, and offline disables the AI ones', async ({
  createDieter,
  openApp,
}) => {
  // Before 04:00 the sheet also holds "Last night".
  const account = await createDieter({ dayCount: 21 });
  const page = await openApp({ account, time: '00:30', viewport: SAFE_AREA_VIEWPORT });
  await getButton(page, 'Add what I ate').click();
  await page.getByRole('checkbox', { name: 'Last night' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline. AI needs a connection.")).toBeInViewport({
    ratio: 1,
  });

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
  await getTextbox(page, 'What did you eat?').fill('two');
  await expect(page.getByText(FAILURE_MESSAGE)).toBeHidden();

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

test("an event's menu in another language is read, and only the kept dishes are logged", async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({
    mutations: [putPlanEntry({ slot: 'dinner', eventNote: 'Team party' })],
  });
  const page = await openApp({ account, time: '19:00' });
  await getButton(page, 'Printed menu').click();
  await getButton(page, /^Language of the menu.*English/).click();
  await getRadio(page, 'Tiếng Việt').click();
  await chooseFromLibrary(page, [
    await createMenuFile(['Súp miso 40.000', 'Cá hồi nướng 185.000', 'Chuối 20.000']),
  ]);
  await getButton(page, 'Read the menu').click();

  await getButton(page, 'Remove Banana').click();
  await expect(getGroup(page, 'Banana')).toHaveCount(0);
  await expect(getGroup(page, 'Miso soup')).toBeVisible();
  await getButton(page, 'Remove all').click();
  await expect(getLogButton(page)).toBeDisabled();
  await getButton(page, 'Add back Grilled salmon').click();
  await getLogButton(page).click();
  await expectRecords(account, 'mealLog').toMatchObject([
    { slot: 'dinner', method: 'menu', items: [{ dishId: 'grilled-salmon' }], photoKeys: [] },
  ]);
});
