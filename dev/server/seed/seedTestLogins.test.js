import { expect, onTestFinished, test } from 'vitest';
import { signIn, startTestBackend } from '../../../tests/support/index.js';
import { seedTestLogins } from './seedTestLogins.js';

test('seeding twice gives the professional five clients with plans, and lifts the sign-in limit', async () => {
  const backend = await startTestBackend();
  onTestFinished(backend.close);
  await seedTestLogins(backend);
  await seedTestLogins(backend);

  for (let index = 0; index < 5; index += 1) await signIn(backend, { email: 'pro@example.com' });
  const pro = await signIn(backend, { email: 'pro@example.com' });
  const { clients } = (await pro.request('GET', '/clients')).body;
  expect(clients).toHaveLength(5);
  for (const { id, lastRecordAt } of clients) {
    expect(lastRecordAt).not.toBeNull();
    expect((await pro.request('GET', `/clients/${id}/plans`)).body.plans).not.toEqual([]);
  }
  expect(await backend.queryRows("select id from links where state <> 'active'")).toEqual([]);
});
