import type { Order, PlacedOrder } from '@showroom/domain/api/orders';
import type { PayLink } from '@showroom/domain/api/payLinks';
import type { OrderStatus } from '@showroom/domain/orderSteps';

import { newPhone, type Shop, STAFF_PHONE } from './api';

const LONG_NAME = 'زبون له اسم طويل جداً لا يتسع له سطر واحد على شاشة الهاتف';

/**
 * Gives the owner, who also shops, an order in each state, a favourite and an address, which
 * fills the three staff queues too. Resolves to the owner's session and what links need.
 */
export async function fillShop(shop: Shop) {
  const owner = await shop.signIn(STAFF_PHONE);
  await shop.call('PATCH', '/me', owner, { name: LONG_NAME, email: 'owner@example.com' });

  const orderIn = async (status: OrderStatus, deliverTo?: string) => {
    const items = { 'SOF-01-01': 1, 'RUG-01-01': 2 };
    const placed = await shop.placeOrder({ as: owner, items, deliverTo, contactName: LONG_NAME });
    return shop.advanceOrder(placed, status, owner);
  };
  const ask = ({ id }: PlacedOrder, action: string) =>
    shop.post<Order>(`/orders/${id}/${action}`, { reason: 'المقاس لا يناسب الغرفة' }, owner);

  const orders = {
    cancelled: await ask(await orderIn('confirmed'), 'cancel'),
    returning: await ask(await orderIn('delivered', 'Homs'), 'return'),
    delivered: await orderIn('delivered'),
    onTheWay: await orderIn('out_for_delivery', 'Homs'),
    inReview: await orderIn('payment_review'),
    unpaid: await orderIn('pending_payment', 'Homs'),
  };

  await shop.call('PUT', `/staff/members/${newPhone()}`, owner, {});
  await shop.call('PUT', `/staff/blocked/${newPhone()}`, owner, { reason: 'طلبات وهمية' });

  const sofa = await shop.variant('SOF-01-01');
  await shop.call('PUT', `/favourites/${sofa.id}`, owner, {});
  await shop.call('PUT', `/cart/lines/${sofa.id}`, owner, { qty: 1 });
  await shop.post(`/products/${sofa.product.id}/reviews`, { stars: 4, text: 'مريحة' }, owner);
  await shop.post('/me/addresses', { label: 'البيت', ...(await shop.addressIn('Homs')) }, owner);
  const payLink = await shop.post<PayLink>(`/orders/${orders.unpaid.id}/pay-link`, {}, owner);
  return { owner, payLink, orders, sofa };
}

/** A link to every screen, and to an order in each state. */
export function everyPath({
  payLink,
  orders,
  sofa,
}: Awaited<ReturnType<typeof fillShop>>): string[] {
  const buyer = `/ /search?q=كنبة /offers /favourites /account /products /cart /checkout /orders
    /track /account/profile /account/addresses /account/inbox /account/notifications /rewards
    /showrooms /terms`;
  const staff = `proofs orders returns refunds deliveries?day=none products product flash-sales collections values sheet
    governorates showrooms payment-accounts settings members blocked unpaid cashbook`;
  return [
    ...buyer.split(/\s+/),
    sofa.path,
    `/orders/${orders.unpaid.id}/pay`,
    `/orders/${orders.inReview.id}/pay`,
    `/pay#${payLink.token}`,
    ...Object.values(orders).map(({ id }) => `/orders/${id}`),
    `/orders/${orders.delivered.id}/return`,
    `/orders/${orders.inReview.id}/change`,
    `/staff/orders/${orders.unpaid.id}/change?part=place`,
    `/staff/orders/${orders.delivered.id}/return`,
    '/staff',
    ...staff.split(/\s+/).map((name) => `/staff/${name}`),
    `/staff/orders/${orders.onTheWay.id}`,
    `/staff/product/${sofa.product.id}`,
    `/staff/variants/${sofa.product.id}`,
  ];
}
