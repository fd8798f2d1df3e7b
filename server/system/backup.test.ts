import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { BREACHES_SQL } from '../src/__tests__/books';
import { photo, placeOrder } from '../src/__tests__/buying';
import { clientOf, OWNER_PHONE, signInAt } from '../src/__tests__/client';
import { runSql } from '../src/__tests__/databases';
import { counterOf, RUG, RUG_STOCK } from '../src/__tests__/realShop';
import { startGateway } from '../src/sms/__tests__/standIn';
import { useCluster } from './support/postgres';
import { newFolder } from './support/processes';
import {
  counterAt,
  demoCounter,
  realShop,
  showroom,
  startServer,
  succeeded,
  refused,
} from './support/showroom';
import { startTraffic } from './support/traffic';

const cluster = useCluster();
const gateway = await startGateway();
afterAll(() => gateway.close());

it('a backup taken while orders flow restores one instant of the shop, which trades on', async () => {
  const file = join(newFolder(), 'shop.tar.gz');
  const shop = await realShop(cluster, gateway.url);
  const { server, counter } = await shop.open(gateway.codeFor);
  const traffic = await startTraffic([server], counter, RUG);
  onTestFinished(() => traffic.abandon());
  await traffic.flows();
  const before = [...traffic.done];
  expect(await shop.run('backup', file)).toEqual(succeeded(/Wrote/));
  await traffic.stop();
  expect(await shop.run('restore', file)).toEqual(refused(/already holds a shop/));
  expect(await showroom(['restore', file])).toEqual(refused(/real shop. Set DATABASE_URL/));
  await server.stop();

  const copy = await realShop(cluster, gateway.url);
  const query = (statement) => runSql(copy.env.DATABASE_URL, statement);
  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -4));
  expect(await copy.run('restore', `${file}.cut`)).toEqual(refused(/is damaged/));
  expect(await query(`select from pg_tables where schemaname = 'public'`)).toEqual([]);
  expect(readdirSync(copy.data)).toEqual([]);

  // A server that has only started does not stand in the way, and shows the shop at once.
  const { url } = await copy.serve();
  // Nor does an app that asks it about an unanswered order.
  await clientOf(url).post('/orders/attempts/resolve', { idempotencyKey: randomUUID() });
  expect(await copy.run('restore', file)).toEqual(succeeded(/Restored.*\+963900000001 {2}owner/s));
  expect((await counterAt({ url }, counter).staff.call('GET', '/me')).status).toBe(401);
  const restored = counterOf(url, await signInAt(url, OWNER_PHONE, {}, gateway.codeFor));
  await expect.poll(async () => (await restored.anyone.get('/products')).total).toBe(1);
  for (const { id, receiptKey } of before) {
    expect((await restored.staff.get(`/orders/${id}`)).proofs).toMatchObject([{ receiptKey }]);
    const picture = await restored.staff.get(`/media/${receiptKey}`);
    expect(picture.equals(readFileSync(join(shop.data, `media/${receiptKey}.webp`)))).toBe(true);
  }
  const held = await query(`select from orders where status <> 'cancelled'`);
  expect(await restored.stockOf(RUG)).toBe(RUG_STOCK - held.length);

  const next = await placeOrder(restored, { buy: { [RUG]: 1 } });
  expect((await next.deliver()).status).toBe('delivered');
  const [newest] = await query('select id from orders order by seq desc limit 1');
  expect(newest.id).toBe(next.id);
  expect(await query(BREACHES_SQL)).toEqual([]);
});

it("the embedded database's backup opens in a new folder, and on PostgreSQL", async () => {
  const [data, file] = [newFolder(), join(newFolder(), 'demo.tar.gz')];
  const server = await startServer(['demo', '--data', data]);
  const counter = await demoCounter(server);
  const order = await placeOrder(counter);
  const receiptKey = (await order.buyer.upload(await photo())).body.key;
  await order.prove({ receiptKey });
  const receipt = await order.buyer.get(`/media/${receiptKey}`);
  await server.stop();
  expect(await showroom(['backup', file, '--data', data])).toEqual(succeeded(/Wrote/));

  for (const env of [{}, { DATABASE_URL: await cluster.newDatabase() }]) {
    const cwd = newFolder();
    expect(await showroom(['restore', file], env, cwd)).toEqual(succeeded(/Restored/));
    const again = await startServer(['demo'], env, cwd);
    const buyer = clientOf(again.url, order.buyer.headers);
    expect((await buyer.get(order.path)).status).toBe('payment_review');
    expect((await buyer.get(`/media/${receiptKey}`)).equals(receipt)).toBe(true);
    expect((await (await placeOrder(await demoCounter(again))).pay()).status).toBe('confirmed');
    await again.stop();
  }
});
