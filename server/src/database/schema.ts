import { relations } from 'drizzle-orm';
import { orderEvents, orderLines, orders } from '../orders/tables';
import { proofs, refunds } from '../payments/tables';
import { returns } from '../returns/tables';
import { paymentAccounts } from '../settings/tables';

type OrderPart =
  typeof orderLines | typeof orderEvents | typeof proofs | typeof refunds | typeof returns;

const partOfOrder = <Part extends OrderPart>(part: Part) =>
  relations(part as OrderPart, ({ one }) => ({
    order: one(orders, { fields: [part.orderId], references: [orders.id] }),
  }));

/** What `sql.query` knows: enough to read an order whole in one statement. */
export const schema = {
  orders,
  orderLines,
  orderEvents,
  proofs,
  refunds,
  returns,
  paymentAccounts,
  orderParts: relations(orders, ({ many, one }) => ({
    account: one(paymentAccounts, {
      fields: [orders.paymentMethod],
      references: [paymentAccounts.method],
    }),
    lines: many(orderLines),
    events: many(orderEvents),
    proofs: many(proofs),
    refunds: many(refunds),
    returns: many(returns),
  })),
  lineOrder: partOfOrder(orderLines),
  eventOrder: partOfOrder(orderEvents),
  proofOrder: partOfOrder(proofs),
  refundOrder: partOfOrder(refunds),
  returnOrder: partOfOrder(returns),
};

export const drizzleOptions = { schema, casing: 'snake_case' } as const;
