import type { Refund } from '@showroom/domain/api/payments';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CopyRow } from '@/components/ui/CopyRow';
import { Hint } from '@/components/ui/Hint';
import { Row, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { money } from '@/utils/format';

import { useAccountText } from './useAccountText';

const STAGES = {
  due: { label: 'money.refundDue', tone: 'warning' },
  claimed: { label: 'money.refundSending', tone: 'info' },
  sent: { label: 'money.refundSent', tone: 'good' },
} as const;

/** Where a refund goes. One that went through another service names that, not the account. */
function useWhereTo({ refundTo, sentVia }: Refund): string {
  const { t } = useTranslation(['orders', 'payment']);
  const accountText = useAccountText();
  if (sentVia && sentVia !== refundTo?.method) {
    return t('money.sentVia', { service: t(`payment:methods.${sentVia}`) });
  }
  return refundTo ? t('money.toAccount', { account: accountText(refundTo) }) : t('money.toPayer');
}

export function RefundRow({ refund }: { refund: Refund }) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const { amountCents, cause, reference, claimedAt, sentAt } = refund;
  const { label, tone } = STAGES[sentAt ? 'sent' : claimedAt ? 'claimed' : 'due'];
  return (
    <Stack gap="xs" testID="refund">
      <Row spread wrap>
        <AppText variant="price">{money(amountCents)}</AppText>
        <Badge label={t(label)} tone={tone} />
      </Row>
      <AppText>{t(`money.cause.${cause}`)}</AppText>
      <Hint>{useWhereTo(refund)}</Hint>
      <Hint>{sentAt ? dateTime(sentAt) : t('money.willTell')}</Hint>
      {!!reference && <CopyRow label={t('money.reference')} value={reference} />}
    </Stack>
  );
}
