import { spellingKey } from '@showroom/domain/spelling';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { newDatabase } from '../../__tests__/harness';
import { shippedMigrations, tablesAfter } from '../../database/migrations';

const COLOURS = [
  ...['اسود', 'أسود', 'أسود', 'أسود'.normalize('NFD'), 'أَسْـوَد', 'ﺃﺳﻮﺩ'],
  ...['\u200fرمادي  فاتح', 'رمادى\u00a0فاتح', 'رماديفاتح', 'رمادي'],
  ...['Off White', 'OFFWHITE', 'بيج دافئ', 'بيج دافىء', 'رقم ١٢', 'رقم 12', 'رقم 1 2'],
];

it('merges the spellings of a released shop as the server would, and loses no variant', async () => {
  const { db, drop } = await newDatabase();
  onTestFinished(() => db.close().then(drop));
  const migrations = shippedMigrations();
  const at = migrations.findIndex(({ name }) => name.endsWith('catalogue_values'));

  await db.transaction(async (tx) => {
    const run = async (text) => (await tx.execute(sql.raw(text))).rows;
    const migrate = async (some) => {
      for (const statement of some.flatMap(({ statements }) => statements)) await run(statement);
    };
    await run(`drop table ${tablesAfter(migrations).join()} cascade`);
    await migrate(migrations.slice(0, at));
    await run(`insert into collections (id, department, name_ar, name_en, featured) values
      (gen_random_uuid(), 'rugs', 'أصالة', 'أصالة', false),
      (gen_random_uuid(), 'rugs', 'اصاله', 'Asala', true)`);
    await run(`insert into products (id, code, department, collection_id, category, name_ar, created_at)
      select gen_random_uuid(), seq, 'rugs', id, name_ar, 'سجادة', now() from collections`);
    for (const [index, colour] of COLOURS.entries()) {
      await tx.execute(sql`insert into variants
        (id, product_id, sku, colour, size_label, width_cm, length_cm, price_cents, stock)
        select gen_random_uuid(), id, ${String(index)}, ${colour}, '2×3', 200, 300, 100, 1
        from products order by seq limit 1`);
    }
    await migrate([migrations[at]]);

    const stored = (await run('select colour from variants order by seq')).map((row) => row.colour);
    expect(stored.map(spellingKey)).toEqual(COLOURS.map(spellingKey));
    const names = ['أسود', 'رمادي فاتح', 'رمادي', 'Off White', 'بيج دافئ', 'رقم ١٢', 'رقم 1 2'];
    expect([...new Set(stored)]).toEqual(names);
    expect(
      await run(`select name from catalogue_values where kind = 'colour' order by seq`),
    ).toEqual(names.map((name) => ({ name })));
    const merged = { category: 'أصالة', name_ar: 'أصالة', name_en: 'Asala', featured: true };
    expect(
      await run(`select category, collections.name_ar, collections.name_en, featured
        from products join collections on collections.id = collection_id`),
    ).toEqual([merged, merged]);
  });
});
