import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import type { CartChange, CartLine } from '@/stores/cartLines';
import { money } from '@/utils/format';

/** What happened to one line without the buyer. */
export function LineNews({ line, changes }: { line: CartLine; changes: CartChange[] }) {
  const { t } = useTranslation('cart');
  return changes
    .filter((change) => change.line.variantId === line.variantId)
    .map(({ kind, before }) => (
      <AppText
        key={kind}
        variant="caption"
        color={kind === 'price' && line.priceCents < before ? 'good' : 'warning'}
      >
        {kind === 'price'
          ? t('line.price', { before: money(before), now: money(line.priceCents) })
          : t(kind === 'added' ? 'line.added' : 'line.qty', { before, now: line.qty })}
      </AppText>
    ));
}
