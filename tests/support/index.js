export { createRequester, signIn } from '../../dev/server/signIn.js';
export { linkAccounts, pushChanges } from './accountActions.js';
export { createFakeClock } from './createFakeClock.js';
export { createTestDatabase } from './createTestDatabase.js';
export { startTestBackend } from './startTestBackend.js';
