import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { THEMES } from '@tsugimeshi/client/src/constants/theme.js';
import sharp from 'sharp';
import { createDemoDieter } from '../views/accounts.js';
import { waitForControl } from '../views/steps.js';
import { walkScenario } from '../views/walkScenario.js';

const OUTPUT_PATH = fileURLToPath(new URL('../../docs/images/screens.webp', import.meta.url));
const PIXEL_RATIO = 1.5;
const FRAME_PX = { radius: 40, borderWidth: 4, gap: 32 };

const dismissToast = ({ page }) => page.getByRole('status').locator('[tabindex="-1"]').click();

const SCENARIO = {
  createAccount: (backend) =>
    createDemoDieter(backend, {
      dayCount: 91,
      plans: { planProbability: 0.3, eventNote: 'Dinner with friends' },
    }),
  views: [
    { state: 'HomeScreen' },
    { sheet: 'AddSheet', steps: ['addSheet.title'] },
    {
      state: 'AheadScreen',
      steps: ['navigation.ahead', 'ahead.autoFill', waitForControl('common.undo'), dismissToast],
    },
    { state: 'DiaryScreen', steps: ['navigation.diary'] },
    { state: 'ProgressScreen', steps: ['navigation.progress'] },
  ],
};

async function addFrame(image) {
  const { width, height } = await sharp(image).metadata();
  const { radius, borderWidth } = FRAME_PX;
  const createRectangle = (attributes) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" ${attributes}/></svg>`,
    );
  const border = `fill="none" stroke="${THEMES.light.colors.outline}" stroke-width="${2 * borderWidth}"`;
  return sharp(image)
    .composite([
      { input: createRectangle(border) },
      { input: createRectangle(''), blend: 'dest-in' },
    ])
    .toBuffer();
}

/** Writes the README's strip of five screens. `environment` is that of `walkScenario`. */
export async function writeReadmeImage(environment) {
  const images = [];
  await walkScenario(environment, SCENARIO, {
    deviceScaleFactor: PIXEL_RATIO,
    onVisit: async (page) => images.push(await addFrame(await page.screenshot())),
  });
  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  const join = { across: images.length, shim: FRAME_PX.gap, background: 'transparent' };
  await sharp(images, { join }).webp({ quality: 90, smartSubsample: true }).toFile(OUTPUT_PATH);
  console.log(OUTPUT_PATH);
}
