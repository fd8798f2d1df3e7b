import { photo, placeOrder } from '../../__tests__/buying';
import { signInAt } from '../../__tests__/client';
import { furnishHere, RUG } from '../../__tests__/realShop';

export const BUYER_PHONE = '+963933000111';

/** Three rugs paid by a receipt and delivered; one is returned with a photo, and refunded. */
export async function liveOneOrder(shop, codeFor) {
  const counter = await furnishHere(shop, codeFor);
  const { staff } = counter;
  const buyer = await signInAt(shop.url, BUYER_PHONE, { name: 'زبون' }, codeFor);
  const uploaded = async (colour) => (await buyer.upload(await photo(colour))).body.key;

  const order = await placeOrder(counter, { as: buyer, buy: { [RUG]: 3 } });
  const receiptKey = await uploaded('#2244aa');
  await staff.post(`${await order.prove({ reference: 'TX12345', receiptKey })}/approve`);
  for (const status of ['preparing', 'ready_for_pickup', 'delivered']) await order.move(status);

  const lines = [{ lineId: order.lines[0].id, qty: 1 }];
  const asked = await order.askReturn({ lines, photoKeys: [await uploaded('#22aa44')] });
  await staff.post(`${asked}/approve`);
  const { refunds } = await staff.post(`${asked}/receive`, { restock: true });
  await staff.post(`/staff/refunds/${refunds[0].id}/sent`, { reference: 'RF67890' });
  return { counter, buyer, order: await buyer.get(order.path) };
}
