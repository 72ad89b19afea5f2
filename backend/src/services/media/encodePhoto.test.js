import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../../../tests/support/createTemporaryDirectory.js';
import { createImage } from '../../../../tests/support/imageFixtures.js';
import { encodePhoto } from './encodePhoto.js';

const MP4_HEADER = Buffer.from('\0\0\0\x18ftypmp42');

async function encodeBytes(bytes) {
  const directory = await createTemporaryDirectory();
  await writeFile(join(directory, 'upload'), bytes);
  return encodePhoto(join(directory, 'upload'));
}

const createJpeg = () => createImage().jpeg().toBuffer();

test.each([
  ['a progressive JPEG', () => createImage().jpeg({ progressive: true }).toBuffer()],
  ['a CMYK JPEG', () => createImage().toColorspace('cmyk').jpeg().toBuffer()],
  ['a greyscale JPEG', () => createImage().toColorspace('b-w').jpeg().toBuffer()],
  ['a motion photo', async () => Buffer.concat([await createJpeg(), MP4_HEADER])],
  ['a transparent PNG', () => createImage().unflatten().png().toBuffer()],
])('%s keeps its black corner on a white background', async (_, createBytes) => {
  const { full } = await encodeBytes(await createBytes());
  expect(await sharp(full).metadata()).toMatchObject({ width: 640, height: 480, space: 'srgb' });
  const pixels = await sharp(full).greyscale().raw().toBuffer();
  expect(pixels[0]).toBeLessThan(48);
  expect(pixels.at(-1)).toBeGreaterThan(240);
  expect(full.includes(MP4_HEADER)).toBe(false);
});
