import { randomUUID } from 'node:crypto';
import { labelOf } from '@showroom/domain/labels';
import { sql } from 'drizzle-orm';
import { lockVariants, moveLockedStock } from '../catalogue/stock';
import { collections, products, related, variants } from '../catalogue/tables';
import { nowDate } from '../clock';
import { announce, isAnyOf, type Sql } from '../database';
import { alertPriceDrops } from '../catalogue';
import { insertAll, patchAll } from './bulk';
import type { VariantCells } from './columns';
import { inParts, type Progress } from './pace';
import type { Plan } from './plan';
import type { SheetProduct, SheetVariant } from './read';

/** Adds the collections that these products name, and gives each product's collection id. */
async function addCollections(tx: Sql, named: SheetProduct[]) {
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
  return ({ cells: { department, collection } }: SheetProduct) =>
    collection && ids.get(`${department} ${collection}`);
}

async function relink(tx: Sql, plan: Plan, batch: SheetProduct[]): Promise<void> {
  const ids = batch.flatMap(({ cells }) => plan.productIdOf(cells.code) ?? []);
  await tx.delete(related).where(isAnyOf(related.productId, ids));
  const links = batch.flatMap(({ cells }, at) => {
    const pieces = new Set(cells.related?.map((code) => plan.productIdOf(code)));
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
    names?.length ? plan.picturesOf(names).map(({ key }) => key) : undefined;
  return { ...cells, imageKeys: keysOf(cells.images), roomImageKeys: keysOf(cells.roomImages) };
}

async function changeVariants(tx: Sql, plan: Plan, batch: Plan['changedVariants']): Promise<void> {
  const ids = batch.map(({ id }) => id);
  const locked = await lockVariants(tx, ids);
  const patches = batch
    .filter(({ fields }) => fields.length > 0)
    .map(({ id, variant, fields }) => {
      const changed = Object.entries(variant.cells).filter(([name]) =>
        fields.some((one) => one === name),
      );
      return { id, ...variantValues(plan, Object.fromEntries(changed)) };
    });
  await patchAll(tx, variants, patches);
  // An order placed since the plan was made may have taken units that the count writes off.
  const moves = locked.flatMap(({ id, stock }) => {
    const move = plan.stockMoves.get(id);
    return move ? [[id, Math.max(move, -stock)] as const] : [];
  });
  if (moves.length > 0) await moveLockedStock(tx, new Map(moves));
  const repriced = batch.filter(({ fields }) => fields.includes('priceCents'));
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
  const { newProducts, changedProducts, relinked, newVariants, changedVariants } = plan;
  const steps = [newProducts, changedProducts, relinked, newVariants, changedVariants];
  const total = steps.reduce((rows, { length }) => rows + length, 0);
  let done = 0;
  async function inBatches<Item>(items: Item[], write: (batch: Item[]) => Promise<void>) {
    for await (const batch of inParts(items)) {
      await write(batch);
      progress((done += batch.length) / total);
    }
  }

  const touched = new Set([...newProducts, ...changedProducts]);
  const collectionIdOf = await addCollections(tx, [...touched]);
  const idOf = ({ cells }: SheetProduct) => plan.productIdOf(cells.code);
  const productValues = (product: SheetProduct) => ({
    ...product.cells,
    id: idOf(product),
    collectionId: collectionIdOf(product),
  });
  const createdAt = nowDate();
  const newProduct = (product: SheetProduct) => ({ ...productValues(product), createdAt });
  const productPatch = (product: SheetProduct) => ({ ...productValues(product), code: undefined });
  const newVariant = (variant: SheetVariant) => ({
    ...variantValues(plan, variant.cells),
    id: randomUUID(),
    productId: idOf(variant.product),
  });

  await inBatches(newProducts, (batch) => insertAll(tx, products, batch.map(newProduct)));
  await noteGrowth(tx, newProducts);
  await inBatches(changedProducts, (batch) => patchAll(tx, products, batch.map(productPatch)));
  await inBatches(relinked, (batch) => relink(tx, plan, batch));
  await inBatches(newVariants, (batch) => insertAll(tx, variants, batch.map(newVariant)));
  await noteGrowth(tx, newVariants);
  // Orders wait for these rows, so they come last, and in the order in which orders lock them.
  const inIdOrder = changedVariants.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  await inBatches(inIdOrder, (batch) => changeVariants(tx, plan, batch));

  for (const { product } of newVariants) touched.add(product);
  for (const { variant } of changedVariants) touched.add(variant.product);
  if (touched.size > 0)
    announce(
      tx,
      'product',
      [...touched].flatMap((product) => idOf(product) ?? []),
    );
}
