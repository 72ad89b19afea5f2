import { getMediaPath } from '../services/api/mediaApi.js';

const FOOD_ENCODING = { maxEdgePx: 896, quality: 0.6 };
/** OCR needs more pixels than a vision model does. */
const MENU_ENCODING = { maxEdgePx: 1800, quality: 0.6 };

const readAsDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new globalThis.FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/**
 * Resolves to `upload(uris)` for temporary copies of `photos`, reduced for a slow connection.
 * A photo is `{uri}`, or `{photoKey}` of a saved one, which is downloaded if this phone lacks it.
 */
export async function withUploadFiles(dependencies, { feature, photos }, upload) {
  const { http, photoStore, preparePhoto, fileStore } = dependencies;

  async function resolveUri({ uri, photoKey }) {
    const localUri = uri ?? (await photoStore.findPhoto(photoKey))?.uri;
    if (localUri) return localUri;
    return readAsDataUri(await http.get(getMediaPath(photoKey, 'full'), { responseType: 'blob' }));
  }

  const encoding = feature === 'menu' ? MENU_ENCODING : FOOD_ENCODING;
  const uris = [];
  try {
    for (const photo of photos) uris.push(await preparePhoto(await resolveUri(photo), encoding));
    return await upload(uris);
  } finally {
    uris.forEach((uri) => fileStore.deleteTemporaryFile(uri));
  }
}
