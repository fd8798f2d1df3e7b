import { SECOND } from '@showroom/domain/time';
import { useSyncExternalStore } from 'react';
import { serverNow } from '@/services/serverClock';

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

// One timer serves every countdown, so they tick together and in one render.
function everySecond(listener: () => void) {
  if (!listeners.size) ticker = setInterval(() => listeners.forEach((tell) => tell()), SECOND);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (!listeners.size) clearInterval(ticker);
  };
}

const never = () => () => undefined;

/** Reads the shop's clock each second, and renders again only when the reading changes. */
export function useServerTime<Reading extends number | boolean>(
  read: (now: number) => Reading,
  ticking = true,
) {
  return useSyncExternalStore(ticking ? everySecond : never, () => read(serverNow()));
}

export const useHasPassed = (instant: string | null | undefined) =>
  useServerTime((now) => !!instant && now >= Date.parse(instant), !!instant);

export const useSecondsLeft = (instant: string) =>
  useServerTime((now) => Math.max(0, Math.ceil((Date.parse(instant) - now) / SECOND)));
