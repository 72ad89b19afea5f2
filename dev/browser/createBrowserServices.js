import { createCommonServices } from '@tsugimeshi/client/src/services/device/commonServices.js';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.js';
import { createBrowserNotifications } from './browserNotifications.js';
import { browserTokenStore } from './browserTokenStore.js';

/** Returns the counterpart of `createDeviceServices` for a browser. */
export const createBrowserServices = ({ apiUrl }) => ({
  ...createCommonServices(),
  apiUrl,
  tokenStore: browserTokenStore,
  notifications: createBrowserNotifications(),
  DateTimePicker: BrowserDateTimePicker,
});
