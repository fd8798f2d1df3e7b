import type { Product, Variant, VariantSummary } from '@showroom/domain/api/catalogue';
import { photosOf } from '@showroom/domain/variantPhotos';

/** The variant as the cart keeps it, so that adding needs no request. */
export function summaryOf(product: Product, variant: Variant): VariantSummary {
  const { sku, colour, sizeLabel, fabric, priceCents, compareAtCents, saleEndsAt, stock } = variant;
  const [imageKey = null] = photosOf(variant);
  return {
    variantId: variant.id,
    productId: product.id,
    nameAr: product.nameAr,
    nameEn: product.nameEn,
    ...{ sku, colour, sizeLabel, fabric, priceCents, compareAtCents, saleEndsAt, stock },
    afterSale: variant.afterSale,
    borrowedPhoto: variant.borrowedPhoto,
    archived: false,
    imageKey,
    blurhash: (imageKey && product.blurhashes[imageKey]) ?? null,
  };
}
