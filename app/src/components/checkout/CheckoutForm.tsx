import { useEffect, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { isShort } from '@/components/cart/Shortage';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useOnline } from '@/hooks/useOnline';
import { failedWith } from '@/services/api';
import type { Placing } from '@/services/checkout';
import { useCheckoutDraft } from '@/stores/checkoutDraft';
import { useUser } from '@/stores/session';
import { money } from '@/utils/format';

import { choicesOf, governorateIn, type Offered } from './choices';
import { ContactSection } from './ContactSection';
import { FulfilmentSection } from './FulfilmentSection';
import { MethodSection } from './MethodSection';
import { PointsSection } from './PointsSection';
import { Refusal } from './Refusal';
import { SummarySection } from './SummarySection';
import { usePricing } from './usePricing';
import { useTypedFields } from './useTypedFields';

export function CheckoutForm({ offered, placing }: { offered: Offered; placing: Placing }) {
  const { t } = useTranslation('checkout');
  const user = useUser();
  const online = useOnline();
  const scroll = useRef<ScrollView>(null);
  const choices = choicesOf(useCheckoutDraft(), offered);
  const { control, handleSubmit, setFocus, setError } = useTypedFields(choices.typesAddress);
  const { isSubmitting } = useFormState({ control });
  const governorateId = useWatch({ control, name: 'address.governorateId' });
  const pricing = usePricing(choices, governorateIn(offered, governorateId)?.id);
  const { quote, lines, totals, feeUnknown } = pricing;
  const short = lines.some(isShort);
  const repricing = quote.isLoading || quote.isPlaceholderData;

  const linesNeedALook = short || failedWith(placing.error, 'price_changed', 'points_unavailable');
  useEffect(() => {
    if (linesNeedALook) scroll.current?.scrollToEnd();
  }, [linesNeedALook]);

  // The governorate is no text field, so the form cannot bring it into view by focusing it.
  const showGovernorate = () => scroll.current?.scrollTo({ y: 0 });

  const confirm = () =>
    handleSubmit(
      async (typed) => {
        const { fulfilment, showroomId, addressId, paymentMethod } = choices;
        if (feeUnknown) {
          setError('address.governorateId', { message: 'required' });
          return showGovernorate();
        }
        // An order sent down a line known to be dead would lock the form for nothing.
        if ((!online || quote.error) && (await quote.refetch()).error) return;
        if (!totals || !paymentMethod) return;
        const request = {
          ...typed,
          ...{ fulfilment, showroomId, addressId, paymentMethod },
          lines: lines.map(({ variantId, qty }) => ({ variantId, qty })),
          pointsUsed: totals.pointsUsed,
          expectedTotalCents: totals.totalCents,
        };
        const saveAddress = !!user && choices.typesAddress && choices.saveAddress;
        placing.mutate({ request, totals, saveAddress });
      },
      (errors) => errors.address?.governorateId && showGovernorate(),
    )();

  const footer = (
    <>
      {short && <Notice tone="error" text={t('refused.quantity')} />}
      {!short &&
        (quote.error ? (
          <InlineError error={quote.error} />
        ) : (
          <Refusal placing={placing} totalCents={totals?.totalCents} />
        ))}
      <Button
        label={
          totals && !feeUnknown && !repricing
            ? t('confirmFor', { amount: money(totals.totalCents) })
            : t('confirm')
        }
        busy={isSubmitting || placing.isPending || repricing}
        disabled={short || repricing}
        onPress={() => void confirm()}
        testID="confirm-order"
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer} scrollRef={scroll} testID="checkout-screen">
      <Stack gap="lg" style={{ pointerEvents: placing.isPending ? 'none' : 'auto' }}>
        <FulfilmentSection offered={offered} choices={choices} control={control} />
        <ContactSection control={control} onNamed={() => setFocus('contactPhone')} />
        <MethodSection methods={offered.paymentMethods} value={choices.paymentMethod} />
        {totals && user && user.pointsBalance > 0 && (
          <PointsSection
            totals={totals}
            balance={user.pointsBalance}
            onChange={pricing.setPointsWanted}
          />
        )}
        <SummarySection {...pricing} />
      </Stack>
    </Screen>
  );
}
