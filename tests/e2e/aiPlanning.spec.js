import { PLAN_PREFERENCES } from '@tsugimeshi/ai';
import { addDays, putRecord } from '@tsugimeshi/core';
import { countAiUses } from '../support/aiRequests.js';
import { FAILURE_MESSAGE, FUTURE_DATE, pickFirstDish } from './support/ai.js';
import { getBoard, openBoard } from './support/board.js';
import { expect, test, TODAY } from './support/fixtures.js';
import {
  getButton,
  getGroup,
  getRadio,
  getSheet,
  getTextbox,
  openFromMenu,
} from './support/locators.js';
import { chooseFromLibrary, createPhotoFile } from './support/photos.js';
import { expectRecords, fetchRecords, putPlanEntry } from './support/records.js';

const OWN_ITEM = { name: 'Birthday cake', kcal: 400 };
const putOwnDinner = () => putPlanEntry({ date: FUTURE_DATE, slot: 'dinner', items: [OWN_ITEM] });

test("Fridge suggests three dishes from a photo or a text, and one joins the user's plan", async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({ mutations: [putOwnDinner()] });
  const page = await openApp({ account, date: FUTURE_DATE });
  const cards = page.getByRole('group').filter({ has: getButton(page, 'Add to plan') });
  await openFromMenu(page, 'Fridge');
  await getButton(page, 'Suggest three dishes').click();
  await expect(page.getByText('Name at least one ingredient.')).toBeVisible();
  await chooseFromLibrary(page, [await createPhotoFile()]);
  await getButton(page, 'Remove photo').waitFor();
  await getButton(page, 'Suggest three dishes').click();
  await expect(page.getByText('Sample result')).toBeVisible();
  await expect(cards).toHaveCount(3);

  await getButton(page, 'Change').click();
  await getButton(page, 'Back to the suggestions').click();
  await expect(cards).toHaveCount(3);
  await getButton(page, 'Change').click();
  await getButton(page, 'Remove photo').click();
  await getTextbox(page, 'Ingredients').fill('onion, zorblax');
  await getButton(page, 'Suggest three dishes').click();
  await expect(page.getByText('Not recognized: Zorblax')).toBeVisible();
  await expect(cards).toHaveCount(3);
  await expect(cards.getByText("You'd also need:").first()).toBeVisible();
  const name = await cards.first().getAttribute('aria-label');
  await getButton(cards.first(), 'Add to plan').click();
  await getRadio(page, 'Dinner').click();
  await expect(getSheet(page)).toContainText('Planned now: Birthday cake');
  await getButton(getSheet(page), 'Add to plan').click();
  await expectRecords(account, 'planEntry').toMatchObject([
    { date: FUTURE_DATE, slot: 'dinner', origin: 'user', items: [OWN_ITEM, { name }] },
  ]);
});

test("AI Plan adds one slot or all with one Undo, and leaves the user's plan alone", async ({
  createDieter,
  openApp,
}) => {
  const account = await createDieter({ mutations: [putOwnDinner()] });
  const [ownEntry] = await fetchRecords(account, 'planEntry');
  const page = await openApp({ account, date: FUTURE_DATE, time: '06:00' });
  const suggestions = getButton(getBoard(page), /Add this suggestion/);
  await openBoard(page);
  await getButton(page, 'AI Plan').click();
  await expect(page.getByRole('checkbox')).toHaveCount(PLAN_PREFERENCES.length);
  await page.getByRole('checkbox', { name: 'More vegetables' }).click();
  await page.getByRole('checkbox', { name: 'Light breakfast' }).click();
  const failure = { status: 503, json: { error: { code: 'ai_unavailable' } } };
  await page.route('**/ai/plan', (route) => route.fulfill(failure), { times: 1 });
  await getButton(page, 'Plan my week').click();
  await expect(page.getByText(FAILURE_MESSAGE)).toContainText('Try again in a moment');
  await expect(getButton(page, 'Pick the meals myself')).toBeVisible();
  const request = page.waitForRequest('**/ai/plan');
  await getButton(page, 'Try again').click();
  expect((await request).postDataJSON().preferences).toEqual(['lightBreakfast', 'moreVegetables']);

  await expect(getButton(page, /Dinner, Planned by you, Birthday cake/)).toBeVisible();
  const suggestionCount = await suggestions.count();
  expect(suggestionCount).toBeGreaterThanOrEqual(20);
  expect(await fetchRecords(account, 'planEntry')).toEqual([ownEntry]);

  await getButton(page, 'Try other preferences').click();
  await getButton(page, 'Back to the suggestions').click();
  await suggestions.first().click();
  await expect(suggestions).toHaveCount(suggestionCount - 1);
  const expectedEntries = [ownEntry, { date: FUTURE_DATE, slot: 'breakfast', origin: 'ai' }];
  await expectRecords(account, 'planEntry').toMatchObject(expectedEntries);
  await getButton(page, 'Add all').click();
  await expectRecords(account, 'planEntry').toHaveLength(suggestionCount + 1);
  await getButton(page, 'Undo').click();
  await expectRecords(account, 'planEntry').toMatchObject(expectedEntries);
  expect(await countAiUses(account)).toBe(1);
});

test('the weekly review covers an unpushed meal, and is reread offline for free', async ({
  createDieter,
  openApp,
}) => {
  const earlierReviews = ['2026-08-03', '2026-10-05', '2026-11-02'].map((id) =>
    putRecord('weeklyReview', { id, text: `Review of ${id}` }),
  );
  const account = await createDieter({ mutations: earlierReviews });
  const page = await openApp({ account });
  const card = getGroup(page, 'Weekly review');
  await getButton(page, 'Progress').click();
  await getButton(card, 'Review the last 7 days').click();
  await expect(card).toContainText('Log a meal first');

  let releasePush;
  const pushRelease = new Promise((resolve) => (releasePush = resolve));
  await page.route('**/sync', (route) => pushRelease.then(() => route.continue()));
  await getButton(page, 'Add').click();
  await pickFirstDish(page);
  await expect(card).not.toContainText('Log a meal first');
  await getButton(card, 'Review the last 7 days').click();
  await getButton(card, 'Writing…').waitFor();
  releasePush();
  await expect(card).toContainText('An idea for next week');
  await expectRecords(account, 'weeklyReview').toContainEqual(
    expect.objectContaining({ id: addDays(TODAY, -6) }),
  );

  await page.reload();
  await getButton(page, 'Progress').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Progress').click();
  await expect(card).toContainText('An idea for next week');
  for (const { id } of earlierReviews.reverse()) {
    await getButton(card, 'Earlier review').click();
    await expect(card).toContainText(`Review of ${id}`);
  }
  expect(await countAiUses(account)).toBe(1);
});
