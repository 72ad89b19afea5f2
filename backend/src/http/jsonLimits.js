import { MAX_JSON_BODY_BYTES } from '@tsugimeshi/core';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../ApiError.js';

const MAX_JSON_DEPTH = 32;

function rejectLargeBody() {
  throw new ApiError('body_too_large', `The limit of a JSON body is ${MAX_JSON_BODY_BYTES} bytes`);
}

function rejectIncompleteBody(error) {
  if (error instanceof ApiError) throw error;
  throw new ApiError('malformed_body', 'The request body is incomplete');
}

const limitChunkedBody = bodyLimit({
  maxSize: MAX_JSON_BODY_BYTES,
  onError(context) {
    // The abandoned web stream would keep the connection paused; this discards the rest instead.
    context.env.incoming.removeAllListeners('data').resume();
    rejectLargeBody();
  },
});

/** Middleware that throws `body_too_large` before the body is buffered. */
export function limitJsonSize(context, next) {
  // Hono's middleware opens a web stream on each request, which only a chunked body needs.
  const contentLength = context.req.header('content-length');
  if (contentLength === undefined) {
    return limitChunkedBody(context, next).catch(rejectIncompleteBody);
  }
  return Number(contentLength) > MAX_JSON_BODY_BYTES ? rejectLargeBody() : next();
}

function exceedsMaxDepth(json) {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length && depth <= MAX_JSON_DEPTH; index += 1) {
    const character = json[index];
    if (character === '"') isInString = !isInString;
    else if (isInString) index += character === '\\' ? 1 : 0;
    else if (character === '[' || character === '{') depth += 1;
    else if (character === ']' || character === '}') depth -= 1;
  }
  return depth > MAX_JSON_DEPTH;
}

/** Middleware that throws `nesting_too_deep` before the body is parsed. */
export async function limitJsonDepth(context, next) {
  const json = await context.req.text().catch(rejectIncompleteBody);
  if (exceedsMaxDepth(json)) {
    throw new ApiError('nesting_too_deep', `The limit of JSON nesting is ${MAX_JSON_DEPTH} levels`);
  }
  return next();
}
