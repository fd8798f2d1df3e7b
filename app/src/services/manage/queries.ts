import type { Page } from '@showroom/domain/api/fields';
import type { Collection, FlashSale, StaffProduct } from '@showroom/domain/api/manage-catalogue';
import type { PaymentAccount, Showroom, StaffGovernorate } from '@showroom/domain/api/shop';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from '../api';
import { allItems, pagesAt } from '../paging';

const PAGE_SIZE = 20;

const useRecord = <Answer>(path: string) =>
  useQuery({
    queryKey: ['staff', 'manage', path],
    queryFn: ({ signal }) => api.get<Answer>(path, { signal }),
  });

const useList = <Item>(path: string) =>
  useQuery({
    queryKey: ['staff', 'manage', path],
    queryFn: async ({ signal }) => (await api.get<Page<Item>>(path, { signal })).items,
  });

const usePages = <Item>(path: string, q?: string) =>
  useInfiniteQuery({
    ...pagesAt<Page<Item>>(path, { q, limit: PAGE_SIZE }),
    queryKey: ['staff', 'manage', path, q],
    select: allItems,
    placeholderData: keepPreviousData,
  });

export const useStaffProducts = (search: string) =>
  usePages<StaffProduct>('/staff/products', search.trim() || undefined);
export const useStaffProduct = (id: string) => useRecord<StaffProduct>(`/staff/products/${id}`);
export const useFlashSales = () => usePages<FlashSale>('/staff/flash-sales');
export const useCollections = () => useList<Collection>('/staff/collections');
export const useAllGovernorates = () => useList<StaffGovernorate>('/staff/governorates');
export const useAllShowrooms = () => useList<Showroom>('/staff/showrooms');
export const usePaymentAccounts = () => useList<PaymentAccount>('/staff/payment-accounts');
