import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished, pipeline } from 'node:stream/promises';
import { MAX_UPLOAD_BYTES } from '@tsugimeshi/core';
import busboy from 'busboy';
import { ApiError } from '../ApiError.js';
import { createValidationError } from './errorResponses.js';

const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 8 * 1024;
const MAX_FORM_OVERHEAD_BYTES = 2 * MAX_FIELD_COUNT * MAX_FIELD_BYTES;

const createSizeError = () =>
  new ApiError('body_too_large', `file: the limit is ${MAX_UPLOAD_BYTES} bytes`);
const createMalformedError = () =>
  new ApiError('malformed_body', 'The multipart body is malformed or incomplete');

const MULTIPART_TYPE_PATTERN = /^multipart\/form-data/i;

/** Returns whether the request of the Hono `context` declares a multipart body. */
export const isMultipartRequest = (context) =>
  MULTIPART_TYPE_PATTERN.test(context.req.header('content-type'));

function createParser(headers, maxFileCount) {
  if (!MULTIPART_TYPE_PATTERN.test(headers['content-type'])) {
    throw new ApiError('unsupported_media_type', 'Content-Type: expected multipart/form-data');
  }
  // busboy reports a file that reaches `fileSize`, not one that exceeds it.
  const fileSize = MAX_UPLOAD_BYTES + 1;
  const limits = {
    files: maxFileCount,
    fileSize,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  try {
    return busboy({ headers, limits });
  } catch {
    throw createMalformedError();
  }
}

async function receiveParts(request, directory, maxFileCount) {
  const parser = createParser(request.headers, maxFileCount);
  const maxBodyBytes = maxFileCount * MAX_UPLOAD_BYTES + MAX_FORM_OVERHEAD_BYTES;
  if (Number(request.headers['content-length']) > maxBodyBytes) throw createSizeError();
  const fields = new Map();
  const filePaths = [];
  const fileWrites = [];
  let bodyBytes = 0;
  try {
    await new Promise((resolve, reject) => {
      const rejectMalformedBody = () => reject(createMalformedError());
      parser.on('field', (name, value) => fields.set(name, value));
      parser.on('file', (_name, stream) => {
        const filePath = join(directory, String(filePaths.length));
        filePaths.push(filePath);
        stream.on('limit', () => reject(createSizeError())).on('error', rejectMalformedBody);
        fileWrites.push(pipeline(stream, createWriteStream(filePath)).catch(reject));
      });
      parser.on('filesLimit', () =>
        reject(new ApiError('invalid_request', `file: the limit is ${maxFileCount} a request`)),
      );
      parser.on('error', rejectMalformedBody);
      parser.on('finish', () => Promise.all(fileWrites).then(resolve));
      finished(request).catch(rejectMalformedBody);
      request.pipe(parser);
      // A chunked body declares no length.
      request.on('data', (chunk) => {
        bodyBytes += chunk.length;
        if (bodyBytes > maxBodyBytes) reject(createSizeError());
      });
    });
  } finally {
    // Unlike `pipeline`, this discards the rest and leaves the socket open for the error reply.
    request.unpipe(parser).resume();
    parser.destroy();
    await Promise.all(fileWrites);
  }
  return { fields: Object.fromEntries(fields), filePaths };
}

/**
 * Streams the files of a multipart request to a temporary directory, so that memory does not grow
 * with uploads, and returns the result of `processFiles({fields, filePaths})`. The files are then
 * deleted. `form` is the zod schema of the text fields.
 * @throws {ApiError} `unsupported_media_type`, `malformed_body`, `body_too_large`, `invalid_request`
 */
export async function processUpload(context, { form, maxFileCount = 1 }, processFiles) {
  const directory = await mkdtemp(join(tmpdir(), 'tsugimeshi-upload-'));
  try {
    const { fields, filePaths } = await receiveParts(context.env.incoming, directory, maxFileCount);
    const { data, error } = form.safeParse(fields);
    if (error) throw createValidationError(error);
    if (filePaths.length === 0) throw new ApiError('invalid_request', 'file: required');
    return await processFiles({ fields: data, filePaths });
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 2 });
  }
}
