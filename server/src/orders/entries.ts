import { nowDate } from '../clock';
import { moneyEntries } from '../payments/tables';
import { updateOrder, type HeldOrder } from './steps';

type Entry = Omit<typeof moneyEntries.$inferInsert, 'orderId' | 'staffId' | 'staffName' | 'at'>;

/** The order's running totals that each kind of entry adds to. */
const TOTALS = {
  payment: ['paidCents'],
  payment_correction: ['paidCents'],
  credit_in: ['paidCents', 'creditInCents'],
  credit_out: ['creditOutCents'],
  refund: [],
  refund_correction: [],
  allowance: [],
} as const;

/** The one way that money enters an order's books. Settle the order afterwards. */
export async function addEntry(order: HeldOrder, entry: Entry): Promise<void> {
  const { id: orderId, staff, tx } = order;
  await tx
    .insert(moneyEntries)
    .values({ ...entry, orderId, staffId: staff?.id, staffName: staff?.name, at: nowDate() });
  const moved = TOTALS[entry.kind].map((total) => [total, order[total] + entry.amountCents]);
  if (moved.length > 0) await updateOrder(order, Object.fromEntries(moved));
}
