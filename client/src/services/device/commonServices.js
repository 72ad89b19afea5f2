import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

const getTimeZone = () => getCalendars()[0].timeZone ?? undefined;

/** Returns the services whose libraries run on phones and in a browser alike. */
export function createCommonServices() {
  // The default reachability probe contacts a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    storage: AsyncStorage,
    getNowMs: () => Date.now(),
    createUuid: () => randomUUID(),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getTimeZone,
    launchTimeZone: getTimeZone(),
    reloadApp: (reason) => reloadAppAsync(reason),
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToAppState(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
