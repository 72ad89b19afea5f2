import { addDays, putRecord } from '@tsugimeshi/core';
import { createSampleProfile, generateHistory } from './generateHistory.js';
import { pushMutations } from './pushMutations.js';

/** The lowest stamp, so that seeding again never replaces what a developer changed. */
const SEED_UPDATED_AT = 1;

/** Gives `account` a profile and a diary of the `dayCount` days before today. */
export const seedDiary = ({ account, now }, { dayCount, ...options }) =>
  pushMutations(
    account,
    [
      putRecord('profile', createSampleProfile(now.date)),
      ...generateHistory({ today: now.date, dayCount, ...options }),
    ],
    SEED_UPDATED_AT,
  );

/** Logs today's breakfast for `account` once its time has passed. */
const seedTodayBreakfast = ({ account, now }) =>
  pushMutations(
    account,
    generateHistory({ today: addDays(now.date, 1), dayCount: 1 }).filter(
      ({ data }) => data.slot === 'breakfast' && data.localTime < now.time,
    ),
    SEED_UPDATED_AT,
  );

/**
 * `seed({backend, account, now})` runs at each start. A login that `isRelativeToToday` is recreated
 * on the first start of each day.
 */
export const TEST_LOGINS = [
  {
    email: 'demo@example.com',
    displayName: 'Mika',
    description: 'Three months of history',
    async seed(context) {
      await seedDiary(context, { dayCount: 91 });
      await seedTodayBreakfast(context);
    },
  },
  { email: 'new@example.com', description: 'A new dieter' },
  {
    email: 'six-days@example.com',
    displayName: 'Jun',
    description: "Six logged days, yesterday's lunch among them",
    isRelativeToToday: true,
    seed: (context) => seedDiary(context, { dayCount: 6 }),
  },
];
