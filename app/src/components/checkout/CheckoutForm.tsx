import { useEffect, useRef } from 'react';
import { type FieldErrors, get } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useCheckout } from '@/stores/checkout';
import { changeDraft } from '@/stores/checkoutDraft';

import type { Offered } from './choices';
import type { FormPart } from './ChoiceSummary';
import { ConfirmBar } from './ConfirmBar';
import { ContactSection } from './ContactSection';
import { EarlierOrder } from './EarlierOrder';
import { FulfilmentSection } from './FulfilmentSection';
import { MethodSection } from './MethodSection';
import { PointsSection } from './PointsSection';
import { confirmReview } from './reviewActions';
import { SummarySection } from './SummarySection';
import { useReview } from './useReview';
import { TEXT_FIELDS, useTypedFields } from './useTypedFields';

export function CheckoutForm({ offered }: { offered: Offered }) {
  const { t } = useTranslation('checkout');
  const isSending = useCheckout((state) => state.phase !== 'choosing');
  const review = useReview(offered);
  const { choices, totals, short, user } = review;
  const { control, handleSubmit, setFocus } = useTypedFields(offered, choices.typesAddress);
  const scroll = useRef<ScrollView>(null);
  const form = useRef<View>(null);
  const methods = useRef<View>(null);

  function show(part: FormPart) {
    if (part === 'place' || !form.current) return scroll.current?.scrollTo({ y: 0 });
    methods.current?.measureLayout(form.current, (_x, y) => scroll.current?.scrollTo({ y }));
  }

  useEffect(() => {
    if (short) scroll.current?.scrollToEnd();
  }, [short]);

  function showFirstError(errors: FieldErrors) {
    const name = TEXT_FIELDS.find((field) => get(errors, field));
    // The governorate is no text field, so it cannot be brought into view by focusing it.
    if (!name || get(errors, 'address.governorateId')) show('place');
    else setFocus(name);
  }

  const confirm = () =>
    handleSubmit((typed) => void confirmReview(review, typed), showFirstError)();

  return (
    <Screen
      title={t('title')}
      footer={<ConfirmBar review={review} onConfirm={() => void confirm()} onShow={show} />}
      scrollRef={scroll}
      testID="checkout-screen"
    >
      <View ref={form} style={{ pointerEvents: isSending ? 'none' : 'auto' }}>
        <Stack gap="lg">
          <EarlierOrder />
          <FulfilmentSection offered={offered} choices={choices} control={control} />
          <ContactSection control={control} onNamed={() => setFocus('contactPhone')} />
          <View ref={methods}>
            <MethodSection methods={offered.paymentMethods} value={choices.paymentMethod} />
          </View>
          {user && user.pointsBalance > 0 && (
            <PointsSection
              totals={totals}
              balance={user.pointsBalance}
              onChange={(pointsWanted) => changeDraft({ pointsWanted })}
            />
          )}
          <SummarySection review={review} />
        </Stack>
      </View>
    </Screen>
  );
}
