import type { Order } from '@showroom/domain/api/orders';
import { allowsStep } from '@showroom/domain/orderSteps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallShopButton } from '@/components/account/CallShopButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import { CancelSheet } from './CancelSheet';
import { Hint } from '@/components/ui/Hint';
import { useAllowed } from './useAllowed';

/** The cancel button while it is allowed, and after that why it is gone. */
export function CancelOrder({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const [asked, setAsked] = useState(false);
  const allowed = useAllowed(order);

  if (allowed('cancel')) {
    return (
      <>
        <Button
          small
          variant="secondary"
          label={t('cancel.button')}
          onPress={() => setAsked(true)}
          testID="cancel-order"
        />
        {asked && <CancelSheet order={order} onClose={() => setAsked(false)} />}
      </>
    );
  }
  const onlyStaffMay =
    allowsStep(order, 'cancelled_by_staff') && !allowsStep(order, 'cancelled_by_buyer');
  if (!onlyStaffMay) return null;
  if (!asked) return <Hint>{t('cancel.byPhone')}</Hint>;
  return (
    <Notice
      tone="warning"
      title={t('cancel.tooLate')}
      text={t('cancel.tooLateText')}
      testID="cancel-too-late"
    >
      <CallShopButton />
    </Notice>
  );
}
