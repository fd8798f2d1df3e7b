import { zodResolver } from '@hookform/resolvers/zod';
import { typedAmount } from '@showroom/domain/api/fields';
import { approval, type QueuedProof } from '@showroom/domain/api/staff';
import { plainAmount } from '@showroom/domain/money';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { Hint } from '@/components/ui/Hint';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { useOrderAction } from '@/services/orders';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { approvalOutcome } from './approvalOutcome';
import { OrderLink } from './OrderLink';
import { ProofFacts } from './ProofFacts';
import { ProofWarnings } from './ProofWarnings';
import { RefusalSheet } from './RefusalSheet';
import { StaffError } from './StaffError';
import { useSteady } from '@/hooks/useSteady';

const receivedCents = typedAmount.pipe(approval.shape.receivedCents.unwrap());
const typedApproval = z.object({ receivedCents });

interface Props {
  proof: QueuedProof;
  title: string;
  /** The rest of the queue. */
  top: ReactNode;
  onDecided: () => void;
}

export function ProofReview({ proof, title, top, onDecided }: Props) {
  const { t } = useTranslation('staff');
  const [rejecting, setRejecting] = useState(false);
  const steady = useSteady(proof.id);
  const approve = useOrderAction<z.output<typeof typedApproval>>(
    proof.orderId,
    `/staff/proofs/${proof.id}/approve`,
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedApproval),
    defaultValues: { receivedCents: proof.needsAmount ? '' : plainAmount(proof.dueCents) },
  });
  const cents = receivedCents.safeParse(useWatch({ control, name: 'receivedCents' })).data;
  const outcome = cents === undefined ? undefined : approvalOutcome(proof, cents);
  const cancelled = proof.orderStatus === 'cancelled';
  const number = ltr(proof.orderNumber);

  const submit = handleSubmit(async (body) => {
    if (!(await approve.mutateAsync(body).catch(() => null))) return;
    showToast(t('proof.approved', { number, amount: money(body.receivedCents) }));
    onDecided();
  });

  const footer = (
    <>
      <StaffError error={approve.error} />
      {outcome && (
        <AppText
          color={outcome.kind === 'exact' ? 'good' : 'warning'}
          aria-live="polite"
          testID="outcome"
        >
          {t(`proof.outcome.${outcome.kind}`, { amount: money(outcome.cents) })}
        </AppText>
      )}
      <Row gap="ms">
        <Button
          label={cents ? t('proof.approveAmount', { amount: money(cents) }) : t('proof.approve')}
          disabled={!steady}
          busy={approve.isPending}
          onPress={() => void submit()}
          style={styles.main}
          testID="approve"
        />
        <Button
          variant="danger"
          label={t('proof.reject')}
          disabled={!steady || approve.isPending}
          onPress={() => setRejecting(true)}
          testID="reject"
        />
      </Row>
    </>
  );

  return (
    <Screen title={title} top={top} footer={footer}>
      <Stack gap="ms">
        <ProofWarnings proof={proof} />
        <Card gap="sm" testID="proof">
          <ProofFacts proof={proof}>
            <Hint>{t(cancelled ? 'proof.orderTotal' : 'proof.due')}</Hint>
            <AppText variant="price" color="action" testID="proof-due">
              {money(cancelled ? proof.totalCents : proof.dueCents)}
            </AppText>
          </ProofFacts>
        </Card>
        <FormField
          control={control}
          name="receivedCents"
          label={t('proof.received')}
          hint={t('proof.receivedHint')}
          ltr
          inputMode="decimal"
          selectTextOnFocus
          testID="received"
        />
        <OrderLink item={proof} />
      </Stack>
      {rejecting && (
        <RefusalSheet
          orderId={proof.orderId}
          path={`/staff/proofs/${proof.id}/reject`}
          title={t('proof.rejectTitle')}
          presets={t('proof.reasons', { returnObjects: true })}
          doneText={t('proof.rejected', { number })}
          onDone={onDecided}
          onClose={() => setRejecting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
