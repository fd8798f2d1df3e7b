// Installs the package outside the checkout and has `npx showroom demo` take an order there.
// It packs the checkout, unless given what to install, such as a git URL.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const folder = mkdtempSync(join(tmpdir(), 'showroom-package-'));

// `npm run` names this checkout in the environment, and the demo must use its own database.
const { DATABASE_URL, npm_config_local_prefix, ...env } = process.env;

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', args, { cwd, env, stdio: ['ignore', 'inherit', 'inherit'] });
}

function pack(): string {
  npm(join(import.meta.dirname, '..'), 'pack', '--loglevel=warn', '--pack-destination', folder);
  return join(folder, String(readdirSync(folder)[0]));
}

async function printedAddress(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const address = /http:\/\/\S+/.exec(line)?.[0];
    if (address) return address;
  }
  throw new Error('The demo ended before it opened.');
}

async function takeOrder(address: string): Promise<string> {
  async function ask(path: string, body?: object): Promise<Response> {
    const headers = { 'content-type': 'application/json', 'idempotency-key': randomUUID() };
    const post = body && { method: 'POST', headers, body: JSON.stringify(body) };
    const response = await fetch(new URL(path, address), post);
    assert.ok(response.ok, `${path} answered ${response.status}`);
    return response;
  }
  const json = async (path: string, body?: object) =>
    JSON.parse(await (await ask(path, body)).text());

  const script = /<script[^>]* src="([^"]+)"/.exec(await (await ask('/')).text())?.[1];
  assert.ok(script, 'The web app names no script.');
  assert.match((await ask(script)).headers.get('content-type') ?? '', /javascript/);

  const [card] = (await json('/api/products?inStock=true')).items;
  assert.equal(
    (await ask(`/api/media/${card.imageKey}?w=200`)).headers.get('content-type'),
    'image/webp',
  );
  const order = await json('/api/orders', {
    lines: [{ variantId: card.variantId, qty: 1 }],
    contactName: 'زبون',
    contactPhone: '0933123456',
    paymentMethod: 'sham_cash',
    fulfilment: 'pickup',
    showroomId: (await json('/api/showrooms')).items[0].id,
    expectedTotalCents: card.priceCents,
  });
  assert.equal(order.status, 'pending_payment');
  return order.number;
}

async function runDemo(): Promise<void> {
  // In a group of its own, so that one signal reaches the server behind npx and its shell.
  const demo = spawn('npx', ['--no', 'showroom', 'demo', '--port', '0'], {
    cwd: folder,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(demo, 'close');
  try {
    console.log(
      `The installed demo took order ${await takeOrder(await printedAddress(demo.stdout))}.`,
    );
  } finally {
    demo.stdout.resume();
    if (demo.pid && demo.exitCode === null) process.kill(-demo.pid);
    await ended;
  }
}

try {
  const source = process.argv[2] ?? pack();
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  npm(folder, 'install', '--no-audit', '--no-fund', source);
  await runDemo();
} finally {
  rmSync(folder, { recursive: true });
}
