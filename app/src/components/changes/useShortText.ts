import type { OrderLine } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { useLineName } from '@/components/orders/LineRow';

/** Says how many are left of the variant that was chosen for a line, when that is too few. */
export function useShortText(): (line: OrderLine, stock: number) => string {
  const { t } = useTranslation('changes');
  const lineName = useLineName();
  return (line, stock) => t(stock > 0 ? 'tooFew' : 'soldOut', { name: lineName(line), stock });
}
