/** Allows a photo of about 1 MB to upload at 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the path of a stored photo; `size` is `full` or `thumbnail`. */
export const getMediaPath = (photoKey, size) => `/media/${photoKey}?size=${size}`;

/** Returns the media calls on the axios instance `http`. */
export const createMediaApi = (http, fileStore) => ({
  async uploadPhoto({ photoKey, purpose, uri }) {
    const form = new FormData();
    form.append('photoKey', photoKey);
    form.append('purpose', purpose);
    form.append('file', await fileStore.createUploadPart(uri));
    return http.postForm('/media', form, { timeout: UPLOAD_TIMEOUT_MS });
  },
});
