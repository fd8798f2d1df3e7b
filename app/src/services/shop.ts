import type { Page } from '@showroom/domain/api/fields';
import type { Governorate, ShopInfo, Showroom } from '@showroom/domain/api/shop';
import { useQuery } from '@tanstack/react-query';

import { api } from './api';

export const useShop = () =>
  useQuery({
    queryKey: ['shop', 'info'],
    queryFn: ({ signal }) => api.get<ShopInfo>('/shop', { signal }),
  });

const useShopList = <Item>(name: string) =>
  useQuery({
    queryKey: ['shop', name],
    queryFn: async ({ signal }) => (await api.get<Page<Item>>(`/${name}`, { signal })).items,
  });

export const useShowrooms = () => useShopList<Showroom>('showrooms');

/** Only those that the shop delivers to. */
export const useGovernorates = () => useShopList<Governorate>('governorates');
