import { addDays, putRecord } from '@tsugimeshi/core';
import { createSampleProfile, generateHistory } from './generateHistory.js';
import { generatePlans } from './generatePlans.js';
import { pushMutations } from './pushMutations.js';

/** The lowest stamp, so that seeding again never replaces what a developer changed. */
const SEED_UPDATED_AT = 1;

/**
 * Gives `account` a profile and a diary up to `now` (`{date, time}`).
 * @param {object} options Any option not listed here goes to `generateHistory`.
 * @param {object} [options.profile] Fields that replace those of the sample profile.
 * @param {string[]} [options.todaySlots] Today's meals that are logged once their time has passed.
 * @param {object} [options.plans] Options of `generatePlans`; `startDate` defaults to tomorrow.
 * @param {object[]} [options.mutations] Further mutations to push.
 */
export async function seedDiary({ backend, account, now }, options) {
  const {
    profile: profileFields,
    todaySlots = [],
    plans,
    mutations = [],
    ...otherOptions
  } = options;
  const profile = createSampleProfile(now.date, profileFields);
  const historyOptions = { ...otherOptions, startWeightKg: profile.startWeightKg };
  const tomorrow = addDays(now.date, 1);
  const history = [
    ...generateHistory({ ...historyOptions, today: now.date }),
    ...generateHistory({ ...historyOptions, today: tomorrow, dayCount: 1 }).filter(
      ({ data }) => todaySlots.includes(data.slot) && data.localTime < now.time,
    ),
  ];
  const planMutations = plans
    ? generatePlans({ ...historyOptions, startDate: tomorrow, ...plans })
    : [];
  await pushMutations(
    account,
    [putRecord('profile', profile), ...history, ...planMutations, ...mutations],
    SEED_UPDATED_AT,
  );

  // A client's last record is the newest stamp above the lowest; any edit of this log is newer still.
  const lastLog = history
    .filter(({ type }) => type === 'mealLog')
    .sort((first, second) => first.data.eatenAt - second.data.eatenAt)
    .at(-1);
  if (!lastLog) return;
  const updatedAt = Math.min(lastLog.data.eatenAt, backend.dependencies.clock.now());
  await pushMutations(account, [lastLog], updatedAt);
}
