import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { usePriceWatch } from '@/hooks/usePriceWatch';
import { money } from '@/utils/format';

interface Props {
  variantId: string;
  priceCents: number;
}

/**
 * Stands under a price: keeps it checked with the shop, and says so once it has changed in front
 * of the buyer. Where the buyer chooses the variant, give it the variant as its `key`.
 */
export function PriceNews({ variantId, priceCents }: Props) {
  const { t } = useTranslation();
  const [seen, setSeen] = useState({ variantId, priceCents, wasCents: priceCents });
  usePriceWatch(variantId);

  if (seen.variantId !== variantId || seen.priceCents !== priceCents) {
    // A card that moves to another variant has not changed its price, unless that is why it moved.
    const changed = seen.variantId === variantId || seen.wasCents !== seen.priceCents;
    setSeen({ variantId, priceCents, wasCents: changed ? seen.wasCents : priceCents });
  }
  if (seen.wasCents === priceCents) return null;
  return (
    <AppText
      variant="caption"
      color={priceCents > seen.wasCents ? 'warning' : 'good'}
      role="status"
      testID="price-news"
    >
      {t('priceChanged', { price: money(seen.wasCents) })}
    </AppText>
  );
}
