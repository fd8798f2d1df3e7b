export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  wrong_code: 401,
  forbidden: 403,
  sign_in_required: 403,
  not_found: 404,
  quantity_unavailable: 409,
  price_changed: 409,
  points_unavailable: 409,
  wrong_status: 409,
  return_window_closed: 409,
  already_reviewed: 409,
  too_many_unpaid_orders: 409,
  idempotency_conflict: 409,
  too_large: 413,
  unsupported_media: 415,
  too_many_attempts: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** Why a field was refused. Schemas use these as their messages, and the app translates them. */
export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'tooLong',
  'outOfRange',
  'phone',
  'email',
  'code',
  'reference',
  'twoReferences',
  'referenceOrReceipt',
  'orderNumber',
  'amount',
  'unknown',
  'alreadyUsed',
  'notAbovePrice',
  'hours',
  'mapPlace',
] as const;

export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

export interface ErrorDetails {
  /** `invalid`: the problem of each field, by its dotted path. */
  fields?: Record<string, FieldProblem>;
  /** `quantity_unavailable`: the short lines. `price_changed`: every line as priced now. */
  lines?: { variantId: string; stock: number; unitPriceCents: number }[];
  totalCents?: number;
  /** `price_changed`: what is due, or to be refunded, now. */
  dueCents?: number;
  refundCents?: number;
  maxPoints?: number;
  /** `wrong_status`: the order's status now. */
  status?: string;
  retryAfterSeconds?: number;
}

export interface ErrorBody {
  error: { code: ErrorCode; message: string; details?: ErrorDetails };
}
