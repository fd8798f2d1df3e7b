import { nowDate } from './clock';
import { causeOf } from './database/failures';

/** One JSON line on standard error. Bodies, headers and query parameters are never logged. */
export function log(level: 'info' | 'error', message: string, facts: object = {}): void {
  console.error(JSON.stringify({ at: nowDate(), level, message, ...facts }));
}

export function logFailure(error: unknown, facts: object = {}): void {
  const cause = causeOf(error);
  if (cause instanceof Error) log('error', cause.message, { ...facts, stack: cause.stack });
  else log('error', String(cause), facts);
}
