import type { Favourite } from '@showroom/domain/api/account';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { useUser } from '@/stores/session';

import { api } from './api';
import { fetchAll } from './paging';
import { queryClient } from './queryClient';

export type FavouriteAlerts = Partial<Pick<Favourite, 'alertPrice' | 'alertStock'>>;

/** Every heart asks the same list, so it is fetched whole. */
const favouritesQuery = queryOptions({
  queryKey: ['account', 'favourites'],
  queryFn: ({ signal }) => fetchAll<Favourite>('/favourites', signal),
});

/** Disabled for a guest. */
export const useFavourites = () => useQuery({ ...favouritesQuery, enabled: useUser() !== null });

export function useIsFavourite(variantId: string): boolean {
  const { data } = useQuery({
    ...favouritesQuery,
    enabled: useUser() !== null,
    refetchOnMount: false,
    select: (favourites) => favourites.some((saved) => saved.variantId === variantId),
  });
  return data ?? false;
}

const refreshFavourites = () => queryClient.invalidateQueries(favouritesQuery);

/** Saves a variant with the alerts given (`{}` leaves them as they are); null removes it. */
export function useChangeFavourite(variantId: string) {
  const path = `/favourites/${variantId}`;
  return useMutation({
    // Quick taps reach the server in the order they were made.
    scope: { id: path },
    mutationFn: (alerts: FavouriteAlerts | null) =>
      alerts ? api.put(path, alerts) : api.delete(path),
    onSuccess: refreshFavourites,
  });
}
