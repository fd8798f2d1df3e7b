import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/photos/PhotoField';
import { AppText } from '@/components/ui/AppText';
import { FormField } from '@/components/ui/FormField';
import { Stack } from '@/components/ui/Stack';
import { changeProofDraft } from '@/stores/proofDrafts';
import { money } from '@/utils/format';

import { AnswerTime } from './AnswerTime';
import type { ProofFormState } from './useProofForm';

export function ProofForm({ form, dueCents }: { form: ProofFormState; dueCents: number }) {
  const { t } = useTranslation('payment');
  const { control, draftId, photos } = form;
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
        onChangeText={(reference) => changeProofDraft(draftId, { reference })}
        testID="proof-reference"
      />
      <PhotoField photos={photos} label={t('receipt')} />
      <FormField
        control={control}
        name="amountCents"
        label={t('sentAmount')}
        hint={dueCents > 0 ? t('sentAmountHint', { due: money(dueCents) }) : undefined}
        optional
        ltr
        inputMode="decimal"
        onChangeText={(amount) => changeProofDraft(draftId, { amount })}
        testID="proof-amount"
      />
      <FormField
        control={control}
        name="senderName"
        label={t('sender')}
        hint={t('senderHint')}
        optional
        onChangeText={(senderName) => changeProofDraft(draftId, { senderName })}
        testID="proof-sender"
      />
      <AnswerTime />
    </Stack>
  );
}
