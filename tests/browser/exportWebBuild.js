import { fileURLToPath } from 'node:url';
import { runExpo } from './runExpo.js';

export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Exports the minified web build of the dev entry. `REUSE_WEB_BUILD=1` keeps the last export. */
export default async function exportWebBuild() {
  if (process.env.REUSE_WEB_BUILD) return;
  await runExpo('dev', ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY]);
}
