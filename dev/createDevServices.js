import { createDeviceServices } from '@tsugimeshi/client/src/services/createDeviceServices.js';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { connectPanelStore } from './panel/panelStore.js';

/** Returns the services of the dev entry: real adapters on a phone, stand-ins in a browser. */
export function createDevServices({ apiUrl, panelStore }) {
  const createServices = Platform.OS === 'web' ? createBrowserServices : createDeviceServices;
  return connectPanelStore(createServices({ apiUrl }), panelStore);
}
