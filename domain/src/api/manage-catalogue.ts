import * as z from 'zod';
import { DEPARTMENTS, PILES } from '../labels';
import { LIMITS } from '../limits';
import { tidyName } from '../spelling';
import { variant } from './catalogue';
import * as field from './fields';

const { id, cents, instant, name, optionalName } = field;

export const centimetres = z.int().min(1).max(LIMITS.centimetres);
export const units = z.int().min(0).max(LIMITS.stock);
export const code = name.overwrite(tidyName);
const photos = z.array(field.mediaKey).max(LIMITS.variantPhotos);

/** POST /staff/products/:id/variants answers StaffProduct. Photos are keys from POST /media. */
export const variantInput = z.object({
  sku: code,
  colour: optionalName,
  sizeLabel: optionalName,
  fabric: optionalName,
  widthCm: centimetres.nullish(),
  lengthCm: centimetres.nullish(),
  heightCm: centimetres.nullish(),
  priceCents: field.priceCents,
  compareAtCents: field.priceCents.nullish(),
  stock: units.default(0),
  imageKeys: photos.optional(),
  roomImageKeys: photos.optional(),
});

export type VariantInput = z.output<typeof variantInput>;

export const MOST_VARIANTS_AT_ONCE = 200;

/** POST /staff/products/:id/variants/batch answers StaffProduct. It adds all of them or none. */
export const variantBatch = z.object({
  variants: z.array(variantInput).min(1).max(MOST_VARIANTS_AT_ONCE),
});

/** PATCH /staff/variants/:id answers StaffVariant. Stock has its own route. */
export const variantPatch = variantInput
  .omit({ stock: true })
  .extend({ archived: z.boolean() })
  .partial();

/**
 * POST /staff/variants/:id/stock answers StaffVariant. A `delta` that goes below zero, or a `from`
 * that is no longer true, is `quantity_unavailable` with the true figure.
 */
export const stockChange = z.union([
  z.object({ delta: z.int().min(-LIMITS.stock).max(LIMITS.stock) }),
  z.object({
    from: z.int().min(0),
    to: units,
    onShelf: z.boolean().optional().describe('The figures count the shelf, held units included'),
  }),
]);

/** POST /staff/products answers StaffProduct. Buyers see it once it has a variant. */
export const productInput = z.object({
  code,
  department: z.enum(DEPARTMENTS),
  collection: optionalName,
  category: name,
  nameAr: name,
  nameEn: optionalName,
  descriptionAr: field.optionalText,
  material: optionalName,
  origin: optionalName,
  weave: optionalName,
  pile: z.enum(PILES).nullish(),
  relatedIds: z.array(id).max(LIMITS.relatedProducts).optional(),
});

/** PATCH /staff/products/:id answers StaffProduct. */
export const productPatch = productInput.extend({ archived: z.boolean() }).partial();

/** A variant as stored: its listed price and its own photos. */
export const staffVariant = variant.omit({ saleEndsAt: true, afterSale: true }).extend({
  productId: id,
  priceCents: cents,
  archived: z.boolean(),
  held: z.int().describe('Units promised to open orders and exchanges, beside `stock`'),
  missing: z.int().describe('Held units that the last count did not find'),
});
export type StaffVariant = z.infer<typeof staffVariant>;

/** GET /staff/products/:id, and the items of GET /staff/products. */
export const staffProduct = z.object({
  id,
  code: z.string(),
  department: z.enum(DEPARTMENTS),
  collection: z.string().nullable(),
  category: z.string(),
  nameAr: z.string(),
  nameEn: z.string(),
  descriptionAr: z.string(),
  material: z.string(),
  origin: z.string().nullable(),
  weave: z.string().nullable(),
  pile: z.enum(PILES).nullable(),
  archived: z.boolean(),
  related: z.array(z.object({ id, code: z.string(), nameAr: z.string(), nameEn: z.string() })),
  variants: z.array(staffVariant),
});
export type StaffProduct = z.infer<typeof staffProduct>;

/** GET /staff/products, archived ones included. `q` is a name, a product code or a SKU. */
export const staffProductsQuery = field.pageQuery.extend({ q: field.searchText });

// The database cannot hold every year that ISO 8601 can spell.
const saleInstant = instant.refine((at) => {
  const year = new Date(at).getUTCFullYear();
  return year >= 1970 && year <= 9999;
}, 'outOfRange');

/** POST /staff/flash-sales answers FlashSale. DELETE /staff/flash-sales/:id ends one now. */
export const flashSaleInput = z
  .object({
    variantId: id,
    salePriceCents: field.priceCents,
    startsAt: saleInstant,
    endsAt: saleInstant,
  })
  .refine((sale) => Date.parse(sale.endsAt) > Date.parse(sale.startsAt), {
    path: ['endsAt'],
    message: 'outOfRange',
  });

/** The items of GET /staff/flash-sales: those running or still to come. */
export const flashSale = z.object({
  id,
  variantId: id,
  productId: id,
  sku: z.string(),
  nameAr: z.string(),
  nameEn: z.string(),
  priceCents: cents,
  salePriceCents: cents,
  startsAt: instant,
  endsAt: instant,
  priceWithoutCents: cents.describe('What the variant would cost now without this sale'),
});
export type FlashSale = z.infer<typeof flashSale>;

/** The items of GET /staff/collections, and the answer of PATCH /staff/collections/:id. */
export const collection = z.object({
  id,
  department: z.enum(DEPARTMENTS),
  nameAr: z.string(),
  nameEn: z.string(),
  featured: z.boolean(),
});
export type Collection = z.infer<typeof collection>;

export const collectionPatch = z.object({ nameEn: name, featured: z.boolean() }).partial();
