import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineError } from './ErrorState';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Omit<SheetProps, 'footer'> {
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A failure of the confirmed action, shown above the buttons. */
  error?: unknown;
}

/** Asks before an action. It stays open until its owner closes it, so a failure can be retried. */
export function ConfirmSheet({
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  disabled,
  error,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      <InlineError error={error} />
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('notNow')} variant="link" onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {!!text && <AppText variant="lead">{text}</AppText>}
      {children}
    </Sheet>
  );
}
