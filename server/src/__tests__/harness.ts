import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { afterAll, beforeAll, inject } from 'vitest';
import { variants } from '../catalogue/tables';
import { openDatabase } from '../database';
import { adoptPglite } from '../database/embedded';
import { JOBS } from '../features';
import { buildServer } from '../http/server';
import { filesInMemory } from '../media';
import { openShop } from '../openShop';
import { clientOf, OWNER_PHONE, signInAt } from './client';
import { createPostgresDatabase, POSTGRES } from './databases';

export { POSTGRES };

const realNow = Date.now;

/** Moves the shop's clock, for every shop of this test file, from now on. */
export function passTime(milliseconds) {
  setTime(Date.now() + milliseconds, { running: true });
}

/** Stops the clock at an instant, unless it is to keep running from there. */
export function setTime(instant, { running = false } = {}) {
  const offset = instant - realNow();
  Date.now = running ? () => realNow() + offset : () => instant;
}

export async function newDatabase() {
  if (POSTGRES) {
    const { url, drop } = await createPostgresDatabase();
    return { db: await openDatabase({ url }), databaseUrl: url, drop };
  }
  const loadDataDir = new Blob([readFileSync(inject('migratedDatabase'))]);
  return { db: await adoptPglite(await PGlite.create({ loadDataDir })) };
}

/**
 * A real server on a database of its own: the demo, or with `sms` a real, empty shop. With
 * `beside`, a second server on that shop's PostgreSQL. Timed work runs only on `sweep()`.
 * `fill` is given the empty storage first.
 */
export async function startShop({ sms, beside, fill, proxies = 1 } = {}) {
  const { db, databaseUrl, drop } = beside
    ? { db: await openDatabase({ url: beside.databaseUrl }) }
    : await newDatabase();
  const files = beside?.files ?? filesInMemory();
  await fill?.({ db, files });
  const shop = await openShop({ db, files }, sms ? { kind: 'real', sms } : { kind: 'demo' });
  const server = await buildServer(shop, proxies);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const anyone = clientOf(url);

  /** A variant as buyers see it now, with its `productId`. */
  async function variant(sku) {
    const { productId } = (await db.sql.select().from(variants)).find((row) => row.sku === sku);
    const product = await anyone.get(`/products/${productId}`);
    return { ...product.variants.find((one) => one.sku === sku), productId };
  }

  return {
    ...shop,
    url,
    databaseUrl,
    anyone,
    staff: sms || beside ? undefined : await signInAt(url, OWNER_PHONE),
    signIn: (phone?, more?) => signInAt(url, phone, more),
    variant,
    stockOf: async (sku) => (await variant(sku)).stock,
    async sweep() {
      for (const job of JOBS) await job(shop);
    },
    async close() {
      await server.close();
      await db.close();
      await drop?.();
    },
  };
}

/** One shop for all the tests of a file or a describe block. */
export function useShop(options?) {
  const shop = {};
  beforeAll(async () => void Object.assign(shop, await startShop(options)));
  afterAll(async () => {
    await shop.close?.();
    Date.now = realNow;
  });
  return shop;
}
