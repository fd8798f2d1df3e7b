import type { TransferAccount } from '@showroom/domain/api/payments';
import { useTranslation } from 'react-i18next';

import { isolate, ltr } from '@/utils/ltr';

export function useAccountText(): (account: TransferAccount) => string {
  const { t } = useTranslation('payment');
  return ({ method, holder, accountNumber }) =>
    [t(`methods.${method}`), isolate(holder), ltr(accountNumber)].join(' · ');
}
