import { MAX_IMAGE_PIXELS } from '@tsugimeshi/core';
import PQueue from 'p-queue';
import { Tinypool } from 'tinypool';
import { ApiError } from '../../ApiError.js';

const MAX_PROCESS_COUNT = 2;
const IDLE_TIMEOUT_MS = 30_000;
const TASK_TIMEOUT_MS = 60_000;

const ERROR_MESSAGES = {
  invalid_image: 'file: expected a complete JPEG, PNG or WebP image',
  image_too_large: `file: the limit is ${MAX_IMAGE_PIXELS} pixels`,
};

// By default glibc keeps freed image buffers in an arena for each thread, so that memory grows from
// upload to upload. It reads these settings only when a process starts, hence the child processes.
const ALLOCATOR_ENVIRONMENT = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '131072' };

const pool = new Tinypool({
  filename: new URL('./encoderProcess.js', import.meta.url).href,
  name: 'encodeFile',
  runtime: 'child_process',
  serialization: 'advanced',
  env: ALLOCATOR_ENVIRONMENT,
  execArgv: [],
  minThreads: 0,
  maxThreads: MAX_PROCESS_COUNT,
  idleTimeout: IDLE_TIMEOUT_MS,
});
// Emitted when a process exits without a task. The next task starts another.
pool.on('error', () => {});

// The pool starts no process for its own queued tasks after one is killed, so tasks wait here.
const queue = new PQueue({ concurrency: MAX_PROCESS_COUNT });

const runTask = (task) =>
  pool.run(task, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) }).catch((cause) => {
    throw new ApiError('media_unavailable', 'The image encoder stopped', { cause });
  });

/**
 * Re-encodes the image at `filePath` as upright JPEGs without metadata.
 * @returns {Promise<{full: Buffer, thumbnail: Buffer}>}
 * @throws {ApiError} `invalid_image`, `image_too_large` or `media_unavailable`
 */
export async function encodePhoto(filePath) {
  const task = { filePath, maxPixelCount: MAX_IMAGE_PIXELS };
  const { errorCode, full, thumbnail } = await queue.add(() => runTask(task));
  if (errorCode) throw new ApiError(errorCode, ERROR_MESSAGES[errorCode]);
  // A Buffer arrives from the pool as a plain Uint8Array.
  return { full: Buffer.from(full), thumbnail: Buffer.from(thumbnail) };
}
