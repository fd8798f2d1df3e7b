import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

/** At or below this many, buyers are told the number. */
const FEW = 3;

function useStockLook(stock: number) {
  const { t } = useTranslation(['product', 'common']);
  if (stock === 0) return { tone: 'error', label: t('common:soldOut') } as const;
  if (stock <= FEW) return { tone: 'warning', label: t('onlyLeft', { count: stock }) } as const;
  return { tone: 'good', label: t('common:inStock') } as const;
}

export function StockBadge({ stock }: { stock: number }) {
  return <Badge {...useStockLook(stock)} testID="stock" />;
}
