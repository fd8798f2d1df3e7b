import type {
  Address,
  AddressInput,
  Points,
  ProfilePatch,
  Session,
  SignIn,
  User,
} from '@showroom/domain/api/account';
import type { Page } from '@showroom/domain/api/fields';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { endSession, startSession, updateUser, useUser } from '@/stores/session';

import { api } from './api';
import { byCursor } from './paging';
import { queryClient, refreshQueries } from './queryClient';

const addressesKey = ['account', 'addresses'] as const;

/** Mounted once: keeps the stored user's points and role up to date. */
export function useUserRefresh(): void {
  useQuery({
    queryKey: ['account', 'user'],
    queryFn: ({ signal }) =>
      api.get<User>('/me', { signal }).then((user) => {
        updateUser(user);
        return true;
      }),
    enabled: useUser() !== null,
  });
}

export const useSendCode = () =>
  useMutation({ mutationFn: (phone: string) => api.post('/auth/otp', { phone }) });

export const useSignIn = () =>
  useMutation({
    mutationFn: (form: SignIn) => api.post<Session>('/auth/verify', form),
    onSuccess: startSession,
  });

/** The device forgets the person at once, whether or not the server can be told. */
export function signOut(): void {
  api.post('/auth/sign-out').catch(() => undefined);
  endSession();
}

export const useSaveProfile = () =>
  useMutation({
    mutationFn: (profile: ProfilePatch) => api.patch<User>('/me', profile),
    onSuccess: (user) => {
      updateUser(user);
      void refreshQueries('account');
    },
  });

export const useDeleteAccount = (onDeleted: () => void) =>
  useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => {
      onDeleted();
      endSession();
    },
  });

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
export const useSaveAddress = (id?: string) =>
  useMutation({
    mutationFn: (address: AddressInput) =>
      id
        ? api.patch<Address>(`/me/addresses/${id}`, address)
        : api.post<Address>('/me/addresses', address),
    onSuccess: refreshAddresses,
  });

export const useDeleteAddress = () =>
  useMutation({
    mutationFn: (id: string) => api.delete(`/me/addresses/${id}`),
    onSuccess: refreshAddresses,
  });

export const usePoints = () =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: ['account', 'points'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Points>('/points', { params: { cursor }, signal }),
  });
