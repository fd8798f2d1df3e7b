import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { StateStorage } from 'zustand/middleware';

import { useUnsavedSecrets } from '@/stores/keychain';

// The background poll needs the tokens while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

// iOS keeps the keychain when the app is deleted, and the phone may have changed hands since. The
// app's own storage goes with it, and is asked here before anything writes to it.
const reinstalled =
  Platform.OS === 'ios' &&
  AsyncStorage.getAllKeys().then(
    (keys) => keys.length === 0,
    () => false,
  );

async function read(key: string): Promise<string | null> {
  const isInherited = (await reinstalled) && !(key in useUnsavedSecrets.getState());
  if (!isInherited) return SecureStore.getItemAsync(key, options);
  await SecureStore.deleteItemAsync(key, options);
  return null;
}

export const secureStorage: StateStorage = {
  getItem: read,
  // A phone whose keystore is broken refuses every write, and its owner must still be able to buy.
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, options).then(
      () => useUnsavedSecrets.setState({ [key]: false }),
      () => useUnsavedSecrets.setState({ [key]: true }),
    ),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};

/**
 * For a secret that does more harm lost than kept outside the keychain. While that refuses it, it is
 * in the app's own storage, which is then the newer copy.
 */
export const lastingStorage: StateStorage = {
  ...secureStorage,
  getItem: async (key) => (await AsyncStorage.getItem(key)) ?? read(key),
  async setItem(key, value) {
    await secureStorage.setItem(key, value);
    const refused = useUnsavedSecrets.getState()[key];
    await (refused ? AsyncStorage.setItem(key, value) : AsyncStorage.removeItem(key));
  },
};
