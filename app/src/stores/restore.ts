import { useCart } from './cart';
import { usePhotoDrafts } from './photoDrafts';
import { usePreferences } from './preferences';
import { useSeenNotices } from './seenNotices';
import { useOrderTokens, useSession } from './session';

const stores = [
  useSession,
  useOrderTokens,
  useCart,
  usePreferences,
  useSeenNotices,
  usePhotoDrafts,
];

/** Resolves once the device has been read, whether or not reading succeeded. */
export async function restoreStores(): Promise<void> {
  await Promise.all(stores.map(({ persist }) => persist.hasHydrated() || persist.rehydrate()));
}
