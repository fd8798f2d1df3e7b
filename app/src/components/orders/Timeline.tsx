import type { Order, TimelineEntry, TrackedOrder } from '@showroom/domain/api/orders';
import type { OrderStep } from '@showroom/domain/orderSteps';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeText } from '@/components/changes/useChangeText';
import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Row, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { useReasonText } from '@/i18n/presets';
import { colors, radius, space, tints, type Tone } from '@/theme';
import { money, staffNameText } from '@/utils/format';

import { roadAhead, stepsAhead } from './progress';

interface Stop {
  title: string;
  /** Absent while the stop is still to come. */
  at?: string;
  note?: string | null;
  /** What a change did, and for staff who took the step. */
  details?: string[];
  setback?: boolean;
  /** It only follows from the step before it. */
  follows?: boolean;
}

const SETBACKS = new Set<OrderStep>([
  'proof_rejected',
  'approval_taken_back',
  'expired',
  'cancelled_by_buyer',
  'cancelled_by_staff',
  'late_proof_rejected',
  'balance_proof_rejected',
  'refund_unsent',
  'return_rejected',
]);

const CONSEQUENCES = new Set<OrderStep>([
  'order_confirmed',
  'awaiting_balance',
  'balance_under_review',
  'balance_due',
  'credit_moved',
  'refund_due',
  'refund_withdrawn',
]);

function StopRow({ stop, next }: { stop: Stop; next?: Stop }) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const reasonText = useReasonText();
  const { title, at, note, details, setback } = stop;
  const current = !!at && !next?.at;
  const tone: Tone = setback ? 'error' : current && next ? 'action' : 'good';
  return (
    <Row
      gap="ms"
      role="listitem"
      aria-label={at ? undefined : `${t('stillToCome')}: ${title}`}
      style={styles.stop}
      testID={at ? 'step-done' : 'step-ahead'}
    >
      <View style={styles.rail}>
        <View style={[styles.halo, current && { backgroundColor: tints[tone] }]}>
          <View style={[styles.dot, at ? { backgroundColor: colors[tone] } : styles.hollow]} />
        </View>
        {next && <View style={[styles.line, !!next.at && styles.travelled]} />}
      </View>
      <Stack gap="none" grow style={next && styles.spaced}>
        <AppText strong={current} color={at ? 'text' : 'quiet'}>
          {title}
        </AppText>
        {details?.map((detail, index) => (
          <AppText key={index} variant="caption">
            {detail}
          </AppText>
        ))}
        {!!note && <AppText variant="caption">{reasonText(note)}</AppText>}
        {!!at && <Hint>{dateTime(at)}</Hint>}
      </Stack>
    </Row>
  );
}

interface Props {
  done: Stop[];
  ahead: ReturnType<typeof roadAhead>;
  /** Starts with the finished steps behind a button, but for the latest and what followed from it. */
  folded?: boolean;
}

function Timeline({ done, ahead, folded = false }: Props) {
  const { t } = useTranslation('orders');
  const [opened, setOpened] = useState(false);
  const latest = done.map(({ follows }) => !follows).lastIndexOf(true);
  const hidden = folded && !opened && latest > 1 ? latest : 0;
  const stops = [...done.slice(hidden), ...ahead.map((step) => ({ title: t(`ahead.${step}`) }))];
  return (
    <Section title={t('timeline')}>
      <Card gap="xs">
        {hidden > 0 && (
          <Button
            variant="link"
            icon={ChevronsUpDown}
            label={t('earlier', { steps: hidden })}
            onPress={() => setOpened(true)}
            style={styles.unfold}
            testID="earlier-steps"
          />
        )}
        <Stack gap="none" role="list" testID="timeline">
          {stops.map((stop, index) => (
            <StopRow key={hidden + index} stop={stop} next={stops[index + 1]} />
          ))}
        </Stack>
      </Card>
    </Section>
  );
}

export function OrderTimeline({ order, folded }: { order: Order; folded?: boolean }) {
  const { t } = useTranslation('orders');
  const changeText = useChangeText();
  const toStop = ({ step, amountCents, at, note, change, staffName }: TimelineEntry): Stop => ({
    title: t(`steps.${step}`, { amount: money(amountCents ?? 0) }),
    setback: SETBACKS.has(step),
    follows: CONSEQUENCES.has(step),
    details: [
      ...(change ? changeText(change) : []),
      ...(staffName ? [t('by', { name: staffNameText(staffName) })] : []),
    ],
    at,
    note,
  });
  return <Timeline done={order.timeline.map(toStop)} ahead={stepsAhead(order)} folded={folded} />;
}

/** Tracking is told statuses and times, and nothing of why. */
export function TrackedTimeline({ order }: { order: TrackedOrder }) {
  const { t } = useTranslation('orders');
  const done = order.events.map(({ status, at }) => ({
    title: t(`status.${status}`),
    setback: status === 'cancelled',
    at,
  }));
  return <Timeline done={done} ahead={roadAhead(order)} />;
}

const HALO = 26;
const DOT = 12;

const styles = StyleSheet.create({
  unfold: { alignSelf: 'flex-start' },
  stop: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  halo: {
    width: HALO,
    height: HALO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  dot: { width: DOT, height: DOT, borderRadius: radius.round },
  hollow: { borderWidth: 1.5, borderColor: colors.outline },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  travelled: { backgroundColor: colors.good },
  spaced: { paddingBottom: space.ms },
});
