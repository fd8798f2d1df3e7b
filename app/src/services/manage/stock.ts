import type { StaffVariant } from '@showroom/domain/api/manage-catalogue';
import { onShelf } from '@showroom/domain/stock';
import { HOUR } from '@showroom/domain/time';
import { useState } from 'react';

import { useUnansweredSales } from '@/stores/floorSales';

import { api, failedWith, isTransient, newIdempotencyKey } from '../api';
import { serverNow } from '../serverClock';
import { useWrite, type Writer } from './writes';

const pathOf = (variantId: string) => `/staff/variants/${variantId}/stock`;

/** The figure that a refusal says is true. */
export const trueStock = (error: unknown) =>
  failedWith(error, 'quantity_unavailable') ? error.details.lines?.[0]?.stock : undefined;

/** Takes a variant's stock from the figure that the screen showed to the one that was typed. */
function stockSetter(variant: StaffVariant) {
  const figures = [variant.stock, onShelf(variant)].map((seen) => ({
    seen,
    sent: new Set<number>(),
  }));
  return async function setStock(send: Writer, to: number, countsShelf: boolean): Promise<void> {
    const figure = figures[Number(countsShelf)];
    if (!figure || (to === figure.seen && figure.sent.size === 0)) return;
    figure.sent.add(to);
    try {
      await send.post(pathOf(variant.id), { from: figure.seen, to, onShelf: countsShelf });
    } catch (error) {
      const truth = trueStock(error);
      if (truth === undefined) throw error;
      figure.seen = truth;
      // Anything but what was typed here is news, which the person sees before overwriting it.
      if (!figure.sent.has(truth)) throw error;
      if (truth !== to) await setStock(send, to, countsShelf);
    }
  };
}

export const useStockSetter = (variant: StaffVariant | undefined) =>
  useState(() => variant && stockSetter(variant))[0];

/** After this long, a tap is another sale, and the stock on the screen says what became of the first. */
const SAME_SALE_WITHIN = HOUR;

/** Takes one unit off sale. A sale whose reply was lost is sent again under its own key. */
export function useFloorSale(variantId: string) {
  const [openedAt] = useState(serverNow);
  const kept = useUnansweredSales((sales) => sales[variantId]);
  const unanswered = kept && openedAt - kept.at < SAME_SALE_WITHIN ? kept : undefined;
  const keep = (sale: typeof kept) => useUnansweredSales.setState({ [variantId]: sale });
  const sell = useWrite(async (): Promise<StaffVariant> => {
    const sale = unanswered ?? { key: newIdempotencyKey(), at: serverNow() };
    await keep(sale);
    try {
      const sold = await api.post<StaffVariant>(
        pathOf(variantId),
        { delta: -1 },
        { idempotencyKey: sale.key },
      );
      await keep(undefined);
      return sold;
    } catch (error) {
      if (!isTransient(error)) await keep(undefined);
      throw error;
    }
  });
  return { sell, unansweredAt: sell.isPending ? undefined : unanswered?.at };
}
