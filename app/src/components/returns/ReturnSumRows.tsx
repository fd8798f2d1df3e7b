import type { ReturnQuote } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { money } from '@/utils/format';

const POINTS = ['pointsRestored', 'pointsReversed'] as const;

export function ReturnSumRows({ sums }: { sums: ReturnQuote }) {
  const { t } = useTranslation('orders');
  return (
    <Stack gap="xs">
      <ValueRow
        total
        label={t('return.refund')}
        value={money(sums.refundCents)}
        testID="return-refund"
      />
      {POINTS.filter((kind) => sums[kind] > 0).map((kind) => (
        <ValueRow key={kind} label={t(`return.${kind}`)} value={String(sums[kind])} testID={kind} />
      ))}
    </Stack>
  );
}
