import { useAddresses } from '@/services/account';
import { useGovernorates, useShop, useShowrooms } from '@/services/shop';
import { useUser } from '@/stores/session';

import type { Offered } from './choices';

/** The four lists that checkout chooses from, as one query. */
export function useOffered() {
  const shop = useShop();
  const showrooms = useShowrooms();
  const governorates = useGovernorates();
  const addresses = useAddresses();
  const queries = [shop, showrooms, governorates, ...(useUser() ? [addresses] : [])];

  // Without the saved addresses an order can still be placed; only their first load is awaited.
  const data: Offered | undefined =
    shop.data && showrooms.data && governorates.data && !addresses.isLoading
      ? {
          paymentMethods: shop.data.paymentMethods,
          showrooms: showrooms.data,
          governorates: governorates.data,
          addresses: addresses.data ?? [],
        }
      : undefined;

  return {
    data,
    error: queries.find(({ error }) => error)?.error,
    isPaused: false,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
