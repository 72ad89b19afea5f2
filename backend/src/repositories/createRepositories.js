import { createAiQuotaRepository } from './aiQuotaRepository.js';
import { createEntitlementRepository } from './entitlementRepository.js';
import { createLinkCodeRepository } from './linkCodeRepository.js';
import { createLinkRepository } from './linkRepository.js';
import { createMediaDeletionRepository } from './mediaDeletionRepository.js';
import { createPhotoRepository } from './photoRepository.js';
import { createRateLimitRepository } from './rateLimitRepository.js';
import { createRecordRepository } from './recordRepository.js';
import { createSessionRepository } from './sessionRepository.js';
import { createSignInCodeRepository } from './signInCodeRepository.js';
import { createSocketRepository } from './socketRepository.js';
import { createSyncRepository } from './syncRepository.js';
import { createUserRepository } from './userRepository.js';

/** Returns every repository on the result of `connectDatabase`. */
export const createRepositories = ({ db, pool }, settings) => ({
  aiQuota: createAiQuotaRepository(db),
  entitlements: createEntitlementRepository(db),
  linkCodes: createLinkCodeRepository(db),
  links: createLinkRepository(db),
  mediaDeletions: createMediaDeletionRepository(db),
  photos: createPhotoRepository(db),
  rateLimits: createRateLimitRepository(pool, settings),
  records: createRecordRepository(db),
  sessions: createSessionRepository(db),
  signInCodes: createSignInCodeRepository(db),
  sockets: createSocketRepository(db),
  sync: createSyncRepository(db),
  users: createUserRepository(db),
});
