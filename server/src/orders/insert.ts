import { sql } from 'drizzle-orm';
import { placeholders, prepared, rowsArgument, type Sql } from '../database';
import { CLEAR_LETTERS, randomText } from '../secrets';
import type { WholeOrder } from './read';
import { orderLines, orders } from './tables';

/** Gives no row, and stores nothing, if the number is taken. */
const addOrder = prepared('add_order', (db) => {
  const added = db.$with('added').as(
    db
      .insert(orders)
      .values({
        ...placeholders('id', 'number', 'userId', 'placedAsGuest', 'accessTokenHash'),
        ...placeholders('contactName', 'contactPhone', 'fulfilment', 'address', 'showroom'),
        ...placeholders('subtotalCents', 'deliveryFeeCents', 'pointsUsed', 'totalCents'),
        ...placeholders('paymentMethod', 'status', 'statusAt', 'paymentDeadline', 'createdAt'),
        ...placeholders('dueCents', 'refundTo', 'guestNetwork', 'phoneCorrected'),
        ...placeholders('exchangeOfOrderId', 'exchangeOfOrderNumber'),
      })
      .onConflictDoNothing({ target: orders.number })
      .returning({ id: orders.id }),
  );
  const lines = rowsArgument(orderLines, sql.placeholder('linesJson'));
  return db
    .with(added)
    .insert(orderLines)
    .select(sql`${lines} where exists (select from ${added})`)
    .returning({ id: orderLines.id });
});

/** The fields of an order to which nothing has happened yet. */
export const untouchedOrder = () => ({
  status: 'pending_payment' as const,
  ...{ paidCents: 0, creditInCents: 0, creditOutCents: 0, heldCents: 0, pointsEarned: 0 },
  ...{ wasConfirmed: false, reminded: false, phoneCorrected: false },
  ...{ settledAt: null, deliveredAt: null, refundTo: null, guestNetwork: null },
  ...{ deliveryDay: null, deliveryNote: null },
  ...{ exchangeOfOrderId: null, exchangeOfOrderNumber: null },
  ...{ formerAccounts: [], events: [], proofs: [], refunds: [], returns: [] },
});

/** Stores a new order and its lines under a random number that no other order has. */
export async function insertOrder(
  tx: Sql,
  draft: Omit<WholeOrder, 'number'> & { number?: never },
): Promise<WholeOrder> {
  const number = `${randomText(CLEAR_LETTERS, 1)}-${randomText('0123456789', 6)}`;
  const order = { number, ...draft };
  const added = await addOrder(tx).execute({ linesJson: JSON.stringify(order.lines), ...order });
  return added.length > 0 ? order : insertOrder(tx, draft);
}
