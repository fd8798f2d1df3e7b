import type { OrderLine } from '@showroom/domain/api/orders';
import { sumQuantities } from '@showroom/domain/totals';

import { addToCart, cartQty } from '@/stores/cart';

import { fetchVariants } from './prices';

/** Tops the cart up to the order's quantities, so that a second tap adds nothing more. */
export async function refillCart(lines: OrderLine[]): Promise<'all' | 'some' | 'none'> {
  const wanted = [...sumQuantities(lines, ({ variantId }) => variantId)];
  const items = await fetchVariants(wanted.map(([variantId]) => variantId));
  for (const [variantId, qty] of wanted) {
    const variant = items.find((item) => item.variantId === variantId);
    if (variant && qty > cartQty(variantId)) addToCart(variant, qty - cartQty(variantId));
  }
  if (wanted.every(([variantId, qty]) => cartQty(variantId) >= qty)) return 'all';
  return wanted.some(([variantId]) => cartQty(variantId) > 0) ? 'some' : 'none';
}
