import '@expo/metro-runtime';
import { App } from '@tsugimeshi/client/src/App.js';
import { Fill } from '@tsugimeshi/client/src/components/common/Fill.js';
import { registerRootComponent } from 'expo';
import { simulateFontScale } from './browser/simulateFontScale.js';
import { createDevServices } from './createDevServices.js';
import { createPanelStore } from './panel/panelStore.js';
import { DevPanel } from './panel/DevPanel.js';

// Tests and screenshots load one web export with `?apiUrl=…&panel=off`.
const urlParameters = new URLSearchParams(globalThis.location?.search);
const apiUrl = urlParameters.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
if (urlParameters.has('fontScale')) simulateFontScale(Number(urlParameters.get('fontScale')));
const panelStore = createPanelStore();
const services = createDevServices({ apiUrl, panelStore });

registerRootComponent(() => (
  <Fill>
    <App services={services} />
    {urlParameters.get('panel') !== 'off' && <DevPanel services={services} store={panelStore} />}
  </Fill>
));
