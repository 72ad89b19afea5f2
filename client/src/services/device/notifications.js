import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'plannedMeal';
const EAT_ACTION_ID = 'eatPlan';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  // Android 13 and later report `status` denied before the first prompt too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/**
 * Returns the local notification service on expo-notifications. A permission is `granted`, `denied`
 * or, while the system would still show its prompt, `undetermined`.
 */
export function createNotifications() {
  let channelName = 'Reminders';

  async function saveChannel() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    /** Shows the system's prompt if it still can, and resolves to the permission. */
    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await saveChannel();
      const options = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };
      return toPermission(await Notifications.requestPermissionsAsync(options));
    },

    openSystemSettings: () => Linking.openSettings(),

    /** Registers the translated `channelName` and `eatActionTitle` of `labels` with the system. */
    async configure(labels) {
      channelName = labels.channelName;
      Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
      await saveChannel();
      await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
        {
          identifier: EAT_ACTION_ID,
          buttonTitle: labels.eatActionTitle,
          // A background action does not reach a killed app.
          options: { opensAppToForeground: true },
        },
      ]);
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    schedule: ({ id, title, body, triggerAtMs, hasEatAction, data }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data,
          sound: true,
          ...(hasEatAction && { categoryIdentifier: CATEGORY_ID }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAtMs,
          channelId: CHANNEL_ID,
        },
      }),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    /** Removes every scheduled and every delivered notification, and any unhandled press. */
    async cancelAll() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    /**
     * Calls `listener({id, data, isEatAction})` for each pressed notification, starting with one
     * that launched the app. Returns the unsubscriber.
     */
    subscribeToResponses(listener) {
      function handleResponse({ actionIdentifier, notification: { request } }) {
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification in the tray after one of its actions.
        Notifications.dismissNotificationAsync(request.identifier).catch(() => {});
        listener({
          id: request.identifier,
          data: request.content.data ?? {},
          isEatAction: actionIdentifier === EAT_ACTION_ID,
        });
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
