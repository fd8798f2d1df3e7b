import { useAddresses } from '@/services/addresses';
import { useGovernorates, useShop, useShowrooms } from '@/services/shop';
import { useCheckoutDraft } from '@/stores/checkoutDraft';
import { useUser } from '@/stores/session';

import type { Offered } from './choices';

/** The four lists that checkout chooses from, as one query. */
export function useOffered() {
  const shop = useShop();
  const showrooms = useShowrooms();
  const governorates = useGovernorates();
  const addresses = useAddresses();
  const signedIn = useUser() !== null;
  const { fulfilment, addressId } = useCheckoutDraft();
  const queries = [shop, showrooms, governorates, ...(signedIn ? [addresses] : [])];

  // The first choice is made from fresh addresses. If they fail, only an order to one is held up.
  const awaited = !fulfilment && (addresses.isPending || addresses.isFetching);
  const needed = fulfilment === 'delivery' && !!addressId && !addresses.data;
  const lacksAddresses = signedIn && (awaited || needed);
  const data: Offered | undefined =
    shop.data && showrooms.data && governorates.data && !lacksAddresses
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
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
