import { cpSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { HOUR } from '@showroom/domain/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { placeOrder, setStock } from '../src/__tests__/buying';
import { newPhone } from '../src/__tests__/client';
import { runSql } from '../src/__tests__/databases';
import { RUG, RUG_STOCK } from '../src/__tests__/realShop';
import { startGateway } from '../src/sms/__tests__/standIn';
import { useCluster } from './support/postgres';
import { newFolder } from './support/processes';
import { counterAt, demoCounter, realShop, startServer } from './support/showroom';
import { expectExactly, startTraffic } from './support/traffic';

const cluster = useCluster();

const healthOf = async (server) => (await server.anyone.call('GET', '/health')).status;

async function twoServers() {
  const gateway = await startGateway();
  const shop = await realShop(cluster, gateway.url);
  const [{ server, counter }, second] = await Promise.all([
    shop.open(gateway.codeFor),
    shop.serve(),
  ]);
  const servers = [server, second];
  onTestFinished(async () => {
    await Promise.all(servers.map((one) => one.stop('SIGKILL')));
    gateway.close();
  });
  const query = (statement) => runSql(shop.env.DATABASE_URL, statement);
  return { gateway, shop, servers, counter, query };
}

/** Runs `fault` while orders flow, lets them flow again, and checks the books on both servers. */
async function whileTrading(fault) {
  const setting = await twoServers();
  const { servers, counter, query } = setting;
  const traffic = await startTraffic(servers, counter, RUG);
  onTestFinished(() => traffic.abandon());
  await traffic.flows();
  await fault({ ...setting, traffic });
  await traffic.flows();
  await traffic.stop();
  for (const server of servers) {
    const books = { query, counter: counterAt(server, counter), sku: RUG, stockAtFirst: RUG_STOCK };
    await expectExactly(traffic.done, books);
  }
  return { ...setting, done: traffic.done };
}

const unsent = 'select seq from notifications where sms_due_at is not null';

describe('two servers on PostgreSQL lose and double nothing', () => {
  it('when either is killed', async () => {
    await whileTrading(async ({ shop, servers, traffic }) => {
      for (const which of [0, 1, 0]) {
        await servers[which].stop('SIGKILL');
        await traffic.flows();
        servers[which] = await shop.serve();
        await traffic.flows();
      }
      expect(traffic.troubles.unanswered).toBeGreaterThan(0);
    });
  });

  it('when the database crashes: they answer 503, then recover by themselves', async () => {
    const { servers } = await whileTrading(async ({ servers, traffic }) => {
      for (let crashes = 0; crashes < 2; crashes++) {
        await cluster.crash();
        for (const server of servers) {
          expect(await healthOf(server)).toBe(503);
          expect((await server.anyone.get('/products')).total).toBe(1);
          await server.printed(/The database is not answering/);
        }
        await cluster.start();
        expect(cluster.log()).toContain('automatic recovery in progress');
        await traffic.flows();
      }
      expect(traffic.troubles.unavailable).toBeGreaterThan(0);
      expect(traffic.troubles.unanswered).toBe(0);
    });
    for (const server of servers) await server.printed(/The database is back/);
    await cluster.crash();
    const exits = await Promise.all(servers.map((server) => server.stop()));
    await cluster.start();
    expect(exits).toEqual([0, 0]);
  });

  it('when the media folder cannot be written: proofs go by reference meanwhile', async () => {
    await whileTrading(async ({ shop, traffic }) => {
      // Permissions would not stop root, so a file stands where the folder should be.
      const away = `${shop.data}.away`;
      await traffic.between(() => {
        renameSync(shop.data, away);
        writeFileSync(shop.data, '');
      });
      await traffic.flows();
      expect(traffic.troubles.uploads).toBeGreaterThan(0);
      await traffic.between(() => {
        rmSync(shop.data);
        renameSync(away, shop.data);
      });
    });
  });

  it('when the gateway is down: every message goes once when it is back', async () => {
    const { gateway, done, query } = await whileTrading(async ({ gateway, counter, traffic }) => {
      gateway.answer = 'hang up';
      await traffic.flows();
      await traffic.until(() => gateway.tries.length > gateway.taken.length + 1);
      expect(await counter.anyone.refusal('/auth/otp', { phone: newPhone() })).toBe('unavailable');
      gateway.answer = 202;
    });
    await expect.poll(() => query(unsent)).toEqual([]);
    for (const { phone, refund } of done) {
      const expected = refund ? [/تم تأكيد/, /ألغت/, /أعدنا/] : [/تم تأكيد/];
      expect(gateway.textsTo(phone)).toEqual(expected.map((text) => expect.stringMatching(text)));
    }
  });
});

it('a server that missed a change while cut off catches up', async () => {
  const { servers, counter } = await twoServers();
  const { id } = await counter.variant(RUG);
  servers[1].child.kill('SIGSTOP');
  await cluster.crash();
  await cluster.start();
  await expect.poll(() => healthOf(servers[0])).toBe(200);
  await counter.staff.patch(`/staff/variants/${id}`, { priceCents: 9900 });
  servers[1].child.kill('SIGCONT');
  await expect
    .poll(async () => (await servers[1].anyone.get('/products')).items[0].priceCents)
    .toBe(9900);
});

it('timed work happens once, on two servers, though one is killed at it', async () => {
  const { shop, servers, counter, query } = await twoServers();
  const ORDERS = 60;
  for (let placed = 0; placed < ORDERS; placed++) await placeOrder(counter, { buy: { [RUG]: 1 } });
  const counts = async (rows) =>
    (await query(`select count(*)::int from ${rows} group by order_id`)).map(({ count }) => count);
  const reminders = () => counts(`notifications where kind = 'payment_reminder'`);
  const cancellations = () => counts(`order_events where status = 'cancelled'`);
  const onceEach = Array(ORDERS).fill(1);

  await Promise.all(servers.map((server) => server.setClockAhead(43 * HOUR)));
  await expect.poll(reminders).toEqual(onceEach);

  await Promise.all(servers.map((server) => server.setClockAhead(49 * HOUR)));
  await expect.poll(cancellations, { interval: 1 }).not.toEqual([]);
  await servers[1].stop('SIGKILL');
  servers[1] = await shop.serve({ CLOCK_AHEAD_MS: String(49 * HOUR) });
  await expect.poll(cancellations).toEqual(onceEach);
  for (const server of servers) {
    await expect.poll(() => counterAt(server, counter).stockOf(RUG)).toBe(RUG_STOCK);
    await server.stop();
  }
  expect([await reminders(), await cancellations()]).toEqual([onceEach, onceEach]);
});

it('the embedded database loses and doubles nothing when it is killed', async () => {
  const [data, sku, stockAtFirst] = [newFolder(), 'CSH-01-01', 9000];
  const servers = [await startServer(['demo', '--data', data])];
  const first = await demoCounter(servers[0]);
  await setStock(first, sku, stockAtFirst);
  const traffic = await startTraffic(servers, first, sku);
  onTestFinished(() => traffic.abandon());
  for (let kills = 0; kills < 3; kills++) {
    await traffic.flows();
    await servers[0].stop('SIGKILL');
    servers[0] = await startServer(['demo', '--data', data]);
  }
  await traffic.stop();
  expect(traffic.troubles.unanswered).toBeGreaterThan(0);

  await servers[0].stop('SIGKILL');
  const copy = newFolder();
  cpSync(join(data, 'database'), copy, { recursive: true });
  const database = await PGlite.create(copy);
  onTestFinished(() => database.close());
  const query = async (statement) => (await database.query(statement)).rows;
  const counter = counterAt(await startServer(['demo', '--data', data]), first);
  await expectExactly(traffic.done, { query, counter, sku, stockAtFirst });
});
