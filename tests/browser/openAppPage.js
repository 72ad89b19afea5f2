import { createStorageState } from './appStorage.js';

/** The date on the clock of every test page: a Thursday. */
export const TODAY = '2027-01-07';
export const TIME_ZONE = 'Asia/Tokyo';

/** Returns the instant at which a page's wall clock shows `date` and `time` (HH:mm). */
export const toInstant = (date, time) => new Date(`${date}T${time}:00+09:00`);

/** Returns the address of the web build, connected to `backend` and without the dev panel. */
export const getAppUrl = ({ backend, webServer }) =>
  `${webServer.url}/?panel=off&apiUrl=${backend.url}`;

/** Creates a browser context the size of a phone, on which `options.account` is signed in. */
export const createPhoneContext = ({ browser, webServer }, { account, ...contextOptions }) =>
  browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    storageState: account && createStorageState(webServer.url, account),
    ...contextOptions,
  });

/**
 * Opens the app on a new simulated phone: a browser context with its own storage and clock.
 * @param {{browser: object, backend: object, webServer: object}} environment
 * @param {object} options Any option not listed here goes to `browser.newContext`.
 * @param {object} [options.account] From `signIn`; without it the app starts signed out.
 * @param {string} [options.date]
 * @param {string} [options.time] Defaults to `TEST_TIME` in the environment, else 12:00.
 * @param {number} [options.fontScale] The phone's text size; 2 is 200%.
 * @param {(page: object) => unknown} [options.preparePage] Awaited before the app loads.
 */
export async function openAppPage(environment, options = {}) {
  const {
    date = TODAY,
    time = process.env.TEST_TIME ?? '12:00',
    fontScale,
    preparePage,
    ...contextOptions
  } = options;
  const context = await createPhoneContext(environment, contextOptions);
  context.setDefaultTimeout(20_000);
  await context.clock.install({ time: toInstant(date, time) });
  const page = await context.newPage();
  await preparePage?.(page);
  await page.goto(getAppUrl(environment) + (fontScale ? `&fontScale=${fontScale}` : ''));
  return page;
}
