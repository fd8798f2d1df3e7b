import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import type { Navigation } from '@/navigation/routes';
import { useDeleteAccount } from '@/services/account';
import { failedWith } from '@/services/api';

export function DeleteAccountButton() {
  const { t } = useTranslation('account');
  const navigation = useNavigation<Navigation>();
  const [asking, setAsking] = useState(false);
  const deletion = useDeleteAccount(() => {
    navigation.popTo('Tabs', { screen: 'Account' });
    showToast(t('deletion.done'));
  });
  const hasOpenBusiness = failedWith(deletion.error, 'wrong_status');

  const ask = () => {
    deletion.reset();
    setAsking(true);
  };

  return (
    <>
      <Button variant="danger" label={t('deletion.title')} onPress={ask} />
      <ConfirmSheet
        visible={asking}
        title={t('deletion.title')}
        text={t('deletion.text')}
        confirmLabel={t('deletion.confirm')}
        danger
        busy={deletion.isPending}
        error={hasOpenBusiness ? null : deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setAsking(false)}
      >
        {hasOpenBusiness && <Notice tone="error" text={t('deletion.refused')} />}
      </ConfirmSheet>
    </>
  );
}
