import type { ErrorCode, ErrorDetails, FieldProblem } from '@showroom/domain/errors';

/** A request the shop turns down. Thrown inside a transaction, it undoes all of it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export function invalid(field: string, problem: FieldProblem, message: string): Refusal {
  return new Refusal('invalid', message, { fields: { [field]: problem } });
}

export function found<Thing>(thing: Thing | null | undefined, what: string): Thing {
  if (thing === null || thing === undefined) throw new Refusal('not_found', `${what} not found`);
  return thing;
}

export function quantityUnavailable(lines: ErrorDetails['lines']): Refusal {
  return new Refusal('quantity_unavailable', 'quantity no longer available', { lines });
}

/** A command that will not run. Its message tells the operator what to do. */
export class CommandRefusal extends Error {}
