import type { Order } from '@showroom/domain/api/orders';
import { sum } from '@showroom/domain/money';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useDates } from '@/hooks/useDates';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { Hint } from '@/components/ui/Hint';
import { LinePicture, useLineName } from './LineRow';
import { StatusPill } from './StatusPill';

interface Props {
  order: Order;
  /** One more line, about the money or the buyer. */
  remark?: string;
  onPress: () => void;
}

export function OrderCard({ order, remark, onPress }: Props) {
  const { t } = useTranslation(['orders', 'common']);
  const { date } = useDates();
  const lineName = useLineName();
  const [first] = order.lines;
  const count = sum(order.lines, (line) => line.qty);
  return (
    <Tappable role="link" onPress={onPress} testID="order-card">
      <Card gap="sm">
        <Row spread wrap>
          <AppText variant="lead" strong>
            {ltr(order.number)}
          </AppText>
          <StatusPill status={order.status} />
        </Row>
        <Row gap="ms">
          {first && <LinePicture line={first} />}
          <Stack gap="none" grow>
            <AppText numberOfLines={1}>{order.lines.map(lineName).join(' · ')}</AppText>
            <Hint>{`${date(order.createdAt)} · ${t('common:items', { count })}`}</Hint>
            <AppText strong>{money(order.totalCents)}</AppText>
          </Stack>
        </Row>
        {!!remark && <AppText color="info">{remark}</AppText>}
      </Card>
    </Tappable>
  );
}
