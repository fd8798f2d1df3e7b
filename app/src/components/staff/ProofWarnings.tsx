import { useNavigation } from '@react-navigation/native';
import type { QueuedProof } from '@showroom/domain/api/staff';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

export function ProofWarnings({ proof }: { proof: QueuedProof }) {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const { otherUses, paidCents, totalCents } = proof;
  return (
    <>
      {proof.orderStatus === 'cancelled' && (
        <Notice tone="warning" title={t('proof.cancelled')} text={t('proof.cancelledText')} />
      )}
      {otherUses.length > 0 && (
        <Notice tone="error" title={t('proof.reused')} text={t('proof.reusedText')} testID="reused">
          {otherUses.map(({ orderNumber, creditedCents }) => (
            <ListRow
              key={orderNumber}
              title={t('proof.reusedOn', {
                number: ltr(orderNumber),
                amount: money(creditedCents),
              })}
              onPress={() => navigation.navigate('StaffOrders', { q: orderNumber })}
            />
          ))}
        </Notice>
      )}
      {paidCents > 0 && (
        <Notice
          text={t('proof.paidBefore', { paid: money(paidCents), total: money(totalCents) })}
        />
      )}
    </>
  );
}
