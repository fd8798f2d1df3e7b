import { randomUUID } from 'node:crypto';
import { labelOf } from '@showroom/domain/labels';
import { sql } from 'drizzle-orm';
import { alertPriceDrops, lockVariants, moveShelf } from '../catalogue';
import { collections, products, related, variants } from '../catalogue/tables';
import { nowDate } from '../clock';
import { announce, isAnyOf, type Sql } from '../database';
import { insertAll, patchAll } from './bulk';
import type { ProductCells, VariantCells } from './columns';
import { inParts, type Progress } from './pace';
import type { Plan } from './plan';
import type { ChangedProduct } from './planProducts';
import type { ChangedVariant } from './planVariants';
import type { SpreadsheetProduct, SpreadsheetVariant } from './rows';

/** Adds the collections that these products name, and gives each product's collection id. */
async function addCollections(tx: Sql, named: { cells: Partial<ProductCells> }[]) {
  const stored = await tx.select().from(collections);
  const ids = new Map(stored.map(({ id, department, nameAr }) => [`${department} ${nameAr}`, id]));
  const added = [];
  for (const { cells } of named) {
    const { department, collection: nameAr } = cells;
    if (!nameAr || ids.has(`${department} ${nameAr}`)) continue;
    const id = randomUUID();
    ids.set(`${department} ${nameAr}`, id);
    added.push({ id, department, nameAr, nameEn: labelOf(nameAr, 'en') });
  }
  for await (const batch of inParts(added)) await insertAll(tx, collections, batch);
  return ({ department, collection }: Partial<ProductCells>) =>
    collection && ids.get(`${department} ${collection}`);
}

async function relink(tx: Sql, plan: Plan, batch: SpreadsheetProduct[]): Promise<void> {
  const ids = batch.map((product) => plan.products.ownerOf(product).id);
  await tx.delete(related).where(isAnyOf(related.productId, ids));
  const links = batch.flatMap(({ cells }, at) => {
    const pieces = new Set(cells.related?.map((code) => plan.products.idOf(code)));
    return [...pieces].map((relatedProductId, rank) => ({
      productId: ids[at],
      relatedProductId,
      rank,
    }));
  });
  await insertAll(tx, related, links);
}

function variantValues(plan: Plan, cells: Partial<VariantCells>) {
  const keysOf = (names: string[] | null | undefined) =>
    names?.length ? plan.variants.picturesOf(names).map(({ key }) => key) : undefined;
  return { ...cells, imageKeys: keysOf(cells.images), roomImageKeys: keysOf(cells.roomImages) };
}

async function changeVariants(tx: Sql, plan: Plan, batch: ChangedVariant[]): Promise<void> {
  await lockVariants(
    tx,
    batch.map(({ id }) => id),
  );
  const edited = batch.filter(({ cells }) => Object.keys(cells).length > 0);
  await patchAll(
    tx,
    variants,
    edited.map(({ id, cells }) => ({ id, ...variantValues(plan, cells) })),
  );
  // A move and not a figure, so that a sale made since the plan still counts.
  const counted = batch.filter(({ shelfMove }) => shelfMove !== 0);
  await moveShelf(tx, new Map(counted.map(({ id, shelfMove }) => [id, shelfMove])));
  const repriced = batch.filter(({ cells }) => 'priceCents' in cells);
  await alertPriceDrops(
    tx,
    repriced.map(({ id }) => id),
  );
}

const MANY_ROWS = 1000;

/** Until it hears that the tables have grown, the planner scans them whole for every row. */
async function noteGrowth(tx: Sql, added: unknown[]): Promise<void> {
  if (added.length < MANY_ROWS) return;
  await tx.execute(sql`analyze products (id, code), variants (id, product_id, sku), related`);
}

export async function writePlan(tx: Sql, plan: Plan, progress: Progress): Promise<void> {
  const { added: newProducts, changed: changedProducts, relinked } = plan.products;
  const { added: newVariants, changed: changedVariants } = plan.variants;
  const steps = [newProducts, changedProducts, relinked, newVariants, changedVariants];
  const total = steps.reduce((rows, { length }) => rows + length, 0);
  let done = 0;
  async function inBatches<Item>(items: Item[], write: (batch: Item[]) => Promise<void>) {
    for await (const batch of inParts(items)) {
      await write(batch);
      progress((done += batch.length) / total);
    }
  }

  const collectionIdOf = await addCollections(tx, [...newProducts, ...changedProducts]);
  const idOf = (product: SpreadsheetProduct) => plan.products.ownerOf(product).id;
  const productValues = ({ id, cells }: ChangedProduct) => ({
    ...cells,
    id,
    collectionId: collectionIdOf(cells),
  });
  const createdAt = nowDate();
  const newProduct = (product: SpreadsheetProduct) => ({
    ...productValues({ id: idOf(product), cells: product.cells }),
    createdAt,
  });
  const newVariant = ({ product, cells }: SpreadsheetVariant) => ({
    ...variantValues(plan, cells),
    id: randomUUID(),
    productId: idOf(product),
    stock: cells.stock ?? 0,
  });

  await inBatches(newProducts, (batch) => insertAll(tx, products, batch.map(newProduct)));
  await noteGrowth(tx, newProducts);
  await inBatches(changedProducts, (batch) => patchAll(tx, products, batch.map(productValues)));
  await inBatches(relinked, (batch) => relink(tx, plan, batch));
  await inBatches(newVariants, (batch) => insertAll(tx, variants, batch.map(newVariant)));
  await noteGrowth(tx, newVariants);
  // Orders wait for these rows, so they come last, and in the order in which orders lock them.
  const inIdOrder = changedVariants.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  await inBatches(inIdOrder, (batch) => changeVariants(tx, plan, batch));

  const touched = [
    ...newProducts.map(idOf),
    ...changedProducts.map(({ id }) => id),
    ...newVariants.map(({ product }) => idOf(product)),
    ...changedVariants.map(({ productId }) => productId),
  ];
  if (touched.length > 0) announce(tx, 'product', touched);
}
