import type { Order } from '@showroom/domain/api/orders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';

import { CodeNeeded } from '@/components/orders/CodeNeeded';
import { useOwnerAction } from '@/components/orders/useOwnerAction';

export function WithdrawReturn({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const [asked, setAsked] = useState(false);
  const withdraw = useOwnerAction(order, 'return/withdraw');

  async function confirm() {
    if (await withdraw.run()) showToast(t('return.withdrawn'));
  }

  return (
    <>
      <Button
        small
        variant="secondary"
        label={t('return.withdraw')}
        onPress={() => setAsked(true)}
      />
      <ConfirmSheet
        visible={asked && !withdraw.signingIn}
        title={t('return.withdrawTitle')}
        text={t('return.withdrawText')}
        confirmLabel={t('return.withdrawConfirm')}
        busy={withdraw.busy}
        error={withdraw.error}
        onConfirm={() => void confirm()}
        onClose={() => setAsked(false)}
      >
        <CodeNeeded order={order} />
      </ConfirmSheet>
    </>
  );
}
