import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import type { Navigation } from '@/navigation/routes';
import { useDeleteAccount } from '@/services/account';
import { failedWith } from '@/services/api';
import { useOrderList } from '@/services/orders';
import { ltr } from '@/utils/ltr';

function OpenReturns() {
  const { t } = useTranslation('account');
  const returnable = useOrderList().data?.filter(({ actions }) => actions.includes('return'));
  if (!returnable?.length) return null;
  const numbers = returnable.map(({ number }) => ltr(number)).join(' · ');
  return <Notice tone="warning" text={t('deletion.returnsLost', { numbers })} />;
}

function refusalOf(error: unknown) {
  if (failedWith(error, 'wrong_status')) return 'refused';
  return failedWith(error, 'forbidden') ? 'onlyOwner' : undefined;
}

export function DeleteAccountButton() {
  const { t } = useTranslation('account');
  const navigation = useNavigation<Navigation>();
  const [asking, setAsking] = useState(false);
  const deletion = useDeleteAccount(() => {
    navigation.popTo('Tabs', { screen: 'Account' });
    showToast(t('deletion.done'));
  });
  const refusal = refusalOf(deletion.error);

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
        error={refusal ? null : deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setAsking(false)}
      >
        <AppText color="quiet">{t('deletion.ordersStay')}</AppText>
        <OpenReturns />
        {refusal && <Notice tone="error" text={t(`deletion.${refusal}`)} />}
      </ConfirmSheet>
    </>
  );
}
