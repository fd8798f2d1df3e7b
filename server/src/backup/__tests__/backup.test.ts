import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { newDatabase, useShop } from '../../__tests__/harness';
import { findOrAddUser, membersOf, recordRoles, setRole } from '../../accounts';
import { filesInMemory } from '../../media';
import { kannelGateway } from '../../sms';
import { startGateway } from '../../sms/__tests__/standIn';
import { checkBackup, restoreBackup, takeBackup } from '..';
import { readArchive, writeArchive } from '../archive';
import { shippedMigrations } from '../../database/migrations';
import { liveOneOrder } from './tinyShop';

const folder = mkdtempSync(join(tmpdir(), 'showroom-backup-'));
const file = join(folder, 'shop.tar.gz');
const gateway = await startGateway();
const shop = useShop({ sms: kannelGateway(gateway.url) });
const VOCABULARY = '{ "ignored": "لو سمحت" }';
let receipt;

beforeAll(async () => {
  const { order } = await liveOneOrder(shop, gateway.codeFor);
  receipt = `${order.proofs[0].receiptKey}.webp`;
  await shop.db.sql.execute(`insert into bonus_claims
    select 'claim ' || n from generate_series(1, 1201) as n`);
  writeFileSync(join(folder, 'search-vocabulary.json'), VOCABULARY);
  await takeBackup(shop, folder, file);
});
afterAll(() => {
  gateway.close();
  rmSync(folder, { recursive: true });
});

async function emptyStorage() {
  const { db, drop } = await newDatabase();
  onTestFinished(() => db.close().then(drop));
  return { db, files: filesInMemory() };
}

/** Every row, key and index, asked of the database and not of the code under test. */
async function contentsOf({ db }) {
  const ask = async (query) => (await db.sql.execute(query)).rows.map(({ text }) => text).sort();
  const contents = {
    keys: await ask(`select conname || pg_get_constraintdef(oid) as text from pg_constraint
      where connamespace = 'public'::regnamespace`),
    indexes: await ask(`select indexdef as text from pg_indexes where schemaname = 'public'`),
  };
  for (const table of await ask(
    `select tablename as text from pg_tables where schemaname = 'public'`,
  )) {
    contents[table] = await ask(`select whole::text as text from "${table}" as whole`);
  }
  return contents;
}

/** A well-formed archive made from the backup, with its parts changed by `edit`. */
async function edited(edit) {
  const parts = [];
  for await (const part of readArchive(file)) parts.push(part);
  const path = join(folder, 'edited.tar.gz');
  await writeArchive(path, async (add) => {
    for (const { name, content } of edit(parts)) await add(name, content);
  });
  return path;
}

/** A few changed bytes are only another way to pack the same content; then the next is changed. */
function damagedFrom(good, at) {
  const changed = good.with(at, good[at] ^ 0x5a);
  try {
    if (!gunzipSync(changed).equals(gunzipSync(good))) return changed;
  } catch {
    return changed;
  }
  return damagedFrom(good, at + 1);
}

describe('a backup', () => {
  it('restores every row, key, index and picture, and the vocabulary', async () => {
    const storage = await emptyStorage();
    await restoreBackup(storage, join(folder, 'restored'), await checkBackup(file));
    const { sessions, ...restored } = await contentsOf(storage);
    const { sessions: ofBuyerAndOwner, ...original } = await contentsOf(shop);
    expect(restored).toEqual(original);
    expect([sessions.length, ofBuyerAndOwner.length]).toEqual([1, 2]);
    expect((await storage.files.read(receipt)).equals(await shop.files.read(receipt))).toBe(true);
    expect(readFileSync(join(folder, 'restored/search-vocabulary.json'), 'utf8')).toBe(VOCABULARY);
  });

  it.skipIf(process.platform === 'win32')('can be read only by its owner', () => {
    expect(statSync(file).mode & 0o777).toBe(0o600);
  });

  it('is brought up to date by the migrations made since', async () => {
    const storage = await emptyStorage();
    const later = {
      name: 'later',
      tables: shippedMigrations().at(-1).tables,
      statements: [
        'alter table orders rename column subtotal_cents to cents',
        'update orders set cents = 2 * cents, total_cents = 2 * total_cents',
      ],
    };
    await restoreBackup(storage, folder, await checkBackup(file, [...shippedMigrations(), later]));
    const { rows } = await storage.db.sql.execute('select cents::int from orders');
    expect(rows).toEqual([{ cents: 75_300 }]);
  });

  it('that lacks a picture says so and spares the last good one', async () => {
    const good = readFileSync(file);
    const read = async (name) => (name === receipt ? undefined : shop.files.read(name));
    await expect(takeBackup({ ...shop, files: { read } }, folder, file)).rejects.toThrow(
      /lacks 1 of the shop's 3/,
    );
    expect(readFileSync(file).equals(good)).toBe(true);
    expect((await checkBackup(`${file}.incomplete`)).mode).toBe('real');
  });

  it('that fails half-way leaves no file', async () => {
    const files = { read: () => Promise.reject(new Error('The disk is gone')) };
    const failed = takeBackup({ ...shop, files }, folder, join(folder, 'failed'));
    await expect(failed).rejects.toThrow('The disk is gone');
    expect(readdirSync(folder).filter((name) => name.startsWith('failed'))).toEqual([]);
    await expect(takeBackup(shop, folder, join(folder, 'no/such/folder'))).rejects.toThrow(
      'ENOENT',
    );
  });
});

describe('a restore', () => {
  it('leaves a shop that has data as it is', async () => {
    const before = await contentsOf(shop);
    const files = filesInMemory();
    const restoring = restoreBackup({ ...shop, files }, folder, await checkBackup(file));
    await expect(restoring).rejects.toThrow('already holds a shop');
    expect(await contentsOf(shop)).toEqual(before);
    expect(await files.read(receipt)).toBeUndefined();
  });

  it('that fails half-way leaves the database empty, and can be run again', async () => {
    const storage = await emptyStorage();
    const before = await contentsOf(storage);
    const backup = await checkBackup(file);
    const files = { write: () => Promise.reject(new Error('The disk is full')) };
    await expect(restoreBackup({ ...storage, files }, folder, backup)).rejects.toThrow('is full');
    expect(await contentsOf(storage)).toEqual(before);
    await restoreBackup(storage, folder, backup);
    expect((await contentsOf(storage)).orders).toHaveLength(1);
  });

  it('into the same data folder gives back no right that was taken since', async () => {
    const roles = async (...wanted) => {
      for (const [at, role] of wanted.entries()) {
        const { id } = await findOrAddUser(shop.db.sql, `+96395500000${at}`);
        await shop.db.transaction((tx) => setRole(tx, id, role));
      }
      await recordRoles(shop);
    };
    await roles('staff', 'owner', 'owner', 'staff', 'staff');
    await takeBackup(shop, folder, join(folder, 'staffed'));
    await roles('customer', 'customer', 'staff', 'owner', 'customer');
    await roles('customer', 'customer', 'staff', 'owner', 'staff');

    const { db } = await emptyStorage();
    await restoreBackup({ ...shop, db }, folder, await checkBackup(join(folder, 'staffed')));
    expect((await membersOf(db.sql)).slice(1)).toEqual(
      [2, 3, 4].map((at) => ({ phone: `+96395500000${at}`, name: null, owner: false })),
    );
  });

  it('refuses a file that is cut short, has a byte changed, or is something else', async () => {
    const good = readFileSync(file);
    const bad = [
      Buffer.from('sku,price'),
      gzipSync('x'.repeat(5000)),
      gzipSync(Buffer.alloc(1024)),
    ];
    for (let at = 0; at < good.length; at += 211) bad.push(good.subarray(0, at));
    // The first ten bytes are gzip's own header, parts of which mean nothing.
    for (let at = 10; at < good.length; at += 211) bad.push(damagedFrom(good, at));
    bad.push(good.subarray(0, -1));
    for (const bytes of bad) {
      writeFileSync(join(folder, 'bad'), bytes);
      await expect(checkBackup(join(folder, 'bad'))).rejects.toThrow('is damaged, or is not');
    }
  });

  it.each(['media/../escaped.webp', 'tables/pg_class/1.json'])(
    'refuses the part %s',
    async (name) => {
      const path = await edited((parts) => [...parts, { name, content: '[]' }]);
      await expect(checkBackup(path)).rejects.toThrow('is damaged, or is not');
    },
  );

  describe.each([{ format: 2 }, { migrations: ['0000_shop', '9999_later'] }])('of %j', (change) => {
    const saying = () =>
      edited(([{ name, content }, ...rest]) => [
        { name, content: JSON.stringify({ ...JSON.parse(content), ...change }) },
        ...rest,
        { name: 'a/later/part', content: '' },
      ]);

    it('asks for the later version', async () => {
      await expect(checkBackup(await saying())).rejects.toThrow('a later version');
    });

    it('calls it damage if the checksum is of other content', async () => {
      const path = await saying();
      const checksumAndSize = readFileSync(file).subarray(-8);
      writeFileSync(path, Buffer.concat([readFileSync(path).subarray(0, -8), checksumAndSize]));
      await expect(checkBackup(path)).rejects.toThrow('is damaged, or is not');
    });
  });
});
