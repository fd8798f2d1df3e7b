import type { ValueKind } from '@showroom/domain/values';
import type { ComponentProps } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { CaptionProps } from '@/components/ui/Caption';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { type Binding, FormField } from '@/components/ui/FormField';
import { Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLabel } from '@/i18n/language';

import { Suggestions } from './Suggestions';

type FieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormField<Values, Output>
>;

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...caption
}: Binding<Values, Output> & CaptionProps) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...caption} value={!!value} onChange={onChange} />;
}

/** One of a few catalogue values. An optional one is cleared by pressing it again. */
export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  optional = false,
}: Binding<Values, Output> & { label: string; options: readonly string[]; optional?: boolean }) {
  const { value, onChange } = useController({ control, name }).field;
  const labelOf = useLabel();
  return (
    <ChipChoice
      label={label}
      options={options}
      labelOf={labelOf}
      value={value}
      onChange={(option) => onChange(optional && option === value ? null : option)}
    />
  );
}

/** Free text, with the shop's own values a tap away. */
export function SuggestedField<Values extends FieldValues, Output>({
  kind,
  ...props
}: FieldProps<Values, Output> & { kind: ValueKind }) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  return (
    <Stack gap="sm">
      <FormField {...props} />
      <Suggestions kind={kind} typed={String(value ?? '')} onPick={onChange} />
    </Stack>
  );
}

export function AmountField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  return <FormField {...props} ltr inputMode="decimal" />;
}

export function CountField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  return <FormField {...props} ltr inputMode="numeric" />;
}

export function CodeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  return <FormField {...props} ltr />;
}
