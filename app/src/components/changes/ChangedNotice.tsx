import type { Order, TimelineEntry } from '@showroom/domain/api/orders';
import { changesSinceConfirmed } from '@showroom/domain/orderChange';
import { allowsStep } from '@showroom/domain/orderSteps';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import type { Action } from '@/components/ui/Section';

import { useChangeText } from './useChangeText';

interface Props {
  title: string;
  entries: TimelineEntry[];
  action?: Action;
}

/** What these steps changed. Draws nothing when there are none. */
export function ChangesNotice({ title, entries, action }: Props) {
  const changeText = useChangeText();
  const sentences = entries.flatMap(({ change }) => (change ? changeText(change) : []));
  if (sentences.length === 0) return null;
  return (
    <Notice tone="warning" icon={PencilLine} title={title} action={action} testID="order-changed">
      {sentences.map((sentence, index) => (
        <AppText key={index}>{sentence}</AppText>
      ))}
    </Notice>
  );
}

/** For whoever packs or carries an order: what changed after it was confirmed. */
export function ChangedNotice({ order }: { order: Order }) {
  const { t } = useTranslation('changes');
  if (!allowsStep(order, 'cancelled_by_staff')) return null;
  return (
    <ChangesNotice title={t('sinceConfirmed')} entries={changesSinceConfirmed(order.timeline)} />
  );
}
