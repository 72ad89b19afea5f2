import { toWallClock } from '@tsugimeshi/core';
import { signIn } from '../signIn.js';
import { SAMPLE_CLIENTS } from './seedClients.js';
import { TEST_LOGINS } from './testLogins.js';

export { TEST_LOGINS };

/** Each start signs in to the seeded accounts, so a few restarts would reach the limit of codes. */
function exemptFromSignInLimits({ inbox, dependencies }) {
  const emails = [...TEST_LOGINS, ...SAMPLE_CLIENTS].map(({ email }) => email);
  const { rateLimits } = dependencies.repositories;
  inbox.addMessageListener(({ to }) => {
    if (emails.includes(to)) rateLimits.deleteCounters(to).catch(console.error);
  });
}

/** Creates the accounts of `TEST_LOGINS` on `backend` and extends their histories up to today. */
export async function seedTestLogins(backend) {
  exemptFromSignInLimits(backend);
  const now = toWallClock(Date.now());
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  for (const { email, role, displayName, isRelativeToToday, seed } of TEST_LOGINS) {
    let account = await signIn(backend, { email, role, displayName, timeZone });
    if (isRelativeToToday && toWallClock(account.user.createdAt).date !== now.date) {
      await account.request('DELETE', '/account');
      account = await signIn(backend, { email, role, displayName, timeZone });
    }
    await seed?.({ backend, account, now, timeZone });
    await account.request('DELETE', '/auth/session');
  }
}
