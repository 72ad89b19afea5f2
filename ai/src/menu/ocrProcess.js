// The entry of an OCR child process. It answers each `{image, language}` with `{runs}`, and exits
// on any error, which its parent reports.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { findTextRuns } from './findTextRuns.js';
import { openPage, preparePage } from './preparePage.js';

const TESSERACT_LANGUAGES = {
  en: 'eng',
  ja: 'jpn',
  ko: 'kor',
  'zh-Hans': 'chi_sim',
  'zh-Hant': 'chi_tra',
  vi: 'vie',
};
const MAX_RUN_COUNT = 300;
// Recognition is sensitive to scale, so a low-confidence run is read again at the next size.
const LINE_SIZES_PX = [36, 52, 28, 44];
const SUFFICIENT_CONFIDENCE_PERCENT = 91;
const SUFFICIENT_PRICE_CONFIDENCE_PERCENT = 75;
const MARGIN_PX = 16;

const require = createRequire(import.meta.url);
let engine;

async function getWorker(code, isVertical) {
  if (engine?.code !== code) {
    await engine?.worker.terminate();
    const worker = await createWorker(code, OEM.LSTM_ONLY, {
      // Without a local path the library downloads its data.
      langPath: join(dirname(require.resolve(`@tesseract.js-data/${code}`)), '4.0.0_best_int'),
      cacheMethod: 'none',
    });
    await worker.setParameters({
      tessedit_pageseg_mode: isVertical ? PSM.SINGLE_BLOCK_VERT_TEXT : PSM.SINGLE_LINE,
      preserve_interword_spaces: '1',
    });
    engine = { code, worker };
  }
  return engine.worker;
}

function cropRun(page, box, lineSize, isVertical) {
  const thickness = isVertical ? box.right - box.left : box.bottom - box.top;
  // Accents and dots lie outside the box.
  const padding = Math.round(0.25 * thickness);
  const [left, top] = [Math.max(0, box.left - padding), Math.max(0, box.top - padding)];
  const width = Math.min(page.width, box.right + padding) - left;
  const height = Math.min(page.height, box.bottom + padding) - top;
  return openPage(page)
    .extract({ left, top, width, height })
    .resize({ width: Math.ceil((width * lineSize) / thickness) })
    .extend({
      top: MARGIN_PX,
      bottom: MARGIN_PX,
      left: MARGIN_PX,
      right: MARGIN_PX,
      background: 'white',
    })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

async function recognizePage({ image, language }) {
  const page = await preparePage(image);
  const { boxes, isVertical } = findTextRuns(page, { allowsVertical: language === 'ja' });
  if (boxes.length === 0 || boxes.length > MAX_RUN_COUNT) return [];
  const worker = await getWorker(
    isVertical ? 'jpn_vert' : TESSERACT_LANGUAGES[language],
    isVertical,
  );
  const runs = [];
  for (const box of boxes) {
    const readings = [];
    for (const lineSize of LINE_SIZES_PX) {
      const { data } = await worker.recognize(await cropRun(page, box, lineSize, isVertical));
      readings.push({ text: data.text.trim(), confidence: data.confidence });
      const isPrice = /^.?[\d.,]{2,}.?$/.test(data.text.trim());
      if (
        data.confidence >=
        (isPrice ? SUFFICIENT_PRICE_CONFIDENCE_PERCENT : SUFFICIENT_CONFIDENCE_PERCENT)
      ) {
        break;
      }
    }
    // Rotated by 90 degrees, a vertical page has the layout of a horizontal one.
    const { left, top, right, bottom } = box;
    runs.push({
      ...(isVertical ? { left: top, right: bottom, top: -right, bottom: -left } : box),
      readings: readings.sort((first, second) => second.confidence - first.confidence),
    });
  }
  return runs;
}

sharp.cache(false);
sharp.concurrency(1);
process.on('message', async (job) => process.send({ runs: await recognizePage(job) }));
process.on('disconnect', () => process.exit());
