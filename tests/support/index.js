export { linkAccounts } from '../../dev/server/linkAccounts.js';
export { createRequester, signIn } from '../../dev/server/signIn.js';
export { pushChanges } from './accountActions.js';
export { createFakeClock } from './createFakeClock.js';
export { createTestDatabase } from './createTestDatabase.js';
export { startTestBackend } from './startTestBackend.js';
