import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

import { useUnsavedSecrets } from '@/stores/keychain';

// The background poll needs the tokens while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  // A phone whose keystore is broken refuses every write, and its owner must still be able to buy.
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, options).then(
      () => useUnsavedSecrets.setState({ [key]: false }),
      () => useUnsavedSecrets.setState({ [key]: true }),
    ),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
