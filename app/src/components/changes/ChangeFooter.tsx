import type { Order } from '@showroom/domain/api/orders';
import { hasPendingProof } from '@showroom/domain/books';
import type { SubmitErrorHandler } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOwnerAction } from '@/components/orders/useOwnerAction';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Stack } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { useChangeOrder } from '@/services/orders';
import { money } from '@/utils/format';

import { MoneyOutcome } from './MoneyOutcome';
import { Refused } from './Refused';
import type { TypedChange } from './typedFields';
import type { ChangeDraft } from './useChangeForm';
import { useShortText } from './useShortText';

interface Props {
  order: Order;
  draft: ChangeDraft;
  forStaff: boolean;
  onInvalid: SubmitErrorHandler<TypedChange>;
  onDone: () => void;
}

/** Why the change cannot be confirmed as it stands. */
function useObstacle({ plan, touched, restockUnsaid }: ChangeDraft): string | undefined {
  const { t } = useTranslation('changes');
  const shortText = useShortText();
  if (!touched) return t('nothingYet');
  if (!plan) return t('place.choose');
  if ('problem' in plan) return t(plan.problem === 'required' ? 'everything' : 'unworkable');
  const short = plan.moves.find(({ to }) => to && plan.short.includes(to));
  if (short?.to) return shortText(short.from, short.to.stock);
  return restockUnsaid ? t('staff.chooseRestock') : undefined;
}

export function ChangeFooter({ order, draft, forStaff, onInvalid, onDone }: Props) {
  const { t } = useTranslation('changes');
  const change = useOwnerAction(order, useChangeOrder(order.id));
  const obstacle = useObstacle(draft);
  const { form, plan, touched } = draft;
  const { quote, allowanceLostCents } = touched && plan && 'quote' in plan ? plan : {};

  const submit = form.handleSubmit(async (checked) => {
    if (!quote) return;
    const done = await change.run({
      ...draft.wishOf(checked),
      expectedTotalCents: quote.totalCents,
      expectedDueCents: quote.dueCents,
      expectedRefundCents: quote.refundCents,
    });
    if (!done) return;
    showToast(t('done'));
    onDone();
  }, onInvalid);

  return (
    <>
      <Refused error={change.error} />
      <Stack gap="none">
        {quote && (
          <MoneyOutcome
            quote={quote}
            paid={order.dueCents === 0}
            refundTo={order.refundTo}
            forStaff={forStaff}
          />
        )}
        {quote && quote.totalCents !== order.totalCents && (
          <Hint>
            {t('totalMoves', { from: money(order.totalCents), to: money(quote.totalCents) })}
          </Hint>
        )}
        {!!allowanceLostCents && (
          <AppText color="warning" testID="allowance-lost">
            {t(forStaff ? 'staff.allowanceLost' : 'allowanceLost', {
              amount: money(allowanceLostCents),
            })}
          </AppText>
        )}
        {!!quote?.dueCents && hasPendingProof(order) && <Hint>{t('outcome.underReview')}</Hint>}
        {!!obstacle && (
          <AppText color={touched ? 'error' : 'quiet'} aria-live="polite" testID="obstacle">
            {obstacle}
          </AppText>
        )}
        {!obstacle && Object.keys(form.formState.errors).length > 0 && (
          <AppText color="error" role="alert">
            {t(form.formState.errors.reason ? 'staff.giveReason' : 'incomplete')}
          </AppText>
        )}
      </Stack>
      <Button
        label={t('confirm')}
        disabled={!!obstacle}
        busy={change.busy}
        onPress={() => void submit()}
        testID="confirm-change"
      />
    </>
  );
}
