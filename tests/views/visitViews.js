import { expect } from '@playwright/test';
import { getTranslator } from '@tsugimeshi/client/src/i18n/translator.js';
import { pressControl } from './steps.js';

/**
 * @typedef {object} View Exactly one of `screen`, `sheet` and `state` holds its name: that of its
 *   component, then `/variant` if the component has several views.
 * @property {string} [screen] A screen, which Back closes.
 * @property {string} [sheet] A sheet or the side panel, which Close closes.
 * @property {string} [state] A tab, or a state of the parent view. It lasts for the next siblings.
 * @property {(string | Function)[]} [steps] Open it. A string is the message key of a button.
 * @property {(string | Function)[]} [closeSteps] Replace the press on Back or Close.
 * @property {View[]} [children]
 */

const QUIET_PERIOD_MS = 80;

const getViewName = (view) => view.screen ?? view.sheet ?? view.state;

/** Returns the names of `views` and of their descendants. */
export const listViewNames = (views = []) =>
  views.flatMap((view) => [getViewName(view), ...listViewNames(view.children)]);

/** Waits until `page` has no spinner or loading image, and its document has stopped changing. */
export const waitUntilSettled = (page) =>
  page.waitForFunction(async (quietPeriodMs) => {
    const isLoading = () =>
      !document.querySelector('main') ||
      document.querySelector('[role=progressbar]:not([aria-valuenow])') ||
      [...document.images].some((image) => !image.complete && image.loading !== 'lazy');
    let hasChanged;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    do {
      hasChanged = false;
      await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
      // Layout events arrive with a rendered frame, and the test clock fakes requestAnimationFrame.
      await document.body.animate([], 1).finished;
    } while (hasChanged || isLoading());
    observer.disconnect();
    return true;
  }, QUIET_PERIOD_MS);

async function runSteps(context, steps = []) {
  for (const step of steps) await (typeof step === 'string' ? pressControl(step) : step)(context);
}

async function visitView(context, view, onVisit) {
  const { page, namePattern } = context;
  const name = getViewName(view);
  if (!view.state && !listViewNames([view]).some((other) => namePattern.test(other))) return;

  // Unlike `getSheet`, this counts the covered sheets too.
  const sheets = page.locator('#root [role=dialog]');
  const parentSheetCount = await sheets.count();
  await runSteps(context, view.steps);
  if (view.sheet) await expect(sheets, name).toHaveCount(parentSheetCount + 1);
  if (view.screen) await expect(sheets, name).toHaveCount(0);
  await waitUntilSettled(page);
  if (namePattern.test(name)) await onVisit(name);
  for (const child of view.children ?? []) await visitView(context, child, onVisit);

  if (view.state) return;
  await runSteps(context, view.closeSteps ?? [view.sheet ? 'common.close' : 'common.back']);
  await expect(sheets, name).toHaveCount(view.sheet ? parentSheetCount : 0);
}

/**
 * Opens each of `views`, depth first, and awaits `onVisit(name)` on it.
 * @param {object} options.page
 * @param {string} [options.language] The language that the page shows.
 * @param {RegExp} [options.namePattern] Selects the views to visit.
 * @param {View[]} views
 */
export async function visitViews(
  { language = 'en', namePattern = /./, ...options },
  views,
  onVisit,
) {
  const context = { ...options, namePattern, translator: getTranslator(language) };
  await waitUntilSettled(context.page);
  for (const view of views) await visitView(context, view, onVisit);
}
