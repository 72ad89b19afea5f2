import { once } from 'node:events';
import { Readable } from 'node:stream';
import { RECORD_TYPES } from '@tsugimeshi/core';
import { ZipArchive } from 'archiver';
import { getAccount } from '../accountHandlers.js';
import { getPhotoPath } from '../mediaHandlers.js';
import { CSV_FILES, generateCsv } from './csvFiles.js';

const MIN_CHUNK_LENGTH = 32 * 1024;

async function* generateJson({ account, links }, iterateRecords) {
  yield `{"account":${JSON.stringify(account)},\n"links":${JSON.stringify(links)},\n"records":{`;
  for (const [typeIndex, type] of RECORD_TYPES.entries()) {
    yield `${typeIndex > 0 ? ',' : ''}\n"${type}":[`;
    let separator = '\n';
    for await (const record of iterateRecords(type)) {
      yield separator + JSON.stringify(record);
      separator = ',\n';
    }
    yield ']';
  }
  yield '}}\n';
}

/** Joins the strings of `texts` into chunks, since each chunk costs a round trip to zlib's thread. */
async function* joinIntoChunks(texts) {
  let chunk = '';
  for await (const text of texts) {
    chunk += text;
    if (chunk.length < MIN_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/**
 * Returns a Map from the key of each stored photo that a record names to its file name. A deleted
 * photo, which stays in the media store for 30 days, is not in it.
 */
async function loadPhotoFileNames({ records }, userId) {
  const photos = await records.listPhotoDates(userId);
  return new Map(
    photos.map(({ photoKey, date }) => [photoKey, `${date ? `${date}_` : ''}${photoKey}.jpg`]),
  );
}

async function writeEntries(archive, { repositories, mediaStore }, options) {
  const { account, links, decimalSeparator } = options;
  const { id: userId, role, language } = account.user;
  const iterateRecords = (type) => repositories.records.iterateRecords(userId, type);
  // Waiting for each entry passes the download's backpressure on to the database and media store.
  const appendEntry = (source, options) => once(archive.append(source, options), 'entry');
  const appendText = (texts, name) =>
    appendEntry(
      Readable.from(joinIntoChunks(texts), { objectMode: false }).on('error', (error) =>
        archive.destroy(error),
      ),
      { name },
    );

  const photoFileNames = await loadPhotoFileNames(repositories, userId);
  const profile = await repositories.records.findProfile(userId);
  const csvOptions = { language, units: profile?.units, decimalSeparator, photoFileNames };
  for (const file of role === 'dieter' ? CSV_FILES : []) {
    await appendText(generateCsv(file, iterateRecords(file.type), csvOptions), file.name);
  }
  await appendText(generateJson({ account, links }, iterateRecords), 'data.json');
  for await (const photo of repositories.photos.iteratePhotos(userId)) {
    const fileName = photoFileNames.get(photo.photoKey);
    if (!fileName) continue;
    const bytes = await mediaStore.readFile(getPhotoPath(photo.storagePrefix, 'full'));
    const name = `photos/${photo.purpose}/${fileName}`;
    if (bytes) await appendEntry(bytes, { name, store: true });
  }
  await archive.finalize();
}

/**
 * Returns a web stream of the zip that holds all of the user's data. A failure after the first
 * byte aborts the stream, so that a partial archive never passes for a complete one.
 * @param {'point' | 'comma'} options.decimalSeparator selects the dialect of the CSV files
 * @throws {ApiError} `media_unavailable` if the media store is down at the start
 */
export async function exportAccount(dependencies, userId, { decimalSeparator }) {
  const { repositories, mediaStore, logger } = dependencies;
  const account = await getAccount(dependencies, userId);
  const links = await repositories.links.listActiveLinks(userId);
  const { value: firstPhoto } = await repositories.photos.iteratePhotos(userId).next();
  if (firstPhoto) await mediaStore.readFile(getPhotoPath(firstPhoto.storagePrefix, 'thumbnail'));

  async function* generateArchive() {
    const archive = new ZipArchive();
    writeEntries(archive, dependencies, { account, links, decimalSeparator }).catch((error) =>
      archive.destroy(error),
    );
    try {
      yield* archive;
    } catch (error) {
      logger.error({ error }, 'export failed');
      // The HTTP adapter prints this error, and the original's message may quote user data.
      throw new Error('The export was aborted');
    }
  }
  return ReadableStream.from(generateArchive());
}
