import { stageOf } from '../stage';

test.each([
  ['pending_payment', ['pay'], 'rejected', false, 'pay'],
  ['pending_payment', ['pay'], 'rejected', true, 'overdue'],
  ['payment_review', [], 'pending', true, 'review'],
  ['preparing', [], 'approved', true, 'paid'],
  ['cancelled', ['late_proof'], 'rejected', false, 'late'],
  ['cancelled', [], 'pending', true, 'review'],
  ['cancelled', [], 'approved', true, 'closed'],
])(
  '%s, allowing %j, last proof %s, past the deadline %s: %s',
  (status, actions, result, late, stage) => {
    expect(stageOf({ status, actions, proofs: [{ result }] }, late)).toBe(stage);
  },
);
