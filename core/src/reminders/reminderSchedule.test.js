import { describe, expect, test } from 'vitest';
import { DEFAULT_MEAL_TIMES } from '../constants.js';
import { getLoggingReminderTime, listReminders } from './reminderSchedule.js';

const TODAY = '2027-01-07';
const ITEMS = [{ name: 'Curry', kcal: 600 }];

const createLog = (slot, fields) => ({
  id: slot,
  date: TODAY,
  slot,
  items: ITEMS,
  photoKeys: [],
  ...fields,
});
const createPlan = (slot, fields) => ({
  id: slot,
  date: TODAY,
  slot,
  origin: 'user',
  state: 'planned',
  items: ITEMS,
  ...fields,
});

const listAllReminders = ({ time = '00:00', profile, mealLogs = [], planEntries = [] } = {}) =>
  listReminders({
    now: { date: TODAY, time },
    profile: { remindersOn: true, mealTimes: DEFAULT_MEAL_TIMES, ...profile },
    mealLogs,
    planEntries,
  });

const listTimesOfToday = (options) =>
  listAllReminders(options)
    .filter(({ date }) => date === TODAY)
    .map(({ time }) => time);

describe('listReminders', () => {
  test('a day has a notice 30 minutes before each meal and one evening reminder', () => {
    expect(listTimesOfToday()).toEqual(['06:30', '11:30', '18:30', '21:00']);
  });

  test('14 days are covered within the 64 pending notifications of iOS', () => {
    const reminders = listAllReminders();
    expect(reminders).toHaveLength(56);
    expect(reminders.at(-1)).toEqual({ type: 'logging', date: '2027-01-20', time: '21:00' });
  });

  test('a reminder whose minute has begun is left out', () => {
    expect(listTimesOfToday({ time: '11:29' })).toEqual(['11:30', '18:30', '21:00']);
    expect(listTimesOfToday({ time: '11:30' })).toEqual(['18:30', '21:00']);
  });

  test('lunch logged at 11:00 has no notice at 11:30', () => {
    expect(listTimesOfToday({ time: '11:00', mealLogs: [createLog('lunch')] })).toEqual([
      '18:30',
      '21:00',
    ]);
  });

  test('a planned meal keeps its notice after a drink, and loses it after a photo', () => {
    const planEntries = [createPlan('lunch')];
    const drinkLog = createLog('lunch', { items: [{ name: 'Tea', kcal: 0, category: 'drink' }] });
    const photoLog = createLog('lunch', { items: [], photoKeys: ['photo'] });
    expect(listTimesOfToday({ planEntries, mealLogs: [drinkLog] })).toContain('11:30');
    expect(listTimesOfToday({ planEntries, mealLogs: [photoLog] })).not.toContain('11:30');
  });

  test('a day whose main meals are all logged or skipped has no reminder', () => {
    const mealLogs = [createLog('lunch'), createLog('dinner')];
    const planEntries = [createPlan('breakfast', { state: 'skipped' })];
    expect(listTimesOfToday({ mealLogs, planEntries })).toEqual([]);
  });

  test('a notice holds the plan that the slot shows', () => {
    const ownPlan = createPlan('lunch');
    const planEntries = [createPlan('lunch', { id: 'generated', origin: 'auto' }), ownPlan];
    expect(listAllReminders({ time: '11:00', planEntries })[0].meal.plan).toBe(ownPlan);
  });

  test('the notice of a meal at 00:15 is at 23:45 on the previous date', () => {
    const profile = { mealTimes: { ...DEFAULT_MEAL_TIMES, breakfast: '00:15' } };
    expect(listAllReminders({ time: '22:00', profile })[0]).toMatchObject({
      date: TODAY,
      time: '23:45',
      meal: { date: '2027-01-08', slot: 'breakfast' },
    });
  });

  test.each([
    [{ remindersOn: false }, []],
    [{ remindersOn: false, loggingReminderOn: true }, ['21:00']],
    [{ remindersOn: true, loggingReminderOn: false }, ['06:30', '11:30', '18:30']],
  ])('the switches %o give %j', (profile, expectedTimes) => {
    expect(listTimesOfToday({ profile })).toEqual(expectedTimes);
  });
});

test.each([
  ['17:00', '20:00'],
  ['20:30', '22:30'],
  ['23:00', '23:59'],
])('dinner at %s has its logging reminder at %s', (dinner, expectedTime) => {
  expect(getLoggingReminderTime({ dinner })).toBe(expectedTime);
});
