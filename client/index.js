import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { createDeviceServices } from './src/services/createDeviceServices.js';
import { reloadOnTimeZoneChange } from './src/services/device/reloadOnTimeZoneChange.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = createDeviceServices({ apiUrl });
reloadOnTimeZoneChange(services);

registerRootComponent(() => <App services={services} />);
