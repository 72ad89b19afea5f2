/** Returns expo-notifications with the system's permission and schedule kept in memory. */
export function createNotificationsMock() {
  // jest-expo lacks the two Android-only modules that the library loads on import.
  globalThis.expo.modules.ExpoNotificationChannelManager = {};
  globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};
  const library = jest.requireActual('expo-notifications');
  const requests = new Map();
  const getPermissions = async () => ({ status: 'granted', granted: true, canAskAgain: true });
  const createAsyncMock = () => jest.fn(async () => {});

  return {
    ...library,
    __esModule: true,
    getPermissionsAsync: jest.fn(getPermissions),
    requestPermissionsAsync: jest.fn(getPermissions),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: createAsyncMock(),
    setNotificationCategoryAsync: createAsyncMock(),
    scheduleNotificationAsync: jest.fn(async (request) => {
      // The library's own function validates the trigger.
      await library.scheduleNotificationAsync(request);
      requests.set(request.identifier, request);
    }),
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    cancelScheduledNotificationAsync: jest.fn(async (id) => void requests.delete(id)),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => requests.clear()),
    dismissNotificationAsync: createAsyncMock(),
    dismissAllNotificationsAsync: createAsyncMock(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
}
