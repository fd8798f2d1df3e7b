import { useNavigation } from '@react-navigation/native';
import type { VariantSummary } from '@showroom/domain/api/catalogue';
import type { Page } from '@showroom/domain/api/fields';
import type { OrderLine } from '@showroom/domain/api/orders';
import { useMutation } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { showToast } from '@/components/ui/Toast';
import { api } from '@/services/api';
import { addToCart, cartQty } from '@/stores/cart';

/** Tops the cart up to the order's quantities, so that a second tap adds nothing more. */
async function refillCart(lines: OrderLine[]): Promise<'all' | 'some' | 'none'> {
  const params = { id: lines.map((line) => line.variantId) };
  const { items } = await api.get<Page<VariantSummary>>('/variants', { params });
  for (const { variantId, qty } of lines) {
    const variant = items.find((item) => item.variantId === variantId);
    if (variant && qty > cartQty(variantId)) addToCart(variant, qty - cartQty(variantId));
  }
  if (lines.every(({ variantId, qty }) => cartQty(variantId) >= qty)) return 'all';
  return lines.some(({ variantId }) => cartQty(variantId) > 0) ? 'some' : 'none';
}

export function OrderAgain({ lines }: { lines: OrderLine[] }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const refill = useMutation({
    mutationFn: refillCart,
    onSuccess: (added) => {
      if (added !== 'all') showToast(t(`again.${added}`), { tone: 'warning' });
      if (added !== 'none') navigation.navigate('Cart');
    },
  });
  return (
    <>
      <Button
        small
        variant="secondary"
        icon={RotateCcw}
        label={t('again.button')}
        busy={refill.isPending}
        onPress={() => refill.mutate(lines)}
      />
      <InlineError error={refill.error} />
    </>
  );
}
