import { type ReactNode, useId } from 'react';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = FieldLabels &
  Omit<TextBoxProps, 'invalid'> & {
    /** Between the label and the box. */
    lead?: ReactNode;
  };

export function TextField({ label, hint, error, optional, lead, ...props }: TextFieldProps) {
  const noteId = useId();
  return (
    <FieldFrame label={label} hint={hint} error={error} optional={optional} noteId={noteId}>
      {lead}
      <TextBox
        aria-label={label}
        aria-describedby={(error ?? hint) ? noteId : undefined}
        invalid={!!error}
        {...props}
      />
    </FieldFrame>
  );
}
