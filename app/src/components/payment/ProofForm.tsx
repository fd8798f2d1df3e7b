import { zodResolver } from '@hookform/resolvers/zod';
import { type ProofInput, proofInput } from '@showroom/domain/api/orders';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotos } from '@/components/photos/usePhotos';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { FormField } from '@/components/ui/FormField';
import { Stack } from '@/components/ui/Stack';
import { failedWith } from '@/services/api';
import { useOrderAction } from '@/services/orders';
import { photosOf } from '@/stores/photoDrafts';
import { changeProofDraft, proofDraftOf } from '@/stores/proofDrafts';

const refusedFields = (error: unknown) =>
  (failedWith(error, 'invalid') && error.details.fields) || {};

const receiptDraftOf = (orderId: string) => `receipt:${orderId}`;

export const hasStartedProof = (orderId: string) =>
  !!proofDraftOf(orderId).reference || photosOf(receiptDraftOf(orderId)).length > 0;

export function ProofForm({ orderId }: { orderId: string }) {
  const { t } = useTranslation('payment');
  const photos = usePhotos(receiptDraftOf(orderId), { orderId });
  const send = useOrderAction<ProofInput>(orderId, `/orders/${orderId}/proof`);
  const { reference = '', senderName = '' } = proofDraftOf(orderId);
  const { control, handleSubmit, setValue, setError, clearErrors } = useForm({
    resolver: zodResolver(proofInput),
    defaultValues: { reference, senderName },
  });
  const hasReference = !!useWatch({ control, name: 'reference' });

  const [receiptKey] = photos.keys;
  useEffect(() => {
    setValue('receiptKey', receiptKey);
    if (receiptKey) clearErrors('reference');
  }, [receiptKey, setValue, clearErrors]);

  const submit = handleSubmit(async (proof) => {
    try {
      // Awaited, because success replaces this form before a callback of `mutate` could run.
      await send.mutateAsync(proof);
      changeProofDraft(orderId, null);
      photos.clear();
    } catch (error) {
      const refused = refusedFields(error);
      if (refused.reference) setError('reference', { message: refused.reference });
      if (refused.receiptKey === 'unknown') photos.uploadAgain();
    }
  });

  const refused = refusedFields(send.error);
  const receiptUsed = refused.receiptKey === 'alreadyUsed';
  const receiptError = receiptUsed
    ? send.variables?.receiptKey === receiptKey && t('receiptUsed')
    : refused.receiptKey && t('receiptLost');
  const withoutPhoto = !!photos.failure && hasReference;

  return (
    <Stack>
      <AppText color="quiet">{t('proofHint')}</AppText>
      <FormField
        control={control}
        name="reference"
        label={t('reference')}
        ltr
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onChangeText={(typed) => changeProofDraft(orderId, { reference: typed })}
        testID="proof-reference"
      />
      <PhotoField photos={photos} label={t('receipt')} error={receiptError || undefined} />
      <FormField
        control={control}
        name="senderName"
        label={t('sender')}
        hint={t('senderHint')}
        optional
        onChangeText={(typed) => changeProofDraft(orderId, { senderName: typed })}
        testID="proof-sender"
      />
      {!refused.reference && !refused.receiptKey && <InlineError error={send.error} />}
      <Button
        label={t(photos.busy ? 'waitingForPhoto' : withoutPhoto ? 'submitWithoutPhoto' : 'submit')}
        busy={send.isPending}
        disabled={photos.busy}
        onPress={() => void submit()}
        testID="submit-proof"
      />
    </Stack>
  );
}
