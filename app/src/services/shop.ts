import type { Page } from '@showroom/domain/api/fields';
import type { Collection } from '@showroom/domain/api/manage-catalogue';
import type {
  Governorate,
  governoratePatch,
  ShopInfo,
  ShopTerms,
  Showroom,
} from '@showroom/domain/api/shop';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { useLanguage } from '@/i18n/language';

import { api } from './api';
import type { Writer } from './manage/writes';

export const shopKey = ['shop', 'info'] as const;

export const useShop = () =>
  useQuery({
    queryKey: shopKey,
    queryFn: ({ signal }) => api.get<ShopInfo>('/shop', { signal }),
  });

/** In the reader's language, or the one that the shop has; a plain word until it has set any. */
export function useShopName(): string {
  const { t } = useTranslation('frame');
  const { nameAr, nameEn } = useShop().data ?? {};
  return (useLanguage() === 'ar' ? (nameAr ?? nameEn) : (nameEn ?? nameAr)) ?? t('shopName');
}

export const useShopTerms = () =>
  useQuery({
    queryKey: ['shop', 'terms'],
    queryFn: ({ signal }) => api.get<ShopTerms>('/shop/terms', { signal }),
  });

export type ShopSettings = ShopInfo & ShopTerms;

export const saveShopSettings = (send: Writer, settings: Partial<ShopSettings>) =>
  send.patch<ShopInfo>('/staff/shop', settings);

export const saveGovernorate = (
  send: Writer,
  id: string,
  change: z.input<typeof governoratePatch>,
) => send.patch(`/staff/governorates/${id}`, change);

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
