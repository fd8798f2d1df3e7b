import { stageOf } from '../stage';

test.each([
  ['pending_payment', 100, { cancelsAtDeadline: true }, false, 'pay'],
  ['pending_payment', 100, { cancelsAtDeadline: true }, true, 'overdue'],
  ['pending_payment', 100, {}, true, 'pay'],
  ['pending_payment', 100, { proofsExhausted: true }, false, 'exhausted'],
  ['payment_review', 100, { underReview: true }, true, 'review'],
  ['preparing', 0, {}, true, 'paid'],
  ['preparing', 100, {}, true, 'pay'],
  ['cancelled', 0, { underReview: true }, true, 'review'],
  ['cancelled', 0, {}, true, 'closed'],
])('%s with %i due, %j, past the deadline %s: %s', (status, dueCents, progress, late, stage) => {
  expect(stageOf({ status, dueCents, progress }, late)).toBe(stage);
});
