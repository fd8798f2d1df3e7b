import { setTimeout as sleep } from 'node:timers/promises';
import { SPREADSHEET_LIMITS } from '@showroom/domain/api/spreadsheet';
import { SECOND } from '@showroom/domain/time';
import { FormData } from 'undici';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { newAddress, newPhone } from '../src/__tests__/client';
import { runSql } from '../src/__tests__/databases';
import { startGateway } from '../src/sms/__tests__/standIn';
import { startNginx } from './support/nginx';
import { connectTo, useCluster } from './support/postgres';
import { realShop } from './support/showroom';

const cluster = useCluster();
const gateway = await startGateway();
afterAll(() => gateway.close());

const PRODUCTS = 1500;
const SHEET = [
  'product_code,department,category,name_ar,sku,price_usd,colour,size_label,width_cm,length_cm,stock',
  ...Array.from(
    { length: PRODUCTS },
    (_, n) => `P${n},rugs,سجاد,سجادة ${n},P${n}-1,100,أحمر,صغير,100,150,3`,
  ),
].join('\n');

let shop, server, headers, through;
const query = (statement) => runSql(shop.env.DATABASE_URL, statement);

beforeAll(async () => {
  shop = await realShop(cluster, gateway.url);
  const opened = await shop.open(gateway.codeFor);
  [server, headers] = [opened.server, opened.counter.staff.headers];
  through = await startNginx(server.url);
});

function sendSheet(path, content) {
  const body = new FormData();
  body.set('file', new Blob([content]), 'catalogue.csv');
  return through(`/staff/sheet/${path}`, { method: 'POST', body, headers });
}

it('an import reports at once, and outlasts a long silence', async () => {
  const blocker = await connectTo(shop.env.DATABASE_URL);
  await blocker.query('begin; lock table products in share mode');
  const answer = await sendSheet('import', SHEET);
  const lines = answer.body.pipeThrough(new TextDecoderStream()).values();
  expect((await lines.next()).value).toContain('"progress":0');
  // Longer than the proxy would wait by itself, and than a request waits for a lock.
  await sleep(8 * SECOND);
  await blocker.query('rollback');
  let rest = '';
  for await (const text of lines) rest += text;
  expect(rest).toContain('"summary"');
  expect((await server.anyone.get('/products')).total).toBe(PRODUCTS + 1);
});

it('the largest sheet reaches the shop', async () => {
  const answer = await sendSheet('preview', Buffer.alloc(SPREADSHEET_LIMITS.fileBytes));
  expect([answer.status, await answer.text()]).toEqual([200, expect.stringContaining('problems')]);
});

it('a buyer cannot pass for another network address', async () => {
  const statuses = [];
  for (let tries = 0; tries < 101; tries++) {
    const answer = await through('/auth/otp', {
      method: 'POST',
      body: JSON.stringify({ phone: newPhone() }),
      headers: { 'content-type': 'application/json', 'x-forwarded-for': newAddress() },
    });
    await answer.text();
    statuses.push(answer.status);
  }
  expect(statuses).toEqual([...Array(100).fill(200), 429]);
});

describe('an export that fails midway', () => {
  // From the fifth on, a statement that reads the variants fails.
  beforeAll(() =>
    query(`create sequence reads maxvalue 4;
      alter table variants enable row level security, force row level security;
      create policy failing on variants using ((select nextval('reads')) > 0)`),
  );

  async function download(fetcher, format, encoding) {
    await query('alter sequence reads restart');
    const asking = { headers: { ...headers, 'accept-encoding': encoding } };
    const answer = await fetcher(`/staff/sheet?format=${format}`, asking);
    return answer.arrayBuffer().then(
      () => (answer.ok ? 'looks whole' : 'never began'),
      () => 'failed',
    );
  }

  it.each([
    ['csv', 'identity'],
    ['csv', 'gzip'],
    ['xlsx', 'identity'],
  ])('is a failed download, as %s in %s encoding', async (format, encoding) => {
    expect(await download(through, format, encoding)).toBe('failed');
  });

  it('would look whole over HTTP/1.0', async () => {
    const old = await startNginx(server.url, (block) =>
      block.replace('version 1.1', 'version 1.0'),
    );
    expect(await download(old, 'csv', 'identity')).toBe('looks whole');
  });
});
