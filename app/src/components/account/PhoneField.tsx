import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';

export function PhoneField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
) {
  return <FormField ltr inputMode="tel" autoComplete="tel" placeholder="09XX XXX XXX" {...props} />;
}
