import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Navigation } from '@/navigation/routes';
import { useCheckout } from '@/stores/checkout';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

/** An order whose answer came late did arrive, and what the cart holds now is another one. */
export function EarlierOrder() {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation<Navigation>();
  const outcome = useCheckout((state) => state.outcome);
  if (outcome?.kind !== 'placed' || !outcome.newCheckout) return null;
  const { id: orderId, number, totalCents } = outcome.order;
  return (
    <Notice
      title={t('earlier.title', { number: ltr(number), amount: money(totalCents) })}
      text={t('earlier.text')}
      action={{
        label: t('earlier.open'),
        onPress: () => navigation.navigate('Order', { orderId }),
      }}
      testID="earlier-order"
    />
  );
}
