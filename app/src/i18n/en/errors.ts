import type { ErrorCode, FieldProblem } from '@showroom/domain/errors';

const failures = {
  offline: 'No connection — retry',
  timeout: 'The shop is slow to answer — retry',
  invalid: 'Some details are not right. Check them and try again.',
  unauthenticated: 'Please sign in to continue.',
  wrong_code: 'That code is wrong or has expired.',
  forbidden: 'Your account is not allowed to do this.',
  sign_in_required: 'Sign in with your phone number to continue.',
  not_found: 'Not found',
  quantity_unavailable: 'Quantity no longer available',
  price_changed: 'The price has changed. Check the total and confirm again.',
  points_unavailable: 'Those points are no longer available.',
  wrong_status: 'The order has moved on, so this is no longer possible.',
  return_window_closed: 'The time for returning this order has passed.',
  already_reviewed: 'You have already reviewed this item.',
  too_many_unpaid_orders: 'Several orders are already waiting for payment or for our check of it.',
  idempotency_conflict: 'This was already sent with other details. Check your orders first.',
  too_large: 'The file is too large. The limit is 5 MB.',
  unsupported_media: 'That kind of file is not supported.',
  too_many_attempts: 'Too many attempts. Wait a little and try again.',
  internal: 'Something went wrong. Please try again.',
  unavailable: 'The shop is unavailable right now. Try again shortly.',
} as const satisfies Record<ErrorCode | 'offline' | 'timeout', string>;

const fields = {
  required: 'This is required',
  invalid: 'This is not valid',
  tooLong: 'This is too long',
  outOfRange: 'This is outside the allowed range',
  phone: 'Enter a Syrian number, such as 0933 123 456',
  email: 'Enter an e-mail address, such as name@example.com',
  code: 'The code has 6 digits',
  reference: 'A reference has 4 to 40 letters and digits',
  twoReferences: 'This looks like two references. Send them one at a time, each with its amount',
  referenceOrReceipt: 'Enter the reference or attach the receipt',
  orderNumber: 'An order number looks like A-240517',
  amount: 'Enter an amount in dollars, such as 1250.00',
  unknown: 'We do not recognise this',
  alreadyUsed: 'This has already been used',
  notAbovePrice: 'This must be above the price. Raise it or leave it empty',
  hours: 'Write when you open and close, such as 9-5 or 09:00-17:00. 05:00 is before dawn',
  mapPlace: 'This holds no coordinates, as short links do not. Open it and copy the two numbers',
} as const satisfies Record<FieldProblem, string>;

export default {
  failures,
  fields,
  waitMinutes_one: 'Too many attempts. Try again in a minute.',
  waitMinutes_other: 'Too many attempts. Try again in {{count}} minutes.',
} as const;
