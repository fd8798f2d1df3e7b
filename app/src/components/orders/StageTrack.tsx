import type { Order } from '@showroom/domain/api/orders';
import type { OrderStatus } from '@showroom/domain/orderSteps';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { colors, radius, space } from '@/theme';

const STAGE_OF: Partial<Record<OrderStatus, number>> = {
  pending_payment: 0,
  payment_review: 0,
  confirmed: 1,
  preparing: 1,
  out_for_delivery: 2,
  ready_for_pickup: 2,
};

/** The road to the handover at a glance. Screen readers get the timeline instead. */
export function StageTrack({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const reached = STAGE_OF[order.status];
  if (reached === undefined) return null;
  // Preparing is next for a confirmed order, but has not begun.
  const current = order.status === 'confirmed' ? undefined : reached;
  const stages = ['payment', 'preparing', order.fulfilment, 'handover'] as const;
  return (
    <Row gap="xs" aria-hidden style={styles.track}>
      {stages.map((stage, index) => (
        <Stack key={stage} gap="xs" grow>
          <View
            style={[styles.bar, index < reached && styles.done, index === current && styles.now]}
          />
          <AppText
            variant="caption"
            color={index === current ? 'text' : 'quiet'}
            strong={index === current}
            numberOfLines={1}
          >
            {t(`stages.${stage}`)}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'flex-start' },
  bar: { height: space.xs, borderRadius: radius.round, backgroundColor: colors.line },
  done: { backgroundColor: colors.good },
  now: { backgroundColor: colors.action },
});
