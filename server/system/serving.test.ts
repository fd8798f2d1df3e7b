import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, expect, it } from 'vitest';
import { placeOrder } from '../src/__tests__/buying';
import { newPhone, OWNER_PHONE, signInAt } from '../src/__tests__/client';
import { runSql } from '../src/__tests__/databases';
import { RUG } from '../src/__tests__/realShop';
import { GATEWAY_PASSWORD, startGateway } from '../src/sms/__tests__/standIn';
import { DATABASE_PASSWORD, useCluster } from './support/postgres';
import { realShop } from './support/showroom';

const cluster = useCluster();
const gateway = await startGateway();
afterAll(() => gateway.close());

it('servers that start together make one empty shop, which never accepts 000000', async () => {
  const shop = await realShop(cluster, gateway.url);
  const servers = await Promise.all([shop.serve(), shop.serve(), shop.serve()]);
  const { anyone, url } = servers[0];
  expect(await anyone.get('/shop')).toMatchObject({
    demo: false,
    paymentMethods: [],
    missing: ['products', 'paymentAccount', 'fulfilment', 'managementLine'],
  });
  for (const list of ['/products', '/governorates', '/showrooms', '/offers']) {
    expect((await anyone.get(list)).items).toEqual([]);
  }

  await shop.run('staff', 'add', OWNER_PHONE);
  const withDemoCode = () => anyone.refusal('/auth/verify', { phone: OWNER_PHONE, code: '000000' });
  expect(await withDemoCode()).toBe('wrong_code');
  await servers[1].anyone.post('/auth/otp', { phone: OWNER_PHONE });
  expect(await withDemoCode()).toBe('wrong_code');

  const staff = await signInAt(url, OWNER_PHONE, {}, gateway.codeFor);
  const { items } = await servers[2].anyone.get('/staff/governorates', undefined, staff.headers);
  expect(items).toMatchObject(Array(14).fill({ active: false, deliveryFeeCents: null }));
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0, 0]);
});

/** A connection that is kept alive, as a browser's or a proxy's is. */
async function connectTo({ url }) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  const line = { socket, heard: '', closed: once(socket, 'close') };
  socket.setEncoding('utf8').on('data', (text) => (line.heard += text));
  await once(socket, 'connect');
  return line;
}

it('a stop finishes open requests, answers held polls and waits for nothing else', async () => {
  const shop = await realShop(cluster, gateway.url);
  const server = await shop.serve();
  const buyer = await signInAt(server.url, newPhone(), {}, gateway.codeFor);
  const { version } = await buyer.get('/notifications');
  const [unused, poll, slow] = [
    await connectTo(server),
    await connectTo(server),
    await connectTo(server),
  ];
  const head = `HTTP/1.1\r\nhost: shop\r\nauthorization: ${buyer.headers.authorization}\r\n`;
  const body = '{"name":"Late"}';
  poll.socket.write(`GET /api/notifications?wait=25&version=${version} ${head}\r\n`);
  slow.socket.write(`PATCH /api/me ${head}content-type: application/json\r\n`);
  slow.socket.write(`content-length: ${body.length}\r\nexpect: 100-continue\r\n\r\n`);
  await expect.poll(() => slow.heard).toContain('100 Continue');
  await buyer.get('/me');
  expect(poll.heard).toBe('');

  // Twice, as one Ctrl-C under npm is. The slow request outlives the other two connections.
  server.child.kill('SIGINT');
  await Promise.all([unused.closed, poll.closed]);
  server.child.kill('SIGINT');
  slow.socket.write(body);
  await slow.closed;
  expect(poll.heard).toContain('200 OK');
  expect(slow.heard).toMatch(/200 OK.*"name":"Late"/s);
  expect(await server.ended).toBe(0);
});

it('logs name a fault, and hold no code, token, password or phone number', async () => {
  const shop = await realShop(cluster, gateway.url);
  const { server, counter } = await shop.open(gateway.codeFor);
  const order = await placeOrder(counter, { buy: { [RUG]: 1 } });

  gateway.answer = 500;
  const phone = newPhone();
  expect(await server.anyone.refusal('/auth/otp', { phone })).toBe('unavailable');
  const [unsentCode] = /\d{6}/.exec(gateway.tries.at(-1).text);
  gateway.answer = 202;
  await server.anyone.post('/auth/otp', { phone });
  const code = gateway.codeFor(phone);
  // The database's own error quotes the row that it refuses.
  await runSql(
    shop.env.DATABASE_URL,
    'alter table users add constraint broken check (false) not valid',
  );
  expect(await server.anyone.refusal('/auth/verify', { phone, code })).toBe('internal');
  await cluster.crash();
  expect((await order.buyer.call('GET', order.path)).status).toBe(503);
  await server.printed(/The database is not answering/);
  await cluster.start();
  await server.stop();

  const [, ...lines] = server.output.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      route: '/api/auth/verify',
      message: expect.stringContaining('broken'),
    }),
  );
  const token = counter.staff.headers.authorization.split(' ')[1];
  for (const secret of [
    unsentCode,
    code,
    phone.slice(4),
    token,
    order.accessToken,
    GATEWAY_PASSWORD,
    DATABASE_PASSWORD,
  ]) {
    expect(lines.join()).not.toContain(secret);
  }
});
