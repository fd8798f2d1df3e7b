import { DAY, damascusClock } from './time';

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export type Weekday = (typeof WEEKDAYS)[number];

/** Times are `HH:mm`. A shift that closes at or before its opening time runs past midnight. */
export interface Shift {
  open: string;
  close: string;
}

export type OpeningHours = Partial<Record<Weekday, Shift[]>>;

export function shiftsOn(hours: OpeningHours, at: number) {
  const weekday = WEEKDAYS[damascusClock(at).getUTCDay()];
  return (weekday && hours[weekday]) ?? [];
}

export function isOpenAt(hours: OpeningHours, at: number): boolean {
  const time = damascusClock(at).toISOString().slice(11, 16);
  return (
    shiftsOn(hours, at).some(
      ({ open, close }) => open <= time && (time < close || close <= open),
    ) || shiftsOn(hours, at - DAY).some(({ open, close }) => close <= open && time < close)
  );
}
