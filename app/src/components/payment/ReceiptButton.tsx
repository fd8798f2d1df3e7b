import type { Order } from '@showroom/domain/api/orders';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { printPage } from '@/services/print';

import { useReceipt } from './useReceipt';

type Props = { order: Order } & Pick<ButtonProps, 'small'>;

export function ReceiptButton({ order, small }: Props) {
  const { t } = useTranslation('payment');
  const receiptOf = useReceipt();
  const print = useMutation({
    mutationFn: () => printPage(receiptOf(order)),
    onError: () => showToast(t('printed.failed'), { tone: 'error' }),
  });
  return (
    <Button
      small={small}
      variant="secondary"
      icon={Printer}
      label={t('printed.button')}
      busy={print.isPending}
      onPress={() => print.mutate()}
      testID="receipt"
    />
  );
}
