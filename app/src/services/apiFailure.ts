import type { ErrorCode, ErrorDetails } from '@showroom/domain/errors';

export type FailureCode = ErrorCode | 'offline' | 'timeout';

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

/** The shop gave no verdict: the request may or may not have been carried out. */
export const isTransient = (error: unknown): boolean =>
  failedWith(error, 'offline', 'timeout', 'unavailable', 'internal');
