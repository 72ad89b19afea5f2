import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createBodyPhotoChange,
  createExerciseChange,
  createMealLogChange,
  createPlanChange,
  createProfileChange,
  createTombstone,
  createWeightChange,
} from '../../../tests/support/changeFixtures.js';
import { createPhotoForm } from '../../../tests/support/imageFixtures.js';
import { linkAccounts, signIn, startTestBackend } from '../../../tests/support/index.js';
import { listRoutes } from '../../../tests/support/listRoutes.js';
import { ERROR_STATUSES } from '../ApiError.js';

const SEED = 20_270_107;
const CONTENT_TYPES = [
  'application/json',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
];
const EDGE_VALUES = [
  '',
  '\0',
  '\ud800',
  '0000-01-01',
  '2025-02-30',
  '__proto__',
  -1,
  2 ** 53,
  1e308,
];
const VALID_FIELDS = {
  email: 'fuzz@example.com',
  code: '123456',
  changes: [],
  label: 'Label',
  requestId: 'fuzz',
  language: 'en',
  text: '?',
};

const valueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

let backend, pro, link, openApiPaths;
beforeAll(async () => {
  backend = await startTestBackend();
  pro = await signIn(backend, { role: 'pro' });
  link = await linkAccounts(await signIn(backend), pro);
  openApiPaths = (await backend.request('GET', '/openapi.json')).body.paths;
});
afterAll(() => backend.close());

const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

function findOperation(route) {
  const [method, pattern] = route.split(' ');
  return openApiPaths[pattern.replace(/:(\w+)/, '{$1}')]?.[method.toLowerCase()];
}

/** Returns an arbitrary request with one of the route's documented inputs, or its body, malformed. */
function createRequestArbitrary(route) {
  const [method, pattern] = route.split(' ');
  const { parameters = [], requestBody } = findOperation(route);
  const path = pattern.replace(/:\w+/, pattern.startsWith('/links') ? link.id : link.clientId);
  const fieldNames = Object.keys(requestBody?.content['application/json']?.schema.properties ?? {});
  return fc.oneof(
    fc.record({
      path: fc.constant(path),
      contentType: fc.constantFrom(...CONTENT_TYPES),
      body: method === 'GET' ? fc.constant(undefined) : fc.oneof(fc.uint8Array(), fc.json()),
    }),
    ...parameters.map(({ name, in: location }) =>
      valueArbitrary.map((value) => {
        const text = encodeURIComponent(toText(value).toWellFormed());
        return {
          path: location === 'path' ? pattern.replace(/:\w+/, text) : `${path}?${name}=${text}`,
        };
      }),
    ),
    ...fieldNames.map((name) =>
      valueArbitrary.map((value) => ({
        path,
        body: JSON.stringify({ ...VALID_FIELDS, [name]: value }),
      })),
    ),
  );
}

async function expectNoServerError({
  token = pro.token,
  method = 'POST',
  path,
  contentType = 'application/json',
  body,
}) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const response = await fetch(backend.url + path, { method, headers, body });
  const replyText = await response.text();
  expect(response.status, `${method} ${path}`).toBeLessThan(500);
  if (!response.ok) expect(ERROR_STATUSES[JSON.parse(replyText).error.code]).toBe(response.status);
  return response.status;
}

test('every route and error code is documented', async () => {
  const manual = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const routes = listRoutes(backend);
  expect(routes.filter((route) => !findOperation(route))).toEqual([]);
  const terms = [...routes.map((route) => route.split(' ')[1]), ...Object.keys(ERROR_STATUSES)];
  expect(terms.filter((term) => !manual.includes(term))).toEqual([]);
});

test('no route answers a malformed request with a server error', async () => {
  for (const route of listRoutes(backend)) {
    const [method] = route.split(' ');
    const { token } = method === 'DELETE' ? await signIn(backend) : pro;
    const property = fc.asyncProperty(createRequestArbitrary(route), async (request) => {
      await backend.queryRows('delete from rate_limits');
      await expectNoServerError({ ...request, method, token });
    });
    await fc.assert(property, { seed: SEED, numRuns: findOperation(route).requestBody ? 60 : 15 });
  }
});

test('a change with any one field replaced never fails its push', async () => {
  const changeArbitrary = fc
    .constantFrom(
      createProfileChange(),
      createMealLogChange(),
      createPlanChange({ eventNote: 'Party' }),
      createWeightChange(),
      createExerciseChange(),
      createBodyPhotoChange(link.id),
      createTombstone(createWeightChange()),
    )
    .chain((change) =>
      fc
        .tuple(fc.constantFrom(...Object.keys({ ...change, ...change.data })), valueArbitrary)
        .map(([name, value]) =>
          name in change
            ? { ...change, [name]: value }
            : { ...change, data: { ...change.data, [name]: value } },
        ),
    );
  const property = fc.asyncProperty(
    fc.array(changeArbitrary, { minLength: 10 }),
    async (changes) => {
      expect((await pro.request('POST', '/sync', { changes })).status).toBe(200);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('a multipart body that ends early is refused', async () => {
  const form = new Response(await createPhotoForm());
  const contentType = form.headers.get('content-type');
  const bytes = Buffer.from(await form.arrayBuffer());
  const property = fc.asyncProperty(fc.nat(bytes.length - 5), async (length) => {
    const body = bytes.subarray(0, length);
    expect(await expectNoServerError({ path: '/media', contentType, body })).toBe(400);
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
