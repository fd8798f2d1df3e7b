import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** A sheet's question when it is closed with unsaved typing. */
export function UnsavedNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation('account');
  return (
    <Notice
      tone="warning"
      text={t('unsaved.text')}
      action={{ label: t('unsaved.discard'), onPress: onDiscard }}
    />
  );
}
