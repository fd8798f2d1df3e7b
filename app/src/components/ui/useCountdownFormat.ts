import { formatCountdown } from '@/utils/dates';

/** A phone has moment on board. A browser sells the piece before that has downloaded. */
export const useCountdownFormat = (): typeof formatCountdown | undefined => formatCountdown;
