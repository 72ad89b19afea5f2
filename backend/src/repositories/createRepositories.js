import { createAiQuotaRepository } from './aiQuotaRepository.js';
import { createEntitlementRepository } from './entitlementRepository.js';
import { createRateLimitRepository } from './rateLimitRepository.js';
import { createSessionRepository } from './sessionRepository.js';
import { createSignInCodeRepository } from './signInCodeRepository.js';
import { createSyncRepository } from './syncRepository.js';
import { createUserRepository } from './userRepository.js';

/** Returns every repository on the result of `connectDatabase`. */
export const createRepositories = ({ db, pool }, settings) => ({
  aiQuota: createAiQuotaRepository(db),
  entitlements: createEntitlementRepository(db),
  rateLimits: createRateLimitRepository(pool, settings),
  sessions: createSessionRepository(db),
  signInCodes: createSignInCodeRepository(db),
  sync: createSyncRepository(db),
  users: createUserRepository(db),
});
