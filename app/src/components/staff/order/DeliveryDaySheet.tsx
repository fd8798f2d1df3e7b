import { zodResolver } from '@hookform/resolvers/zod';
import { deliveryPlan } from '@showroom/domain/api/desk';
import { deliveryDays } from '@showroom/domain/deliveries';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useDates } from '@/hooks/useDates';
import { serverNow } from '@/services/serverClock';
import { usePlanDelivery } from '@/services/staffActions';

import { ActionField, ActionSheet } from '../forms/ActionSheet';
import { DayPicker } from '../forms/DayPicker';
import type { OrderSheetProps } from './StandingSheets';

export function DeliveryDaySheet({ order, onClose }: OrderSheetProps) {
  const { t } = useTranslation('staffOrder');
  const dates = useDates();
  const form = useForm({
    resolver: zodResolver(deliveryPlan),
    defaultValues: { day: order.delivery?.day, note: order.delivery?.note ?? '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'day' });
  const chosen = field.value === null ? t('delivery.none') : field.value && dates.day(field.value);
  return (
    <ActionSheet
      form={form}
      action={usePlanDelivery(order.id)}
      title={t('delivery.title')}
      confirmLabel={t('delivery.confirm')}
      outcome={
        <AppText strong color={fieldState.error ? 'error' : 'text'} aria-live="polite">
          {(!fieldState.error && chosen) || t('delivery.choose')}
        </AppText>
      }
      doneText={t('delivery.done')}
      onClose={onClose}
    >
      <DayPicker
        {...deliveryDays(serverNow())}
        value={field.value ?? null}
        onChange={field.onChange}
      />
      {!!field.value && !!order.delivery && (
        <Button variant="link" label={t('delivery.clear')} onPress={() => field.onChange(null)} />
      )}
      <ActionField
        control={form.control}
        name="note"
        label={t('delivery.note')}
        hint={t('delivery.noteHint')}
        optional
        testID="delivery-note"
      />
    </ActionSheet>
  );
}
