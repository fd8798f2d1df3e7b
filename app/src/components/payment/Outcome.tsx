import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CallShopButton } from '@/components/account/CallShopButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Stack } from '@/components/ui/Stack';

import { AnswerTime } from './AnswerTime';
import type { Ending } from './stage';

const ICONS = {
  review: Hourglass,
  paid: CircleCheck,
  overdue: Clock,
  closed: CircleX,
  exhausted: Phone,
};

interface Props {
  stage: Ending;
  /** Takes the place of the stage's usual words. */
  text?: string;
  children?: ReactNode;
}

/** Where the payment stands when there is no proof to send. */
export function Outcome({ stage, text, children }: Props) {
  const { t } = useTranslation('payment');
  return (
    <EmptyState
      icon={ICONS[stage]}
      title={t(`${stage}.title`)}
      text={text ?? t(`${stage}.text`)}
      testID={stage === 'review' ? 'under-review' : `payment-${stage}`}
    >
      <Stack gap="ms" style={styles.details}>
        {stage === 'review' && <AnswerTime />}
        {children}
        {stage !== 'review' && stage !== 'paid' && <CallShopButton />}
      </Stack>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ details: { alignSelf: 'stretch' } });
