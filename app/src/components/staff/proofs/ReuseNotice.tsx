import { useNavigation } from '@react-navigation/native';
import type { QueuedProof } from '@showroom/domain/api/staff';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Navigation } from '@/navigation/routes';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

interface Props {
  uses: QueuedProof['otherUses'];
  /** Off in a sheet, which would stay on top of the order that it opened. */
  linked?: boolean;
}

/** The other orders that were sent the same reference or receipt. */
export function ReuseNotice({ uses, linked = false }: Props) {
  const { t } = useTranslation('staff');
  const navigation = useNavigation<Navigation>();
  if (uses.length === 0) return null;
  return (
    <Notice tone="error" title={t('proof.reused')} text={t('proof.reusedText')} testID="reused">
      {uses.map(({ orderNumber, creditedCents }) => (
        <ListRow
          key={orderNumber}
          title={t('proof.reusedOn', { number: ltr(orderNumber), amount: money(creditedCents) })}
          onPress={linked ? () => navigation.push('StaffOrders', { q: orderNumber }) : undefined}
        />
      ))}
    </Notice>
  );
}
