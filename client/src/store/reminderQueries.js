import { describeItems } from '@tsugimeshi/catalog';
import {
  addDays,
  canEatPlan,
  fromWallClock,
  hashText,
  listReminders,
  REMINDER_DAY_COUNT,
  toWallClock,
} from '@tsugimeshi/core';

const hashJson = (value) => hashText(JSON.stringify(value)).toString(36);

/** Returns a hash of the dishes that "Ate" would log for `meal`, or undefined if there are none. */
export const hashPlannedDishes = (meal) =>
  canEatPlan(meal) ? hashJson(meal.plan.items.map(({ name }) => name)) : undefined;

function describeMeal(meal, { t, language }) {
  if (canEatPlan(meal)) {
    return t('reminders.meal.planned', { dishes: describeItems(meal.plan.items, language) });
  }
  return (meal.status === 'planned' && meal.plan.eventNote) || t('reminders.meal.empty');
}

/** Returns the `title` and `body` of a `reminder` from `listReminders`. */
function describeReminder({ type, meal, mealTime }, translator) {
  const { t } = translator;
  if (type === 'logging') {
    return { title: t('reminders.logging.title'), body: t('reminders.logging.body') };
  }
  const values = { slot: t(`common.slot.${meal.slot}`), time: translator.formatTime(mealTime) };
  return { title: t('reminders.meal.title', values), body: describeMeal(meal, translator) };
}

function toNotificationRequest(reminder, translator) {
  const { date, time, meal } = reminder;
  const planHash = meal && hashPlannedDishes(meal);
  const content = {
    ...describeReminder(reminder, translator),
    triggerAtMs: fromWallClock(date, time).getTime(),
    hasEatAction: Boolean(planHash),
    data: planHash ? { date: meal.date, slot: meal.slot, planHash } : {},
  };
  return { ...content, id: `${date}T${time}_${hashJson(content)}` };
}

/** Resolves to the notification `requests` and system `labels` for `replica` at `nowMs`. */
export async function loadReminderSchedule(replica, { nowMs, translator }) {
  const now = toWallClock(nowMs);
  const query = { from: now.date, to: addDays(now.date, REMINDER_DAY_COUNT - 1) };
  const [[profile], mealLogs, planEntries] = await Promise.all([
    replica.loadRecords('profile'),
    replica.loadRecords('mealLog', query),
    replica.loadRecords('planEntry', query),
  ]);
  return {
    requests: listReminders({ now, profile, mealLogs, planEntries }).map((reminder) =>
      toNotificationRequest(reminder, translator),
    ),
    labels: {
      channelName: translator.t('reminders.heading'),
      eatActionTitle: translator.t('meal.ate'),
    },
  };
}
