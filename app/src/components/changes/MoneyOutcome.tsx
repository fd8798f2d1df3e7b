import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { money } from '@/utils/format';

interface Props {
  quote: { dueCents: number; refundCents: number };
  /** Whether what is due comes on top of an order that was paid for. */
  paid: boolean;
  refundTo?: unknown;
  forStaff: boolean;
}

function sentenceOf({ quote: { dueCents, refundCents }, paid, refundTo }: Props) {
  if (dueCents > 0 && refundCents > 0) return 'both';
  if (dueCents > 0) return paid ? 'more' : 'due';
  if (refundCents > 0) return refundTo ? 'elsewhere' : 'toPayer';
  return 'nothing';
}

/** The one sentence above a confirming button. */
export function MoneyOutcome(props: Props) {
  const { t } = useTranslation('changes');
  const { dueCents, refundCents } = props.quote;
  return (
    <AppText
      variant="lead"
      strong
      color={dueCents > 0 ? 'warning' : 'good'}
      aria-live="polite"
      testID="money-outcome"
    >
      {t(`outcome.${props.forStaff ? 'staff' : 'buyer'}.${sentenceOf(props)}`, {
        amount: money(dueCents || refundCents),
        due: money(dueCents),
        refund: money(refundCents),
      })}
    </AppText>
  );
}
