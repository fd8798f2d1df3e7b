import type { TransferAccount } from '@showroom/domain/api/payments';
import { useTranslation } from 'react-i18next';

import { useAccountText } from '@/components/orders/useAccountText';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';

/** Draws nothing unless the buyer could have paid into more than one of the shop's accounts. */
export function AccountsShown({ accounts = [] }: { accounts?: TransferAccount[] }) {
  const { t } = useTranslation('staff');
  const accountText = useAccountText();
  if (accounts.length < 2) return null;
  return (
    <Notice title={t('proof.accountsShown')} testID="accounts-shown">
      {accounts.map(accountText).map((text) => (
        <AppText key={text} selectable>
          {text}
        </AppText>
      ))}
    </Notice>
  );
}
