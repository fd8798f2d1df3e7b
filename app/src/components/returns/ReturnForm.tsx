import type { Order } from '@showroom/domain/api/orders';
import { LIMITS } from '@showroom/domain/limits';
import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { CodeNeeded } from '@/components/orders/CodeNeeded';
import { RefundAccountField } from '@/components/orders/RefundAccountField';
import { PhotoField } from '@/components/photos/PhotoField';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { Section, SectionHeading } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';

import { ReturnFooter } from './ReturnFooter';
import { ReturnLineField } from './ReturnLineField';
import { ReturnSumRows } from './ReturnSumRows';
import { useReturnForm } from './useReturnForm';

interface Props {
  order: Order;
  /** Whether a piece starts as an exchange, not a refund, when it is ticked. */
  exchanging: boolean;
  forStaff: boolean;
  onSent: () => void;
}

export function ReturnForm({ exchanging, ...props }: Props) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const { order, forStaff } = props;
  const scrollRef = useRef<ScrollView>(null);
  const draft = useReturnForm(order, exchanging);
  const { form, chosen, quote } = draft;
  const refunds = chosen.some(({ exchangeFor }) => !exchangeFor);
  const exchanges = chosen.some(({ exchangeFor }) => exchangeFor);
  const namesAccount = !!quote?.refundCents || !!form.getValues('refundTo');

  return (
    <Screen
      title={t('return.title')}
      scrollRef={scrollRef}
      footer={<ReturnFooter {...props} draft={draft} />}
    >
      <Stack gap="none">
        <SectionHeading title={t(exchanging ? 'return.piecesToExchange' : 'return.pieces')} />
        {!!order.returnDeadline && !forStaff && (
          <Hint>{t('return.until', { date: dateTime(order.returnDeadline) })}</Hint>
        )}
      </Stack>
      {draft.returnable.map((line) => (
        <ReturnLineField key={line.id} line={line} draft={draft} scrollRef={scrollRef} />
      ))}
      {chosen.length > 0 && (
        <Stack>
          {!forStaff && (
            <PhotoField
              photos={draft.photos}
              label={t('return.photos')}
              hint={t('return.photosHint', { most: LIMITS.returnPhotos })}
            />
          )}
          <FormField
            control={form.control}
            name="reason"
            label={t('return.note')}
            optional={chosen.every(({ reason }) => reason)}
            multiline
            testID="reason"
          />
        </Stack>
      )}
      {chosen.length > 0 && quote && (
        <Section title={t('return.money')}>
          <Card gap="sm">
            <ReturnSumRows sums={quote} />
            {exchanges && <Hint>{t('return.exchangeFollows')}</Hint>}
            {refunds && (
              <Hint>
                {t('return.afterReceipt')} {order.deliveryFeeCents > 0 && t('return.feeStays')}
              </Hint>
            )}
          </Card>
          {!forStaff && namesAccount && (
            <FormProvider {...form}>
              <RefundAccountField order={order} />
            </FormProvider>
          )}
          <CodeNeeded order={order} />
        </Section>
      )}
    </Screen>
  );
}
