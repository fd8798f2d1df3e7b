import type { ChangeWish } from '@showroom/domain/api/changes';
import { planChange } from '@showroom/domain/orderChange';
import { variantsForSale } from '../catalogue';
import type { Sql } from '../database';
import { actsAsStaff, refuseShort, requireStep, type WholeOrder } from '../orders';
import { invalid, Refusal } from '../refusal';
import { requireTrusted, type Viewer } from '../viewer';
import { namesPlace, placeAfter } from './place';

/** A request may correct the contact alone, which has rights of its own. */
export const namesOnlyContact = (wish: ChangeWish) =>
  !!(wish.contactName ?? wish.contactPhone) && !wish.lines?.length && !namesPlace(wish);

export function requireChangeable(viewer: Viewer, order: WholeOrder, wish: ChangeWish): void {
  const byStaff = actsAsStaff(viewer, order);
  if (!byStaff) requireTrusted(viewer, order);
  if (namesOnlyContact(wish)) return;
  if (byStaff) return requireStep(order, 'changed_by_staff');
  requireStep(order, 'changed_by_buyer');
  if (wish.lines?.some(({ restock }) => restock === false)) {
    throw new Refusal('forbidden', 'Only staff may keep units off sale');
  }
}

/** The change as it would be made now. With `lock`, its stock and prices hold until the commit. */
export async function workOut(
  db: Sql,
  viewer: Viewer,
  order: WholeOrder,
  wish: ChangeWish,
  lock?: 'lock',
) {
  const { lines = [] } = wish;
  const owner = order.userId ? { id: order.userId } : null;
  const place = await placeAfter(db, order, actsAsStaff(viewer, order) ? owner : viewer.user, wish);
  const variantIds = [
    ...order.lines.filter(({ id }) => lines.some(({ lineId }) => lineId === id)),
    ...lines,
  ].flatMap(({ variantId }) => variantId ?? []);
  const variants = await variantsForSale(db, variantIds, lock);
  const plan = planChange(order, { lines, deliveryFeeCents: place.deliveryFeeCents }, variants);
  if ('problem' in plan) throw invalid('lines', plan.problem, plan.message);
  refuseShort(plan.short);
  return { ...plan, place };
}

export type WorkedOut = Awaited<ReturnType<typeof workOut>>;
