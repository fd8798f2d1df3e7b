import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { signOut } from '@/services/signOut';
import { useOrderList } from '@/services/orders';
import { useOrderTokens, useUser } from '@/stores/session';
import { ltr } from '@/utils/ltr';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const phone = useUser()?.phone;
  const { byOrderId } = useOrderTokens();
  const { data: orders = [] } = useOrderList();
  // Placed here as a guest under another number, so signing in again does not bring them back.
  const strays = orders.filter(({ id, contactPhone }) => id in byOrderId && contactPhone !== phone);
  const numbers = ltr(strays.map(({ number }) => number).join(', '));
  return (
    <ConfirmSheet
      visible
      title={t('signOut.title')}
      text={
        t('signOut.text') + (strays.length > 0 ? `\n\n${t('signOut.strays', { numbers })}` : '')
      }
      confirmLabel={t('signOut.confirm')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

export function SignOutButton() {
  const { t } = useTranslation('account');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="link" label={t('signOut.title')} onPress={() => setAsking(true)} />
      {asking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}
