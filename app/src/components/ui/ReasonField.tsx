import type { ComponentProps } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { FormField } from './FormField';
import { Row } from './Stack';
import { space } from '@/theme';

type Props<Values extends FieldValues, Output> = ComponentProps<
  typeof FormField<Values, Output>
> & { presets: Record<string, string> };

/** A text field that one tap on a preset fills; the words can then be changed. */
export function ReasonField<Values extends FieldValues, Output>({
  presets,
  ...props
}: Props<Values, Output>) {
  const { t } = useTranslation('orders');
  const { field } = useController({ control: props.control, name: props.name });
  const chips = (
    <Row wrap role="radiogroup" aria-label={props.label} style={styles.chips}>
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
  );
  return (
    <FormField multiline testID="reason" lead={chips} placeholder={t('ownWords')} {...props} />
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: space.xs } });
