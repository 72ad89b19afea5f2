import { camera } from '@tsugimeshi/client/src/services/device/camera.js';
import { createCommonServices } from '@tsugimeshi/client/src/services/device/commonServices.js';
import { preparePhoto } from '@tsugimeshi/client/src/services/device/preparePhoto.js';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.js';
import { browserDeviceLock } from './browserDeviceLock.js';
import { browserFileStore } from './browserFileStore.js';
import { createBrowserNotifications } from './browserNotifications.js';
import { browserPhotoPicker } from './browserPhotoPicker.js';
import { browserSharing } from './browserSharing.js';
import { browserStorage } from './browserStorage.js';
import { browserTokenStore } from './browserTokenStore.js';
import { createBrowserInputServices } from './createBrowserInputServices.js';

/** Returns the counterpart of `createDeviceServices` for a browser. */
export const createBrowserServices = ({ apiUrl }) => ({
  ...createCommonServices(),
  ...createBrowserInputServices(),
  apiUrl,
  // A browser's `Date` follows a change of time zone without a reload.
  reloadApp: async () => {},
  storage: browserStorage,
  tokenStore: browserTokenStore,
  notifications: createBrowserNotifications(),
  DateTimePicker: BrowserDateTimePicker,
  camera,
  photoPicker: browserPhotoPicker,
  preparePhoto,
  fileStore: browserFileStore,
  sharing: browserSharing,
  deviceLock: browserDeviceLock,
  openSystemSettings: async () => window.alert("On a phone, this opens the app's system settings."),
});
