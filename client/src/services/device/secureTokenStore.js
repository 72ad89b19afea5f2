import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
// The app can start in the background while the phone is locked; the token stays out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the session token in the iOS Keychain or the Android Keystore. */
export const secureTokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
