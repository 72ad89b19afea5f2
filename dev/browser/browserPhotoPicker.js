import { photoPicker } from '@tsugimeshi/client/src/services/device/photoPicker.js';
import { parse } from 'exifr/dist/lite.esm.js';

async function readDateTimeOriginal(uri) {
  const bytes = await (await fetch(uri)).arrayBuffer();
  const tags = await parse(bytes, { reviveValues: false }).catch(() => undefined);
  return tags?.DateTimeOriginal;
}

/** Adds the capture time, which expo-image-picker does not read in a browser. */
export const browserPhotoPicker = {
  async pickPhotos(options) {
    const photos = await photoPicker.pickPhotos(options);
    return Promise.all(
      photos.map(async (photo) => ({
        ...photo,
        dateTimeOriginal: await readDateTimeOriginal(photo.uri),
      })),
    );
  },
};
