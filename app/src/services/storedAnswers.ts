// Brings the answers that version 1 kept on the device up to today's shapes, so that orders and
// pages still open with no connection after an upgrade. Nothing of what is added could exist then.
import type { Order } from '@showroom/domain/api/orders';
import type { OrderReturn } from '@showroom/domain/api/returns';
import { sum } from '@showroom/domain/money';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { InfiniteData } from '@tanstack/react-query';

export const STORED_FORMAT = '2';

function upgradeReturn(request: OrderReturn, { lines }: Order): OrderReturn {
  const priceOf = (lineId: string) => lines.find(({ id }) => id === lineId)?.unitPriceCents ?? 0;
  const value = sum(request.lines, ({ lineId, qty }) => qty * priceOf(lineId));
  return {
    ...request,
    dueCents: 0,
    creditCents: 0,
    feeRefunded:
      request.status === 'received' && request.refundCents + request.pointsRestored > value,
    exchangeOrderId: null,
    exchangeOrderNumber: null,
  };
}

const upgradeOrder = (order: Order): Order => ({
  ...order,
  lines: order.lines.map((line) => ({ ...line, allowanceCents: 0 })),
  proofs: order.proofs.map((proof) => ({ ...proof, amountCents: null })),
  refunds: order.refunds.map((refund) => ({ ...refund, sentVia: null })),
  returns: order.returns.map((request) => upgradeReturn(request, order)),
  deliveredAt: order.events.find(({ status }) => status === 'delivered')?.at ?? null,
  detailsHidden: false,
  phoneCorrectable: false,
  delivery: null,
  overdue: false,
  shortfallCents: 0,
  allowanceCents: 0,
  creditInCents: 0,
  creditOutCents: 0,
  revision: 0,
  refundTo: null,
  exchangeOfOrderId: null,
  exchangeOfOrderNumber: null,
});

const eachItem =
  <Item>(upgrade: (item: Item) => Item) =>
  (list: InfiniteData<{ items: Item[] }>) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: page.items.map(upgrade) })),
  });

const adding = (fields: object) => (answer: object) => ({ ...answer, ...fields });

/** By the first two parts of a query's key. */
const UPGRADES: Record<string, (answer: never) => unknown> = {
  'orders detail': upgradeOrder,
  'orders list': eachItem(upgradeOrder),
  'account points': eachItem(adding({ orderId: null, orderNumber: null })),
  'shop info': adding({ nameAr: null, nameEn: null, whatsappPhone: null }),
  'shop governorates': (all: object[]) => all.map(adding({ minDays: null, maxDays: null })),
};

export function readStoredAnswers(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  if (client.buster !== '1') return client;
  for (const { queryKey, state } of client.clientState.queries) {
    const upgrade = UPGRADES[queryKey.slice(0, 2).join(' ')];
    if (upgrade) state.data = upgrade(state.data as never);
  }
  return { ...client, buster: STORED_FORMAT };
}
