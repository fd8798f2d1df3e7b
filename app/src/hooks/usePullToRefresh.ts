import { useState } from 'react';

/** Props for a list's pull to refresh that spin only for a pull, not for background refetches. */
export function usePullToRefresh(refetch?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refetch?.().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
