/**
 * The one way to keep state on the device. Whatever is kept belongs to the person using it, and
 * goes when they sign out, unless its store says otherwise.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import { secureStorage } from '@/services/secureStorage';

/** A store with any flag must be named in `restore.ts`, so that it is loaded before any wipe. */
interface Options<State> extends Omit<PersistOptions<State, unknown>, 'storage'> {
  /** In the keychain. */
  secure?: boolean;
  outlastsSignOut?: boolean;
  /** Stays when the shop ends the session, which the person did not ask for. */
  outlastsExpiry?: boolean;
}

const loaded = new Map<string, (expired: boolean) => void>();

export function deviceStore<State>(initial: State, options: Options<State>) {
  const { secure, outlastsSignOut, outlastsExpiry, ...persisting } = options;
  const storage = createJSONStorage(() => (secure ? secureStorage : AsyncStorage));
  const store = create(persist(() => initial, { ...persisting, storage }));
  loaded.set(options.name, (expired) => {
    if (!outlastsSignOut && !(expired && outlastsExpiry)) store.setState(initial, true);
  });
  return store;
}

/** Also removes what no loaded store owns: the saved queries, and stores of unopened screens. */
export async function wipeDevice(expired = false): Promise<void> {
  loaded.forEach((wipe) => wipe(expired));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !loaded.has(key)));
}
