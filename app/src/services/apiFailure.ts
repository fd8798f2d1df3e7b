import type { ErrorCode, ErrorDetails } from '@showroom/domain/errors';

type FailureCode = ErrorCode | 'offline' | 'timeout';

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }

  get retryAfterSeconds(): number | undefined {
    return this.details.retryAfterSeconds;
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is ApiFailure =>
  error instanceof ApiFailure && codes.includes(error.code);

/** What the shop objected to in each field, by its dotted path. Empty for any other failure. */
export const refusedFields = (error: unknown) =>
  (failedWith(error, 'invalid') && error.details.fields) || {};

/** The shop gave no verdict: the request may or may not have been carried out. */
export const isTransient = (error: unknown): boolean =>
  failedWith(error, 'offline', 'timeout', 'unavailable', 'internal');
