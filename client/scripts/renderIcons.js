// Renders the icons and the splash image in client/assets from the SVG files in its sources/.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const resolveAsset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

/**
 * `markScale` is the mark's share of `sizePx`; Android masks an adaptive icon to its central 61%.
 * `cornerRadius`, as a share of `sizePx`, adds the green background.
 */
const IMAGES = [
  { name: 'icon', sizePx: 1024, mark: 'mark', markScale: 0.94, cornerRadius: 0 },
  { name: 'adaptive-background', sizePx: 512, cornerRadius: 0 },
  { name: 'adaptive-foreground', sizePx: 512, mark: 'mark', markScale: 0.6 },
  { name: 'adaptive-monochrome', sizePx: 512, mark: 'mark-monochrome', markScale: 0.58 },
  { name: 'splash', sizePx: 768, mark: 'mark', markScale: 0.8, cornerRadius: 0.5 },
  { name: 'notification', sizePx: 96, mark: 'mark-monochrome', markScale: 1.25 },
  { name: 'favicon', sizePx: 64, mark: 'mark', markScale: 1.1, cornerRadius: 0.22 },
];

function drawBackground({ sizePx, cornerRadius }) {
  const shape = `<linearGradient id="green" x2="1" y2="1">
      <stop stop-color="#81C784"/><stop offset="1" stop-color="#388E3C"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius * sizePx}" fill="url(#green)"/>`;
  return Buffer.from(
    `<svg width="${sizePx}" height="${sizePx}">${cornerRadius === undefined ? '' : shape}</svg>`,
  );
}

/** Resolves to the scaled mark, cropped to `sizePx` if its margins exceed that. */
function renderMark({ sizePx, mark, markScale }) {
  const markPx = Math.round(sizePx * markScale);
  const croppedPx = Math.min(markPx, sizePx);
  const offsetPx = Math.floor((markPx - croppedPx) / 2);
  return sharp(resolveAsset(`sources/${mark}.svg`))
    .resize(markPx)
    .extract({ left: offsetPx, top: offsetPx, width: croppedPx, height: croppedPx })
    .toBuffer();
}

for (const image of IMAGES) {
  const layers = image.mark ? [{ input: await renderMark(image) }] : [];
  const output = sharp(await sharp(drawBackground(image)).composite(layers).toBuffer());
  // The App Store refuses an icon with an alpha channel.
  if (image.cornerRadius === 0) output.removeAlpha();
  await output
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(resolveAsset(`${image.name}.png`));
}
