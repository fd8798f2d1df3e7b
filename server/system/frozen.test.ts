import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@showroom/domain/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { BREACHES_SQL } from '../src/__tests__/books';
import { checkoutFor } from '../src/__tests__/buying';
import { newPhone, signInAt, withKey } from '../src/__tests__/client';
import { runSql } from '../src/__tests__/databases';
import { RUG } from '../src/__tests__/realShop';
import { openDatabase } from '../src/database';
import { SILENCE } from '../src/database/pools';
import { startGateway } from '../src/sms/__tests__/standIn';
import { connectTo, useCluster } from './support/postgres';
import { until } from './support/processes';
import { realShop } from './support/showroom';

const cluster = useCluster();
const gateway = await startGateway();
afterAll(() => gateway.close());

let shop, healthy, other, counter, checkout, picture;
const query = (statement) => runSql(shop.env.DATABASE_URL, statement);

beforeAll(async () => {
  shop = await realShop(cluster, gateway.url);
  [{ server: healthy, counter }, other] = await Promise.all([
    shop.open(gateway.codeFor),
    shop.serve(),
  ]);
  checkout = await checkoutFor(counter, counter.anyone, { [RUG]: 1 });
  picture = `/media/${(await counter.variant(RUG)).imageKeys[0]}`;
});

/** A request that can be sent again with its key, as the app does. */
function newOrder() {
  const [body, key] = [{ ...checkout, contactPhone: newPhone() }, withKey()];
  return (server) => server.anyone.call('POST', '/orders', body, key);
}

const statusWithin = (seconds, answering) =>
  Promise.race([answering.then(({ status }) => status), sleep(seconds * SECOND, 'no answer')]);

const rugIsLocked = async () =>
  (await query('select from variants for no key update skip locked')).length === 0;

/** Stops the server while its order waits for the rug, and then lets that order have the lock. */
async function freezeMidOrder(server) {
  const gate = await connectTo(shop.env.DATABASE_URL);
  await gate.query('begin; select from variants for no key update');
  const send = newOrder();
  const answering = send(server);
  const waiting = `select from pg_stat_activity where wait_event_type = 'Lock'
    and clock_timestamp() - query_start < '300 ms'`;
  await until(async () => (await query(waiting)).length > 0);
  server.child.kill('SIGSTOP');
  await gate.query('rollback');
  await expect.poll(rugIsLocked).toBe(true);
  return { send, answering };
}

/** Silent for longer than a frozen server may be, in a statement and then between two. */
async function longWork() {
  const db = await openDatabase({ url: shop.env.DATABASE_URL });
  onTestFinished(() => db.close());
  const silences = [(tx) => tx.execute(sql`select pg_sleep(10)`), () => sleep(SILENCE + SECOND)];
  return Promise.all(
    silences.map((silence) => db.longTransaction((tx) => silence(tx).then(() => 'committed'))),
  );
}

it('a server that freezes mid-order holds up only that piece, and not for long', async () => {
  const long = longWork();
  const frozen = await freezeMidOrder(other);
  const dropped = statusWithin(
    30,
    until(async () => !(await rugIsLocked()) && { status: 'free' }),
  );
  const orders = Array.from({ length: 10 }, newOrder);
  let waiting = true;
  const refused = Promise.all(orders.map((send) => statusWithin(10, send(healthy)))).finally(
    () => (waiting = false),
  );
  while (waiting) {
    for (const path of ['/health', picture, '/governorates']) {
      expect(await statusWithin(3, healthy.anyone.call('GET', path))).toBe(200);
    }
    await signInAt(healthy.url, newPhone(), {}, gateway.codeFor);
    await sleep(SECOND / 2);
  }
  expect(await refused).toEqual(Array(10).fill(503));

  expect(await dropped).toBe('free');
  for (const send of orders) expect((await send(healthy)).status).toBe(201);
  other.child.kill('SIGCONT');
  expect((await frozen.answering).status).toBe(503);
  expect((await frozen.send(other)).status).toBe(201);
  expect([(await query('select from orders')).length, await query(BREACHES_SQL)]).toEqual([11, []]);
  expect(await long).toEqual(['committed', 'committed']);
});

it('a frozen database is answered for within ten seconds, and recovered from', async () => {
  const orders = Array.from({ length: 25 }, newOrder);
  const before = (await query('select from orders')).length;
  const thaw = await cluster.freeze();
  onTestFinished(thaw);
  const { anyone } = healthy;
  const asked = [
    ...orders.map((send) => send(healthy)),
    ...['/health', picture].map((path) => anyone.call('GET', path)),
    anyone.call('POST', '/auth/otp', { phone: newPhone() }),
    counter.staff.call('GET', '/staff/proofs'),
  ];
  const statuses = await Promise.all(asked.map((answering) => statusWithin(10, answering)));
  expect(statuses).toEqual(asked.map(() => 503));
  expect((await anyone.get('/products')).total).toBe(1);

  thaw();
  await expect.poll(async () => (await anyone.call('GET', '/health')).status).toBe(200);
  for (const send of orders) expect((await send(healthy)).status).toBe(201);
  expect(await query('select from orders')).toHaveLength(before + orders.length);
  expect(await query(BREACHES_SQL)).toEqual([]);
});
