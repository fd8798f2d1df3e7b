import type { Refund, TransferAccount } from '@showroom/domain/api/payments';
import { isUnclaimed, settle, type Settlement } from '@showroom/domain/books';
import { sum } from '@showroom/domain/money';
import { PAYMENT_GRACE } from '@showroom/domain/orderActions';
import type { OrderStatus, OrderStep } from '@showroom/domain/orderSteps';
import { eq } from 'drizzle-orm';
import { now, nowDate } from '../clock';
import { refunds } from '../payments/tables';
import type { WholeOrder } from './read';
import { takeStep, updateOrder, type HeldOrder } from './steps';
import { accountsShownOn } from './view';

interface Occasion {
  /** What a refund that this makes is for. */
  cause: Refund['cause'];
  /** Where such a refund goes, if not to the order's account. */
  refundTo?: TransferAccount | null;
  /** Why, for the timeline. */
  note?: string | null;
  /** If money is due afterwards, the buyer has at least 12 hours for it. */
  leavesTime?: boolean;
  /** The action's own step has told the buyer what is due. */
  dueIsTold?: boolean;
}

type RefundRow = WholeOrder['refunds'][number];

export async function updateRefund(
  order: HeldOrder,
  refund: RefundRow,
  changes: Partial<Omit<RefundRow, 'id' | 'seq'>>,
): Promise<void> {
  await order.tx.update(refunds).set(changes).where(eq(refunds.id, refund.id));
  Object.assign(refund, changes);
}

const STEP_TO: Partial<Record<OrderStatus, OrderStep>> = {
  confirmed: 'order_confirmed',
  pending_payment: 'awaiting_balance',
  payment_review: 'balance_under_review',
};

function followStatus(order: HeldOrder, { status, dueCents }: Settlement, occasion: Occasion) {
  // Whoever brought it about in the app is looking at the result.
  const facts = { amountCents: dueCents || undefined, inAppOnly: !order.staff };
  const step = status === order.status ? undefined : STEP_TO[status];
  if (step) takeStep(order, step, facts);
  else if (dueCents > 0 && dueCents !== order.dueCents && !occasion.dueIsTold) {
    takeStep(order, 'balance_due', facts);
  }
}

async function oweRefund(order: HeldOrder, amountCents: number, { cause, refundTo }: Occasion) {
  const owed = { amountCents, cause, refundTo: refundTo === undefined ? order.refundTo : refundTo };
  const row = { ...owed, orderId: order.id, createdAt: nowDate() };
  order.refunds.push(...(await order.tx.insert(refunds).values(row).returning()));
  takeStep(order, 'refund_due', { amountCents });
}

/** Newest first. One that is gone keeps its row, in case its transfer was made all the same. */
async function withdrawRefunds(order: HeldOrder, amountCents: number, { note }: Occasion) {
  let left = amountCents;
  for (const refund of order.refunds.filter(isUnclaimed).toReversed()) {
    const taken = Math.min(left, refund.amountCents);
    if (taken === 0) break;
    left -= taken;
    const whole = taken === refund.amountCents;
    const changes = whole
      ? { withdrawnAt: nowDate() }
      : { amountCents: refund.amountCents - taken };
    await updateRefund(order, refund, changes);
  }
  order.refunds = order.refunds.filter(({ withdrawnAt }) => !withdrawnAt);
  takeStep(order, 'refund_withdrawn', { amountCents, note, inAppOnly: !order.staff });
}

/**
 * Ends every action that moves an order's money, goods or status. It brings the status, the
 * deadline and the unclaimed refunds in line with `settle`, and tells the buyer.
 */
export async function settleOrder(order: HeldOrder, occasion: Occasion): Promise<void> {
  const settlement = settle(order);
  const { dueCents, heldCents, refundCents } = settlement;
  const getsTime = dueCents > 0 && (occasion.leavesTime || order.status === 'confirmed');
  followStatus(order, settlement, occasion);

  const unclaimedCents = sum(order.refunds.filter(isUnclaimed), (refund) => refund.amountCents);
  if (refundCents > unclaimedCents) await oweRefund(order, refundCents - unclaimedCents, occasion);
  if (refundCents < unclaimedCents) {
    await withdrawRefunds(order, unclaimedCents - refundCents, occasion);
  }

  // An expiry is dated by its deadline, however late it is noticed.
  const dueEndedAt = order.status === 'cancelled' ? order.statusAt : nowDate();
  const soonest = getsTime ? now() + PAYMENT_GRACE : 0;
  await updateOrder(order, {
    dueCents,
    heldCents,
    // A transfer can still be shown after a cancellation, and the shop's account may change by then.
    formerAccounts:
      order.dueCents > 0 && order.status === 'cancelled'
        ? accountsShownOn(order)
        : order.formerAccounts,
    paymentDeadline: new Date(Math.max(order.paymentDeadline.getTime(), soonest)),
    wasConfirmed: order.wasConfirmed || order.status === 'confirmed',
    settledAt: dueCents > 0 ? null : (order.settledAt ?? dueEndedAt),
  });
}
