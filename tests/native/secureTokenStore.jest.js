import { secureTokenStore } from '@tsugimeshi/client/src/services/device/secureTokenStore.js';
import * as SecureStore from 'expo-secure-store';

test('the token is kept in an item that stays on this device and opens after the first unlock', async () => {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  await secureTokenStore.writeToken('secret');
  expect(SecureStore.setItemAsync.mock.calls).toEqual([['sessionToken', 'secret', options]]);
  expect(await secureTokenStore.readToken()).toBe('secret');
  expect(SecureStore.getItemAsync.mock.calls).toEqual([['sessionToken', options]]);

  await secureTokenStore.deleteToken();
  expect(SecureStore.deleteItemAsync.mock.calls).toEqual([['sessionToken', options]]);
  expect(await secureTokenStore.readToken()).toBeNull();
});
