import { type ReactNode, useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { UnsavedNotice } from '@/components/ui/UnsavedNotice';
import { refusedFields } from '@/services/api';
import { useWrite, type Writer } from '@/services/manage/writes';

import { changedPaths } from './edits';

interface Props<Values extends FieldValues, Output, Answer> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Sending only what is `edited` keeps a colleague's changes to the other fields. */
  save: (send: Writer, values: Output, edited: ReadonlySet<string>) => Promise<Answer>;
  /** Takes the place of `onClose` after a save. */
  onSaved?: (answer: Answer) => void;
  onClose: () => void;
  /** Something that the save needs, such as a photo, is still on its way. */
  waiting?: boolean;
  /** Takes the place of the usual words for a failure, when it gives any. */
  explain?: (error: unknown) => string | undefined;
  children: ReactNode;
}

/** A form in a sheet. The server's objections land on their fields, and typing is never lost. */
export function FormSheet<Values extends FieldValues, Output, Answer>({
  title,
  form,
  save,
  onClose,
  onSaved = onClose,
  waiting = false,
  explain,
  children,
}: Props<Values, Output, Answer>) {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [askedToClose, setAskedToClose] = useState(false);
  // A field stays edited once sent: that save may have gone through though its reply was lost.
  const [edited] = useState(() => new Set<string>());
  const write = useWrite((send, values: Output) => {
    for (const path of changedPaths(form.formState.defaultValues, form.getValues()))
      edited.add(path);
    return save(send, values, edited);
  });

  function markFields(error: unknown) {
    for (const [name, message] of Object.entries(refusedFields(error))) {
      if (!(name in form.getValues())) continue;
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      write.reset();
    }
  }

  function finish(answer: Answer) {
    showToast(t('saved'), { tone: 'good' });
    onSaved(answer);
  }

  const submit = form.handleSubmit((values) =>
    write.mutate(values, { onSuccess: finish, onError: markFields }),
  );

  const explained = explain?.(write.error);
  const footer = (
    <>
      {askedToClose && <UnsavedNotice onDiscard={onClose} />}
      {explained ? (
        <Notice tone="warning" text={explained} />
      ) : (
        <InlineError error={Object.keys(errors).length > 0 ? 'invalid' : write.error} />
      )}
      <Button label={t('save')} busy={waiting || write.isPending} onPress={() => void submit()} />
    </>
  );

  return (
    <Sheet
      visible
      title={title}
      onClose={isDirty || waiting ? () => setAskedToClose(true) : onClose}
      footer={footer}
    >
      {children}
    </Sheet>
  );
}
