import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Strip } from '@/components/catalogue/Strip';
import { ProofReview } from '@/components/staff/ProofReview';
import { EmptyQueue } from '@/components/staff/StaffList';
import { StaleNotice } from '@/components/staff/StaleNotice';
import { TopBar } from '@/components/staff/TopBar';
import { useProofQueue } from '@/components/staff/useProofQueue';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import type { ScreenProps } from '@/navigation/routes';
import { useQueueCounts } from '@/services/staff';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

export function ProofsScreen({ route, navigation }: ScreenProps<'Proofs'>) {
  const { t } = useTranslation(['staff', 'common']);
  const proofId = route.params?.proofId;
  const open = useCallback((id?: string) => navigation.setParams({ proofId: id }), [navigation]);
  const { query, proofs, proof, lost, searching, openAfter } = useProofQueue(proofId, open);
  const waiting = useQueueCounts().data?.proofs;
  const title = waiting ? t('proof.titleWith', { waiting }) : t('proof.title');

  if (proof) {
    // The open proof leads, so it is in view however far down the queue it is.
    const at = proofs.indexOf(proof);
    const inTurn = [...proofs.slice(at), ...proofs.slice(0, at)];
    const queue = (
      <TopBar>
        <Strip gap="sm">
          <Row role="radiogroup" aria-label={t('proof.title')}>
            {inTurn.map(({ id, orderNumber, dueCents, totalCents }) => (
              <Chip
                key={id}
                role="radio"
                label={`${ltr(orderNumber)} · ${money(dueCents || totalCents)}`}
                selected={id === proof.id}
                onPress={() => open(id)}
              />
            ))}
          </Row>
          {query.hasNextPage && (
            <Chip label={t('common:showMore')} onPress={() => void query.fetchNextPage()} />
          )}
        </Strip>
        <StaleNotice query={query} />
      </TopBar>
    );
    return (
      <ProofReview
        // A proof that is flagged or cancelled while open loses its ready-made amount.
        key={`${proof.id} ${proof.needsAmount}`}
        proof={proof}
        title={title}
        top={queue}
        onDecided={() => openAfter(proof)}
      />
    );
  }

  const decided = (
    <EmptyState
      icon={Users}
      title={t('proof.decided')}
      text={t('proof.decidedText')}
      action={{ label: t('proof.next'), onPress: () => open() }}
    >
      {lost && (
        <Button
          variant="link"
          label={t('openOrder', { number: ltr(lost.orderNumber) })}
          onPress={() => navigation.navigate('StaffOrder', { orderId: lost.orderId })}
        />
      )}
    </EmptyState>
  );
  const nothingOpen = proofId ? decided : <EmptyQueue title={t('proof.none')} />;
  return (
    <Screen title={title} onRefresh={query.refetch}>
      <StaleNotice query={query} />
      <QueryView query={query}>{() => (searching ? <ListSkeleton /> : nothingOpen)}</QueryView>
    </Screen>
  );
}
