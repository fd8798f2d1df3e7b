import type { ComponentProps } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Row, Stack } from '@/components/ui/Stack';

type Props<Values extends FieldValues, Output> = ComponentProps<
  typeof FormField<Values, Output>
> & { presets: Record<string, string> };

/** A text field that one tap on a preset fills; the words can then be changed. */
export function ReasonField<Values extends FieldValues, Output>({
  presets,
  ...props
}: Props<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <Stack gap="ms">
      <Row wrap role="radiogroup" aria-label={props.label}>
        {Object.values(presets).map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            selected={field.value === preset}
            onPress={() => field.onChange(preset)}
          />
        ))}
      </Row>
      <FormField multiline testID="reason" {...props} />
    </Stack>
  );
}
