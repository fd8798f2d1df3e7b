import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import type { useCartSync } from '@/services/cartSync';
import type { OrderAttempt } from '@/stores/checkoutMachine';
import { phoneText } from '@/utils/format';

import { TotalsSummary } from './TotalsSummary';

interface Props {
  attempt: OrderAttempt;
  /** The cart's sync is what asks the shop. */
  sync: ReturnType<typeof useCartSync>;
}

/** Takes the form's place while a sent order has no verdict: a changed one could be a second. */
export function UnansweredOrder({ attempt, sync }: Props) {
  const { t } = useTranslation(['checkout', 'payment']);
  const { request, totals } = attempt;
  const footer = (
    <>
      <InlineError error={sync.error} />
      <Button
        label={t('unanswered.ask')}
        busy={sync.isFetching}
        onPress={() => void sync.refetch()}
        testID="ask-again"
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer} testID="unanswered-order">
      <Notice tone="warning" title={t('unanswered.title')} text={t('unanswered.text')} />
      <Section title={t('unanswered.sent')}>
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
