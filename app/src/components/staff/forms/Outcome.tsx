import type { Order } from '@showroom/domain/api/orders';
import { type Books, settle } from '@showroom/domain/books';
import { creditFollowing } from '@showroom/domain/credit';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { money } from '@/utils/format';

const UNSETTLED = ['dueCents', 'shortfallCents', 'refundCents'] as const;

interface Props {
  order: Pick<Order, 'status' | 'paidCents' | 'creditAwaitedCents'>;
  /** The order as the action would leave it, before it is settled. */
  after: Books | undefined;
}

/** Where an action would leave the order's money, by the function that the server settles with. */
export function Outcome({ order, after }: Props) {
  const { t } = useTranslation(['staff', 'orders']);
  if (!after) return null;
  const { paidCents, creditAwaitedCents = 0 } = order;
  const credit = creditFollowing({ ...after, creditAwaitedCents }, after.paidCents - paidCents);
  const { status, ...figures } = settle({
    ...after,
    creditOutCents: after.creditOutCents + credit,
  });
  const open = UNSETTLED.find((figure) => figures[figure] > 0);
  const sentences = [
    credit > 0 && t('outcome.creditMoves', { amount: money(credit) }),
    credit < 0 && t('outcome.creditReturns', { amount: money(-credit) }),
    open ? t(`outcome.${open}`, { amount: money(figures[open]) }) : t('outcome.settled'),
    status !== order.status && t('outcome.becomes', { status: t(`orders:status.${status}`) }),
    status === order.status && status === 'cancelled' && t('outcome.staysCancelled'),
  ];
  return (
    <AppText color={open ? 'warning' : 'good'} aria-live="polite" testID="outcome">
      {sentences.filter(Boolean).join(' ')}
    </AppText>
  );
}
