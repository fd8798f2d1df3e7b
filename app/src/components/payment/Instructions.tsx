import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import type { Payer } from '@/services/paying';
import { changeProofDraft, proofDraftOf, useProofDrafts } from '@/stores/proofDrafts';
import { money } from '@/utils/format';
import { isolate } from '@/utils/ltr';

import { MethodSwitch } from './MethodSwitch';
import { QrCode } from './QrCode';
import type { Bill } from './stage';
import { Step } from './Step';
import { draftIdOf } from './useProofForm';

/** Whether this method showed another account earlier, which the payer may have copied. */
function useAccountChanged(id: string, { method, holder, accountNumber }: Bill['payment']) {
  const account = JSON.stringify([holder, accountNumber]);
  const seen = useProofDrafts(({ byOrderId }) => byOrderId[id]?.accountsSeen?.[method]);
  useEffect(() => {
    const { accountsSeen } = proofDraftOf(id);
    changeProofDraft(id, { accountsSeen: { [method]: account, ...accountsSeen } });
  }, [id, method, account]);
  return seen !== undefined && seen !== account;
}

/** Steps one and two. An account that is no longer active is never shown. */
export function Instructions({ payer, bill }: { payer: Payer; bill: Bill }) {
  const { t } = useTranslation('payment');
  const { holder, accountNumber, instructions, qrImageKey, active } = bill.payment;
  const method = t(`methods.${bill.payment.method}`);
  const accountChanged = useAccountChanged(draftIdOf(payer), bill.payment);

  if (!active) {
    return (
      <Stack gap="ms">
        <Notice tone="error" title={t('inactive.title', { method })} text={t('inactive.text')} />
        <MethodSwitch payer={payer} payment={bill.payment} />
      </Stack>
    );
  }
  return (
    <>
      <Step number={1} title={t('copyStep')}>
        {accountChanged && (
          <Notice
            tone="warning"
            title={t('accountChanged.title')}
            text={t('accountChanged.text')}
            testID="account-changed"
          />
        )}
        <Card gap="sm">
          <MethodSwitch payer={payer} payment={bill.payment} />
          <Divider />
          <CopyRow label={t('accountNumber')} value={accountNumber} testID="account-number" />
          <CopyRow
            label={t('holder')}
            value={isolate(holder)}
            copyValue={holder}
            words
            testID="account-holder"
          />
          <CopyRow label={t('note')} value={bill.number} testID="order-number" />
        </Card>
      </Step>
      <Step number={2} title={t('transferStep')}>
        <AppText>{t('transferText', { amount: money(bill.dueCents), method })}</AppText>
        {!!instructions && (
          <Notice text={instructions.replace(/.+/g, isolate)} testID="method-instructions" />
        )}
        {!!qrImageKey && (
          <QrCode imageKey={qrImageKey} methodName={method} fileName={bill.number} />
        )}
      </Step>
    </>
  );
}
