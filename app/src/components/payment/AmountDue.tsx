import { plainAmount } from '@showroom/domain/money';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { CopyButton } from '@/components/ui/CopyRow';
import { Countdown } from '@/components/ui/Countdown';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { useHasPassed } from '@/hooks/useServerTime';
import { useShop } from '@/services/shop';
import { money } from '@/utils/format';

import type { Bill } from './stage';

function Deadline({ bill: { paymentDeadline, progress } }: { bill: Bill }) {
  const { t } = useTranslation(['payment', 'common']);
  const at = useDates().dateTime(paymentDeadline);
  const passed = useHasPassed(paymentDeadline);
  if (!progress.cancelsAtDeadline)
    return <Hint>{passed ? t('stillOpen') : t('payBy', { at })}</Hint>;
  return (
    <Stack gap="none">
      <Row wrap>
        <Icon icon={Clock} size={18} color="warning" />
        <AppText color="warning">{t('common:timeLeft')}</AppText>
        <Countdown endsAt={paymentDeadline} color="warning" testID="time-left" />
      </Row>
      <Hint>{t('deadline', { at })}</Hint>
    </Stack>
  );
}

export function AmountDue({ bill }: { bill: Bill }) {
  const { t } = useTranslation('payment');
  const demo = useShop().data?.demo;
  return (
    <>
      {demo && <Notice tone="warning" text={t('demo')} testID="demo-warning" />}
      <Card tone="action" gap="sm">
        <Stack gap="none">
          <AppText color="quiet">{t('amount')}</AppText>
          <Row spread wrap>
            <AppText variant="amount" maxFontSizeMultiplier={1.3} selectable testID="amount-due">
              {money(bill.dueCents)}
            </AppText>
            <CopyButton label={t('amount')} value={plainAmount(bill.dueCents)} />
          </Row>
          <Hint>{t('inDollars')}</Hint>
        </Stack>
        <Divider />
        <Deadline bill={bill} />
      </Card>
    </>
  );
}
