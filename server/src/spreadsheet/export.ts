import { Readable } from 'node:stream';
import type { SpreadsheetFormat } from '@showroom/domain/api/spreadsheet';
import { onShelf } from '@showroom/domain/stock';
import { not } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import type { Sql } from '../database';
import { markRow } from './asExported';
import { spelled, type Cells } from './columns';
import { writeCsv } from './csv';
import { inParts } from './pace';
import { liveVariantsOf, storedProducts, storedVariants } from './stored';

/** `stock` is the shelf's count, as `setStock` reads it. Empty picture cells keep the pictures. */
async function* catalogueRows(db: Sql): AsyncGenerator<Cells[]> {
  const live = await db
    .select({ id: products.id })
    .from(products)
    .where(not(products.archived))
    .orderBy(products.seq);
  for await (const batch of inParts(live, undefined, 200)) {
    const ids = batch.map(({ id }) => id);
    const stored = await storedProducts(db, ids);
    const groups = new Map(stored.map((product) => [product.id, { product, rows: [] as Cells[] }]));
    for (const variant of await storedVariants(db, liveVariantsOf(ids))) {
      const group = groups.get(variant.productId);
      if (!group) continue;
      const unnamed = { images: null, roomImages: null, asExported: null };
      const row: Cells = { ...group.product, ...variant, stock: onShelf(variant), ...unnamed };
      row.asExported = markRow((name) => spelled(name, row[name]));
      group.rows.push(row);
    }
    yield [...groups.values()].flatMap(({ rows }) => rows);
  }
}

export async function exportSpreadsheet(db: Sql, format: SpreadsheetFormat): Promise<Readable> {
  if (format === 'xlsx') return (await import('./xlsx/write')).writeXlsx(catalogueRows(db));
  return Readable.from(writeCsv(catalogueRows(db)), { objectMode: false });
}
