/**
 * The one way to keep state on the device. Whatever is kept belongs to the person using it, and
 * goes when they sign out, unless its store says otherwise.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import {
  createJSONStorage,
  persist,
  type PersistOptions,
  type StateStorage,
} from 'zustand/middleware';

/** A store with any of these must be loaded before any wipe, as those in `restore.ts` are. */
interface Options<State> extends Omit<PersistOptions<State, unknown>, 'storage'> {
  /** Instead of the app's own storage. */
  keptIn?: StateStorage;
  outlastsSignOut?: boolean;
  /** What stays when the shop ends the session, which the person did not ask for. */
  afterExpiry?: (state: State) => State;
}

const loaded = new Map<string, (expired: boolean) => void>();

export function deviceStore<State>(initial: State, options: Options<State>) {
  const { keptIn = AsyncStorage, outlastsSignOut, afterExpiry, ...persisting } = options;
  const storage = createJSONStorage(() => keptIn);
  const store = create(persist(() => initial, { ...persisting, storage }));
  loaded.set(options.name, (expired) => {
    if (outlastsSignOut) return;
    store.setState(expired && afterExpiry ? afterExpiry : initial, true);
  });
  return store;
}

/** Also removes what no loaded store owns: the saved queries, and stores of unopened screens. */
export async function wipeDevice(expired = false): Promise<void> {
  loaded.forEach((wipe) => wipe(expired));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !loaded.has(key)));
}
