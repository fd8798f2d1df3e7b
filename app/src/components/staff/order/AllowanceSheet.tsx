import { zodResolver } from '@hookform/resolvers/zod';
import { allowanceRange, withAllowance } from '@showroom/domain/allowances';
import { allowanceInput } from '@showroom/domain/api/books';
import { unitsKept } from '@showroom/domain/books';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLineName } from '@/components/orders/LineRow';
import { RadioCard, RadioGroup } from '@/components/ui/RadioCard';
import { useOptionsText } from '@/i18n/language';
import { useGiveAllowance } from '@/services/staffActions';
import { money } from '@/utils/format';

import { ActionField, ActionSheet } from '../forms/ActionSheet';
import { AMOUNT_FIELD, typedTransfer } from '../forms/amounts';
import { Outcome } from '../forms/Outcome';
import { StaffReason } from '../forms/ReasonSheet';
import type { OrderSheetProps } from './StandingSheets';

/** Staff type a plain amount either way; withdrawing sends it as a negative one. */
export function AllowanceSheet(props: OrderSheetProps & { kind: 'give' | 'withdraw' }) {
  const { order, kind, onClose } = props;
  const { t } = useTranslation('staffOrder');
  const lineName = useLineName();
  const optionsText = useOptionsText();
  const amountCents = typedTransfer.transform((cents) => (kind === 'give' ? cents : -cents));
  const form = useForm({
    resolver: zodResolver(allowanceInput.extend({ amountCents })),
    defaultValues: { amountCents: '', lineId: null, reason: '' },
  });
  const { control } = form;
  const { value: lineId, onChange } = useController({ control, name: 'lineId' }).field;
  const cents = amountCents.safeParse(useWatch({ control, name: 'amountCents' })).data;
  const { least, most } = allowanceRange(order, lineId);
  const after =
    cents && cents >= least && cents <= most
      ? { ...order, lines: withAllowance(order, cents, lineId) }
      : undefined;
  const lines = order.lines.filter(unitsKept);
  return (
    <ActionSheet
      form={form}
      action={useGiveAllowance(order.id)}
      title={t(`allowance.${kind}.title`)}
      text={t(`allowance.${kind}.text`)}
      outcome={<Outcome order={order} after={after} />}
      doneText={t(`allowance.${kind}.done`)}
      onClose={onClose}
    >
      <ActionField
        {...AMOUNT_FIELD}
        control={control}
        name="amountCents"
        label={t('allowance.amount')}
        hint={t('allowance.most', { amount: money(kind === 'give' ? most : -least) })}
        testID="allowance-amount"
      />
      {lines.length > 1 && (
        <RadioGroup label={t('allowance.line')}>
          <RadioCard
            title={t('allowance.whole')}
            selected={!lineId}
            onPress={() => onChange(null)}
          />
          {lines.map((line) => (
            <RadioCard
              key={line.id}
              title={lineName(line)}
              detail={optionsText(line)}
              selected={line.id === lineId}
              onPress={() => onChange(line.id)}
            />
          ))}
        </RadioGroup>
      )}
      <StaffReason control={control} name="reason" presets={kind} />
    </ActionSheet>
  );
}
