import { settle } from '@showroom/domain/books';
import { mayReopen, PAYMENT_WINDOW } from '@showroom/domain/orderActions';
import { sumQuantities } from '@showroom/domain/totals';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { now } from '../clock';
import { spendPoints } from '../rewards';
import { checkNotBlocked } from './admission';
import { settleOrder } from './settle';
import { takeStep, updateOrder, wrongStatus, type HeldOrder } from './steps';
import { takeUnits } from './units';

async function phonesOf({ tx, userId, contactPhone }: HeldOrder): Promise<string[]> {
  if (!userId) return [contactPhone];
  const [account] = await tx.select({ phone: users.phone }).from(users).where(eq(users.id, userId));
  return [contactPhone, account?.phone ?? contactPhone];
}

export async function reopenOrder(order: HeldOrder, reason: string): Promise<void> {
  const { tx, userId } = order;
  if (!mayReopen(order)) {
    throw wrongStatus(order, 'Only a cancelled order with no claimed refund can be reopened');
  }
  await checkNotBlocked(tx, await phonesOf(order));
  if (userId) await spendPoints(tx, userId, order);
  await takeUnits(
    tx,
    sumQuantities(order.lines, (line) => line.variantId),
  );
  await updateOrder(order, { paymentDeadline: new Date(now() + PAYMENT_WINDOW), reminded: false });
  const { dueCents } = settle({ ...order, status: 'pending_payment' });
  takeStep(order, 'reopened', { note: reason, amountCents: dueCents });
  await settleOrder(order, { cause: 'overpayment', note: reason, dueIsTold: true });
}
