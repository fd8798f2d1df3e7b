import type { QueuedProof } from '@showroom/domain/api/staff';
import { settle } from '@showroom/domain/books';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { money } from '@/utils/format';

import { AccountsShown } from './AccountsShown';
import { ReuseNotice } from './ReuseNotice';

export function ProofWarnings({ proof }: { proof: QueuedProof }) {
  const { t } = useTranslation('staff');
  const { heldCents, owedCents } = settle(proof.order);
  return (
    <>
      {proof.orderStatus === 'cancelled' && (
        <Notice tone="warning" title={t('proof.cancelled')} text={t('proof.cancelledText')} />
      )}
      <ReuseNotice uses={proof.otherUses} linked />
      <AccountsShown accounts={proof.accountsShown} />
      {heldCents > 0 && (
        <Notice text={t('proof.paidBefore', { paid: money(heldCents), total: money(owedCents) })} />
      )}
    </>
  );
}
