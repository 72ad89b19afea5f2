import { findViolations } from '../views/findViolations.js';
import { SCENARIOS } from '../views/scenarios.js';
import { waitUntilSettled } from '../views/visitViews.js';
import { startViewBackend, walkScenario } from '../views/walkScenario.js';
import { test as baseTest, expect, provideServer } from './support/fixtures.js';
import { getButton, getCards, getSheet, getTextbox, getTodayBar } from './support/locators.js';

const test = baseTest.extend({ viewBackend: provideServer(startViewBackend) });

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(`axe finds no violation in the ${scenarioName} views, light or dark`, async ({
    browser,
    viewBackend,
    webServer,
  }) => {
    test.slow();
    // Only colours differ between the schemes, and each view starts in the one that the last ended in.
    const colorSchemes = ['light', 'dark'];
    await walkScenario({ browser, backend: viewBackend, webServer }, scenario, {
      async onVisit(page, name) {
        expect.soft(await findViolations(page), `${name}, ${colorSchemes[0]}`).toEqual([]);
        const [colorScheme] = colorSchemes.reverse();
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        expect
          .soft(await findViolations(page, ['color-contrast']), `${name}, ${colorScheme}`)
          .toEqual([]);
      },
    });
  });
}

test('focus enters each sheet, Escape closes the top one, and focus returns to its opener', async ({
  createDieter,
  openApp,
}) => {
  const page = await openApp({ account: await createDieter() });
  const getTitle = (name) => getSheet(page).getByRole('heading', { name, exact: true });
  await getButton(page, 'Add what I ate').press('Enter');
  await expect(getTitle('Add what I ate')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(getButton(getSheet(page), 'Close')).toBeFocused();

  await getButton(page, 'Write').press('Enter');
  await expect(getTextbox(page, 'What did you eat?')).toBeFocused();
  await page.keyboard.type('Toast');
  await page.keyboard.press('Escape');
  await getButton(page, 'Discard').press('Enter');
  await expect(getButton(page, 'Write')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Add what I ate')).toBeFocused();

  await getButton(page, 'Menu').press('Enter');
  await expect(getTitle('Mika')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Menu')).toBeFocused();
});

test('the keyboard alone chooses the second card', async ({ createDieter, openApp }) => {
  const page = await openApp({ account: await createDieter(), time: '12:00' });
  const expectedName = await getCards(page).nth(1).getAttribute('aria-label');
  await getButton(page, 'Next dish').press('Enter');
  await getButton(page, 'Previous dish').press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(getTodayBar(page, 'Lunch')).toHaveAccessibleName(`Lunch, Planned, ${expectedName}`);
});

test('under reduced motion no screen, sheet, panel or toast starts an animation', async ({
  createDieter,
  openApp,
}) => {
  const animationNames = [];
  async function preparePage(page) {
    await page.exposeFunction('recordAnimation', (name) => animationNames.push(name));
    await page.addInitScript(() =>
      window.addEventListener('animationstart', (event) => {
        // A spinner is the sign of loading, so it stays.
        if (!event.target.closest('[role=progressbar]'))
          window.recordAnimation(event.animationName);
      }),
    );
  }
  const page = await openApp({
    account: await createDieter(),
    reducedMotion: 'reduce',
    preparePage,
  });
  for (const name of ['Add what I ate', 'Close', 'Menu', 'Close', 'Choose this', 'Undo']) {
    await getButton(page, name).first().click();
  }
  expect(animationNames).toEqual([]);
});
