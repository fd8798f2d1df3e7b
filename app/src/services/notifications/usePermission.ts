import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/services/queryClient';

import { askPermission, readPermission } from './systemNotices';

const queryKey = ['notice-permission'] as const;

/** Read again on returning to the app, since it is changed in the system's settings. */
export const usePermission = () => useQuery({ queryKey, queryFn: readPermission }).data;

export async function requestPermission(): Promise<void> {
  queryClient.setQueryData(queryKey, await askPermission());
}
