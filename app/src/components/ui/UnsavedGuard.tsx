import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a screen with unsaved typing is left. */
export function UnsavedGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [leave, setLeave] = useState<() => void>();
  usePreventRemove(unsaved, ({ data }) => setLeave(() => () => navigation.dispatch(data.action)));
  return (
    <ConfirmSheet
      visible={leave !== undefined}
      title={t('unsaved.text')}
      confirmLabel={t('unsaved.discard')}
      danger
      onConfirm={() => leave?.()}
      onClose={() => setLeave(undefined)}
    />
  );
}
