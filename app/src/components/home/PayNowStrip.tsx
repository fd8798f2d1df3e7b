import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { expiryOf } from '@/components/orders/useAllowed';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Countdown } from '@/components/ui/Countdown';
import { Hint } from '@/components/ui/Hint';
import { Row, Stack } from '@/components/ui/Stack';
import { useOrderList } from '@/services/orders';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

/** Leads back to the order whose time to pay runs out first. Those that never cancel come last. */
export function PayNowStrip() {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const { data: orders = [], refetch } = useOrderList();
  const [order, ...others] = orders
    .filter(({ actions }) => actions.includes('pay'))
    .sort((a, b) => Date.parse(a.paymentDeadline) - Date.parse(b.paymentDeadline))
    .sort((a, b) => Number(!expiryOf(a)) - Number(!expiryOf(b)));
  if (!order) return null;
  const expiry = expiryOf(order);

  return (
    <Card tone="action" gap="none" testID="pay-now">
      <Row>
        <Stack gap="none" grow>
          <AppText strong>{t('home.awaiting', { amount: money(order.dueCents) })}</AppText>
          <Row wrap>
            <Hint>{t('home.order', { number: ltr(order.number) })}</Hint>
            {!!expiry && (
              <Countdown
                endsAt={expiry}
                onEnd={() => void refetch()}
                variant="caption"
                color="warning"
              />
            )}
          </Row>
        </Stack>
        <Button
          small
          label={t('home.payNow')}
          onPress={() => navigation.navigate('Payment', { orderId: order.id })}
        />
      </Row>
      {others.length > 0 && (
        <Row>
          <Button
            variant="link"
            label={t('home.moreAwaiting', { count: others.length })}
            onPress={() => navigation.navigate('Orders')}
          />
        </Row>
      )}
    </Card>
  );
}
