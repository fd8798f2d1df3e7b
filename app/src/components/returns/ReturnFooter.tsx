import type { Order } from '@showroom/domain/api/orders';
import { reasonOfLines } from '@showroom/domain/returns';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoneyOutcome } from '@/components/changes/MoneyOutcome';
import { Refused } from '@/components/changes/Refused';
import { useShortText } from '@/components/changes/useShortText';
import { useOwnerAction } from '@/components/orders/useOwnerAction';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { refusedFields } from '@/services/api';
import { useRequestReturn } from '@/services/orders';

import type { ReturnDraft } from './useReturnForm';

interface Props {
  order: Order;
  draft: ReturnDraft;
  forStaff: boolean;
  onSent: () => void;
}

export function ReturnFooter({ order, draft, forStaff, onSent }: Props) {
  const { t } = useTranslation('orders');
  const shortText = useShortText();
  const { form, photos, chosen, quote, short } = draft;
  const request = useOwnerAction(order, useRequestReturn(order.id));
  const { submitCount, errors } = useFormState({ control: form.control });
  const refundTo = useWatch({ control: form.control, name: 'refundTo' });

  const submit = form.handleSubmit(async (input) => {
    // Sending without a photo that failed would drop the buyer's evidence unnoticed.
    if (photos.failure) return photos.retry();
    const sent = await request.run({
      ...input,
      reason: input.reason ?? (forStaff ? reasonOfLines(chosen) : null),
      photoKeys: photos.keys,
      expected: quote && { dueCents: quote.dueCents, refundCents: quote.refundCents },
    });
    if (!sent) return;
    draft.forget();
    showToast(t(forStaff ? 'return.opened' : 'return.sent'));
    onSent();
  });
  // The shop deletes an upload that has waited a day.
  const photosExpired = !!refusedFields(request.error).photoKeys;

  const empty = chosen.length === 0;
  const problem =
    (short?.exchange && shortText(short.line, short.exchange.stock)) ||
    (errors.reason && t('return.sayWhy')) ||
    (submitCount > 0 && !!photos.failure && t('return.photosPending')) ||
    (errors.refundTo && t('refundTo.incomplete'));

  return (
    <>
      <Refused error={request.error} onRetry={photosExpired ? photos.uploadAgain : undefined} />
      <Stack gap="none">
        {empty && <AppText color="quiet">{t('return.pickOne')}</AppText>}
        {!empty && quote && (
          <MoneyOutcome
            paid
            quote={quote}
            refundTo={refundTo ?? order.refundTo}
            forStaff={forStaff}
          />
        )}
        {!empty && !!problem && (
          <AppText color="error" role="alert" testID="obstacle">
            {problem}
          </AppText>
        )}
      </Stack>
      <Button
        label={t(forStaff ? 'return.open' : 'return.send')}
        disabled={empty || !quote || !!short}
        busy={request.busy || photos.busy}
        onPress={() => void submit()}
        testID="send-return"
      />
    </>
  );
}
