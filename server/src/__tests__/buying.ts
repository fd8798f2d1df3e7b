import sharp from 'sharp';
import { newPhone, withKey } from './client';

let referencesTaken = 1000;
export const newReference = () => `TX${referencesTaken++}`;

export function photo(background = '#884422', format = 'jpeg') {
  return sharp({ create: { width: 320, height: 240, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
}

export async function setStock(shop, sku, stock) {
  const variant = await shop.variant(sku);
  await shop.staff.post(`/staff/variants/${variant.id}/stock`, { delta: stock - variant.stock });
}

/** A checkout for `{ SKU: qty }` at the quoted total: a pickup, unless `more` says otherwise. */
export async function checkoutFor(shop, buyer, quantities, more = {}) {
  const lines = [];
  for (const [sku, qty] of Object.entries(quantities)) {
    lines.push({ variantId: (await shop.variant(sku)).id, qty });
  }
  const checkout = {
    lines,
    contactName: 'زبون',
    contactPhone: buyer.phone ?? newPhone(),
    paymentMethod: 'sham_cash',
    fulfilment: 'pickup',
    showroomId: (await buyer.get('/showrooms')).items[0].id,
    ...more,
  };
  const { totalCents } = await buyer.post('/orders/quote', checkout);
  return { expectedTotalCents: totalCents, ...checkout };
}

export async function toHoms(shop) {
  const { items } = await shop.anyone.get('/governorates');
  const governorateId = items.find(({ nameEn }) => nameEn === 'Homs').id;
  return {
    fulfilment: 'delivery',
    address: { governorateId, city: 'حمص', street: 'شارع الحضارة' },
  };
}

/** Places an order, topping up stock first, and gives the steps that tests walk it through. */
export async function placeOrder(
  shop,
  { as = shop.anyone, buy = { 'CSH-01-01': 2 }, ...more } = {},
) {
  for (const [sku, qty] of Object.entries(buy)) {
    if ((await shop.stockOf(sku)) < qty) await setStock(shop, sku, qty);
  }
  const placed = await as.post('/orders', await checkoutFor(shop, as, buy, more), withKey());
  const buyer = placed.accessToken ? as.with({ 'x-order-token': placed.accessToken }) : as;
  const path = `/orders/${placed.id}`;
  const order = {
    ...placed,
    buyer,
    path,
    read: () => shop.staff.get(path),
    /** Returns the staff path of the proof. */
    async prove(proof = { reference: newReference() }) {
      return `/staff/proofs/${(await buyer.post(`${path}/proof`, proof)).proofs.at(-1).id}`;
    },
    pay: async (receivedCents?) =>
      shop.staff.post(`${await order.prove()}/approve`, { receivedCents }),
    move: (status, more?) => shop.staff.post(`/staff${path}/status`, { status, ...more }),
    async deliver() {
      await order.pay();
      await order.move('preparing');
      await order.move(placed.fulfilment === 'pickup' ? 'ready_for_pickup' : 'out_for_delivery');
      return order.move('delivered');
    },
    /** Returns the staff path of the return. */
    async askReturn(request = {}) {
      const { returns } = await buyer.post(`${path}/return`, { reason: 'اللون مختلف', ...request });
      return `/staff/returns/${returns.at(-1).id}`;
    },
    async giveBack(lines?, receipt = { restock: true }) {
      const request = await order.askReturn({ lines });
      await shop.staff.post(`${request}/approve`);
      return shop.staff.post(`${request}/receive`, receipt);
    },
  };
  return order;
}

/** An account that has earned these points by a delivered order. */
export async function buyerWithPoints(shop, points) {
  const buyer = await shop.signIn();
  const { id } = await shop.variant('CLK-01-01');
  await shop.staff.patch(`/staff/variants/${id}`, { priceCents: points * 100 });
  await (await placeOrder(shop, { as: buyer, buy: { 'CLK-01-01': 1 } })).deliver();
  return buyer;
}

export const balanceOf = async (buyer) => (await buyer.get('/me')).pointsBalance;
