import { DAY } from '@showroom/domain/time';
import { focusManager, type Query, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { onSignOut, useSession } from '@/stores/session';

import { failedWith } from './apiFailure';
import { isPublic, KEPT_ROOTS, type QueryRoot } from './queryRoots';

export const rootOf = ({ queryKey }: Pick<Query, 'queryKey'>) => queryKey[0];

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails at once and says so; nothing waits in a hidden queue.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && failedWith(error, 'offline', 'unavailable'),
    },
    mutations: { networkMode: 'always' },
  },
});

for (const root of KEPT_ROOTS) {
  queryClient.setQueryDefaults([root], { gcTime: root === 'catalogue' ? DAY : Infinity });
}

export const refreshQueries = (...roots: QueryRoot[]) =>
  queryClient.invalidateQueries({ predicate: (query) => roots.includes(rootOf(query)) });

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

export function forgetPrivateQueries(): void {
  queryClient.getMutationCache().clear();
  void queryClient.resetQueries({ predicate: ({ queryKey }) => !isPublic(queryKey) });
  // A reset brings back `initialData`, which for an order is the copy that its list held.
  for (const query of queryClient.getQueryCache().findAll({ queryKey: ['orders'] })) {
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
  }
}

onSignOut(forgetPrivateQueries);

useSession.subscribe(({ token }, before) => {
  if (token && token !== before.token) void queryClient.invalidateQueries();
});
