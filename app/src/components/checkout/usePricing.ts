import { totalsOf } from '@showroom/domain/totals';
import { useState } from 'react';

import { useQuote } from '@/services/checkout';
import { useCartLines } from '@/stores/cart';

import type { Choices } from './choices';

/** The cart as the shop prices it now. `governorateId` is that of an address being typed. */
export function usePricing(choices: Choices, governorateId: string | undefined) {
  const cartLines = useCartLines();
  const [pointsWanted, setPointsWanted] = useState(0);
  const [firstPrices] = useState(
    () => new Map(cartLines.map((line) => [line.variantId, line.priceCents])),
  );
  const feeUnknown = choices.typesAddress && !governorateId;
  const quote = useQuote({
    lines: cartLines.map(({ variantId, qty }) => ({ variantId, qty })),
    fulfilment: feeUnknown ? 'pickup' : choices.fulfilment,
    addressId: choices.addressId,
    address: choices.typesAddress && governorateId ? { governorateId } : undefined,
  });
  const { data } = quote;

  const lines = cartLines.map((line) => {
    const quoted = data?.lines.find(({ variantId }) => variantId === line.variantId);
    return {
      ...line,
      ...(quoted && { priceCents: quoted.unitPriceCents, stock: quoted.stock }),
      firstPriceCents: firstPrices.get(line.variantId),
    };
  });

  // The shop says how many points may be used, so the slider needs no request at each step.
  const totals =
    data &&
    totalsOf(data.subtotalCents, data.deliveryFeeCents, {
      wanted: pointsWanted,
      balance: data.maxPoints,
    });

  return { quote, lines, totals, feeUnknown, setPointsWanted };
}

export type Pricing = ReturnType<typeof usePricing>;
