import { useCart } from './cart';
import { useOrderTokens, useSession } from './session';

/** Resolves once the device has been read, whether or not reading succeeded. */
export async function restoreStores(): Promise<void> {
  await Promise.all(
    [useSession, useOrderTokens, useCart].map(
      ({ persist }) => persist.hasHydrated() || persist.rehydrate(),
    ),
  );
}
