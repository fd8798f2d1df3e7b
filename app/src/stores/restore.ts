import { useCart } from './cart';
import { useCheckout } from './checkout';
import { useCheckoutDraft } from './checkoutDraft';
import { usePhotoDrafts } from './photoDrafts';
import { usePreferences } from './preferences';
import { useProofDrafts } from './proofDrafts';
import { useReturnDrafts } from './returnDrafts';
import { useSeenNotices } from './seenNotices';
import { useEndedSessions, useOrderTokens, useSession } from './session';

const stores = [
  useReturnDrafts,
  useSession,
  useEndedSessions,
  useOrderTokens,
  useCart,
  usePreferences,
  useSeenNotices,
  usePhotoDrafts,
  useCheckoutDraft,
  useCheckout,
  useProofDrafts,
];

/** Resolves once the device has been read, whether or not reading succeeded. */
export async function restoreStores(): Promise<void> {
  await Promise.all(stores.map(({ persist }) => persist.hasHydrated() || persist.rehydrate()));
}
