/** The shop's one clock. SQL is always handed its time and never asks the database. */
export function now(): number {
  return Date.now();
}

export function nowDate(): Date {
  return new Date(now());
}

export const isoOrNull = (at: Date | number | null) =>
  at === null ? null : new Date(at).toISOString();
