import { homeQuery } from '@/services/home';
import { queryClient } from '@/services/queryClient';

/** Ahead of the first drawing, which on a slow phone takes as long as the answer. */
export function loadFirstData(): void {
  void queryClient.prefetchQuery(homeQuery);
}

/** Only a browser has a first view: see `handover.web.ts`. */
export function useTakeOver(): void {}

export const firstPicture = (_imageKey: string): string | undefined => undefined;
