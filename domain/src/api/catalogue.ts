import * as z from 'zod';
import { DEPARTMENTS, PILES } from '../labels';
import { LIMITS } from '../limits';
import { FACETS, SORTS } from '../listing';
import * as field from './fields';

const { id, cents, instant } = field;

const names = { nameAr: z.string(), nameEn: z.string() };
const picture = { imageKey: z.string().nullable(), blurhash: z.string().nullable() };
const rating = { ratingAvg: z.number(), ratingCount: z.int() };
const priceNow = {
  priceCents: cents.describe('Charged now'),
  compareAtCents: cents.nullable(),
  saleEndsAt: instant.nullable(),
};
const price = {
  ...priceNow,
  afterSale: z
    .array(z.object(priceNow))
    .optional()
    .describe('During a sale: the prices that follow it, each until its own `saleEndsAt`'),
};
export const variantOptions = {
  sku: z.string(),
  colour: z.string().nullable(),
  sizeLabel: z.string().nullable(),
  fabric: z.string().nullable(),
};

const borrowedPhoto = z
  .object({ fabric: z.string().nullable() })
  .optional()
  .describe('Present when the photos show the same colour in this other fabric');

export const swatch = z.object({
  colours: z.array(z.string()).optional().describe('In hex; several for a two-tone'),
  imageKey: z.string().optional(),
  cropped: z.boolean().optional().describe("The picture is a variant's photo: show its middle"),
});
export type Swatch = z.infer<typeof swatch>;

const swatches = z
  .record(z.string(), swatch)
  .optional()
  .describe('By colour or fabric. One that is left out is shown by its name alone');

export const card = z.object({
  id,
  code: z.string(),
  ...names,
  variantId: id,
  ...price,
  inStock: z.boolean(),
  ...picture,
  ...rating,
  colours: z.array(z.string()),
  swatches: swatches.describe('Only those that staff set: the rest follow from their names'),
  widthCm: z.int().optional().describe('Of furniture, where it is known'),
  pricesVary: z.boolean().describe('Dearer variants exist, so the price reads "from"'),
});
export type Card = z.infer<typeof card>;

const values = field.repeated(field.name).optional();
const bound = field.queryNumber.optional();

/** GET /products */
export const listingQuery = field.pageQuery.extend({
  limit: field.queryNumber.min(1).max(LIMITS.pageSize).default(24),
  q: field.searchText,
  department: field.repeated(z.enum(DEPARTMENTS)).optional(),
  collection: values,
  category: values,
  colour: values,
  material: values,
  origin: values,
  weave: values,
  pile: field.repeated(z.enum(PILES)).optional(),
  inStock: field.queryFlag.optional(),
  minPriceCents: bound,
  maxPriceCents: bound,
  minWidthCm: bound,
  maxWidthCm: bound,
  minLengthCm: bound,
  maxLengthCm: bound,
  sort: z.enum(SORTS).optional(),
});
export type ListingQuery = z.output<typeof listingQuery>;

export const listing = field.pageOf(card).extend({
  total: z.int(),
  facets: z
    .record(z.enum(FACETS), z.array(z.object({ value: z.string(), count: z.int() })))
    .describe("Products for each value, under every filter but that facet's own"),
});
export type Listing = z.infer<typeof listing>;

export const variant = z.object({
  id,
  ...variantOptions,
  widthCm: z.int().nullable(),
  lengthCm: z.int().nullable().describe("A rug's length; the depth of a piece of furniture"),
  heightCm: z.int().nullable(),
  ...price,
  stock: z.int().describe('Can be ordered now'),
  imageKeys: z.array(z.string()),
  roomImageKeys: z.array(z.string()),
  borrowedPhoto,
});
export type Variant = z.infer<typeof variant>;

/** GET /products/:id. An archived product is `not_found`. */
export const product = z.object({
  id,
  code: z.string(),
  ...names,
  descriptionAr: z.string(),
  department: z.enum(DEPARTMENTS),
  collection: z.string().nullable(),
  category: z.string(),
  material: z.string(),
  origin: z.string().nullable(),
  weave: z.string().nullable(),
  pile: z.enum(PILES).nullable(),
  ...rating,
  variants: z.array(variant),
  swatches,
  blurhashes: z.record(z.string(), z.string()).describe('By picture key'),
  pricesChangeAt: instant.nullable().describe('The next start or end of a sale'),
  related: z.array(card),
});
export type Product = z.infer<typeof product>;

/** One variant with enough of its product to stand in a cart or a list. Archived: stock 0. */
export const variantSummary = z.object({
  variantId: id,
  productId: id,
  ...names,
  ...variantOptions,
  ...price,
  stock: z.int(),
  archived: z.boolean(),
  ...picture,
  borrowedPhoto,
});
export type VariantSummary = z.infer<typeof variantSummary>;

/** GET /variants?id=…&id=… answers `{ items: VariantSummary[] }`, leaving out unknown ids. */
export const variantsQuery = z.object({ id: field.repeated(id) });

export const offer = variantSummary.extend({ compareAtCents: cents, endsAt: instant.nullable() });
export type Offer = z.infer<typeof offer>;

/** GET /offers: flash sales first, the soonest to end leading. */
export const offers = field.pageOf(offer).extend({ now: instant });
export type Offers = z.infer<typeof offers>;

/** GET /home: all that the first screen shows, in one request. */
export const home = z.object({
  hero: z.object(picture).optional().describe('A room, to open the screen with'),
  categories: z.array(z.object({ name: z.string(), count: z.int(), ...picture })).optional(),
  departments: z.array(z.object({ key: z.enum(DEPARTMENTS), count: z.int(), ...picture })),
  collections: z.array(z.object({ id, department: z.enum(DEPARTMENTS), ...names, ...picture })),
  flashSales: z.array(offer),
  newest: z.array(card),
});
export type Home = z.infer<typeof home>;
