import { readFile } from 'node:fs/promises';
import { getDish } from '@tsugimeshi/catalog';
import { getBoard } from './support/board.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getGroup, openFromMenu } from './support/locators.js';
import { putPlanEntry } from './support/records.js';

test('the shopping list sums by aisle, keeps its checks after a restart and is shared as text', async ({
  createDieter,
  openApp,
}) => {
  const { items } = getDish('gyudon', 'en');
  const mutations = [
    putPlanEntry({ date: '2027-01-08', slot: 'lunch', items }),
    putPlanEntry({ date: '2027-01-12', slot: 'dinner', items }),
    putPlanEntry({
      date: '2027-01-09',
      slot: 'dinner',
      items: [{ name: 'Family stew', kcal: 500 }],
    }),
    putPlanEntry({ date: '2027-01-10', slot: 'dinner', items: getDish('rough-curry', 'en').items }),
  ];
  const page = await openApp({ account: await createDieter({ mutations }) });
  const onionRow = getGroup(page, 'Fruits and vegetables').getByRole('checkbox', {
    name: 'Onion × 1',
  });
  await openFromMenu(page, 'Shopping list');
  await onionRow.check();
  await page.reload();
  await openFromMenu(page, 'Shopping list');
  await expect(onionRow).toBeChecked();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share').click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toContain('☑ Onion × 1');
  expect(text).toContain('Other dishes\n☐ Family stew × 1');

  await getButton(page, 'Next week').click();
  await getButton(page, 'Plan this week').click();
  await expect(getBoard(page).getByRole('group').first()).toHaveAccessibleName('Thu, Jan 14');
});
