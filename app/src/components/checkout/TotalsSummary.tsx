import type { Totals } from '@showroom/domain/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { money } from '@/utils/format';

interface Props {
  /** A quote or an order. */
  totals: Omit<Totals, 'maxPoints'>;
  /** Stands in for the fee while it is not known. */
  feeNote?: string;
  /** More rows, under the total. */
  children?: ReactNode;
}

export function TotalsSummary({ totals, feeNote, children }: Props) {
  const { t } = useTranslation('checkout');
  return (
    <Card gap="sm">
      <ValueRow
        label={t('totals.subtotal')}
        value={money(totals.subtotalCents)}
        testID="subtotal"
      />
      <ValueRow
        label={t('totals.delivery')}
        value={feeNote ?? money(totals.deliveryFeeCents)}
        testID="delivery-fee"
      />
      {totals.pointsUsed > 0 && (
        <ValueRow
          label={t('totals.points', { points: totals.pointsUsed })}
          value={money(-totals.pointsDiscountCents)}
          color="good"
          testID="points-discount"
        />
      )}
      <Divider />
      <ValueRow total label={t('totals.total')} value={money(totals.totalCents)} testID="total" />
      {children}
    </Card>
  );
}
