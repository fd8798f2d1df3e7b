import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useFieldErrorText } from '@/i18n/errorText';
import { Select, type SelectProps } from './Select';
import { TextField, type TextFieldProps } from './TextField';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form value, with its error in the user's language. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Binding<Values, Output> & Omit<TextFieldProps, 'value'>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const errorText = useFieldErrorText();
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={errorText(fieldState.error) ?? props.error}
    />
  );
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<SelectProps<string>, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  const errorText = useFieldErrorText();
  return (
    <Select
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={errorText(fieldState.error) ?? props.error}
    />
  );
}
