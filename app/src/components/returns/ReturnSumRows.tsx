import type { ReturnQuote } from '@showroom/domain/api/returns';
import { useTranslation } from 'react-i18next';

import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { money } from '@/utils/format';

const POINTS = ['pointsRestored', 'pointsReversed'] as const;

interface Props {
  sums: ReturnQuote;
  /** The delivery fee, when it is part of the refund. */
  feeCents?: number;
}

export function ReturnSumRows({ sums, feeCents = 0 }: Props) {
  const { t } = useTranslation('orders');
  const { refundCents, creditCents, dueCents } = sums;
  return (
    <Stack gap="xs">
      {creditCents > 0 && <ValueRow label={t('return.credit')} value={money(creditCents)} />}
      {dueCents > 0 && (
        <ValueRow total label={t('return.due')} value={money(dueCents)} testID="return-due" />
      )}
      {(refundCents > 0 || creditCents + dueCents === 0) && (
        <ValueRow
          total
          label={t('return.refund')}
          value={money(refundCents)}
          testID="return-refund"
        />
      )}
      {feeCents > 0 && (
        <ValueRow label={t('return.feeIncluded')} value={money(feeCents)} testID="fee-refunded" />
      )}
      {POINTS.filter((kind) => sums[kind] > 0).map((kind) => (
        <ValueRow key={kind} label={t(`return.${kind}`)} value={String(sums[kind])} testID={kind} />
      ))}
    </Stack>
  );
}
