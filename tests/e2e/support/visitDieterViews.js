import { expect } from '@playwright/test';
import { getButton, getCards, getSheet } from './locators.js';

/**
 * The dieter's screens and sheets as a tree, starting at Home. A view is `[opener, ...children]`,
 * where `opener` is the name of a button or a function from the page to a locator.
 */
const HOME_VIEWS = [
  [/^Today's guide/],
  [(page) => getCards(page).first().getByRole('button')],
  [
    /^Breakfast, Eaten/,
    [/^Vegetable soup/],
    ['Photo 1 of 1'],
    ['Have this again'],
    ['Move to another day or meal'],
  ],
  ['Add what I ate', ['Same as last time'], ['Pick'], ['Roughly'], ['Photo']],
  ['My Menu', ['Create dish'], [/^Foods to avoid/, [/^shrimp/]]],
  ['Menu', ['Album']],
  [
    'Settings',
    [/^Change name/],
    [/^Units/],
    [/^Meal times and reminders/],
    [/^Sync/],
    ['About and sources'],
    ['Privacy'],
    ['Sign out'],
  ],
];
const VIEWS_BY_TAB = {
  Home: HOME_VIEWS,
  Ahead: [[/^Sat, \w+ \d+, Dinner/, ['Write a note']], [/^Shopping list/], [/^Treat day/]],
  Diary: [],
  Progress: [
    ['Log weight'],
    ['See all', [/^Today,/]],
    [/^Body photos/, ['Add photos']],
    ['Exercise', ['Add exercise'], ['Walking']],
    ['Goal and body'],
  ],
};

const listHeadings = (page) => page.getByRole('heading').allTextContents();

async function visitView(page, [opener, ...children], parentPath, visitor) {
  const path = `${parentPath} > ${opener}`;
  const getScope = async () => ((await getSheet(page).count()) > 0 ? getSheet(page) : page);
  const getSignature = async () => [await getSheet(page).count(), await listHeadings(page)];

  const parentSignature = await getSignature();
  const button = typeof opener === 'function' ? opener(page) : getButton(await getScope(), opener);
  await visitor.pressOpener(button.first(), path);
  await expect.poll(getSignature, path).not.toEqual(parentSignature);
  const isSheet = (await getSheet(page).count()) > 0;
  await visitor.onVisit(path);
  for (const child of children) await visitView(page, child, path, visitor);

  if (!isSheet) await getButton(page, 'Back').click();
  // A sheet has already closed if its last child was a screen.
  else if ((await getSheet(page).count()) > 0) await getButton(getSheet(page), 'Close').click();
}

/**
 * Opens each of the dieter's screens and sheets and awaits `onVisit(path)` on it. The account needs
 * a weigh-in and a photographed "Vegetable soup" breakfast today, and the avoid term "shrimp".
 * `pressOpener(locator, path)` presses the control that opens a view.
 */
export async function visitDieterViews(page, onVisit, pressOpener = (locator) => locator.click()) {
  // The browser's stand-in for device authentication is a confirmation dialog.
  page.on('dialog', (dialog) => dialog.accept());
  for (const [tab, views] of Object.entries(VIEWS_BY_TAB)) {
    await getButton(page.getByRole('navigation'), tab).click();
    await onVisit(tab);
    for (const view of views) await visitView(page, view, tab, { onVisit, pressOpener });
  }
}
