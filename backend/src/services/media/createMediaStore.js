import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import pTimeout from 'p-timeout';
import { ApiError } from '../../ApiError.js';

async function createDriver({ s3, mediaDirectory, mediaTimeoutMs }) {
  if (!s3) return new FSDriver({ location: resolve(mediaDirectory), visibility: 'private' });
  // Imported on demand: the AWS SDK costs start-up time and memory.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new S3Driver({
    ...s3,
    visibility: 'private',
    supportsACL: false,
    forcePathStyle: Boolean(s3.endpoint),
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Closes the socket of a request that `pTimeout` has stopped waiting for.
    requestHandler: { connectionTimeout: mediaTimeoutMs, socketTimeout: mediaTimeoutMs },
  });
}

function isMissingFileError(error) {
  const { code, name } = error.cause ?? error;
  return code === 'ENOENT' || name === 'NoSuchKey';
}

/**
 * Returns the store of photo files: an S3 bucket if `settings.s3` is set, else a directory.
 * Each method throws `media_unavailable` on failure or after `settings.mediaTimeoutMs`.
 */
export async function createMediaStore(settings) {
  const disk = new Disk(await createDriver(settings));

  const awaitOperation = (operation) =>
    pTimeout(operation, { milliseconds: settings.mediaTimeoutMs }).catch((cause) => {
      throw new ApiError('media_unavailable', 'The media store is unavailable', { cause });
    });

  async function readFile(path) {
    try {
      return await buffer(await disk.getStream(path));
    } catch (error) {
      if (isMissingFileError(error)) return null;
      throw error;
    }
  }

  return {
    /** Resolves to a Buffer, or to null if there is no such file. */
    readFile: (path) => awaitOperation(readFile(path)),
    writeFile: (path, bytes) => awaitOperation(disk.put(path, bytes)),
    deleteFiles: (prefix) => awaitOperation(disk.deleteAll(prefix)),
  };
}
