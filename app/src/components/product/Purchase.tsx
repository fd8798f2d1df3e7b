import { createContext, use, useState, type ReactNode } from 'react';
import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n';
import { addToCart, maxQty, useCartQty } from '@/stores/cart';
import { useChoice } from './Choice';
import { summaryOf } from './summaryOf';

const WantedQty = createContext<[number, (qty: number) => void] | null>(null);

/** Holds the quantity asked for, which outlasts a change of variant. */
export function PurchaseProvider({ children }: { children: ReactNode }) {
  return <WantedQty value={useState(1)}>{children}</WantedQty>;
}

/** How many of the variant on screen can be added, given what the cart already holds. */
export function usePurchase() {
  const { product, variant, show } = useChoice();
  const wanted = use(WantedQty);
  if (!wanted) throw new Error('usePurchase needs a PurchaseProvider above it');
  const [wantedQty, setQty] = wanted;
  const inCart = useCartQty(variant.id);
  const most = Math.max(0, maxQty(variant) - inCart);
  const qty = Math.min(wantedQty, most);

  function add() {
    if (!addToCart(summaryOf(product, variant), qty)) {
      return showToast(i18n.t('product:cartFull'), { tone: 'warning' });
    }
    setQty(1);
    show(variant.id);
  }

  return { variant, qty, most, inCart, setQty, add };
}
