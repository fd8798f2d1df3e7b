import { zodResolver } from '@hookform/resolvers/zod';
import { returnReceipt } from '@showroom/domain/api/staff';
import { sum } from '@showroom/domain/money';
import { planReturn } from '@showroom/domain/returns';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LineRow } from '@/components/orders/LineRow';
import { Card } from '@/components/ui/Card';
import { Quoted } from '@/components/ui/Quoted';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { useReceiveReturn } from '@/services/staffActions';
import { money } from '@/utils/format';

import { ActionSheet } from '../forms/ActionSheet';
import { RestockChoice } from './RestockChoice';
import type { ReturnSheetProps } from './ReturnSheets';

export function ReceiveSheet({ request, onClosed, onClose }: ReturnSheetProps) {
  const { t } = useTranslation(['staff', 'orders']);
  const { order, refundableFeeCents } = request;
  const returned = order.lines
    .map((line) => ({ line, parts: request.lines.filter(({ lineId }) => lineId === line.id) }))
    .filter(({ parts }) => parts.length > 0);
  const form = useForm({
    resolver: zodResolver(returnReceipt),
    defaultValues: {
      restock: false,
      lines: returned.map(({ line }) => ({ lineId: line.id })),
      refundDeliveryFee: false,
    },
  });
  const fee = useController({ control: form.control, name: 'refundDeliveryFee' }).field;
  const { quote, exchanged } = planReturn(order, request.lines, { refundFee: fee.value });

  const outcome = (
    <>
      {quote.dueCents > 0 && (
        <ValueRow label={t('return.exchangeDue')} value={money(quote.dueCents)} />
      )}
      <ValueRow
        total
        label={t('return.refundDue')}
        value={money(quote.refundCents)}
        testID="refund-due"
      />
    </>
  );
  return (
    <ActionSheet
      form={form}
      action={useReceiveReturn(request)}
      title={t('return.receive')}
      text={t(exchanged.length > 0 ? 'return.receiveExchangeText' : 'return.receiveText')}
      outcome={outcome}
      doneText={t('return.received')}
      onDone={onClosed}
      onClose={onClose}
    >
      {returned.map(({ line, parts }, index) => {
        const qty = sum(parts, (part) => part.qty);
        return (
          <Card key={line.id} testID="received-line">
            <LineRow line={line} qty={qty} />
            {[...new Set(parts.map(({ reason }) => reason ?? request.reason))].map((reason) => (
              <Quoted key={reason} label={t('orders:reason')} text={reason} />
            ))}
            <Controller
              control={form.control}
              name={`lines.${index}.restockQty`}
              render={({ field, fieldState }) => (
                <RestockChoice
                  qty={qty}
                  value={field.value}
                  error={fieldState.error && t('return.restock.missing')}
                  onChange={field.onChange}
                />
              )}
            />
          </Card>
        );
      })}
      {refundableFeeCents > 0 && (
        <SwitchRow
          title={t('return.refundFee', { amount: money(refundableFeeCents) })}
          value={!!fee.value}
          onChange={fee.onChange}
        />
      )}
    </ActionSheet>
  );
}
