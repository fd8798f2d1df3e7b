import { useNavigation } from '@react-navigation/native';
import type { Order } from '@showroom/domain/api/orders';
import type { QueuedProof } from '@showroom/domain/api/staff';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useOrder } from '@/services/orders';
import { useRefreshInterval } from '@/services/staff';
import { useUser } from '@/stores/session';
import { money, staffNameText } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { LeftQueue } from '../StaffList';

interface Props {
  /** Absent when a link named a proof that had left the queue already. */
  proof: QueuedProof | undefined;
  onNext: () => void;
}

/** The order says who decided it, so a cashier whose own reply was lost hears that it counted. */
function Verdict({ proof: { id, orderId }, onNext }: Props & { proof: QueuedProof }) {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const query = useOrder(orderId, useRefreshInterval());
  const userId = useUser()?.id;
  const decided = query.data?.proofs.find((proof) => proof.id === id && proof.result !== 'pending');

  function verdict(order: Order) {
    const mine = decided?.reviewedBy === userId;
    const result = decided?.result === 'approved' ? 'approved' : 'rejected';
    const words = {
      number: ltr(order.number),
      amount: money(decided?.receivedCents ?? 0),
      name: decided?.reviewedByName ? staffNameText(decided.reviewedByName) : t('colleague'),
    };
    return (
      <EmptyState
        icon={mine ? CircleCheck : Users}
        title={t(mine ? `proof.yours.${result}` : 'proof.decided')}
        text={t(mine ? `proof.${result}` : `proof.theirs.${result}`, words)}
        action={{ label: t('backToQueue'), onPress: onNext }}
      >
        <Button
          variant="link"
          label={t('openOrder', words)}
          onPress={() => navigation.navigate('StaffOrder', { orderId })}
        />
      </EmptyState>
    );
  }
  if (!decided && query.isFetchedAfterMount && query.isSuccess) {
    return <LeftQueue title={t('search.hidden')} onNext={onNext} />;
  }
  return <QueryView query={{ ...query, data: decided && query.data }}>{verdict}</QueryView>;
}

/** Takes the place of the open proof when it has left the queue. */
export function ProofGone({ proof, onNext }: Props) {
  const { t } = useTranslation('staff');
  if (proof) return <Verdict proof={proof} onNext={onNext} />;
  return <LeftQueue title={t('proof.decided')} onNext={onNext} />;
}
