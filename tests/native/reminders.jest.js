import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createNotifications } from '@tsugimeshi/client/src/services/device/notifications.js';
import { createPlanEntry, putRecord } from '@tsugimeshi/core';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import {
  createTestServices,
  openStoredDiary,
  renderApp,
  storeDieter,
  TODAY,
} from './support/renderApp.js';

jest.useFakeTimers();
beforeEach(() => Notifications.cancelAllScheduledNotificationsAsync());

/** Opens the app at 11:00 with curry planned for lunch, and waits for its 55 reminders. */
async function openAppWithLunchPlan() {
  const services = createTestServices();
  const plan = createPlanEntry(
    { date: TODAY, slot: 'lunch', origin: 'user', items: [{ name: 'Curry', kcal: 600 }] },
    { nowMs: services.getNowMs(), createUuid: services.createUuid },
  );
  await storeDieter(services, {
    profile: { remindersOn: true },
    mutations: [putRecord('planEntry', plan)],
  });
  renderApp(services);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(55));
  const [[lunchRequest]] = Notifications.scheduleNotificationAsync.mock.calls;
  return { services, lunchRequest };
}

async function relaunchFromEatAction(services, request) {
  await screen.unmountAsync();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: 'eatPlan',
    notification: { request },
  });
  renderApp(services);
  await screen.findByText('Next meal', { includeHiddenElements: true });
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

const loadMealLogs = async (services) => (await openStoredDiary(services)).loadRecords('mealLog');

test('a planned meal is scheduled with a date trigger, a channel and the "Ate" category', async () => {
  const { lunchRequest } = await openAppWithLunchPlan();

  expect(lunchRequest).toEqual({
    identifier: expect.any(String),
    content: {
      title: expect.stringMatching(/^Lunch at 12:00\sPM$/),
      body: 'On the menu: Curry',
      data: { date: TODAY, slot: 'lunch', planHash: expect.any(String) },
      sound: true,
      categoryIdentifier: 'plannedMeal',
    },
    trigger: { type: 'date', date: new Date(2027, 0, 7, 11, 30).getTime(), channelId: 'reminders' },
  });
  const [dinnerRequest] = Notifications.scheduleNotificationAsync.mock.calls[1];
  expect(dinnerRequest.content).not.toHaveProperty('categoryIdentifier');
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenLastCalledWith('plannedMeal', [
    { identifier: 'eatPlan', buttonTitle: 'Ate', options: { opensAppToForeground: true } },
  ]);
  const channel = {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  };
  expect(Notifications.setNotificationChannelAsync.mock.lastCall).toEqual(
    Platform.select({ android: ['reminders', channel] }),
  );
});

test('a meal logged just before the app goes to the background cancels that notice alone', async () => {
  const { lunchRequest } = await openAppWithLunchPlan();
  await act(async () => fireEvent.press(screen.getAllByText('Ate')[0]));
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    [lunchRequest.identifier],
  ]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(55);
});

test('"Ate" on a killed app logs the plan, and a repeated launch does not override Undo', async () => {
  const { services, lunchRequest } = await openAppWithLunchPlan();
  await relaunchFromEatAction(services, lunchRequest);
  expect(await loadMealLogs(services)).toMatchObject([{ slot: 'lunch', method: 'plan' }]);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(lunchRequest.identifier);

  await act(async () => fireEvent.press(screen.getByText('Undo')));
  await relaunchFromEatAction(services, lunchRequest);
  expect(await loadMealLogs(services)).toEqual([]);
});

test('a launch without a session removes scheduled and delivered reminders', async () => {
  const { services } = await openAppWithLunchPlan();
  await screen.unmountAsync();
  await services.tokenStore.deleteToken();
  renderApp(services);

  await waitFor(() => expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled());
  expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
});

test('the prompt asks for alerts and sounds, after creating the channel on Android', async () => {
  expect(await createNotifications().requestPermission()).toBe('granted');
  expect(Notifications.requestPermissionsAsync.mock.calls).toEqual([
    [{ ios: { allowAlert: true, allowSound: true, allowBadge: false } }],
  ]);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

// The replies are those of the library's iOS and Android permission modules.
test.each([
  ['iOS before the prompt', 'undetermined', { status: 'undetermined', canAskAgain: true }],
  ['Android 13 before the prompt', 'undetermined', { status: 'denied', canAskAgain: true }],
  ['a refused prompt', 'denied', { status: 'denied', canAskAgain: false }],
  ['a disabled Android app', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission of %s is %s', async (_, expectedPermission, reply) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, ...reply });
  expect(await createNotifications().getPermission()).toBe(expectedPermission);
});

test("the system's settings open on the app's own page", async () => {
  await createNotifications().openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledWith();
});
