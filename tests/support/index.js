export { linkAccounts } from '../../dev/server/linkAccounts.js';
export { pushChanges } from '../../dev/server/pushChanges.js';
export { createRequester, signIn } from '../../dev/server/signIn.js';
export { createFakeClock } from './createFakeClock.js';
export { createTestDatabase } from './createTestDatabase.js';
export { startTestBackend } from './startTestBackend.js';
