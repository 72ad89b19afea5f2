import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { createDeviceServices } from './src/services/createDeviceServices.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = createDeviceServices({ apiUrl });

registerRootComponent(() => <App services={services} />);
