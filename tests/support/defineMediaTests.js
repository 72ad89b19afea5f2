import { randomUUID } from 'node:crypto';
import { runMaintenance } from '@tsugimeshi/backend/handlers/maintenance.js';
import { MS_PER_DAY } from '@tsugimeshi/core';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createMealLogChange, createTombstone } from './changeFixtures.js';
import { createImage, createPhotoForm, uploadPhoto } from './imageFixtures.js';
import { createFakeClock, pushChanges, signIn, startTestBackend } from './index.js';

/**
 * Defines the tests that every media store must pass. `getEnvironment()` returns the variables
 * that select the store; `listFiles(backend)` lists its paths without going through the server.
 */
export function defineMediaTests({ getEnvironment, listFiles }) {
  const clock = createFakeClock();
  let backend;
  let owner;
  beforeAll(async () => {
    backend = await startTestBackend({ clock, environment: getEnvironment() });
  });
  beforeEach(async () => {
    owner = await signIn(backend);
  });
  afterAll(() => backend?.close());

  const fetchPhoto = (path) => owner.request('GET', `/media/${path}`);
  const readMetadata = async (path) => sharp((await fetchPhoto(path)).body).metadata();
  const countFiles = async () =>
    (await listFiles(backend)).filter((path) => path.includes(owner.user.id)).length;

  async function runMaintenanceAfter(durationMs) {
    clock.advanceTime(durationMs);
    await runMaintenance(backend.dependencies);
  }

  test('a photo with orientation 6 and GPS is stored upright, without metadata', async () => {
    const bytes = await createImage()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 40/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { headers, body } = await fetchPhoto(await uploadPhoto(owner, { bytes }));
    expect(headers.get('content-type')).toBe('image/jpeg');
    const { width, height, exif, xmp, orientation } = await sharp(body).metadata();
    expect({ width, height, exif, xmp, orientation }).toEqual({ width: 480, height: 640 });
    const pixels = await sharp(body).greyscale().raw().toBuffer();
    expect(pixels[width - 1], 'the black corner is now top right').toBeLessThan(16);
  });

  test.each(['jpeg', 'png', 'webp'])(
    'a large %s gets a bounded JPEG and a thumbnail',
    async (format) => {
      const bytes = await createImage({ width: 2400, height: 600 }).toFormat(format).toBuffer();
      const photoKey = await uploadPhoto(owner, { bytes });
      expect(await readMetadata(photoKey)).toMatchObject({
        format: 'jpeg',
        width: 2048,
        height: 512,
      });
      expect(await readMetadata(`${photoKey}?size=thumbnail`)).toMatchObject({ width: 480 });
    },
  );

  test('repeated and concurrent uploads of one key store one photo, which never changes', async () => {
    const photoKey = randomUUID();
    await Promise.all([1, 2, 3].map(() => uploadPhoto(owner, { photoKey, purpose: 'body' })));
    const bytes = await createImage({ width: 100, height: 100 }).jpeg().toBuffer();
    expect(await uploadPhoto(owner, { photoKey, purpose: 'meal', bytes })).toBe(photoKey);
    await runMaintenanceAfter(MS_PER_DAY);
    expect((await readMetadata(photoKey)).width).toBe(640);
    expect(
      await backend.queryRows('select purpose from photos where photo_key = $1', [photoKey]),
    ).toEqual([{ purpose: 'body' }]);
    expect(await countFiles()).toBe(2);
  });

  test.each([
    ['a text file', () => Buffer.from('not an image')],
    ['an empty file', () => Buffer.alloc(0)],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, -800)],
  ])('%s is refused and nothing is stored', async (_, createBytes) => {
    const form = await createPhotoForm({ bytes: await createBytes() });
    const { status, body } = await owner.request('POST', '/media', form);
    expect([status, body.error.code]).toEqual([422, 'invalid_image']);
    expect(await countFiles()).toBe(0);
  });

  test('a push lists the photos that the server lacks, even if another user has the key', async () => {
    const storedKey = await uploadPhoto(owner);
    const missingKeys = [randomUUID(), await uploadPhoto(await signIn(backend))];
    const change = createMealLogChange({ photoKeys: [storedKey.toUpperCase(), ...missingKeys] });
    expect((await pushChanges(owner, change)).missingPhotoKeys).toEqual(missingKeys);
  });

  test('a photo is removed when no record has named it for 30 days', async () => {
    const photoKeys = await Promise.all([1, 2, 3].map(() => uploadPhoto(owner)));
    const [keptLog, deletedLog] = photoKeys.map((key) => createMealLogChange({ photoKeys: [key] }));
    const listStatuses = () =>
      Promise.all(photoKeys.map(async (key) => (await fetchPhoto(key)).status));
    await pushChanges(owner, keptLog, deletedLog);
    await runMaintenanceAfter(20 * MS_PER_DAY);
    await pushChanges(owner, createTombstone(deletedLog));
    await runMaintenanceAfter(0);

    await runMaintenanceAfter(10 * MS_PER_DAY - 1);
    expect(await listStatuses()).toEqual([200, 200, 200]);
    await runMaintenanceAfter(1);
    expect(await listStatuses()).toEqual([200, 200, 404]);
    await runMaintenanceAfter(20 * MS_PER_DAY);
    expect(await listStatuses()).toEqual([200, 404, 404]);
    expect(await countFiles()).toBe(2);
  });

  test('a photo whose file is gone from the store is 404', async () => {
    const photoKey = await uploadPhoto(owner);
    await backend.dependencies.mediaStore.deleteFiles(owner.user.id);
    expect((await fetchPhoto(photoKey)).status).toBe(404);
  });

  test("deleting the account deletes its files and keeps another user's", async () => {
    const otherAccount = await signIn(backend);
    const photoKey = await uploadPhoto(otherAccount);
    await uploadPhoto(owner, { photoKey });
    expect(await countFiles()).toBe(2);
    await owner.request('DELETE', '/account');
    expect(await countFiles()).toBe(0);
    expect((await otherAccount.request('GET', `/media/${photoKey}`)).status).toBe(200);
  });
}
