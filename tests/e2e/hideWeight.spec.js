import { addDays, putWeightLog } from '@tsugimeshi/core';
import { createDemoDieter, PAGE_OPTIONS } from '../views/accounts.js';
import { DIETER_VIEWS } from '../views/dieterViews.js';
import { visitViews } from '../views/visitViews.js';
import { expect, test, TODAY } from './support/fixtures.js';
import { getButton, getRadio, getTextbox } from './support/locators.js';
import { expectRecords } from './support/records.js';

const PROFILE = { hideWeight: true, startWeightKg: 187.3, targetWeightKg: 180.4 };
const WEIGHT_MUTATIONS = [putWeightLog(addDays(TODAY, -9), 187.8), putWeightLog(TODAY, 184.2)];
/** A figure near the weights above, in kg or lb, that has a decimal or a unit. */
const ABSOLUTE_WEIGHT_PATTERN = /\b(18\d|39\d|4[01]\d)(\.\d|\s*(kg|lb))/;

/** Resolves to each text, field value and label of the document that holds an absolute weight. */
async function findAbsoluteWeights(page) {
  const texts = await page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.childElementCount === 0 ? element.textContent : element.firstChild.nodeValue,
        element.value,
        ...[...element.attributes]
          .filter(({ name }) => /^(aria-|alt$|title$|placeholder$)/.test(name))
          .map(({ value }) => value),
      ]),
    );
  return texts.filter((text) => ABSOLUTE_WEIGHT_PATTERN.test(text));
}

test('acceptance check 10: hide weight', async ({ createDieter, openApp }) => {
  const account = await createDieter({
    profile: { ...PROFILE, hideWeight: false },
    mutations: WEIGHT_MUTATIONS,
  });
  const page = await openApp({ account });
  const graph = page.getByRole('img', { name: /^Weight graph/ });
  await getButton(page, 'Progress').click();
  await graph.waitFor();
  expect(await findAbsoluteWeights(page)).toEqual(
    expect.arrayContaining(['Target 180.4 kg', 'Today, 184.2 kg']),
  );

  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: /^Hide weight/ }).click();
  await getButton(page, 'Back').click();
  await expect(graph).toHaveText(/^([−±+]\d)+Dec 29.*Jan 7$/);
  await expect(graph).toHaveAccessibleName(/from \+0.5 kg .* to −3.1 kg/);
  await expect(page.getByText('Target −6.9 kg')).toBeVisible();
  expect(await findAbsoluteWeights(page)).toEqual([]);
});

test('a masked field keeps its weight until one is typed, and is masked again after saving', async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({ profile: PROFILE, mutations: WEIGHT_MUTATIONS });
  const page = await openApp({ account });
  await getButton(page, 'Progress').click();
  await getButton(page, 'Goal and body').click();
  await getTextbox(page, 'Current weight').fill('183.3');
  await getRadio(page, 'lb · ft').click();
  expect(await findAbsoluteWeights(page)).toEqual(['404.1']);
  await getButton(page, 'Save').click();

  await getButton(page, 'Today, −8.8 lb').click();
  await expect(getTextbox(page, 'Weight')).toHaveValue('');
  await getButton(page, 'Previous day').click();
  await getButton(page, 'Save').click();
  await expectRecords(account, 'weightLog').toMatchObject([
    { kg: 187.8 },
    { date: addDays(TODAY, -1), kg: 183.3 },
  ]);
  await expectRecords(account, 'profile').toMatchObject([PROFILE]);
});

test('with Hide weight on, no screen or sheet holds an absolute weight', async ({
  backend,
  openApp,
}) => {
  test.slow();
  const account = await createDemoDieter(backend, { profile: PROFILE });
  const page = await openApp({ account, ...PAGE_OPTIONS });

  await visitViews({ page }, DIETER_VIEWS, async (name) => {
    expect(await findAbsoluteWeights(page), name).toEqual([]);
  });
});
