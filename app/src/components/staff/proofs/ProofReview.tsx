import { zodResolver } from '@hookform/resolvers/zod';
import { approval, type QueuedProof } from '@showroom/domain/api/staff';
import { expectedOn, withPayment } from '@showroom/domain/desk';
import { plainAmount } from '@showroom/domain/money';
import { type Ref, useImperativeHandle } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MethodChoice } from '@/components/payment/MethodChoice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { useSteady } from '@/hooks/useSteady';
import { useApproveProof, useRejectProof } from '@/services/staffActions';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { AMOUNT_FIELD, typedTransfer, useFarAmountDoubt } from '../forms/amounts';
import { Outcome } from '../forms/Outcome';
import { ReasonSheet } from '../forms/ReasonSheet';
import { SheetButton } from '../forms/SheetButton';
import { StaffError } from '../forms/StaffError';
import { useSecondLook } from '../forms/useSecondLook';
import { OrderLink } from '../OrderLink';
import { ProofFacts } from './ProofFacts';
import { ProofWarnings } from './ProofWarnings';

const typedApproval = approval.extend({ receivedCents: typedTransfer });

export interface ReviewHandle {
  focusAmount: () => void;
}

interface Props {
  ref: Ref<ReviewHandle>;
  proof: QueuedProof;
  /** The cashier searched for it, so Enter cannot be left over from the last approval. */
  sought: boolean;
  onEscape: () => void;
  onDecided: () => void;
}

export function ProofReview({ ref, proof, sought, onEscape, onDecided }: Props) {
  const { t } = useTranslation('staff');
  const { order, defaultCents } = proof;
  const steady = useSteady(proof.id);
  const look = useSecondLook();
  const doubtOf = useFarAmountDoubt();
  const approve = useApproveProof(proof);
  const reject = useRejectProof(proof);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(typedApproval),
    defaultValues: {
      receivedCents: defaultCents === null ? '' : plainAmount(defaultCents),
      method: proof.account.method,
    },
  });
  useImperativeHandle(ref, () => ({ focusAmount: () => setFocus('receivedCents') }));
  const method = useController({ control, name: 'method' }).field;
  const cents = typedTransfer.safeParse(useWatch({ control, name: 'receivedCents' })).data;
  const number = ltr(proof.orderNumber);

  const submit = handleSubmit(async (body) => {
    if (approve.isPending || !look.passes(doubtOf(body.receivedCents, expectedOn(order)))) return;
    if (!(await approve.mutateAsync(body).catch(() => null))) return;
    showToast(t('proof.approved', { number, amount: money(body.receivedCents) }));
    onDecided();
  });

  const approveLabel = cents
    ? t('proof.approveAmount', { amount: money(cents) })
    : t('proof.approve');
  return (
    <Stack gap="ms">
      <ProofWarnings proof={proof} />
      <Card gap="sm" tone="action" testID="proof">
        <ProofFacts proof={proof}>
          <Hint>{t(proof.dueCents > 0 ? 'proof.due' : 'proof.orderTotal')}</Hint>
          <AppText variant="price" color="action" testID="proof-due">
            {money(expectedOn(order))}
          </AppText>
          {proof.amountCents !== null && (
            <AppText strong>{t('proof.said', { amount: money(proof.amountCents) })}</AppText>
          )}
        </ProofFacts>
        <FormField
          {...AMOUNT_FIELD}
          control={control}
          name="receivedCents"
          label={t('proof.received')}
          hint={t('proof.receivedHint')}
          autoComplete="off"
          blurOnSubmit={false}
          onChangeText={look.forget}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onEscape()}
          onSubmitEditing={() => void ((sought || steady) && submit())}
          testID="received"
        />
        {proof.accountsShown.some((account) => account.method !== proof.account.method) && (
          <MethodChoice
            label={t('proof.arrivedBy')}
            value={method.value}
            onChange={method.onChange}
          />
        )}
        <StaffError error={approve.error} />
        {!!look.doubt && <Notice tone="warning" text={look.doubt} testID="doubt" />}
        <Outcome order={order} after={cents ? withPayment(order, cents, proof.id) : undefined} />
        <Row gap="ms">
          <Button
            label={look.doubt ? t('sure') : approveLabel}
            disabled={!steady || look.locked}
            busy={approve.isPending}
            onPress={() => void submit()}
            style={styles.main}
            testID="approve"
          />
          <SheetButton
            small={false}
            variant="danger"
            label={t('proof.reject')}
            disabled={!steady || approve.isPending}
            testID="reject"
          >
            {(close) => (
              <ReasonSheet
                danger
                action={reject}
                title={t('proof.rejectTitle')}
                presets="proofRejected"
                doneText={t('proof.rejected', { number })}
                onDone={onDecided}
                onClose={close}
              />
            )}
          </SheetButton>
        </Row>
        <OrderLink item={proof} />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
