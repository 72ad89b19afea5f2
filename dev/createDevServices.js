import { createDeviceServices } from '@tsugimeshi/client/src/services/createDeviceServices.js';
import { Platform } from 'react-native';
import { createFakeBilling } from './billing-fake.js';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { connectPanelStore } from './panel/panelStore.js';

/** Returns the services of the dev entry: real adapters on a phone, stand-ins in a browser. */
export function createDevServices({ apiUrl, panelStore }) {
  const createServices = Platform.OS === 'web' ? createBrowserServices : createDeviceServices;
  const services = { ...createServices({ apiUrl }), createBilling: createFakeBilling };
  return connectPanelStore(services, panelStore);
}
