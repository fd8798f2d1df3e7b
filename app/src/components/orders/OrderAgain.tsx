import { useNavigation } from '@react-navigation/native';
import type { OrderLine } from '@showroom/domain/api/orders';
import { useMutation } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { showToast } from '@/components/ui/Toast';
import { refillCart } from '@/services/orderAgain';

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
