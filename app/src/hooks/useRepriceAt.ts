import { useEffect } from 'react';
import { queryClient } from '@/services/queryClient';
import { useHasPassed } from './useServerTime';

/** Fetches the catalogue's prices again when a sale ends. */
export function useRepriceAt(saleEndsAt: string | null | undefined): void {
  const ended = useHasPassed(saleEndsAt);
  useEffect(() => {
    // Many cards may ask in the same second; they share one request.
    if (ended)
      void queryClient.invalidateQueries({ queryKey: ['catalogue'] }, { cancelRefetch: false });
  }, [ended, saleEndsAt]);
}
