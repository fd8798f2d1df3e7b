import { deviceStore } from './deviceStore';

/** Sales in the showroom whose reply never came, by variant id. Sending one again counts once. */
export const useUnansweredSales = deviceStore<
  Record<string, { key: string; at: number } | undefined>
>({}, { name: 'floor-sales' });
