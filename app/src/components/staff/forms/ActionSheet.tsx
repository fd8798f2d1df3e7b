import {
  type ComponentProps,
  createContext,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { UnsavedNotice } from '@/components/ui/UnsavedNotice';
import { failedWith, refusedFields } from '@/services/api';
import type { StaffAction } from '@/services/staffActions';

import { StaffError } from './StaffError';
import { useSecondLook } from './useSecondLook';

export interface ActionProps {
  title: string;
  text?: string;
  /** The title, unless given. */
  confirmLabel?: string;
  danger?: boolean;
  /** What confirming would do. It stays in view above the button. */
  outcome?: ReactNode;
  doneText: string;
  onDone?: () => void;
  onClose: () => void;
}

interface Props<Values extends FieldValues, Body> extends ActionProps {
  form: UseFormReturn<Values, unknown, Body>;
  action: StaffAction<NoInfer<Body>>;
  /** A question to ask before this is sent. */
  doubtOf?: (body: Body) => string | undefined | Promise<string | undefined>;
  children?: ReactNode;
}

const Submit = createContext<(() => void) | undefined>(undefined);

/** A line of an `ActionSheet`, where Enter confirms. */
export function ActionField<Values extends FieldValues, Body>(
  props: ComponentProps<typeof FormField<Values, Body>>,
) {
  return <FormField blurOnSubmit={false} onSubmitEditing={use(Submit)} {...props} />;
}

/** A small form that posts one staff action. It is mounted only while open. */
export function ActionSheet<Values extends FieldValues, Body>(props: Props<Values, Body>) {
  const { title, text, confirmLabel = title, form, onClose } = props;
  const { t } = useTranslation(['staff', 'common']);
  const { isSubmitting, isDirty } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<unknown>();
  const [askedToClose, setAskedToClose] = useState(false);
  const { forget, ...look } = useSecondLook();
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: forget }),
    [form, forget],
  );

  function showFailure(error: unknown) {
    const refused = Object.entries(refusedFields(error));
    const own = refused.filter(([name]) => name in form.getValues());
    for (const [name, message] of own) form.setError(name as FieldPath<Values>, { message });
    if (own.length === 0) setFailure(error);
  }

  const send = form.handleSubmit(async (body) => {
    setFailure(undefined);
    try {
      if (!look.passes(await props.doubtOf?.(body))) return;
      await props.action.mutateAsync(body);
    } catch (error) {
      return showFailure(error);
    }
    showToast(props.doneText);
    onClose();
    props.onDone?.();
  });
  const submit = () => void (isSubmitting || send());

  const overtaken = failedWith(failure, 'wrong_status');
  const mayClose = !isDirty || askedToClose || overtaken;
  const footer = (
    <>
      {askedToClose && <UnsavedNotice onDiscard={onClose} />}
      <StaffError error={failure} />
      {!!look.doubt && <Notice tone="warning" text={look.doubt} testID="doubt" />}
      {/* After a lost reply the order may already hold this action, and a preview would double it. */}
      {!failure && props.outcome}
      {overtaken ? (
        <Button variant="secondary" label={t('common:done')} onPress={onClose} />
      ) : (
        <Button
          variant={props.danger ? 'danger' : 'primary'}
          label={look.doubt ? t('sure') : confirmLabel}
          disabled={look.locked}
          busy={isSubmitting}
          onPress={submit}
          testID="confirm-action"
        />
      )}
    </>
  );
  return (
    <Sheet
      visible
      title={title}
      onClose={mayClose ? onClose : () => setAskedToClose(true)}
      footer={footer}
    >
      {!!text && <AppText variant="lead">{text}</AppText>}
      <Submit value={submit}>{props.children}</Submit>
    </Sheet>
  );
}
