import { expect } from '@playwright/test';
import { createImage } from '../../support/imageFixtures.js';
import { getButton } from './locators.js';

/** Resolves to a JPEG for the file chooser, with GPS tags and the given EXIF values. */
export async function createPhotoFile({ dateTimeOriginal, orientation, ...dimensions } = {}) {
  const buffer = await createImage(dimensions)
    .withMetadata({ orientation })
    .withExif({
      // The modification time must not be mistaken for the capture time.
      IFD0: { DateTime: '2026:11:11 19:00:00' },
      IFD2: dateTimeOriginal ? { DateTimeOriginal: dateTimeOriginal } : {},
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Presses "Choose from library" and chooses `files`. */
export async function chooseFromLibrary(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(files);
}

/** Waits until `scope` shows a decoded photo. Drawn pictures have no blob URL. */
export const expectLoadedPhoto = (scope) =>
  expect
    .poll(() =>
      scope
        .locator('img[src^="blob:"]')
        .evaluateAll((images) => images.some((image) => image.naturalWidth > 0)),
    )
    .toBe(true);

/** Resolves to the number of photo files in the browser's file store. */
export const countPhotoFiles = (page) =>
  page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    return getResult(database.transaction('keyval').objectStore('keyval').count());
  });
