import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { placeOrder } from '../src/__tests__/buying';
import { newPhone, OWNER_PHONE, signInAt } from '../src/__tests__/client';
import { runSql } from '../src/__tests__/databases';
import { shippedPath } from '../src/paths';
import { startGateway } from '../src/sms/__tests__/standIn';
import { DATABASE_PASSWORD, useCluster } from './support/postgres';
import { freePorts, newFolder } from './support/processes';
import {
  counterAt,
  demoCounter,
  realShop,
  refused,
  showroom,
  startServer,
  succeeded,
} from './support/showroom';

const cluster = useCluster();
const gateway = await startGateway();
afterAll(() => gateway.close());

const SHEET = shippedPath('demo/catalogue.csv');
const [closedPort] = await freePorts(1);
const DATABASE_URL = `postgres://shop:${DATABASE_PASSWORD}@127.0.0.1:${closedPort}/shop`;
const SMS_URL = gateway.url;

describe('a command that will not run says why in one line, exits 1 and makes nothing', () => {
  it.each([
    ['serve', {}, /needs DATABASE_URL .* and SMS_URL/],
    ['serve', { SMS_URL }, /needs DATABASE_URL \S+\n/],
    ['serve', { DATABASE_URL }, /needs SMS_URL/],
    ['serve', { DATABASE_URL, SMS_URL: 'kannel?password=secret' }, /SMS_URL must look like/],
    ['serve', { DATABASE_URL, SMS_URL: 'http://shop:secret@127.0.0.1/' }, /SMS_URL must look like/],
    ['serve', { DATABASE_URL: 'mysql://shop:secret@127.0.0.1', SMS_URL }, /DATABASE_URL must look/],
    [
      'serve',
      { DATABASE_URL: 'postgres://shop:secret#1@127.0.0.1/shop', SMS_URL },
      /percent-encoded/,
    ],
    ['serve', { DATABASE_URL, SMS_URL }, /Cannot connect to DATABASE_URL/],
    ['serve', { DATABASE_URL, SMS_URL, TRUST_PROXY: 'true' }, /TRUST_PROXY must be the number/],
    ['demo', { NEW_PHONE_CODES_PER_DAY: 'many' }, /NEW_PHONE_CODES_PER_DAY must be/],
    ['demo --port 70000', {}, /from 0 to 65535/],
    ['demo --memory --data here', {}, /cannot be used with/],
    ['demo --data ', {}, /Name a folder/],
    ['export out.csv --data mistyped', {}, /no database in mistyped/],
    ['backup out.tar.gz --data mistyped', {}, /no database in mistyped/],
    ['staff add 0933123456 --data mistyped', {}, /no database in mistyped/],
    ['staff add 0933123456', {}, /set DATABASE_URL/],
    ['staff add 12345', {}, /not a Syrian mobile/],
    ['import missing.csv', {}, /Cannot read missing.csv/],
    ['restore missing.tar.gz', {}, /no such file.*missing.tar.gz/],
  ])('%$: %s', async (line, env, reason) => {
    const cwd = newFolder();
    const outcome = await showroom(line.split(' '), env, cwd);
    expect(outcome).toEqual(refused(reason));
    expect(outcome.output).toMatch(/^.+\n$/);
    expect(outcome.output).not.toContain('secret');
    expect(readdirSync(cwd)).toEqual([]);
  });

  it.each([
    ['owner postgres', /^Database error: permission denied.*\n$/],
    ['owner shop encoding SQL_ASCII template template0', /must be UTF8/],
  ])('a database made with %s', async (options, reason) => {
    const env = { DATABASE_URL: await cluster.newDatabase(options), SMS_URL };
    expect(await showroom(['serve', '--port', '0'], env)).toEqual(refused(reason));
  });

  it('a database that a later version has upgraded', async () => {
    const shop = await realShop(cluster, SMS_URL);
    await shop.run('staff', 'add', OWNER_PHONE);
    await runSql(
      shop.env.DATABASE_URL,
      `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e15)`,
    );
    expect(await shop.run('backup', 'out.tar.gz')).toEqual(refused(/A later version/));
  });

  it('a port that is taken', async () => {
    const shop = await realShop(cluster, SMS_URL);
    expect(await shop.run('serve', '--port', new URL(SMS_URL).port)).toEqual(
      refused(/Cannot listen/),
    );
  });
});

describe('the demo', () => {
  it('keeps its data over a restart, is seeded once, and has its folder to itself', async () => {
    const cwd = newFolder();
    const first = await startServer(['demo'], {}, cwd);
    expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    const counter = await demoCounter(first);
    const order = await placeOrder(counter);
    const stock = await counter.stockOf('CSH-01-01');
    for (const args of [
      ['demo', '--port', '0'],
      ['export', 'out.csv'],
      ['backup', 'out.tar.gz'],
    ]) {
      expect(await showroom(args, {}, cwd)).toEqual(refused(/in use by another showroom command/));
    }
    expect(await first.stop('SIGINT')).toBe(0);
    expect(readdirSync(cwd)).toEqual(['.showroom-demo']);

    const again = counterAt(await startServer(['demo'], {}, cwd), counter);
    expect((await again.staff.get(order.path)).number).toBe(order.number);
    expect(await again.stockOf('CSH-01-01')).toBe(stock);
    expect((await again.anyone.get('/products')).total).toBe(44);
  });

  it('with --memory touches neither the disk nor DATABASE_URL', async () => {
    const cwd = newFolder();
    const server = await startServer(['demo', '--memory'], { DATABASE_URL }, cwd);
    expect((await placeOrder(await demoCounter(server))).status).toBe('pending_payment');
    expect(await server.stop()).toBe(0);
    expect(readdirSync(cwd)).toEqual([]);
  });

  it('and a real shop each refuse the database of the other', async () => {
    const [demo, real] = [await realShop(cluster, SMS_URL), await realShop(cluster, SMS_URL)];
    await (await startServer(['demo'], demo.env)).stop();
    expect(await demo.run('serve', '--port', '0')).toEqual(refused(/holds a demo/));

    await real.run('staff', 'add', OWNER_PHONE);
    expect(await real.run('demo', '--port', '0')).toEqual(refused(/holds a shop's own data/));
    await (await real.serve()).stop();
    expect(await real.run('demo', '--port', '0')).toEqual(refused(/holds a real shop/));
  });
});

describe('a real shop', () => {
  it('takes and gives its catalogue while it is open', async () => {
    const shop = await realShop(cluster, SMS_URL);
    const { anyone } = await shop.serve();
    const out = join(newFolder(), 'out.csv');
    expect((await shop.run('import', SHEET, '--dry-run')).code).toBe(0);
    expect(await shop.run('export', out)).toEqual(succeeded(/Wrote/));
    expect(readFileSync(out, 'utf8')).not.toContain('CSH-01-01');

    expect((await shop.run('import', SHEET)).code).toBe(0);
    await expect.poll(async () => (await anyone.get('/products')).total).toBe(44);
    await shop.run('export', out);
    expect(readFileSync(out, 'utf8')).toContain('CSH-01-01');
  });

  it('gains and loses staff at once, with no new sign-in', async () => {
    const shop = await realShop(cluster, SMS_URL);
    const person = await signInAt((await shop.serve()).url, newPhone(), {}, gateway.codeFor);
    const typed = person.phone.replace('+963', '0');
    const account = { holder: 'الصالة', accountNumber: '00001111', active: true };
    const powers = async () => [
      (await person.call('GET', '/staff/proofs')).status,
      (await person.call('PUT', '/staff/payment-accounts/ersal', account)).status,
    ];
    expect(await powers()).toEqual([403, 403]);
    expect(await shop.run('staff', 'add', typed)).toEqual(succeeded(/not an owner/));
    expect(await powers()).toEqual([200, 403]);
    expect(await shop.run('staff', 'add', typed, '--owner')).toEqual(succeeded(/and an owner/));
    expect(await powers()).toEqual([200, 200]);
    expect(await showroom(['staff', 'list'], shop.env)).toEqual(
      succeeded(/^\+9639\d{8} {2}owner\n$/),
    );
    expect(await shop.run('staff', 'remove', typed)).toEqual(succeeded(/no longer staff/));
    expect(await powers()).toEqual([403, 403]);
    expect(await shop.run('staff', 'remove', typed)).toEqual(refused(/is not staff/));
  });
});
