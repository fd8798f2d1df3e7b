import { execFileSync } from 'node:child_process';
import { readFileSync, watch } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, MINUTE, SECOND } from '@showroom/domain/time';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { BREACHES_SQL } from '../src/__tests__/books';
import { checkoutFor, photo, placeOrder, setStock } from '../src/__tests__/buying';
import { newAddress, newPhone, OWNER_PHONE, signInAt, withKey } from '../src/__tests__/client';
import { runSql } from '../src/__tests__/databases';
import { RUG, RUG_STOCK } from '../src/__tests__/realShop';
import { startGateway } from '../src/sms/__tests__/standIn';
import { useCluster } from './support/postgres';
import { realShop } from './support/showroom';

const cluster = useCluster();
const gateway = await startGateway();
afterAll(() => gateway.close());

const MEGABYTE = 1024 * 1024;
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, at) => act(at)));

let shop, server, counter;
const order = (more?) => placeOrder(counter, { buy: { [RUG]: 1 }, ...more });

beforeAll(async () => {
  shop = await realShop(cluster, gateway.url);
  ({ server, counter } = await shop.open(gateway.codeFor));
});

describe('pictures', () => {
  const huge = () =>
    sharp({ create: { width: 7000, height: 7000, channels: 3, background: 'tan' } });
  let progressive, interlaced;
  beforeAll(async () => {
    progressive = await huge().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
    interlaced = await huge().png({ progressive: true, compressionLevel: 3 }).toBuffer();
  });

  const megabytesOf = (figure) =>
    new RegExp(`${figure}:\\s+(\\d+)`).exec(
      readFileSync(`/proc/${server.child.pid}/status`, 'utf8'),
    )[1] / 1024;

  /** Past this, the system refuses the server memory. */
  function capMemory(megabytes) {
    const cap = (bytes) =>
      execFileSync('prlimit', [`--pid=${server.child.pid}`, `--data=${bytes}:`]);
    cap(Math.round(megabytes * MEGABYTE));
    onTestFinished(() => void cap('unlimited'));
  }

  it('twenty huge JPEGs and eight huge PNGs at once fit 800 MB, and the shop answers', async () => {
    const { buyer } = await order();
    const [receipt, [rugKey]] = [await photo(), (await counter.variant(RUG)).imageKeys];
    capMemory(800);
    for (const [count, bytes] of [
      [20, progressive],
      [8, interlaced],
    ]) {
      let flooding = true;
      const flood = times(count, () => buyer.upload(bytes)).finally(() => (flooding = false));
      for (let width = 200; flooding; width += 200) {
        await server.anyone.get(`/media/${rugKey}?w=${width}`);
        await server.anyone.get('/health');
        await sleep(SECOND / 4);
      }
      const answers = (await flood).map(
        ({ status, headers }) => `${status} ${headers.get('retry-after')}`,
      );
      expect(new Set(answers)).toEqual(new Set(['201 null', '503 5']));
    }
    expect((await buyer.upload(receipt)).status).toBe(201);
    expect(megabytesOf('VmHWM')).toBeLessThan(800);
    expect(server.output).not.toMatch(/memory/);
  });

  it('a good photo that there is no memory for is to be sent again, not unreadable', async () => {
    const { buyer } = await order();
    capMemory(megabytesOf('VmData') + 100);
    for (const bytes of [progressive, interlaced]) {
      expect((await buyer.upload(bytes)).code).toBe('unavailable');
    }
    expect((await buyer.upload(await photo())).status).toBe(201);
  });

  it('fifty first requests for one width make one file', async () => {
    const { key } = (await counter.staff.upload(await photo('navy'))).body;
    // Each write starts as a temporary file with a name of its own.
    const names = new Set();
    const watcher = watch(join(shop.data, 'media'), (_, name) => names.add(name));
    onTestFinished(() => watcher.close());
    await times(50, () => counter.staff.get(`/media/${key}?w=200`));
    await expect.poll(() => names).toContain(`${key}.200.webp`);
    expect([...names].filter((name) => name.startsWith(`${key}.200.webp.`))).toHaveLength(1);
  });
});

it('27 false orders from one address hold 60 units at most, and are cleared in one step', async () => {
  const stock = await counter.stockOf(RUG);
  const guest = server.anyone.with({ 'x-forwarded-for': newAddress() });
  const checkout = await checkoutFor(counter, guest, { [RUG]: 20 });
  const answers = await times(27, () =>
    guest.call('POST', '/orders', { ...checkout, contactPhone: newPhone() }, withKey()),
  );
  const placed = answers.filter(({ code }) => code !== 'sign_in_required').map(({ body }) => body);
  for (const { id, accessToken } of placed) {
    await guest.post(
      `/orders/${id}/proof`,
      { reference: 'AAAA' },
      { 'x-order-token': accessToken },
    );
  }
  expect(await counter.stockOf(RUG)).toBe(stock - 60);

  const orderIds = placed.map(({ id }) => id);
  await counter.staff.post('/staff/orders/cancel-unpaid', { orderIds, reason: 'طلبات وهمية' });
  expect(await counter.stockOf(RUG)).toBe(stock);
  expect((await counter.staff.get('/staff/proofs')).items).toEqual([]);
  expect(await runSql(shop.env.DATABASE_URL, BREACHES_SQL)).toEqual([]);
});

it('ordering and cancelling the last piece 40 times rings one alert', async () => {
  const watcher = await signInAt(server.url, newPhone(), {}, gateway.codeFor);
  await setStock(counter, RUG, 1);
  await watcher.put(`/favourites/${(await counter.variant(RUG)).id}`, {});
  for (let rounds = 0; rounds < 40; rounds++) {
    const { buyer, path } = await order();
    await buyer.post(`${path}/cancel`);
  }
  expect((await watcher.get('/notifications')).items).toMatchObject([{ kind: 'back_in_stock' }]);
  await setStock(counter, RUG, RUG_STOCK);
});

it('asking for codes all day sends 500, and wrong ones do not lock the owner out', async () => {
  const pest = server.anyone.with({ 'x-forwarded-for': newAddress() });
  const codesSent = () => gateway.taken.filter(({ validity }) => validity).length;
  const before = codesSent();
  for (let round = 0; round < 6; round++) {
    await server.setClockAhead(DAY + round * 10 * MINUTE);
    await times(10, async () => {
      for (let asked = 0; asked < 10; asked++)
        await pest.call('POST', '/auth/otp', { phone: newPhone() });
    });
  }
  expect(codesSent() - before).toBe(500);
  await server.printed(/NEW_PHONE_CODES_PER_DAY/);

  await times(20, () => pest.call('POST', '/auth/verify', { phone: OWNER_PHONE, code: '111111' }));
  const owner = await signInAt(server.url, OWNER_PHONE, {}, gateway.codeFor);
  expect((await owner.get('/notifications')).items).toMatchObject([{ kind: 'code_ceiling' }]);
});
