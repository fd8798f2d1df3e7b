import { DrizzleQueryError } from 'drizzle-orm';
import { causeOf } from '../log';

/** The database could not be reached at all. */
export class DatabaseDown extends Error {}

export function sqlState(error: unknown): string | undefined {
  const cause = causeOf(error);
  const fromDatabase = cause instanceof Error && 'severity' in cause && 'code' in cause;
  return fromDatabase ? String(cause.code) : undefined;
}

export const DEADLOCK = '40P01';
export const LOCK_TIMEOUT = '55P03';
/** Given to every statement that follows a failed one in its transaction. */
export const AFTER_FAILURE = '25P02';

// Connection faults, exhausted resources, a server that is stopping or starting, and timeouts.
const OUTAGE_CLASSES = /^(08|53|57|55P03|25P03)/;

export function isOutage(error: unknown): boolean {
  const state = sqlState(error);
  if (state) return OUTAGE_CLASSES.test(state);
  return error instanceof DatabaseDown || error instanceof DrizzleQueryError;
}
