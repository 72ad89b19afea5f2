import { openAppPage, toInstant } from '../browser/openAppPage.js';
import { createFakeClock, startTestBackend } from '../support/index.js';
import { PAGE_OPTIONS } from './accounts.js';
import { visitViews, waitUntilSettled } from './visitViews.js';

/** Starts a backend whose clock shows the pages' time, so that AI Plan finds their week open. */
export const startViewBackend = () =>
  startTestBackend({
    clock: createFakeClock(toInstant(PAGE_OPTIONS.date, PAGE_OPTIONS.time).getTime()),
  });

/**
 * Opens a page for `scenario`, a value of `SCENARIOS`, and awaits `onVisit(page, name)` on each view.
 * @param {{browser: object, backend: object, webServer: object}} environment
 * @param {object} options `language` and `namePattern` go to `visitViews`, `diaryOptions` to the
 *   scenario's `createAccount`, others to `openAppPage`. `onReady(page)` is awaited before the walk.
 */
export async function walkScenario(environment, scenario, options) {
  const { language = 'en', namePattern, diaryOptions, onReady, onVisit, ...pageOptions } = options;
  const page = await openAppPage(environment, {
    ...PAGE_OPTIONS,
    account: await scenario.createAccount?.(environment.backend, diaryOptions),
    preparePage: scenario.preparePage,
    locale: language,
    ...pageOptions,
  });
  try {
    await waitUntilSettled(page);
    await onReady?.(page);
    await visitViews({ page, language, namePattern }, scenario.views, (name) =>
      onVisit(page, name),
    );
  } finally {
    await page.context().close();
  }
}
