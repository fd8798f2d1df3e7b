import type { Page } from '@showroom/domain/api/fields';
import type { Collection } from '@showroom/domain/api/manage-catalogue';
import type { Governorate, ShopInfo, Showroom } from '@showroom/domain/api/shop';
import { useQuery } from '@tanstack/react-query';

import { api } from './api';

export const useShop = () =>
  useQuery({
    queryKey: ['shop', 'info'],
    queryFn: ({ signal }) => api.get<ShopInfo>('/shop', { signal }),
  });

const useShopList = <Item>(name: string, enabled = true) =>
  useQuery({
    queryKey: ['shop', name],
    queryFn: async ({ signal }) => (await api.get<Page<Item>>(`/${name}`, { signal })).items,
    enabled,
  });

export const useCollectionNames = (enabled?: boolean) =>
  useShopList<Collection>('collections', enabled);

export const useShowrooms = () => useShopList<Showroom>('showrooms');

/** Only those that the shop delivers to. */
export const useGovernorates = () => useShopList<Governorate>('governorates');
