import type { OrderLine } from '@showroom/domain/api/orders';

import { useProducts } from '@/services/product';

/** The variants that these lines could become, as they are sold now. */
export function useSwappables(lines: OrderLine[]) {
  return useProducts(lines.map(({ productId }) => productId)).flatMap((product) =>
    product.variants.map(({ id, priceCents, stock }) => ({
      variantId: id,
      productId: product.id,
      unitPriceCents: priceCents,
      stock,
    })),
  );
}
