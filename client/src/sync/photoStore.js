import { createStore } from 'zustand/vanilla';
import { createMutex } from './mutex.js';

const UPLOADS_KEY = 'photoUploads';
const PURPOSES = ['meal', 'dish', 'body'];
/** The server refuses this file itself, so repeating the request cannot succeed. */
const REJECTION_STATUSES = [413, 415, 422];

// The name holds the purpose, so a photo can be uploaded again from its file alone.
const getFileName = ({ photoKey, purpose }) => `${photoKey}.${purpose}.jpg`;

function parseFileName(fileName) {
  const [photoKey, purpose] = fileName.split('.');
  return { photoKey, purpose };
}

/** Returns the uploads in a photo store's `state` that are still to be sent. */
export const selectPendingUploads = (state) =>
  state.uploads.filter((upload) => !upload.rejectionCode);

/** Returns the uploads in a photo store's `state` that the server refused. */
export const selectRejectedUploads = (state) =>
  state.uploads.filter((upload) => upload.rejectionCode);

/**
 * Opens the photos that one user added on this phone, and their durable upload queue.
 * `store` holds `{uploads: [{photoKey, purpose, rejectionCode?}]}`.
 * @param {object} options
 * @param {object} options.userStorage From `createUserStorage`.
 * @param {object} options.directory The user's photo directory, from the `fileStore` service.
 * @param {{uploadPhoto: Function}} options.mediaApi
 * @param {() => string} options.createUuid
 */
export async function openPhotoStore({ userStorage, directory, mediaApi, createUuid }) {
  const listPhotos = async () => (await directory.listFileNames()).map(parseFileName);
  // Uploads are idempotent, so an unreadable queue is rebuilt from all the files.
  const storedUploads = await userStorage.read(UPLOADS_KEY).catch(listPhotos);
  const store = createStore(() => ({ uploads: storedUploads ?? [] }));
  const runExclusive = createMutex();
  let isClosed = false;

  const runWhileOpen = (task) =>
    runExclusive(() => {
      if (isClosed) throw new Error('The photo store is closed');
      return task();
    });
  const isQueued = (photoKey) =>
    store.getState().uploads.some((upload) => upload.photoKey === photoKey);

  /** Removes the upload of `removedKey`, then appends `addedUploads`. */
  async function writeUploads({ removedKey, addedUploads = [] }) {
    const keptUploads = store.getState().uploads.filter(({ photoKey }) => photoKey !== removedKey);
    const uploads = [...keptUploads, ...addedUploads];
    await userStorage.write(UPLOADS_KEY, uploads);
    store.setState({ uploads });
  }

  const removeUpload = (photoKey) => runWhileOpen(() => writeUploads({ removedKey: photoKey }));

  /** Moves an upload that is still queued to the end of the queue. */
  const requeueUpload = ({ photoKey, purpose }, rejectionCode) =>
    runWhileOpen(async () => {
      if (!isQueued(photoKey)) return;
      const addedUploads = [{ photoKey, purpose, rejectionCode }];
      await writeUploads({ removedKey: photoKey, addedUploads });
    });

  async function findPhoto(photoKey) {
    for (const purpose of PURPOSES) {
      const uri = await directory.findFileUri(getFileName({ photoKey, purpose }));
      if (uri) return { photoKey, purpose, uri };
    }
    return null;
  }

  async function sendUpload(upload) {
    const photo = await findPhoto(upload.photoKey);
    if (!photo) return requeueUpload(upload, 'file_missing');
    // After sign-out the request would carry the next user's token.
    if (isClosed) return undefined;
    try {
      await mediaApi.uploadPhoto(photo);
    } catch (error) {
      if (REJECTION_STATUSES.includes(error.status)) return requeueUpload(upload, error.code);
      // At the end of the queue, a photo that always fails cannot block the others.
      await requeueUpload(upload);
      throw error;
    }
    return removeUpload(upload.photoKey);
  }

  return {
    store,

    /** Resolves to `{photoKey, purpose}` of every photo on this phone. */
    listPhotos,

    /** Resolves to `{photoKey, purpose, uri}`, or to null if the file is not on this phone. */
    findPhoto,

    /** Copies the JPEG at `uri` and queues its upload. Resolves, once both are durable, to its key. */
    savePhoto: ({ uri, purpose }) =>
      runWhileOpen(async () => {
        const upload = { photoKey: createUuid(), purpose };
        await directory.copyFile(uri, getFileName(upload));
        await writeUploads({ addedUploads: [upload] });
        return upload.photoKey;
      }),

    /** Deletes the file of `{photoKey, purpose}` and cancels its upload. */
    deletePhoto: (photo) =>
      runWhileOpen(async () => {
        if (isQueued(photo.photoKey)) await writeUploads({ removedKey: photo.photoKey });
        await directory.deleteFile(getFileName(photo));
      }),

    /** Queues those of `photoKeys`, which the server lacks, whose file is on this phone. */
    queueMissingPhotos: (photoKeys) =>
      runWhileOpen(async () => {
        const photos = await Promise.all(photoKeys.filter((key) => !isQueued(key)).map(findPhoto));
        const addedUploads = photos.filter(Boolean).map(({ uri, ...upload }) => upload);
        if (addedUploads.length > 0) await writeUploads({ addedUploads });
      }),

    /** Uploads until no photo is pending. Rejects on a failure that a later call can overcome. */
    async uploadPendingPhotos() {
      while (!isClosed) {
        const [upload] = selectPendingUploads(store.getState());
        if (!upload) return;
        await sendUpload(upload);
      }
    },

    /** Makes a rejected `upload` pending again. */
    retryUpload: (upload) => requeueUpload(upload),

    /** Drops a rejected `upload`. Its file stays on this phone. */
    dismissUpload: (upload) => removeUpload(upload.photoKey),

    /** Waits for the storage operations in progress and refuses all later ones. */
    close: () =>
      runExclusive(() => {
        isClosed = true;
      }),
  };
}
