import type { Order } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { money } from '@/utils/format';
import { isolate } from '@/utils/ltr';

import { MethodSwitch } from './MethodSwitch';
import { QrCode } from './QrCode';
import { Step } from './Step';

/** Steps one and two. An account that is no longer active is never shown. */
export function Instructions({ order }: { order: Order }) {
  const { t } = useTranslation('payment');
  const { holder, accountNumber, instructions, qrImageKey, active } = order.payment;
  const method = t(`methods.${order.payment.method}`);

  if (!active) {
    return (
      <Stack gap="ms">
        <Notice tone="error" title={t('inactive.title', { method })} text={t('inactive.text')} />
        <MethodSwitch order={order} />
      </Stack>
    );
  }
  return (
    <>
      <Step number={1} title={t('copyStep')}>
        <Card gap="sm">
          <MethodSwitch order={order} />
          <Divider />
          <CopyRow label={t('accountNumber')} value={accountNumber} testID="account-number" />
          <CopyRow
            label={t('holder')}
            value={isolate(holder)}
            copyValue={holder}
            words
            testID="account-holder"
          />
          <CopyRow label={t('note')} value={order.number} testID="order-number" />
        </Card>
      </Step>
      <Step number={2} title={t('transferStep')}>
        <AppText>{t('transferText', { amount: money(order.dueCents), method })}</AppText>
        {!!instructions && (
          <Notice text={instructions.replace(/.+/g, isolate)} testID="method-instructions" />
        )}
        {!!qrImageKey && (
          <QrCode imageKey={qrImageKey} methodName={method} fileName={order.number} />
        )}
      </Step>
    </>
  );
}
