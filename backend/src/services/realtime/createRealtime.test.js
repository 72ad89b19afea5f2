import { io } from 'socket.io-client';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  createBodyPhotoChange,
  createMealLogChange,
} from '../../../../tests/support/changeFixtures.js';
import { uploadPhoto } from '../../../../tests/support/imageFixtures.js';
import {
  linkAccounts,
  pushChanges,
  signIn,
  startTestBackend,
} from '../../../../tests/support/index.js';

const POLL_OPTIONS = { timeout: 20_000, interval: 10 };

// Requests go to one instance and sockets to the other.
let httpInstance, socketInstance, dieter, pro;
beforeAll(async () => {
  httpInstance = await startTestBackend({ settings: { logLevel: 'silent' } });
  socketInstance = await startTestBackend({ databaseUrl: httpInstance.databaseUrl });
});
beforeEach(async () => {
  [dieter, pro] = await Promise.all([signIn(httpInstance), signIn(httpInstance, { role: 'pro' })]);
});
afterAll(async () => {
  await socketInstance.close();
  await httpInstance.close();
});

/** Connects with `token` and returns the list that collects `[eventName, payload]`. */
async function recordEvents({ token, instance = socketInstance }) {
  const socket = io(instance.url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  const events = [];
  socket.onAny((...event) => events.push(event));
  socket.on('disconnect', (reason) => events.push(['disconnect', reason]));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return events;
}

const expectEvents = (events, expectedEvents) =>
  expect.poll(() => events, POLL_OPTIONS).toEqual(expectedEvents);
const createLinkEvent = ({ id, clientId, proId }) => [
  'link:changed',
  { linkId: id, clientId, proId },
];
const DISCONNECT_EVENT = ['disconnect', 'io server disconnect'];

test.each([undefined, 'unknown', { length: 1 }])('the token %j is refused', async (token) => {
  await expect(recordEvents({ token })).rejects.toThrow('unauthorized');
});

test("a new link and a new meal reach the professional and the client's devices", async () => {
  const [dieterEvents, proEvents] = await Promise.all([dieter, pro].map(recordEvents));
  const linkEvent = createLinkEvent(await linkAccounts(dieter, pro));
  await expectEvents(dieterEvents, [linkEvent]);
  await pushChanges(dieter, createMealLogChange());
  await expectEvents(proEvents, [linkEvent, linkEvent]);
  await expect
    .poll(() => dieterEvents.toSorted(), POLL_OPTIONS)
    .toEqual([linkEvent, linkEvent, ['sync:changed', { cursor: 1 }]]);
});

test('a push reaches a socket on its own instance, alone and with one on another', async () => {
  const localEvents = await recordEvents({ ...dieter, instance: httpInstance });
  await pushChanges(dieter, createMealLogChange());
  const remoteEvents = await recordEvents(dieter);
  await pushChanges(dieter, createMealLogChange());
  const [firstEvent, secondEvent] = [1, 2].map((cursor) => ['sync:changed', { cursor }]);
  await expectEvents(localEvents, [firstEvent, secondEvent]);
  await expectEvents(remoteEvents, [secondEvent]);
});

test('a meal photo that arrives after its log is announced to the professional', async () => {
  const link = await linkAccounts(dieter, pro);
  const photoKey = crypto.randomUUID();
  await pushChanges(dieter, createMealLogChange({ photoKeys: [photoKey] }));
  const proEvents = await recordEvents(pro);
  await uploadPhoto(dieter, { photoKey });
  await expectEvents(proEvents, [createLinkEvent(link)]);
});

test("a client's new name or time zone is announced to the professional", async () => {
  const link = await linkAccounts(dieter, pro);
  const proEvents = await recordEvents(pro);
  await dieter.request('PATCH', '/account', { displayName: 'Mai' });
  await dieter.request('PATCH', '/account', { timeZone: 'Pacific/Honolulu' });
  await expectEvents(proEvents, [link, link].map(createLinkEvent));
});

test('a professional gets no event for a body photo, nor for a meal after revocation', async () => {
  const link = await linkAccounts(dieter, pro);
  const proEvents = await recordEvents(pro);
  await pushChanges(dieter, createBodyPhotoChange(await uploadPhoto(dieter, { purpose: 'body' })));
  await dieter.request('DELETE', `/links/${link.id}`);
  await pushChanges(dieter, createMealLogChange());
  // The event of this later link shows that no earlier one is still in transit.
  const laterLink = await linkAccounts(await signIn(httpInstance), pro);
  await expectEvents(proEvents, [link, laterLink].map(createLinkEvent));
});

test("signing out disconnects that session's socket and no other", async () => {
  const secondPhone = await signIn(httpInstance, { email: dieter.user.email });
  const [firstEvents, secondEvents] = await Promise.all([dieter, secondPhone].map(recordEvents));
  await dieter.request('DELETE', '/auth/session');
  await pushChanges(secondPhone, createMealLogChange());
  await expectEvents(secondEvents, [['sync:changed', { cursor: 1 }]]);
  await expectEvents(firstEvents, [DISCONNECT_EVENT]);
});

test('deleting the account disconnects it and tells its professional', async () => {
  const link = await linkAccounts(dieter, pro);
  const [dieterEvents, proEvents] = await Promise.all([dieter, pro].map(recordEvents));
  await dieter.request('DELETE', '/account');
  await expectEvents(dieterEvents, [DISCONNECT_EVENT]);
  await expectEvents(proEvents, [createLinkEvent(link)]);
  await expect(recordEvents(dieter)).rejects.toThrow('account_deleted');
});

test('a push with no listener runs only the session lookup and the write', async () => {
  await linkAccounts(dieter, pro);
  const querySpy = vi.spyOn(httpInstance.dependencies.database.pool, 'query');
  onTestFinished(() => querySpy.mockRestore());
  await pushChanges(dieter, createMealLogChange());
  expect(querySpy.mock.calls.filter(([query]) => query.text)).toHaveLength(2);
  expect(JSON.stringify(querySpy.mock.calls)).not.toContain(':changed');
});

test('events resume after the database connections are terminated', async () => {
  const events = await recordEvents(dieter);
  await httpInstance.terminateDatabaseConnections();
  await vi.waitFor(
    async () => {
      await pushChanges(dieter, createMealLogChange());
      expect(events[0]?.[0]).toBe('sync:changed');
    },
    { ...POLL_OPTIONS, interval: 200 },
  );
});
