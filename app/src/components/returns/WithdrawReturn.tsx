import type { Order } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { CodeNeeded } from '@/components/orders/CodeNeeded';
import { useOwnerAction } from '@/components/orders/useOwnerAction';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import { useWithdrawReturn } from '@/services/orders';

export function WithdrawReturn({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation('orders');
  const withdraw = useOwnerAction(order, useWithdrawReturn(order.id));

  async function confirm() {
    if (await withdraw.run()) showToast(t('return.withdrawn'));
  }

  return (
    <ConfirmSheet
      visible={!withdraw.signingIn}
      title={t('return.withdrawTitle')}
      text={t('return.withdrawText')}
      confirmLabel={t('return.withdrawConfirm')}
      busy={withdraw.busy}
      error={withdraw.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    >
      <CodeNeeded order={order} />
    </ConfirmSheet>
  );
}
