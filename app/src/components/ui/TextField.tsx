import { useId } from 'react';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = FieldLabels & Omit<TextBoxProps, 'invalid'>;

export function TextField({ label, hint, error, optional, ...props }: TextFieldProps) {
  const noteId = useId();
  return (
    <FieldFrame label={label} hint={hint} error={error} optional={optional} noteId={noteId}>
      <TextBox
        aria-label={label}
        aria-describedby={(error ?? hint) ? noteId : undefined}
        invalid={!!error}
        {...props}
      />
    </FieldFrame>
  );
}
