import { existsSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { placeOrder } from '../src/__tests__/buying';
import { runSql } from '../src/__tests__/databases';
import { shippedPath } from '../src/paths';
import { startGateway } from '../src/sms/__tests__/standIn';
import { useCluster } from './support/postgres';
import { newFolder } from './support/processes';
import {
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

describe('a real shop and its data folder', () => {
  const backup = join(newFolder(), 'shop.tar.gz');
  let shop, other;
  beforeAll(async () => {
    [shop, other] = [await realShop(cluster, gateway.url), await realShop(cluster, gateway.url)];
    const [{ server }, second] = await Promise.all([shop.open(gateway.codeFor), other.serve()]);
    await Promise.all([server.stop(), second.stop(), shop.run('backup', backup)]);
  });

  const everyCommand = (data, env) =>
    Promise.all(
      [
        ['import', SHEET],
        ['backup', backup],
        [env.DATABASE_URL ? 'serve' : 'demo', '--port', '0'],
      ].map((args) => showroom([...args, '--data', data], env)),
    );
  const allRefused = (words) => Array(3).fill(refused(words));

  async function expectInseparable(whyNotElsewhere) {
    const [before, wrong] = [readdirSync(shop.data), newFolder()];
    expect(await everyCommand(shop.data, {})).toEqual(allRefused(/Set DATABASE_URL/));
    expect(await everyCommand(wrong, shop.env)).toEqual(allRefused(whyNotElsewhere));
    expect([readdirSync(shop.data), readdirSync(wrong)]).toEqual([before, []]);
  }

  it('are never used one without the other', () => expectInseparable(`last at ${shop.data}`));

  it("are not mixed up with another shop's, or a new database", async () => {
    const fresh = { ...shop.env, DATABASE_URL: await cluster.newDatabase() };
    expect(await everyCommand(other.data, shop.env)).toEqual(allRefused(/not this shop's/));
    expect(await everyCommand(shop.data, fresh)).toEqual(allRefused(/another database/));
    expect(await showroom(['restore', backup, '--data', other.data], fresh)).toEqual(
      refused(/holds another shop/),
    );
    expect(await showroom(['restore', backup, '--data', shop.data], fresh)).toEqual(
      succeeded(/Restored/),
    );
    await (await shop.serve(fresh)).stop();
  });

  it("keep their backup from being replaced by another shop's", async () => {
    const good = readFileSync(backup);
    const elsewhere = newFolder();
    expect(await showroom(['import', SHEET], {}, elsewhere)).toEqual(succeeded(/a new demo/));
    expect(await showroom(['backup', backup], {}, elsewhere)).toEqual(refused(/another shop/));
    expect(await other.run('backup', backup)).toEqual(refused(/another shop/));
    expect(readFileSync(backup).equals(good)).toBe(true);
    expect(await showroom(['backup', backup], shop.env)).toEqual(succeeded(/and 1 pictures/));
  });

  it('are known by their pictures when an earlier version made them', async () => {
    rmSync(join(shop.data, 'showroom-shop.json'));
    await runSql(shop.env.DATABASE_URL, 'update shop_identity set folder_path = null');
    await expectInseparable(/pictures are not there/);
    await (await shop.serve()).stop();
    expect(existsSync(join(shop.data, 'showroom-shop.json'))).toBe(true);
  });

  it('can part when the folder moves, or is lost', async () => {
    const [moved, replacement] = [`${shop.data}-moved`, newFolder()];
    const run = (data, ...args) => showroom([...args, '--data', data], shop.env);
    renameSync(shop.data, moved);
    expect(await run(moved, 'backup', backup)).toEqual(succeeded(/Wrote/));
    expect(await run(replacement, 'use-folder')).toEqual(succeeded(/is now/));
    expect(await run(replacement, 'import', SHEET)).toEqual(succeeded(/99 added/));
    expect(await run(moved, 'import', SHEET)).toEqual(refused(/not this shop's/));
  });
});

it('a catalogue imported into a new folder opens as a demo', async () => {
  const data = newFolder();
  expect(await showroom(['import', SHEET, '--data', data])).toEqual(succeeded(/99 added/));
  const counter = await demoCounter(await startServer(['demo', '--data', data]));
  expect((await counter.anyone.get('/products')).total).toBe(44);
  expect((await (await placeOrder(counter)).pay()).status).toBe('confirmed');
});
