import sharp from 'sharp';

const MAX_SHEET_SIZE_PX = { width: 2700, height: 2500 };
const LABEL_HEIGHT_PX = 26;
const GAP_PX = 12;
const BACKGROUND_COLOR = '#767676';

const addLabel = ({ name, image }, width) =>
  sharp(image)
    .extend({ top: LABEL_HEIGHT_PX, background: BACKGROUND_COLOR })
    .composite([
      {
        input: Buffer.from(
          `<svg width="${width}" height="${LABEL_HEIGHT_PX}"><text y="19" font-family="sans-serif" font-size="17" fill="white">${name}</text></svg>`,
        ),
        gravity: 'north',
      },
    ])
    .png({ compressionLevel: 0 })
    .toBuffer();

/** Tiles `captures` (`{name, image}`, of equal size) into `pathPrefix`-1.png and onwards. */
export async function writeContactSheets(captures, pathPrefix) {
  const { width, height } = await sharp(captures[0].image).metadata();
  const columnCount = Math.floor(MAX_SHEET_SIZE_PX.width / (width + GAP_PX));
  const rowCount = Math.min(
    3,
    Math.floor(MAX_SHEET_SIZE_PX.height / (height + LABEL_HEIGHT_PX + GAP_PX)),
  );
  const tileCount = columnCount * rowCount;

  for (let index = 0; index * tileCount < captures.length; index += 1) {
    const tiles = await Promise.all(
      captures
        .slice(index * tileCount, (index + 1) * tileCount)
        .map((capture) => addLabel(capture, width)),
    );
    const join = {
      across: Math.min(columnCount, tiles.length),
      shim: GAP_PX,
      background: BACKGROUND_COLOR,
    };
    const path = `${pathPrefix}-${index + 1}.png`;
    await (tiles.length > 1 ? sharp(tiles, { join }) : sharp(tiles[0])).toFile(path);
    console.log(path);
  }
}
