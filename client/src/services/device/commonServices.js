import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

/** Returns the services whose libraries run on phones and in a browser alike. */
export function createCommonServices() {
  // The default reachability probe contacts a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    storage: AsyncStorage,
    getNowMs: () => Date.now(),
    createUuid: () => randomUUID(),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getTimeZone: () => getCalendars()[0].timeZone ?? undefined,
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToAppState(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
