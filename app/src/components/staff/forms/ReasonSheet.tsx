import { zodResolver } from '@hookform/resolvers/zod';
import { refusal } from '@showroom/domain/api/staff';
import type { ComponentProps, ReactNode } from 'react';
import { type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReasonField } from '@/components/ui/ReasonField';
import type reasons from '@/i18n/en/reasons';
import type { Reasoned, StaffAction } from '@/services/staffActions';

import { type ActionProps, ActionSheet } from './ActionSheet';

type Presets = keyof typeof reasons;

type FieldProps<Values extends FieldValues, Body> = ComponentProps<
  typeof ReasonField<Values, Body>
>;

/** Why staff do something, in words that the buyer reads. */
export function StaffReason<Values extends FieldValues, Body>({
  presets,
  ...props
}: Omit<FieldProps<Values, Body>, 'label' | 'presets'> & { label?: string; presets: Presets }) {
  const { t } = useTranslation(['reasons', 'staff', 'orders']);
  return (
    <ReasonField
      label={t('orders:reason')}
      hint={t('staff:buyerSeesReason')}
      presets={t(presets, { returnObjects: true })}
      {...props}
    />
  );
}

interface Props extends ActionProps {
  action: StaffAction<Reasoned>;
  presets: Presets;
  /** Above the reason. */
  children?: ReactNode;
}

/** An action whose form is its reason. */
export function ReasonSheet({ presets, children, ...sheet }: Props) {
  const form = useForm({ resolver: zodResolver(refusal), defaultValues: { reason: '' } });
  return (
    <ActionSheet {...sheet} form={form}>
      {children}
      <StaffReason control={form.control} name="reason" presets={presets} />
    </ActionSheet>
  );
}
