import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { Navigation } from '@/navigation/routes';
import { findOwnOrder, type Tracked, useStillTracked } from '@/services/tracking';
import { currentUser } from '@/stores/session';
import { requireSignIn } from '@/stores/signInRequest';
import { ltr } from '@/utils/ltr';

import { OrderContents } from '@/components/orders/OrderContents';
import { StatusLine } from '@/components/orders/StatusLine';
import { TrackedTimeline } from '@/components/orders/Timeline';

export function TrackedView({ found, onLeave }: { found: Tracked; onLeave: () => void }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation<Navigation>();
  const query = useStillTracked(found);
  const { order, phone } = query.data;

  const manage = useMutation({
    mutationFn: async () => {
      let own = currentUser() && (await findOwnOrder(order.number));
      if (!own && !(await requireSignIn({ phone }))) return 'declined';
      own ??= await findOwnOrder(order.number);
      if (own) navigation.replace('Order', { orderId: own.id });
      return own ? 'opened' : 'elsewhere';
    },
  });

  return (
    <Screen title={t('number', { number: ltr(order.number) })} onRefresh={query.refetch}>
      <Card>
        <StatusLine order={order} />
        <AppText>{t('track.readOnly')}</AppText>
        <Button
          small
          label={t('track.signIn')}
          busy={manage.isPending}
          onPress={() => manage.mutate()}
        />
        {manage.data === 'elsewhere' && <Notice tone="warning" text={t('track.otherAccount')} />}
        <InlineError error={manage.error ?? query.error} />
      </Card>
      <TrackedTimeline order={order} />
      <OrderContents order={order} />
      <Button variant="link" label={t('track.another')} onPress={onLeave} />
    </Screen>
  );
}
