import type { Card, Offer, Product, Variant, VariantSummary } from '@showroom/domain/api/catalogue';
import { priceAt, pricesAfterSale } from '@showroom/domain/price';
import { swatchesOf, swatchSetIn } from '@showroom/domain/swatches';
import { photosOf, photosShownFor } from '@showroom/domain/variantPhotos';
import { isoOrNull } from '../clock';
import type { StoredProduct } from './stored';

export type Cover = 'room' | 'studio';

/** A product as buyers see it between two changes of its prices. */
export class ShownProduct {
  /** Those on sale to buyers, sold out or not: none if the product is archived. */
  readonly variants: Variant[] = [];
  private readonly archivedVariants: Variant[] = [];
  /** The next start or end of a sale. */
  readonly pricesChangeAt: number = Infinity;
  private readonly cards: Card[] = [];
  private knownSwatches?: Product['swatches'];

  constructor(
    readonly stored: StoredProduct,
    at: number,
  ) {
    for (const variant of stored.variants) {
      const price = priceAt(variant, variant.sales, at);
      const archived = stored.archived || variant.archived;
      if (!archived)
        this.pricesChangeAt = Math.min(this.pricesChangeAt, price.changesAt ?? Infinity);
      (archived ? this.archivedVariants : this.variants).push({
        id: variant.id,
        sku: variant.sku,
        colour: variant.colour,
        sizeLabel: variant.sizeLabel,
        fabric: variant.fabric,
        widthCm: variant.widthCm,
        lengthCm: variant.lengthCm,
        heightCm: variant.heightCm,
        priceCents: price.priceCents,
        compareAtCents: price.compareAtCents,
        saleEndsAt: isoOrNull(price.saleEndsAt),
        afterSale: price.saleEndsAt ? pricesAfterSale(variant, variant.sales, at) : undefined,
        stock: archived ? 0 : variant.stock,
        ...photosShownFor(variant, stored.variants),
      });
    }
  }

  get isListed(): boolean {
    return this.variants.length > 0;
  }

  /** The card that shows the variant at a position of `variants`. */
  card(position: number): Card {
    return (this.cards[position] ??= this.buildCard(position));
  }

  page(related: Card[]): Product {
    const { stored } = this;
    return {
      id: stored.id,
      code: stored.code,
      nameAr: stored.nameAr,
      nameEn: stored.nameEn,
      descriptionAr: stored.descriptionAr,
      department: stored.department,
      collection: stored.collection?.nameAr ?? null,
      category: stored.category,
      material: stored.material,
      origin: stored.origin,
      weave: stored.weave,
      pile: stored.pile,
      ratingAvg: this.ratingAvg,
      ratingCount: stored.ratingCount,
      variants: this.variants,
      swatches: this.swatches,
      blurhashes: stored.blurhashes,
      pricesChangeAt: isoOrNull(this.pricesChangeAt === Infinity ? null : this.pricesChangeAt),
      related,
    };
  }

  summary(variantId: string): VariantSummary | undefined {
    const isWanted = ({ id }: Variant) => id === variantId;
    const listed = this.variants.find(isWanted);
    const variant = listed ?? this.archivedVariants.find(isWanted);
    if (!variant) return undefined;
    const { sku, colour, sizeLabel, fabric, stock, borrowedPhoto } = variant;
    return {
      productId: this.stored.id,
      ...this.face(variant),
      ...{ sku, colour, sizeLabel, fabric, stock, borrowedPhoto },
      archived: !listed,
    };
  }

  offer(variantId: string): Offer | undefined {
    const summary = this.summary(variantId);
    if (!summary?.compareAtCents) return undefined;
    return { ...summary, compareAtCents: summary.compareAtCents, endsAt: summary.saleEndsAt };
  }

  get hasRoomPhoto(): boolean {
    return this.variants.some(({ roomImageKeys }) => roomImageKeys.length > 0);
  }

  /** The picture that stands for a group of products: of the wanted kind, if there is one. */
  cover(wanted: Cover) {
    const first = (kind: 'imageKeys' | 'roomImageKeys') =>
      this.variants.find((variant) => variant[kind].length > 0)?.[kind][0];
    const [studio, room] = [first('imageKeys'), first('roomImageKeys')];
    return this.picture(wanted === 'room' ? (room ?? studio) : (studio ?? room));
  }

  private get swatches() {
    const { variants, values } = this.stored;
    return (this.knownSwatches ??= swatchesOf(
      variants.filter(({ archived }) => !archived),
      (kind, name) => values.find((value) => value.kind === kind && value.name === name),
    ));
  }

  private get ratingAvg(): number {
    const { ratingSum, ratingCount } = this.stored;
    return ratingCount && Math.round((100 * ratingSum) / ratingCount) / 100;
  }

  private picture(key: string | undefined) {
    return { imageKey: key ?? null, blurhash: (key && this.stored.blurhashes[key]) ?? null };
  }

  /** What a card and a cart line both show. */
  private face(variant: Variant) {
    return {
      nameAr: this.stored.nameAr,
      nameEn: this.stored.nameEn,
      variantId: variant.id,
      priceCents: variant.priceCents,
      compareAtCents: variant.compareAtCents,
      saleEndsAt: variant.saleEndsAt,
      afterSale: variant.afterSale,
      ...this.picture(photosOf(variant)[0]),
    };
  }

  private buildCard(position: number): Card {
    const variant = this.variants[position];
    if (!variant) throw new RangeError(`${this.stored.code} has no variant ${position}`);
    const colours = [...new Set(this.variants.flatMap(({ colour }) => colour ?? []))];
    const swatches = this.stored.values.flatMap((value) => {
      const isSet = value.kind === 'colour' && colours.includes(value.name);
      const swatch = isSet && swatchSetIn(value);
      return swatch ? [[value.name, swatch] as const] : [];
    });
    return {
      id: this.stored.id,
      code: this.stored.code,
      ...this.face(variant),
      inStock: variant.stock > 0,
      ratingAvg: this.ratingAvg,
      ratingCount: this.stored.ratingCount,
      colours,
      swatches: swatches.length > 0 ? Object.fromEntries(swatches) : undefined,
      widthCm: (this.stored.department === 'furniture' && variant.widthCm) || undefined,
      pricesVary: this.variants.some(({ priceCents }) => priceCents > variant.priceCents),
    };
  }
}
