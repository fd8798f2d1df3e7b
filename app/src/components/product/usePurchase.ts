import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { addToCart, maxQty, useCartQty } from '@/stores/cart';
import { useChoice } from './Choice';
import { summaryOf } from './variantFacts';

/** How many of the variant on screen can be added, given what the cart already holds. */
export function usePurchase() {
  const { t } = useTranslation('product');
  const { product, variant, show, wantedQty, setWantedQty } = useChoice();
  const inCart = useCartQty(variant.id);
  const most = Math.max(0, maxQty(variant) - inCart);
  const qty = Math.min(wantedQty, most);

  function add() {
    if (!addToCart(summaryOf(product, variant), qty)) {
      return showToast(t('cartFull'), { tone: 'warning' });
    }
    setWantedQty(1);
    show(variant.id);
  }

  return { qty, most, inCart, add };
}
