import type { Address, AddressInput } from '@showroom/domain/api/account';
import type { Page } from '@showroom/domain/api/fields';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { useUser } from '@/stores/session';

import { api, isTransient, newIdempotencyKey } from './api';
import { queryClient, refreshQueries } from './queryClient';

const addressesKey = ['account', 'addresses'] as const;

/** Disabled for a guest. */
export const useAddresses = () =>
  useQuery({
    queryKey: addressesKey,
    queryFn: async ({ signal }) =>
      (await api.get<Page<Address>>('/me/addresses', { signal })).items,
    enabled: useUser() !== null,
  });

const refreshAddresses = () => queryClient.invalidateQueries({ queryKey: addressesKey });

/** Adds an address, or changes the one with this id. */
export function useSaveAddress(id?: string) {
  const unanswered = useRef<{ address: AddressInput; idempotencyKey: string }>(null);
  const change = (savedId: string, address: AddressInput) =>
    api.patch<Address>(`/me/addresses/${savedId}`, address);

  // An address whose reply was lost may be saved already, so a retry finds it and then corrects it.
  async function add(address: AddressInput) {
    const first = (unanswered.current ??= { address, idempotencyKey: newIdempotencyKey() });
    const { idempotencyKey } = first;
    const added = await api
      .post<Address>('/me/addresses', first.address, { idempotencyKey })
      .catch((error: unknown) => {
        if (!isTransient(error)) unanswered.current = null;
        throw error;
      });
    return first.address === address ? added : change(added.id, address);
  }

  return useMutation({
    mutationFn: (address: AddressInput) => (id ? change(id, address) : add(address)),
    onSuccess: refreshAddresses,
    onError: () => void refreshQueries('account', 'shop'),
  });
}

export const useDeleteAddress = () =>
  useMutation({
    mutationFn: (id: string) => api.delete(`/me/addresses/${id}`),
    onSuccess: refreshAddresses,
  });
