import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { type CartLine, setCartQty } from '@/stores/cart';
import { isShort } from '@/stores/cartLines';

/** Says that a line asks for more than is left, and mends it in one tap. */
export function Shortage({ line }: { line: CartLine }) {
  const { t } = useTranslation('cart');
  const { stock, variantId } = line;
  if (!isShort(line)) return null;
  return (
    <Notice
      tone="error"
      text={stock > 0 ? t('short', { stock }) : t('soldOut')}
      action={{
        label: stock > 0 ? t('takeWhatIsLeft', { stock }) : t('removeIt'),
        onPress: () => setCartQty(variantId, stock),
      }}
      testID="shortage"
    />
  );
}
