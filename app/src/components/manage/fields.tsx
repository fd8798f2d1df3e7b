import { cleanDigits } from '@showroom/domain/typed';
import type { ComponentProps } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import type { CaptionProps } from '@/components/ui/Caption';
import { Chip } from '@/components/ui/Chip';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { FormField } from '@/components/ui/FormField';
import { Row, Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLabel } from '@/i18n/language';

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type FieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormField<Values, Output>
>;

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...caption
}: Bound<Values, Output> & CaptionProps) {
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
}: Bound<Values, Output> & { label: string; options: readonly string[]; optional?: boolean }) {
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

const MOST_SUGGESTED = 7;

/** Free text with the usual values a tap away, so that one colour is not spelled three ways. */
export function SuggestedField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: FieldProps<Values, Output> & { suggestions: readonly string[] }) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const labelOf = useLabel();
  const typed = cleanDigits(String(value ?? '')).toLowerCase();
  const matches = (option: string) => `${option} ${labelOf(option)}`.toLowerCase().includes(typed);
  const offered = suggestions.includes(typed) ? [] : suggestions.filter(matches);
  return (
    <Stack gap="sm">
      <FormField {...props} />
      {offered.length > 0 && (
        <Row wrap>
          {offered.slice(0, MOST_SUGGESTED).map((option) => (
            <Chip key={option} label={labelOf(option)} onPress={() => onChange(option)} />
          ))}
        </Row>
      )}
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
  return <FormField {...props} ltr autoCapitalize="none" autoCorrect={false} />;
}
