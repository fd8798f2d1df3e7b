import type { QueuedProof } from '@showroom/domain/api/staff';
import { useEffect, useState } from 'react';

import { dropFromQueue, useStaffList } from '@/services/staff';

/**
 * The payment queue and the proof that is open in it. Once a proof is open, only the cashier's own
 * decision or choice opens another: a refresh never swaps it under their finger.
 */
export function useProofQueue(proofId: string | undefined, open: (proofId?: string) => void) {
  const query = useStaffList('proofs');
  const { data: proofs = [], hasNextPage, isFetching, isError, fetchNextPage } = query;
  const proof = proofId ? proofs.find(({ id }) => id === proofId) : proofs[0];
  const [lastSeen, setLastSeen] = useState<QueuedProof>();
  if (proof && proof !== lastSeen) setLastSeen(proof);

  useEffect(() => {
    if (proof && !proofId) open(proof.id);
  }, [proof, proofId, open]);

  // A link may name a proof far down the queue.
  const searching = !proof && hasNextPage && !isError;
  useEffect(() => {
    if (searching && !isFetching) void fetchNextPage();
  }, [searching, isFetching, fetchNextPage]);

  function openAfter(decided: QueuedProof) {
    const next = proofs[proofs.indexOf(decided) + 1] ?? proofs.find((other) => other !== decided);
    open(next?.id);
    dropFromQueue('proofs', decided.id);
  }

  const lost = lastSeen?.id === proofId ? lastSeen : undefined;
  return { query, proofs, proof, lost, searching, openAfter };
}
