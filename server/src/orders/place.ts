import { randomUUID } from 'node:crypto';
import type { checkout, Quote } from '@showroom/domain/api/checkout';
import type { Order } from '@showroom/domain/api/orders';
import { PAYMENT_WINDOW } from '@showroom/domain/orderActions';
import type * as z from 'zod';
import { takeFromCart } from '../cart';
import { moveLockedStock, type Catalogue } from '../catalogue';
import { nowDate } from '../clock';
import { together, type Sql } from '../database';
import { quantityUnavailable, Refusal } from '../refusal';
import { addPoints } from '../rewards';
import { fingerprint } from '../secrets';
import { activePaymentAccount } from '../settings';
import { admitAccount, admitGuest } from './admission';
import { destinationOf } from './destination';
import { insertOrder, untouchedOrder } from './insert';
import { pictured, priceLines, quoteOf } from './pricing';
import { recordStep } from './steps';
import { orderView } from './view';

type CheckoutRequest = z.output<typeof checkout>;

export interface Buyer {
  userId: string | undefined;
  networkAddress: string;
  idempotencyKey: string;
}

/**
 * Derived from the buyer's secret key, so that a repeated request can be given the same token
 * though neither is stored in the clear.
 */
export function orderTokenOf(orderId: string, idempotencyKey: string): string {
  return fingerprint('order token', orderId, idempotencyKey);
}

function checkAgainst(quote: Quote, request: CheckoutRequest): void {
  const { lines, maxPoints, totalCents } = quote;
  const short = lines.filter(({ qty, stock }) => qty > stock);
  if (short.length > 0) throw quantityUnavailable(short);
  if (request.pointsUsed > maxPoints) {
    throw new Refusal('points_unavailable', `At most ${maxPoints} points can be used`, {
      maxPoints,
    });
  }
  // Two prices can move and leave the total as it was, and a return refunds each line's own.
  const repriced = request.lines.some(({ variantId, unitPriceCents: seen }) =>
    lines.some(
      (line) =>
        line.variantId === variantId && line.unitPriceCents !== (seen ?? line.unitPriceCents),
    ),
  );
  if (repriced || request.expectedTotalCents !== totalCents) {
    throw new Refusal('price_changed', 'A price has changed', { lines, totalCents });
  }
}

export async function placeOrder(
  tx: Sql,
  catalogue: Catalogue,
  buyer: Buyer,
  request: CheckoutRequest,
): Promise<Order> {
  const user = buyer.userId ? await admitAccount(tx, buyer.userId, request) : null;
  const guestNetwork = user ? null : await admitGuest(tx, buyer.networkAddress, request);
  const [account, destination, lines] = await together(
    activePaymentAccount(tx, request.paymentMethod),
    destinationOf(tx, user, request),
    priceLines(tx, request.lines, 'lock'),
  );
  const points = { wanted: request.pointsUsed, balance: user?.pointsBalance ?? 0 };
  const quote = quoteOf(lines, destination.deliveryFeeCents, points);
  checkAgainst(quote, request);

  const id = randomUUID();
  const at = nowDate();
  const inserting = insertOrder(tx, {
    id,
    ...untouchedOrder(),
    userId: user?.id ?? null,
    placedAsGuest: !user,
    guestNetwork,
    accessTokenHash: user ? null : fingerprint(orderTokenOf(id, buyer.idempotencyKey)),
    contactName: request.contactName,
    contactPhone: request.contactPhone,
    fulfilment: request.fulfilment,
    ...destination,
    paymentMethod: request.paymentMethod,
    account,
    lines: lines.map((line, position) => ({
      id: randomUUID(),
      ...pictured(catalogue, line),
      orderId: id,
      position,
      qty: line.qty,
      returnedQty: 0,
      allowanceCents: 0,
    })),
    subtotalCents: quote.subtotalCents,
    pointsUsed: quote.pointsUsed,
    totalCents: quote.totalCents,
    dueCents: quote.totalCents,
    statusAt: at,
    createdAt: at,
    paymentDeadline: new Date(at.getTime() + PAYMENT_WINDOW),
  });
  const taken = new Map(lines.map(({ variantId, qty }) => [variantId, -qty]));
  const [order] = await together(inserting, moveLockedStock(tx, taken));
  recordStep({ tx, staff: null, ...order }, 'placed', { at });
  if (user) {
    await addPoints(tx, { userId: user.id, delta: -order.pointsUsed, kind: 'redeem', refId: id });
    await takeFromCart(tx, user.id, lines);
  }
  return orderView(order);
}
