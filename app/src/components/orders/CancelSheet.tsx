import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { cancelInput, type Order } from '@showroom/domain/api/orders';
import { guestMayCancel } from '@showroom/domain/orderActions';
import { hasPendingProof, settle } from '@showroom/domain/books';
import Palette from 'lucide-react-native/icons/palette';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { useCancelOrder } from '@/services/orders';
import { money } from '@/utils/format';

import { CodeNeeded } from './CodeNeeded';
import { ReasonField } from '@/components/ui/ReasonField';
import { RefundAccountField } from './RefundAccountField';
import { useOwnerAction } from './useOwnerAction';

function Consequences({ order, elsewhere }: { order: Order; elsewhere: boolean }) {
  const { t } = useTranslation('orders');
  const refundCents = settle({ ...order, status: 'cancelled' }).refundCents;
  const amount = money(refundCents);
  const sentences = [
    refundCents > 0 && t(elsewhere ? 'cancel.refundElsewhere' : 'cancel.refund', { amount }),
    hasPendingProof(order) && t('cancel.underReview'),
    guestMayCancel(order) && t('cancel.unpaid'),
    order.pointsUsed > 0 && t('cancel.points', { count: order.pointsUsed }),
  ].filter((sentence) => sentence !== false);
  return (
    <Notice testID="cancel-outcome">
      {sentences.map((sentence) => (
        <AppText key={sentence} strong>
          {sentence}
        </AppText>
      ))}
      <AppText>{t('cancel.release')}</AppText>
    </Notice>
  );
}

export function CancelSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation(['orders', 'changes']);
  const navigation = useNavigation();
  const cancel = useOwnerAction(order, useCancelOrder(order.id));
  const form = useForm({
    resolver: zodResolver(cancelInput),
    defaultValues: { reason: '', refundTo: null },
  });
  const elsewhere = !!useWatch({ control: form.control, name: 'refundTo' });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const moneyAtStake = !guestMayCancel(order);
  const submit = form.handleSubmit(async (input) => {
    if (await cancel.run(input)) showToast(t('cancel.done'));
  });

  function swapInstead() {
    onClose();
    navigation.navigate('Change', { orderId: order.id, part: 'pieces' });
  }

  return (
    <ConfirmSheet
      visible={!cancel.signingIn}
      title={t('cancel.title')}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      danger
      busy={cancel.busy}
      error={cancel.error}
      onConfirm={() => void submit()}
      onClose={onClose}
    >
      <Consequences order={order} elsewhere={elsewhere || !!order.refundTo} />
      <ReasonField
        control={form.control}
        name="reason"
        label={t('reason')}
        optional
        multiline={false}
        presets={t('cancel.reasons', { returnObjects: true })}
      />
      {reason === t('cancel.reasons.change') && order.actions.includes('change') && (
        <Notice
          icon={Palette}
          tone="good"
          text={t('changes:swapInstead.text')}
          action={{ label: t('changes:swapInstead.button'), onPress: swapInstead }}
          testID="swap-instead"
        />
      )}
      {moneyAtStake && (
        <FormProvider {...form}>
          <CodeNeeded order={order} />
          <RefundAccountField order={order} />
        </FormProvider>
      )}
    </ConfirmSheet>
  );
}
