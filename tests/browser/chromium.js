import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * Returns Playwright's launch options for the Chromium at `CHROMIUM_PATH` or on `PATH`.
 * @throws {Error} if there is none.
 */
export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH.split(delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
      .find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  // No host name resolves, so neither a page nor Chromium's own services can leave loopback.
  const resolverRules = 'MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost';
  return {
    executablePath,
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      // Hinting rounds glyph widths, so text would wrap at other points than on a phone.
      '--font-render-hinting=none',
      `--host-resolver-rules=${resolverRules}`,
    ],
  };
}
