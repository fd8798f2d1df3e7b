import type { Order } from '@showroom/domain/api/orders';
import { plainAmount } from '@showroom/domain/money';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { CopyButton } from '@/components/ui/CopyRow';
import { Countdown } from '@/components/ui/Countdown';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { money } from '@/utils/format';

export function AmountDue({ order }: { order: Order }) {
  const { t } = useTranslation(['payment', 'common']);
  const { dateTime } = useDates();
  const label = t(order.paidCents > 0 ? 'remainder' : 'amount');
  return (
    <Card tone="action" gap="sm">
      <Stack gap="none">
        <AppText color="quiet">{label}</AppText>
        <Row spread wrap>
          <AppText variant="amount" maxFontSizeMultiplier={1.3} selectable testID="amount-due">
            {money(order.dueCents)}
          </AppText>
          <CopyButton label={label} value={plainAmount(order.dueCents)} />
        </Row>
        <Hint>{t('inDollars')}</Hint>
      </Stack>
      <Divider />
      <Stack gap="none">
        <Row wrap>
          <Icon icon={Clock} size={18} color="warning" />
          <AppText color="warning">{t('common:timeLeft')}</AppText>
          <Countdown endsAt={order.paymentDeadline} color="warning" testID="time-left" />
        </Row>
        <Hint>{t('deadline', { at: dateTime(order.paymentDeadline) })}</Hint>
      </Stack>
    </Card>
  );
}
