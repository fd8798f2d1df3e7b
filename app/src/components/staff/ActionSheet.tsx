import type { ReactNode } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { failedWith } from '@/services/api';
import { useOrderAction } from '@/services/orders';

import { StaffError } from './StaffError';

export interface ActionProps {
  orderId: string;
  path: string;
  title: string;
  text?: string;
  /** The title, unless given. */
  confirmLabel?: string;
  danger?: boolean;
  doneText: string;
  onDone?: () => void;
  onClose: () => void;
}

interface Props<Values extends FieldValues, Body> extends ActionProps {
  handleSubmit: UseFormHandleSubmit<Values, Body>;
  children: ReactNode;
}

/** A small form that posts one staff action. It is mounted only while open. */
export function ActionSheet<Values extends FieldValues, Body>(props: Props<Values, Body>) {
  const { title, text, confirmLabel = title, onClose } = props;
  const { t } = useTranslation();
  const action = useOrderAction<Body>(props.orderId, props.path);
  const submit = props.handleSubmit(async (body) => {
    const order = await action.mutateAsync(body).catch(() => null);
    if (!order) return;
    showToast(props.doneText);
    onClose();
    props.onDone?.();
  });

  const footer = (
    <>
      <StaffError error={action.error} />
      {failedWith(action.error, 'wrong_status') ? (
        <Button variant="secondary" label={t('done')} onPress={onClose} />
      ) : (
        <Button
          variant={props.danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={action.isPending}
          onPress={() => void submit()}
          testID="confirm-action"
        />
      )}
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      {!!text && <AppText variant="lead">{text}</AppText>}
      {props.children}
    </Sheet>
  );
}
