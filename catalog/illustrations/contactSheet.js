import sharp from 'sharp';

const COLUMN_COUNT = 4;
const CELL_WIDTH_PX = 400;
const CELL_HEIGHT_PX = 300;
const LABEL_HEIGHT_PX = 20;
const THUMBNAIL_EDGE_PX = 56;

const createLabel = (text) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${CELL_WIDTH_PX}" height="${LABEL_HEIGHT_PX}"><rect width="${text.length * 8.5 + 8}" height="${LABEL_HEIGHT_PX}" fill="#fff" opacity=".85"/>` +
      `<text x="4" y="15" font-family="monospace" font-size="14">${text}</text></svg>`,
  );

/** Returns a PNG grid of `pictures` (`{id, webp}`), each with its id and a square thumbnail. */
export async function renderContactSheet(pictures) {
  const cells = await Promise.all(
    pictures.map(async ({ id, webp }, index) => {
      const left = (index % COLUMN_COUNT) * CELL_WIDTH_PX;
      const top = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT_PX;
      const resizePicture = (width, height) => sharp(webp).resize(width, height).png().toBuffer();
      return [
        { input: await resizePicture(CELL_WIDTH_PX, CELL_HEIGHT_PX), left, top },
        { input: await resizePicture(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX), left, top: top + LABEL_HEIGHT_PX },
        { input: createLabel(id), left, top },
      ];
    }),
  );
  const height = Math.ceil(pictures.length / COLUMN_COUNT) * CELL_HEIGHT_PX;
  return sharp({ create: { width: COLUMN_COUNT * CELL_WIDTH_PX, height, channels: 3, background: '#ffffff' } })
    .composite(cells.flat())
    .png()
    .toBuffer();
}
