import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Placing } from '@/services/checkout';
import type { OrderAttempt } from '@/stores/orderAttempt';
import { money, phoneText } from '@/utils/format';

import { TotalsSummary } from './TotalsSummary';

/** Takes the form's place while a sent order has no verdict: a changed one could be a second. */
export function UnansweredOrder({ attempt, placing }: { attempt: OrderAttempt; placing: Placing }) {
  const { t } = useTranslation(['checkout', 'payment']);
  const { request, totals } = attempt;
  const footer = (
    <>
      <InlineError error={placing.error} />
      <Button
        label={t('confirmFor', { amount: money(totals.totalCents) })}
        busy={placing.isPending}
        onPress={() => placing.mutate(attempt)}
        testID="confirm-order"
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer} testID="unanswered-order">
      <Notice tone="warning" title={t('unanswered.title')} text={t('unanswered.text')} />
      <Section title={t('summary')}>
        <Stack gap="sm">
          <ValueRow label={t('name')} value={request.contactName} />
          <ValueRow label={t('phone')} value={phoneText(request.contactPhone)} />
          <ValueRow label={t('receiveBy')} value={t(request.fulfilment)} />
          <ValueRow label={t('method')} value={t(`payment:methods.${request.paymentMethod}`)} />
        </Stack>
        <TotalsSummary totals={totals} />
      </Section>
    </Screen>
  );
}
