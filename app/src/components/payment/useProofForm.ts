import { zodResolver } from '@hookform/resolvers/zod';
import * as field from '@showroom/domain/api/fields';
import { proofInput, transferCents } from '@showroom/domain/api/payments';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { usePhotos } from '@/components/photos/usePhotos';
import { refusedFields } from '@/services/api';
import { type Payer, useSendProof } from '@/services/paying';
import { discardPhotos } from '@/services/photos/drafts';
import { photosOf } from '@/stores/photoDrafts';
import { changeProofDraft, proofDraftOf, useProofDrafts } from '@/stores/proofDrafts';

const typedProof = z
  .object({
    ...proofInput.shape,
    amountCents: field.optional(field.typedAmount.pipe(transferCents)),
  })
  .pipe(proofInput);

export const draftIdOf = (payer: Payer) => ('orderId' in payer ? payer.orderId : payer.payToken);

const receiptDraftOf = (draftId: string) => `receipt:${draftId}`;

export const hasStartedProof = (draftId: string) =>
  !!proofDraftOf(draftId).reference || photosOf(receiptDraftOf(draftId)).length > 0;

/**
 * Forgets a draft once the shop shows one proof more than when it was sent, whether or not the
 * reply ever came. True until that is done: a form mounted meanwhile would start from the draft.
 */
export function useSpentDraft(payer: Payer, proofsSent = 0): boolean {
  const draftId = draftIdOf(payer);
  const spent = useProofDrafts(
    ({ byOrderId }) => proofsSent > (byOrderId[draftId]?.sentAfter ?? Infinity),
  );
  useEffect(() => {
    if (!spent) return;
    discardPhotos(({ target }) => target.draftId === receiptDraftOf(draftId));
    changeProofDraft(draftId, null);
  }, [spent, draftId]);
  return spent;
}

export function useProofForm(payer: Payer, proofsSent: number) {
  const draftId = draftIdOf(payer);
  const photos = usePhotos(receiptDraftOf(draftId), payer);
  const send = useSendProof(payer);
  const { reference = '', senderName = '', amount = '' } = proofDraftOf(draftId);
  const { control, handleSubmit, setValue, setError, setFocus, clearErrors } = useForm({
    resolver: zodResolver(typedProof),
    defaultValues: { reference, senderName, amountCents: amount },
  });
  const hasReference = !!useWatch({ control, name: 'reference' });

  const [receiptKey] = photos.keys;
  useEffect(() => {
    setValue('receiptKey', receiptKey);
    if (receiptKey) clearErrors('reference');
  }, [receiptKey, setValue, clearErrors]);

  function markRefusal(error: unknown) {
    const refused = refusedFields(error);
    if (refused.reference)
      setError('reference', { message: refused.reference }, { shouldFocus: true });
    if (refused.receiptKey === 'unknown') photos.uploadAgain();
  }

  const submit = handleSubmit((proof) => {
    changeProofDraft(draftId, { sentAfter: proofsSent });
    send.mutate(proof, { onError: markRefusal });
  });

  const refused = refusedFields(send.error);
  const usedReceipt = refused.receiptKey === 'alreadyUsed';
  const sameReceipt = send.variables?.receiptKey === receiptKey;
  return {
    draftId,
    control,
    photos,
    hasReference,
    isEmpty: !hasReference && photos.items.length === 0,
    submit: () => void submit(),
    focus: () => setFocus('reference'),
    sending: send.isPending,
    receiptProblem: usedReceipt
      ? sameReceipt && ('receiptUsed' as const)
      : refused.receiptKey && ('receiptLost' as const),
    error: refused.reference || refused.receiptKey ? null : send.error,
  };
}

export type ProofFormState = ReturnType<typeof useProofForm>;
