// A page is `{pixels, width, height}`, with one grey byte a pixel.
import sharp from 'sharp';

const PAGE_EDGE_PX = 2000;
const BACKGROUND_EDGE_PX = 200;
const BACKGROUND_WINDOW_PX = 13;
const MAX_SKEW_DEGREES = 20;
const MAX_SKEW_SAMPLE_COUNT = 30_000;

/** A pixel of a prepared page that is darker than this is foreground. */
export const FOREGROUND_GREY_LEVEL = 150;

/** Returns a sharp pipeline on the pixels of `page`. */
export const openPage = ({ pixels, width, height }) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

async function renderPage(pipeline) {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Divides out paper colour and shadows, leaving dark print on white, also for a chalkboard. */
async function removeBackground(page) {
  const { pixels, width, height } = page;
  const thumbnail = await renderPage(
    openPage(page).resize(BACKGROUND_EDGE_PX, BACKGROUND_EDGE_PX, {
      fit: 'inside',
      kernel: 'nearest',
    }),
  );
  const median = await renderPage(openPage(thumbnail).median(BACKGROUND_WINDOW_PX));
  const background = await renderPage(openPage(median).resize(width, height, { fit: 'fill' }));

  const contrasts = new Float32Array(pixels.length);
  let darkPixelSurplus = 0;
  for (let index = 0; index < pixels.length; index += 1) {
    const difference = background.pixels[index] - pixels[index];
    contrasts[index] = difference / Math.max(background.pixels[index], pixels[index], 1);
    if (Math.abs(difference) > 40) darkPixelSurplus += Math.sign(difference);
  }
  const polarity = darkPixelSurplus >= 0 ? 1 : -1;
  const result = new Uint8ClampedArray(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    // A contrast below 0.1 is noise and becomes white; one of 0.7 becomes black.
    result[index] = (255 * (0.7 - polarity * contrasts[index])) / 0.6;
  }
  return { pixels: result, width, height };
}

/** Returns the rotation in degrees at which the print falls into the sharpest rows. */
function estimateSkew({ pixels, width, height }) {
  const foregroundIndexes = [];
  for (let index = 0; index < pixels.length; index += 1) {
    if (pixels[index] < FOREGROUND_GREY_LEVEL) foregroundIndexes.push(index);
  }
  const stride = Math.ceil(foregroundIndexes.length / MAX_SKEW_SAMPLE_COUNT);
  let best = { degrees: 0, sharpness: 0 };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += 0.25) {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rowCounts = new Float64Array((height + 2 * width) >> 2);
    for (let sample = 0; sample < foregroundIndexes.length; sample += stride) {
      const index = foregroundIndexes[sample];
      rowCounts[(index / width - (index % width) * slope + width) >> 2] += 1;
    }
    const sharpness = rowCounts.reduce((sum, count) => sum + count ** 2, 0);
    if (sharpness > best.sharpness) best = { degrees, sharpness };
  }
  return best.degrees;
}

/** Returns the photo `image` as a level page of dark print on white. */
export async function preparePage(image) {
  const photo = await renderPage(
    sharp(image).resize(PAGE_EDGE_PX, PAGE_EDGE_PX, { fit: 'inside' }),
  );
  const page = await removeBackground(photo);
  return renderPage(openPage(page).rotate(-estimateSkew(page), { background: 'white' }));
}
