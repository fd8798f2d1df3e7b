import type { Governorate } from '@showroom/domain/api/shop';
import { useTranslation } from 'react-i18next';

/** "2 to 4 days", or undefined for a governorate whose days the shop has not set. */
export function useDaysText() {
  const { t } = useTranslation('shop');
  return ({ minDays, maxDays }: Pick<Governorate, 'minDays' | 'maxDays'>): string | undefined => {
    const count = maxDays ?? minDays;
    if (typeof count !== 'number') return undefined;
    if (maxDays === null) return t('days.atLeast', { count });
    if (count === 0) return t('days.sameDay');
    const isRange = !!minDays && minDays < count;
    return isRange ? t('days.range', { from: minDays, count }) : t('days.within', { count });
  };
}
