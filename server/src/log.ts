import { DrizzleQueryError } from 'drizzle-orm';
import { nowDate } from './clock';

/** One JSON line on standard error. Bodies, headers and query parameters are never logged. */
export function log(level: 'info' | 'error', message: string, facts: object = {}): void {
  console.error(JSON.stringify({ at: nowDate(), level, message, ...facts }));
}

/** What the driver threw, without drizzle's wrapper, whose message lists the parameters. */
export function causeOf(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function logFailure(error: unknown, facts: object = {}): void {
  const cause = causeOf(error);
  if (cause instanceof Error) log('error', cause.message, { ...facts, stack: cause.stack });
  else log('error', String(cause), facts);
}
