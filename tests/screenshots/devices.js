import { waitUntilSettled } from '../views/visitViews.js';

/** Window sizes and safe-area insets, in CSS pixels. `tall` shows what `small` has to scroll to. */
export const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  tall: { viewport: { width: 320, height: 1200 }, insets: { top: 20, bottom: 0 } },
};

// An override lasts as long as the DevTools session that set it.
const sessionsByPage = new WeakMap();

/** Resolves to a PNG of the open view of `page` on the device `deviceName`, in `colorScheme`. */
export async function captureView(page, { deviceName, colorScheme }) {
  const { viewport, insets } = DEVICES[deviceName];
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // The app reads new insets at the end of a CSS transition.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation instanceof CSSTransition)
        .map(({ finished }) => finished),
    ),
  );
  await waitUntilSettled(page);
  return page.screenshot();
}
