import { afterAll, beforeAll, expect, test } from 'vitest';
import { createAiForm } from '../../tests/support/aiRequests.js';
import {
  createMealLogChange,
  createPlanChange,
  createWeightChange,
} from '../../tests/support/changeFixtures.js';
import { createImage, createPhotoForm, uploadPhoto } from '../../tests/support/imageFixtures.js';
import { linkAccounts, pushChanges, signIn, startTestBackend } from '../../tests/support/index.js';
import { listRoutes } from '../../tests/support/listRoutes.js';

// An outcome is an error status, `visible` (success, and the reply holds data of the owner) or `ok`
// (success without any).
const createOutcomes = (anonymous, owner, linkedPro, unrelatedUser) => ({
  anonymous,
  otherDieter: unrelatedUser,
  revokedPro: unrelatedUser,
  unlinkedPro: unrelatedUser,
  linkedPro,
  owner,
});
const PUBLIC = createOutcomes('ok', 'ok', 'ok', 'ok');
const OWN_WRITE = createOutcomes(401, 'ok', 'ok', 'ok');
const OWN_READ = createOutcomes(401, 'visible', 'ok', 'ok');
const LINKED_PRO_ONLY = createOutcomes(401, 404, 'visible', 404);

const OWNER_DATE = '2019-03-04';
const createAiBody = (fields) => ({ requestId: crypto.randomUUID(), language: 'en', ...fields });
const createAiUpload = async () =>
  createAiForm(createAiBody({ images: [await createImage().jpeg().toBuffer()] }));

// `resetBefore` names a caller who needs a new scenario, as an earlier call has ended the link.
const ACCESS_RULES = {
  'GET /health': { outcomes: PUBLIC },
  'GET /openapi.json': { outcomes: PUBLIC },
  'POST /auth/code': {
    outcomes: PUBLIC,
    createBody: () => ({ email: `${crypto.randomUUID()}@example.com` }),
  },
  'POST /auth/verify': {
    outcomes: createOutcomes(401, 401, 401, 401),
    createBody: ({ owner }) => ({ email: owner.user.email, code: '000000' }),
  },
  'DELETE /auth/session': { outcomes: OWN_WRITE },
  'GET /account': { outcomes: OWN_READ },
  'PATCH /account': {
    outcomes: OWN_READ,
    createBody: ({ owner }) => ({ id: owner.user.id, language: 'ko' }),
  },
  'DELETE /account': { outcomes: OWN_WRITE },
  'GET /account/export': { outcomes: OWN_READ },
  'GET /sync': { outcomes: OWN_READ },
  'POST /sync': {
    outcomes: OWN_WRITE,
    createBody: ({ owner }) => ({
      changes: [{ ...createWeightChange({ kg: 99 }), userId: owner.user.id }],
    }),
  },
  'POST /media': { outcomes: OWN_WRITE, createBody: () => createPhotoForm() },
  'GET /media/:photoKey': { outcomes: createOutcomes(401, 'visible', 'visible', 404) },
  'POST /links/codes': { outcomes: OWN_WRITE },
  'POST /links': {
    outcomes: createOutcomes(401, 410, 410, 410),
    createBody: ({ usedCode }) => ({ code: usedCode }),
  },
  'GET /links': { outcomes: createOutcomes(401, 'visible', 'visible', 'ok') },
  'PATCH /links/:id': { outcomes: LINKED_PRO_ONLY, createBody: () => ({ label: 'Label' }) },
  'DELETE /links/:id': { outcomes: createOutcomes(401, 'ok', 'ok', 404), resetBefore: 'owner' },
  'GET /clients': { outcomes: createOutcomes(401, 'ok', 'visible', 'ok') },
  'GET /clients/:id/plans': { outcomes: LINKED_PRO_ONLY },
  'GET /clients/:id/logs': { outcomes: LINKED_PRO_ONLY },
  'GET /clients/:id/weights': { outcomes: LINKED_PRO_ONLY },
  'POST /ai/sentence': { outcomes: OWN_WRITE, createBody: () => createAiBody({ text: 'rice' }) },
  'POST /ai/photo': { outcomes: OWN_WRITE, createBody: createAiUpload },
  'POST /ai/menu': { outcomes: createOutcomes(401, 422, 422, 422), createBody: createAiUpload },
  'POST /ai/fridge': { outcomes: OWN_WRITE, createBody: () => createAiBody({ text: 'eggs' }) },
  'POST /ai/plan': { outcomes: OWN_WRITE, createBody: () => createAiBody() },
  'POST /ai/review': {
    outcomes: createOutcomes(401, 'visible', 422, 422),
    createBody: ({ resourceIds }) =>
      createAiBody({ requestId: resourceIds.ai, startDate: OWNER_DATE }),
  },
  'GET /ai/results/:requestId': { outcomes: createOutcomes(401, 'visible', 404, 404) },
  'GET /entitlement': { outcomes: OWN_WRITE },
  'POST /entitlement': {
    outcomes: createOutcomes(401, 422, 422, 422),
    createBody: () => ({ receipt: 'unknown', premium: true }),
  },
};

let backend, sharedScenario;
beforeAll(async () => {
  backend = await startTestBackend();
  sharedScenario = await createScenario();
});
afterAll(() => backend.close());

async function createScenario() {
  const [owner, otherDieter, linkedPro, revokedPro, unlinkedPro] = await Promise.all(
    ['dieter', 'dieter', 'pro', 'pro', 'pro'].map((role) => signIn(backend, { role })),
  );
  const photoKey = await uploadPhoto(owner);
  const date = OWNER_DATE;
  await pushChanges(
    owner,
    createMealLogChange({ date, photoKeys: [photoKey] }),
    createPlanChange({ date }),
    createWeightChange({ date }),
  );
  await owner.request('DELETE', `/links/${(await linkAccounts(owner, revokedPro)).id}`);
  await linkAccounts(otherDieter, unlinkedPro);
  const { id: linkId, code: usedCode } = (await owner.request('POST', '/links/codes')).body;
  await linkedPro.request('POST', '/links', { code: usedCode });
  const review = createAiBody({ startDate: date });
  await owner.request('POST', '/ai/review', review);
  const resourceIds = {
    ai: review.requestId,
    media: photoKey,
    links: linkId,
    clients: owner.user.id,
  };
  return {
    anonymous: backend,
    owner,
    otherDieter,
    linkedPro,
    revokedPro,
    unlinkedPro,
    usedCode,
    resourceIds,
  };
}

async function getOutcome(route, scenario, caller) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:\w+/, scenario.resourceIds[pattern.split('/')[1]]);
  const requestBody = await ACCESS_RULES[route].createBody?.(scenario);
  const { status, headers, body = '' } = await scenario[caller].request(method, path, requestBody);
  if (status >= 400) return status;
  if (headers.get('content-type') === 'image/jpeg') return 'visible';
  const replyText = Buffer.isBuffer(body) ? body.toString('latin1') : JSON.stringify(body);
  const ownerValues = [OWNER_DATE, ...Object.values(scenario.resourceIds)];
  return ownerValues.some((value) => replyText.includes(value)) ? 'visible' : 'ok';
}

test('every route has an access rule', () => {
  expect(Object.keys(ACCESS_RULES).sort()).toEqual(listRoutes(backend).sort());
});

test.each(Object.keys(ACCESS_RULES))(
  '%s follows its rule for each kind of caller',
  async (route) => {
    const { outcomes: expectedOutcomes, resetBefore } = ACCESS_RULES[route];
    let scenario = route.startsWith('DELETE') ? await createScenario() : sharedScenario;
    const outcomes = {};
    for (const caller of Object.keys(expectedOutcomes)) {
      if (caller === resetBefore) scenario = await createScenario();
      outcomes[caller] = await getOutcome(route, scenario, caller);
    }
    expect(outcomes).toEqual(expectedOutcomes);
  },
);
