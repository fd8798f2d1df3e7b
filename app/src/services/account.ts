import type { Points, ProfilePatch, Session, SignIn, User } from '@showroom/domain/api/account';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  currentUser,
  endSession,
  startSession,
  updateUser,
  useSession,
  useUser,
} from '@/stores/session';

import { api, failedWith } from './api';
import { pagesAt } from './paging';
import { forgetPrivateQueries, queryClient, refreshQueries } from './queryClient';
import { leaveSession } from './signOut';

const userKey = ['account', 'user'] as const;

/** Staff who are refused, or no longer find an order, may have been removed a moment ago. */
function checkRoleAfter(error: unknown): void {
  if (currentUser()?.role !== 'staff' || !failedWith(error, 'forbidden', 'not_found')) return;
  void queryClient.refetchQueries({ queryKey: userKey }, { cancelRefetch: false });
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'error') checkRoleAfter(event.action.error);
});
queryClient.getMutationCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'error') checkRoleAfter(event.action.error);
});

useSession.subscribe(({ user }, before) => {
  if (before.user?.role === 'staff' && user?.role === 'customer') forgetPrivateQueries();
});

/** Mounted once: keeps the stored user's points and role up to date. */
export function useUserRefresh(): void {
  useQuery({
    queryKey: userKey,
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
    onSuccess: (session) => {
      leaveSession();
      startSession(session);
    },
  });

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

export const usePoints = () =>
  useInfiniteQuery({
    ...pagesAt<Points>('/points'),
    queryKey: ['account', 'points'],
  });
