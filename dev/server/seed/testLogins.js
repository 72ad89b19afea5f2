import { FREE_AI_USE_LIMIT } from '@tsugimeshi/core';
import { FAKE_RECEIPTS } from '../../fakeReceipts.js';
import { spendAiUses } from '../spendAiUses.js';
import { seedClients } from './seedClients.js';
import { seedDemoDiary } from './seedDemoDiary.js';
import { seedDiary } from './seedDiary.js';

/**
 * `seed({backend, account, now, timeZone})` runs at each start. A login that `isRelativeToToday` is
 * recreated on the first start of each day.
 */
export const TEST_LOGINS = [
  {
    email: 'demo@example.com',
    displayName: 'Mika',
    description: 'Three months of history and a few plans',
    seed: seedDemoDiary,
  },
  { email: 'new@example.com', description: 'A new dieter' },
  {
    email: 'six-days@example.com',
    displayName: 'Jun',
    description: "Six logged days, yesterday's lunch among them",
    isRelativeToToday: true,
    seed: (context) => seedDiary(context, { dayCount: 6 }),
  },
  {
    email: 'ai-limit@example.com',
    displayName: 'Sora',
    description: 'Ten free AI uses spent',
    async seed(context) {
      await seedDiary(context, { dayCount: 14 });
      await context.account.request('POST', '/entitlement', { receipt: FAKE_RECEIPTS.free });
      await spendAiUses(context.account, FREE_AI_USE_LIMIT);
    },
  },
  {
    email: 'pro@example.com',
    role: 'pro',
    displayName: 'Aoba Clinic',
    description: 'A professional with five clients, Mika among them',
    seed: seedClients,
  },
];
