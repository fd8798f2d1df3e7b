import { DEPARTMENTS, PILES } from '@showroom/domain/labels';
import { VALUE_KINDS } from '@showroom/domain/values';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, instant, sequence } from '../database/columns';

export const collections = pgTable(
  'collections',
  {
    id: id(),
    seq: sequence(),
    department: text({ enum: DEPARTMENTS }).notNull(),
    nameAr: text().notNull(),
    nameEn: text().notNull(),
    featured: boolean().notNull().default(false),
  },
  (table) => [unique('collections_name').on(table.department, table.nameAr)],
);

/** The shop's lists of colours, fabrics and the like. Products and variants hold the `name`. */
export const catalogueValues = pgTable(
  'catalogue_values',
  {
    id: id(),
    seq: sequence(),
    kind: text({ enum: VALUE_KINDS }).notNull(),
    name: text().notNull(),
    /** Names that it had, or that were merged into it. Sheets and links may still use them. */
    formerNames: text().array().notNull().default([]),
    nameEn: text(),
    /** Its swatch, if staff set one: one or two colours in hex, or a photo of its texture. */
    colours: text().array().notNull().default([]),
    imageKey: text(),
    /** Whether staff have given it more than a name. */
    described: boolean().notNull().default(false),
  },
  (table) => [
    unique('catalogue_values_name').on(table.kind, table.name),
    index('catalogue_values_described')
      .on(table.name)
      .where(sql`${table.described}`),
  ],
);

export const products = pgTable('products', {
  id: id(),
  seq: sequence(),
  code: text().notNull().unique(),
  department: text({ enum: DEPARTMENTS }).notNull(),
  collectionId: uuid().references(() => collections.id),
  category: text().notNull(),
  nameAr: text().notNull(),
  nameEn: text().notNull().default(''),
  descriptionAr: text().notNull().default(''),
  material: text().notNull().default(''),
  origin: text(),
  weave: text(),
  pile: text({ enum: PILES }),
  /** The stars of all shown reviews, added up. */
  ratingSum: integer().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  archived: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const productId = () =>
  uuid()
    .notNull()
    .references(() => products.id);

export const variants = pgTable(
  'variants',
  {
    id: id(),
    seq: sequence(),
    productId: productId(),
    sku: text().notNull().unique(),
    colour: text(),
    sizeLabel: text(),
    fabric: text(),
    widthCm: integer(),
    /** A rug's length; the depth of a piece of furniture. */
    lengthCm: integer(),
    heightCm: integer(),
    priceCents: integer().notNull(),
    compareAtCents: integer(),
    /** Units that can be ordered now; those held by open orders are already taken off. */
    stock: integer().notNull(),
    /** Held units that a count did not find. While there are any, `stock` is 0. */
    stockMissing: integer().notNull().default(0),
    imageKeys: text().array().notNull().default([]),
    roomImageKeys: text().array().notNull().default([]),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    index('variants_product').on(table.productId),
    check('variants_stock_not_negative', sql`${table.stock} >= 0`),
    check('variants_stock_missing_not_negative', sql`${table.stockMissing} >= 0`),
    check('variants_price_positive', sql`${table.priceCents} > 0`),
  ],
);

export const variantId = () =>
  uuid()
    .notNull()
    .references(() => variants.id);

export const related = pgTable(
  'related',
  { productId: productId(), relatedProductId: productId(), rank: integer().notNull() },
  (table) => [primaryKey({ columns: [table.productId, table.relatedProductId] })],
);

export const flashSales = pgTable(
  'flash_sales',
  {
    id: id(),
    seq: sequence(),
    variantId: variantId(),
    salePriceCents: integer().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    /** Its start has been checked against favourites. */
    announced: boolean().notNull().default(false),
  },
  (table) => [
    index('flash_sales_variant').on(table.variantId, table.endsAt),
    index('flash_sales_unannounced')
      .on(table.startsAt)
      .where(sql`not ${table.announced}`),
    check('flash_sales_price_positive', sql`${table.salePriceCents} > 0`),
  ],
);
