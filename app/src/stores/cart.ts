import type { VariantSummary } from '@showroom/domain/api/catalogue';
import { sum } from '@showroom/domain/money';

import { type CartLine, lineOf } from './cartLines';
import {
  type CartAction,
  cartFromVersion0,
  cartReducer,
  type CartState,
  emptyCart,
  withoutAccountLines,
} from './cartReducer';
import { isBuying } from './checkout';
import { deviceStore } from './deviceStore';

export { type CartLine, maxQty } from './cartLines';

export const useCart = deviceStore(emptyCart, {
  name: 'cart',
  afterExpiry: (cart) => (isBuying() ? cart : withoutAccountLines(cart)),
  version: 1,
  migrate: (stored) => cartFromVersion0(stored as Partial<CartState>),
});

/** Applies the action at once, and resolves when the result is on disk. */
export async function changeCart(action: CartAction): Promise<void> {
  await useCart.setState((state) => cartReducer(state, action));
}

export const useCartCount = () => useCart((state) => sum(state.lines, (line) => line.qty));

export const cartQty = (variantId: string, { lines } = useCart.getState()) =>
  lineOf(lines, variantId)?.qty ?? 0;

export const useCartQty = (variantId: string) => useCart((state) => cartQty(variantId, state));

/** False when nothing was added: the cart holds all the stock, or all the lines it may. */
export function addToCart(variant: VariantSummary, qty: number): boolean {
  const before = useCart.getState().lines;
  void changeCart({ type: 'add', variant, qty });
  return useCart.getState().lines !== before;
}

/** Capped at stock. Zero removes the line. */
export const setCartQty = (variantId: string, qty: number) =>
  void changeCart({ type: 'setQty', variantId, qty });

/** The buyer has been shown these lines, with whatever had changed in them, and went on. */
export const acknowledgeCart = (lines: CartLine[]) =>
  void changeCart({ type: 'acknowledged', lines });
