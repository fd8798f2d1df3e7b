import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@showroom/domain/time';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { expectBooksToBalance } from '../../__tests__/books';
import { placeOrder } from '../../__tests__/buying';
import { OWNER_PHONE, signInAt } from '../../__tests__/client';
import { setTime, startShop } from '../../__tests__/harness';
import { counterOf, RUG } from '../../__tests__/realShop';
import { kannelGateway } from '../../sms';
import { startGateway } from '../../sms/__tests__/standIn';
import { checkBackup, restoreBackup } from '..';
import { BUYER_PHONE } from './tinyShop';

const folder = join(import.meta.dirname, 'fixtures');

it.each(readdirSync(folder))('opens the shop in %s, which goes on trading', async (name) => {
  const backup = await checkBackup(join(folder, name));
  setTime(Date.parse(backup.takenAt) + DAY, { running: true });
  const gateway = await startGateway();
  onTestFinished(() => gateway.close());
  const shop = await startShop({
    sms: kannelGateway(gateway.url),
    fill: (storage) => restoreBackup(storage, folder, backup),
  });
  onTestFinished(() => shop.close());

  const buyer = await signInAt(shop.url, BUYER_PHONE, {}, gateway.codeFor);
  expect(buyer.user.pointsBalance).toBe(251);
  const order = await buyer.get(`/orders/${(await buyer.get('/orders')).items[0].id}`);
  expect(order).toMatchObject({
    status: 'delivered',
    paidCents: 37_650,
    proofs: [{ result: 'approved', reference: 'TX12345' }],
    returns: [{ status: 'received', refundCents: 12_550 }],
    refunds: [{ status: 'sent', amountCents: 12_550, reference: 'RF67890' }],
  });
  const counter = counterOf(shop.url, await signInAt(shop.url, OWNER_PHONE, {}, gateway.codeFor));
  const rug = await counter.variant(RUG);
  expect(rug.stock).toBe(8998);
  for (const key of [order.proofs[0].receiptKey, order.returns[0].photoKeys[0], rug.imageKeys[0]]) {
    expect((await sharp(await buyer.get(`/media/${key}`)).metadata()).width).toBe(320);
  }

  const next = await placeOrder(counter, { as: buyer, buy: { [RUG]: 1 } });
  expect((await next.deliver()).status).toBe('delivered');
  expect((await buyer.get('/orders')).items.map(({ id }) => id)).toEqual([next.id, order.id]);
  await expectBooksToBalance(shop);
});
