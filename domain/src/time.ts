export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How long the shop remembers an Idempotency-Key. */
export const KEY_LIFE = 7 * DAY;

/** Syria keeps UTC+3 all year. A fixed offset also suits phones whose zone data is old. */
export const DAMASCUS_OFFSET_MINUTES = 180;

/** A date whose UTC fields read as the clock in Damascus. */
export function damascusClock(at: number): Date {
  return new Date(at + DAMASCUS_OFFSET_MINUTES * MINUTE);
}

/** `2027-01-06` */
export function damascusDay(at: number): string {
  return damascusClock(at).toISOString().slice(0, 10);
}

/** The instant of a Damascus day (`2027-01-06`) and time (`18:30`). */
export function damascusInstant(day: string, time = '00:00'): number {
  return Date.parse(`${day}T${time}:00Z`) - DAMASCUS_OFFSET_MINUTES * MINUTE;
}

/** A Damascus day so many days later, or earlier. */
export const addDays = (day: string, days: number) =>
  damascusDay(damascusInstant(day) + days * DAY);
