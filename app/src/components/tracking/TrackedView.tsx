import { useTranslation } from 'react-i18next';

import { OrderContents } from '@/components/orders/OrderContents';
import { StatusLine } from '@/components/orders/StatusLine';
import { TrackedTimeline } from '@/components/orders/Timeline';
import { AskOnWhatsApp } from '@/components/shop/AskOnWhatsApp';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { type Tracked, useStillTracked } from '@/services/tracking';
import { ltr } from '@/utils/ltr';

import { WhatNext } from './WhatNext';

export function TrackedView({ found, onLeave }: { found: Tracked; onLeave: () => void }) {
  const { t } = useTranslation(['tracking', 'orders']);
  const query = useStillTracked(found);
  const { order } = query.data;
  return (
    <Screen title={t('orders:number', { number: ltr(order.number) })} onRefresh={query.refetch}>
      <Card>
        <StatusLine order={order} />
        <WhatNext {...query.data} />
        <InlineError error={query.error} />
      </Card>
      <TrackedTimeline order={order} />
      <OrderContents order={order} />
      <AskOnWhatsApp small about={{ orderNumber: order.number }} />
      <Button variant="link" label={t('another')} onPress={onLeave} />
    </Screen>
  );
}
