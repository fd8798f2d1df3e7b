import { LIMITS } from '@showroom/domain/limits';
import {
  actionsAt,
  LATE_PROOF_WINDOW,
  RETURN_WINDOW,
  type OrderAction,
} from '@showroom/domain/orderActions';
import { HOUR } from '@showroom/domain/time';
import { and, eq, gt, or } from 'drizzle-orm';
import { now } from '../clock';
import type { Database, Sql } from '../database';
import { addressLimitOf, limitOf, refundAttempt, spendAttempt } from '../limits';
import { readOrders } from '../orders';
import { orders } from '../orders/tables';
import { Refusal } from '../refusal';
import { belongsTo, isStaff, type Viewer } from '../viewer';

const uploadsByBuyer = limitOf('uploads', LIMITS.uploadsPerBuyerHour, HOUR);
const uploadsFrom = addressLimitOf('uploads from address', LIMITS.uploadsPerAddressHour, HOUR);

/** The viewer's orders that can take a photo now. */
async function openToPhotos(db: Sql, viewer: Viewer) {
  const { linkedOrderId } = viewer;
  const theirs = linkedOrderId
    ? eq(orders.id, linkedOrderId)
    : belongsTo(viewer, orders.userId, orders.id);
  // Only narrows the search: no other order can pass the test below.
  const since = new Date(now() - Math.max(LATE_PROOF_WINDOW, RETURN_WINDOW));
  const candidates = await readOrders(
    db,
    and(theirs, or(gt(orders.dueCents, 0), gt(orders.statusAt, since))),
  );
  const uses: OrderAction[] = linkedOrderId ? ['pay'] : ['pay', 'late_proof', 'return'];
  return candidates.filter((order) =>
    actionsAt(order, now()).some((action) => uses.includes(action)),
  );
}

/**
 * Runs `store` if the viewer may upload, telling it the order whose token or pay link allows that.
 * An upload that the shop was too busy for is not counted.
 */
export async function withinAllowance<Stored>(
  db: Database,
  { viewer, ip }: { viewer: Viewer; ip: string },
  store: (orderId?: string) => Promise<Stored>,
): Promise<Stored> {
  if (isStaff(viewer)) return store(viewer.tokenOrderIds[0]);
  const open = (await openToPhotos(db.sql, viewer)).map(({ id }) => id);
  if (open.length === 0) {
    throw new Refusal('wrong_status', 'No order of yours can take a receipt or a return now');
  }
  const orderId = viewer.linkedOrderId ?? viewer.tokenOrderIds.find((id) => open.includes(id));
  const limits = [uploadsByBuyer(viewer.user?.id ?? String(orderId)), uploadsFrom(ip)];
  await db.transaction((tx) => spendAttempt(tx, ...limits));
  try {
    return await store(orderId);
  } catch (error) {
    if (error instanceof Refusal && error.code === 'unavailable')
      await refundAttempt(db.sql, ...limits);
    throw error;
  }
}
