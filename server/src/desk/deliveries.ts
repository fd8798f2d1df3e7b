import type { DeliveryPlan } from '@showroom/domain/api/desk';
import { deliveryDays } from '@showroom/domain/deliveries';
import { STEP_RULES } from '@showroom/domain/orderSteps';
import { damascusDay } from '@showroom/domain/time';
import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import { now } from '../clock';
import { requireStep, takeStep, updateOrder, type HeldOrder } from '../orders';
import { orders } from '../orders/tables';
import { invalid } from '../refusal';

export async function planDelivery(order: HeldOrder, { day, note = null }: DeliveryPlan) {
  requireStep(order, 'delivery_planned');
  const { earliest, latest } = deliveryDays(now());
  if (day && (day < earliest || day > latest)) {
    throw invalid('day', 'outOfRange', `A delivery day is from ${earliest} to ${latest}`);
  }
  const deliveryNote = day && note;
  if (day === order.deliveryDay && deliveryNote === order.deliveryNote) return;
  await updateOrder(order, { deliveryDay: day, deliveryNote });
  takeStep(order, day ? 'delivery_planned' : 'delivery_unplanned', { note, day: day ?? undefined });
}

/** The orders to take out on a day. Today's include any whose day has passed. */
export function toDeliverOn(day: string) {
  const onThatDay = (day === damascusDay(now()) ? lte : eq)(orders.deliveryDay, day);
  return and(
    eq(orders.fulfilment, 'delivery'),
    inArray(orders.status, STEP_RULES.delivery_planned.from),
    day === 'none' ? isNull(orders.deliveryDay) : onThatDay,
  );
}
