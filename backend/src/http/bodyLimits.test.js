import { afterAll, beforeAll, expect, test } from 'vitest';
import { formatOutcome } from '../../../tests/support/formatOutcome.js';
import { createImage, createPhotoForm, uploadPhoto } from '../../../tests/support/imageFixtures.js';
import { signIn, startTestBackend } from '../../../tests/support/index.js';

const BYTES_PER_MIB = 1024 * 1024;
let backend, account;
beforeAll(async () => {
  backend = await startTestBackend();
  account = await signIn(backend);
});
afterAll(() => backend.close());

async function postJson(body) {
  const headers = { authorization: `Bearer ${account.token}`, 'content-type': 'application/json' };
  const response = await fetch(`${backend.url}/sync`, {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
  });
  return formatOutcome({ status: response.status, body: await response.json() });
}

async function postForm(form, { request } = account) {
  return formatOutcome(await request('POST', '/media', form));
}

const postImage = async (bytes) => postForm(await createPhotoForm({ bytes }));

test.each([
  ['a Content-Length', (text) => text],
  ['chunked encoding', (text) => new Blob([text]).stream()],
])('a JSON body with %s holds 2 MiB', async (_, createBody) => {
  const json = '{"changes":[]}';
  expect(await postJson(createBody(json.padEnd(2 * BYTES_PER_MIB)))).toBe('200');
  expect(await postJson(createBody(json.padEnd(2 * BYTES_PER_MIB + 1)))).toBe('413 body_too_large');
});

test('JSON nests 32 levels, not counting brackets in strings', async () => {
  const createJson = (depth) =>
    `{"changes":${'['.repeat(depth - 1)}"\\"[[{{"${']'.repeat(depth - 1)}}`;
  expect(await postJson(createJson(32))).toBe('200');
  expect(await postJson(createJson(33))).toBe('422 nesting_too_deep');
});

test('an upload holds 20 MiB', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  expect(await postImage(Buffer.concat([jpeg], 20 * BYTES_PER_MIB))).toBe('200');
  expect(await postImage(Buffer.concat([jpeg], 20 * BYTES_PER_MIB + 1))).toBe('413 body_too_large');
  expect(await postImage(Buffer.concat([jpeg], 25 * BYTES_PER_MIB))).toBe('413 body_too_large');
});

test('an image holds 64 megapixels', async () => {
  const createJpeg = (height) =>
    createImage({ width: 8000, height }).jpeg({ optimiseCoding: false }).toBuffer();
  expect(await postImage(await createJpeg(8000))).toBe('200');
  expect(await postImage(await createJpeg(8001))).toBe('413 image_too_large');
});

test('an upload needs exactly one file and a valid purpose', async () => {
  const form = await createPhotoForm();
  form.append('file', form.get('file'));
  expect(await postForm(form)).toBe('422 invalid_request');
  form.delete('file');
  expect(await postForm(form)).toBe('422 invalid_request');
  expect(await postForm(await createPhotoForm({ purpose: 'avatar' }))).toBe('422 invalid_request');
});

test('a user stores 10 GiB of photos', async () => {
  const owner = await signIn(backend);
  // Leaves room for exactly one more photo of the same size.
  await backend.queryRows('update photos set byte_count = $2 - byte_count where photo_key = $1', [
    await uploadPhoto(owner),
    10 * 1024 * BYTES_PER_MIB,
  ]);
  expect(await postForm(await createPhotoForm(), owner)).toBe('200');
  expect(await postForm(await createPhotoForm(), owner)).toBe('413 storage_full');
});
