import { addDays } from '@tsugimeshi/core';
import { getButton, getSheet, getTextbox } from './locators.js';

export { spendAiUses } from '../../../dev/server/spendAiUses.js';

/** A date whose slots are all open by the server's real clock, in any time zone. */
export const FUTURE_DATE = addDays(new Date().toISOString().slice(0, 10), 2);

export const FAILURE_MESSAGE = "Couldn't read this, try Write or Pick";

/** Opens the Add sheet and presses the tile `name`. */
export async function openLogMethod(page, name) {
  await getButton(page, 'Add what I ate').click();
  await getButton(getSheet(page), name).click();
}

/** Submits `text` in the open Write sheet. */
export async function submitSentence(page, text) {
  await getTextbox(page, 'What did you eat?').fill(text);
  await getButton(page, 'Find the foods').click();
}

export const getLogButton = (page) => getButton(page, /^Log · /);

/** Logs the first dish that Pick lists. */
export async function pickFirstDish(page) {
  await getButton(page, 'Pick').click();
  await getSheet(page).getByRole('checkbox', { name: /kcal/ }).first().click();
  await getLogButton(page).click();
}
