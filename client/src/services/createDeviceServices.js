import { Linking } from 'react-native';
import { NativeDateTimePicker } from '../components/common/NativeDateTimePicker.js';
import { createBilling } from './billing.js';
import { camera } from './device/camera.js';
import { createCommonServices } from './device/commonServices.js';
import { deviceLock } from './device/deviceLock.js';
import { fileStore } from './device/fileStore.js';
import { inputServices } from './device/inputServices.js';
import { createNotifications } from './device/notifications.js';
import { photoPicker } from './device/photoPicker.js';
import { preparePhoto } from './device/preparePhoto.js';
import { secureTokenStore } from './device/secureTokenStore.js';
import { sharing } from './device/sharing.js';

/** Returns the services of the production app, which talks to the backend at `apiUrl`. */
export const createDeviceServices = ({ apiUrl }) => ({
  ...createCommonServices(),
  ...inputServices,
  apiUrl,
  tokenStore: secureTokenStore,
  notifications: createNotifications(),
  DateTimePicker: NativeDateTimePicker,
  camera,
  photoPicker,
  preparePhoto,
  fileStore,
  sharing,
  deviceLock,
  createBilling,
  openSystemSettings: () => Linking.openSettings(),
});
