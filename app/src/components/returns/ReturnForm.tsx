import type { Order } from '@showroom/domain/api/orders';
import { LIMITS } from '@showroom/domain/limits';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/photos/PhotoField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDates } from '@/hooks/useDates';
import { failedWith } from '@/services/api';
import { useRequestReturn } from '@/services/orders';
import { money } from '@/utils/format';

import { CodeNeeded } from '@/components/orders/CodeNeeded';
import { Hint } from '@/components/ui/Hint';
import { ReasonField } from '@/components/ui/ReasonField';
import { RefundAccountField } from '@/components/orders/RefundAccountField';
import { ReturnLinesField } from './ReturnLinesField';
import { ReturnSumRows } from './ReturnSumRows';
import { useOwnerAction } from '@/components/orders/useOwnerAction';
import { useReturnForm } from './useReturnForm';

export function ReturnForm({ order, onSent }: { order: Order; onSent: () => void }) {
  const { t } = useTranslation('orders');
  const { dateTime } = useDates();
  const { form, photos, returnable, chosen, choose, sums, forget } = useReturnForm(order);
  const request = useOwnerAction(order, useRequestReturn(order.id));
  const { submitCount, errors } = form.formState;

  const submit = form.handleSubmit(async (input) => {
    // Sending without a photo that failed would drop the buyer's evidence unnoticed.
    if (photos.failure) return photos.retry();
    if (!(await request.run({ ...input, photoKeys: photos.keys }))) return;
    forget();
    showToast(t('return.sent'));
    onSent();
  });
  // The shop deletes an upload that has waited a day.
  const photosExpired =
    failedWith(request.error, 'invalid') && !!request.error.details.fields?.photoKeys;

  const problem =
    (chosen.length === 0 && t('return.pickOne')) ||
    (submitCount > 0 && !!photos.failure && t('return.photosPending')) ||
    (errors.refundTo && t('refundTo.incomplete'));
  const footer = (
    <>
      <InlineError error={request.error} onRetry={photosExpired ? photos.uploadAgain : undefined} />
      {problem ? (
        <AppText color="error" role="alert">
          {problem}
        </AppText>
      ) : (
        <ValueRow total label={t('return.refund')} value={money(sums.refundCents)} />
      )}
      <Button
        label={t('return.send')}
        busy={request.busy || photos.busy}
        onPress={() => void submit()}
        testID="send-return"
      />
    </>
  );

  return (
    <Screen title={t('return.title')} footer={footer}>
      {!!order.returnDeadline && (
        <Notice
          icon={CalendarClock}
          text={t('return.until', { date: dateTime(order.returnDeadline) })}
        />
      )}
      <Section title={t('return.pieces')}>
        <ReturnLinesField lines={returnable} value={chosen} onChange={choose} />
      </Section>
      <Stack>
        <ReasonField
          control={form.control}
          name="reason"
          label={t('return.why')}
          presets={t('return.reasons', { returnObjects: true })}
        />
        <PhotoField
          photos={photos}
          label={t('return.photos')}
          hint={t('return.photosHint', { most: LIMITS.returnPhotos })}
        />
      </Stack>
      <Section title={t('return.whatComesBack')}>
        <Card gap="sm">
          <ReturnSumRows sums={sums} />
          <Hint>
            {t('return.afterReceipt')} {order.deliveryFeeCents > 0 && t('return.feeStays')}
          </Hint>
        </Card>
        <FormProvider {...form}>
          <RefundAccountField order={order} />
        </FormProvider>
        <CodeNeeded order={order} />
      </Section>
    </Screen>
  );
}
