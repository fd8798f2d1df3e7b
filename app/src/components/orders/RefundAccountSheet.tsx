import { zodResolver } from '@hookform/resolvers/zod';
import type { Order } from '@showroom/domain/api/orders';
import { refundAccountInput } from '@showroom/domain/api/payments';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import { useNameRefundAccount } from '@/services/orders';

import { CodeNeeded } from './CodeNeeded';
import { blankAccount, RefundAccountField } from './RefundAccountField';
import { useOwnerAction } from './useOwnerAction';

/** Names, changes or drops the account for the refunds that nobody has begun to send. */
export function RefundAccountSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation('orders');
  const save = useOwnerAction(order, useNameRefundAccount(order.id));
  const form = useForm({
    resolver: zodResolver(refundAccountInput),
    defaultValues: { refundTo: order.refundTo ?? blankAccount(order) },
  });
  const submit = form.handleSubmit(async (input) => {
    if (!(await save.run(input))) return;
    showToast(t('refundTo.saved'));
    onClose();
  });

  return (
    <ConfirmSheet
      visible={!save.signingIn}
      title={t('refundTo.title')}
      confirmLabel={t('refundTo.save')}
      busy={save.busy}
      error={save.error}
      onConfirm={() => void submit()}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <RefundAccountField order={order} otherwise={null} />
      </FormProvider>
      <CodeNeeded order={order} />
    </ConfirmSheet>
  );
}
