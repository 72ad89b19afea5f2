import { NativeDateTimePicker } from '../components/common/NativeDateTimePicker.js';
import { createCommonServices } from './device/commonServices.js';
import { createNotifications } from './device/notifications.js';
import { secureTokenStore } from './device/secureTokenStore.js';

/** Returns the services of the production app, which talks to the backend at `apiUrl`. */
export const createDeviceServices = ({ apiUrl }) => ({
  ...createCommonServices(),
  apiUrl,
  tokenStore: secureTokenStore,
  notifications: createNotifications(),
  DateTimePicker: NativeDateTimePicker,
});
