import { zodResolver } from '@hookform/resolvers/zod';
import { deadlineExtension, stepBackInput } from '@showroom/domain/api/books';
import type { Order } from '@showroom/domain/api/orders';
import { extensionRange } from '@showroom/domain/orderActions';
import { previousFulfilmentStep, STEP_RULES } from '@showroom/domain/orderSteps';
import { DAY } from '@showroom/domain/time';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipChoice } from '@/components/ui/ChipChoice';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDates } from '@/hooks/useDates';
import { serverNow } from '@/services/serverClock';
import { useExtendDeadline, useReopen, useStepBack } from '@/services/staffActions';

import { ActionSheet } from '../forms/ActionSheet';
import { Outcome } from '../forms/Outcome';
import { ReasonSheet, StaffReason } from '../forms/ReasonSheet';

export interface OrderSheetProps {
  order: Order;
  onClose: () => void;
}

export function StepBackSheet({ order, onClose }: OrderSheetProps) {
  const { t } = useTranslation(['staffOrder', 'orders']);
  // From the status that was on the screen, so that two people do not go back two steps.
  const [seen] = useState(order);
  const step = previousFulfilmentStep(seen);
  const to = (step && STEP_RULES[step].to) ?? seen.status;
  const form = useForm({
    resolver: zodResolver(stepBackInput),
    defaultValues: { reason: '', from: seen.status },
  });
  return (
    <ActionSheet
      form={form}
      action={useStepBack(order.id)}
      title={t('stepBack.title', { status: t(`orders:status.${to}`) })}
      text={seen.status === 'delivered' ? t('stepBack.undelivered') : undefined}
      doneText={t('stepBack.done')}
      onClose={onClose}
    >
      <StaffReason control={form.control} name="reason" presets="stepBack" />
    </ActionSheet>
  );
}

const EXTRA_DAYS = [1, 2, 3, 7, 14];

export function ExtendSheet({ order, onClose }: OrderSheetProps) {
  const { t } = useTranslation('staffOrder');
  const { dateTime } = useDates();
  const [{ earliest }] = useState(() => extensionRange(order, serverNow()));
  const after = (days: number) => new Date(earliest + days * DAY).toISOString();
  const form = useForm({
    resolver: zodResolver(deadlineExtension),
    defaultValues: { paymentDeadline: after(1), reason: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'paymentDeadline' });
  return (
    <ActionSheet
      form={form}
      action={useExtendDeadline(order.id)}
      title={t('extend.title')}
      outcome={
        <ValueRow
          label={t(fieldState.error ? 'extend.overtaken' : 'extend.until')}
          value={dateTime(fieldState.error ? order.paymentDeadline : field.value)}
          color={fieldState.error && 'error'}
        />
      }
      doneText={t('extend.done')}
      onClose={onClose}
    >
      <ChipChoice
        label={t('extend.by')}
        options={EXTRA_DAYS.map(after)}
        labelOf={(deadline) => t('extend.days', { count: (Date.parse(deadline) - earliest) / DAY })}
        value={field.value}
        onChange={field.onChange}
      />
      <StaffReason control={form.control} name="reason" presets="extend" />
    </ActionSheet>
  );
}

export function ReopenSheet({ order, onClose }: OrderSheetProps) {
  const { t } = useTranslation('staffOrder');
  return (
    <ReasonSheet
      action={useReopen(order.id)}
      title={t('reopen.title')}
      text={t('reopen.text')}
      outcome={<Outcome order={order} after={{ ...order, status: 'pending_payment' }} />}
      presets="reopen"
      doneText={t('reopen.done')}
      onClose={onClose}
    />
  );
}
