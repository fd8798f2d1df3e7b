/**
 * Where an order's money stands. The server settles an order with this after every action, and the
 * app calls it on an edited copy to preview one.
 */
import { shareOf, sum } from './money';
import { isBeforePreparing, type OrderStatus } from './orderSteps';
import { valueOfLines } from './totals';

export interface BookLine {
  unitPriceCents: number;
  qty: number;
  returnedQty: number;
  /** On the units that are still kept. */
  allowanceCents: number;
}

export interface Books {
  status: OrderStatus;
  lines: readonly BookLine[];
  pointsUsed: number;
  deliveryFeeCents: number;
  /** Payments, their corrections, and credit from the order that this one is an exchange of. */
  paidCents: number;
  creditOutCents: number;
  refunds: readonly { amountCents: number; claimedAt: unknown; sentAt: unknown }[];
  returns: readonly { feeRefunded: boolean }[];
  proofs: readonly { result: string }[];
}

export interface Settlement {
  /** Before preparing, the money decides the status. Later it stays as it is. */
  status: OrderStatus;
  owedCents: number;
  heldCents: number;
  /** What the buyer is asked to transfer. */
  dueCents: number;
  /** What is missing on an order that has ended, and so asks for nothing. */
  shortfallCents: number;
  /** What the unclaimed refunds add up to. */
  refundCents: number;
}

export const unitsKept = (line: Pick<BookLine, 'qty' | 'returnedQty'>) =>
  line.qty - line.returnedQty;

export const valueKept = (line: BookLine) => line.unitPriceCents * unitsKept(line);

/** The points that paid for the goods kept. Goods that came back took their share, by value. */
export function pointsOnKept({ lines, pointsUsed }: Pick<Books, 'lines' | 'pointsUsed'>): number {
  const subtotalCents = valueOfLines(lines);
  return pointsUsed - shareOf(pointsUsed, subtotalCents - sum(lines, valueKept), subtotalCents);
}

export const allowanceOn = ({ lines }: Pick<Books, 'lines'>) =>
  sum(lines, (line) => line.allowanceCents);

export function feeKept(books: Pick<Books, 'deliveryFeeCents' | 'returns'>): number {
  return books.returns.some(({ feeRefunded }) => feeRefunded) ? 0 : books.deliveryFeeCents;
}

export const hasPendingProof = ({ proofs }: Pick<Books, 'proofs'>) =>
  proofs.some(({ result }) => result === 'pending');

/** Nobody has begun to transfer it, so its amount and its destination can still change. */
export const isUnclaimed = (refund: { claimedAt: unknown; sentAt: unknown }) =>
  !refund.claimedAt && !refund.sentAt;

/** What the goods and the delivery that are kept come to. Below 0, an allowance is to spare. */
export function chargeFor(books: Books): number {
  const goodsCents = sum(books.lines, valueKept) - pointsOnKept(books);
  return goodsCents + feeKept(books) - allowanceOn(books);
}

function statusWith(books: Books, missingCents: number): OrderStatus {
  if (!isBeforePreparing(books.status)) return books.status;
  if (missingCents === 0) return 'confirmed';
  return hasPendingProof(books) ? 'payment_review' : 'pending_payment';
}

export function settle(books: Books): Settlement {
  const owedCents = books.status === 'cancelled' ? 0 : Math.max(0, chargeFor(books));
  const goneCents = sum(books.refunds, (refund) => (isUnclaimed(refund) ? 0 : refund.amountCents));
  const heldCents = books.paidCents - books.creditOutCents - goneCents;
  const missingCents = Math.max(0, owedCents - heldCents);
  const ended = books.status === 'cancelled' || books.status === 'returned';
  return {
    status: statusWith(books, missingCents),
    owedCents,
    heldCents,
    dueCents: ended ? 0 : missingCents,
    shortfallCents: ended ? missingCents : 0,
    refundCents: Math.max(0, heldCents - owedCents),
  };
}
