import type { VariantSummary } from '@showroom/domain/api/catalogue';
import type { Page } from '@showroom/domain/api/fields';
import type { OrderLine } from '@showroom/domain/api/orders';
import { sumQuantities } from '@showroom/domain/totals';

import { addToCart, cartQty } from '@/stores/cart';

import { api } from './api';

/** Tops the cart up to the order's quantities, so that a second tap adds nothing more. */
export async function refillCart(lines: OrderLine[]): Promise<'all' | 'some' | 'none'> {
  const wanted = [...sumQuantities(lines, ({ variantId }) => variantId)];
  const params = { id: wanted.map(([variantId]) => variantId) };
  const { items } = await api.get<Page<VariantSummary>>('/variants', { params });
  for (const [variantId, qty] of wanted) {
    const variant = items.find((item) => item.variantId === variantId);
    if (variant && qty > cartQty(variantId)) addToCart(variant, qty - cartQty(variantId));
  }
  if (wanted.every(([variantId, qty]) => cartQty(variantId) >= qty)) return 'all';
  return wanted.some(([variantId]) => cartQty(variantId) > 0) ? 'some' : 'none';
}
