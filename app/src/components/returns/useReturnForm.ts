import { zodResolver } from '@hookform/resolvers/zod';
import type { Order, OrderLine } from '@showroom/domain/api/orders';
import { type ReturnInput, returnInput } from '@showroom/domain/api/returns';
import { unitsKept } from '@showroom/domain/books';
import { LIMITS } from '@showroom/domain/limits';
import { sum } from '@showroom/domain/money';
import { exchangePrice, joinAlike, planReturn } from '@showroom/domain/returns';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useSwappables } from '@/components/changes/useSwappables';
import { usePhotos } from '@/components/photos/usePhotos';
import { returnDraftId, savedReturnDraft, saveReturnDraft } from '@/stores/returnDrafts';

export type ChosenLine = NonNullable<ReturnInput['lines']>[number];

/** The quote for these lines. Undefined until the prices of the exchanges are known. */
function usePreview(order: Order, chosen: ChosenLine[]) {
  const picks = order.lines.flatMap((line) =>
    chosen.filter(({ lineId }) => lineId === line.id).map((pick) => ({ ...pick, line })),
  );
  const exchanges = picks.filter(({ exchangeFor }) => exchangeFor);
  const variants = useSwappables(exchanges.map(({ line }) => line));
  const parts = picks.map(({ line, lineId, qty, exchangeFor }) => {
    const variant = variants.find(({ variantId }) => variantId === exchangeFor);
    const exchange = variant && {
      ...variant,
      unitPriceCents: exchangePrice(line, variant.variantId, variant.unitPriceCents),
    };
    return { line, lineId, qty, exchange };
  });
  const wanted = (variantId: string) =>
    sum(exchanges, ({ exchangeFor, qty }) => (exchangeFor === variantId ? qty : 0));
  const priced = parts.filter(({ exchange }) => exchange).length === exchanges.length;
  return {
    quote: priced ? planReturn(order, parts).quote : undefined,
    short: parts.find(({ exchange }) => exchange && exchange.stock < wanted(exchange.variantId)),
  };
}

/** A return being written: kept on the device at every change, and priced as it changes. */
export function useReturnForm(order: Order, exchanging: boolean) {
  const draftId = returnDraftId(order);
  const returnable = order.lines.filter(unitsKept);
  const photos = usePhotos(draftId, { max: LIMITS.returnPhotos, orderId: order.id });
  const ticked = (line: OrderLine): ChosenLine => ({
    lineId: line.id,
    qty: 1,
    exchangeFor: exchanging ? line.variantId : null,
  });
  const blank: ReturnInput = {
    lines: sum(returnable, unitsKept) === 1 ? returnable.map(ticked) : [],
    reason: '',
    refundTo: null,
  };
  const form = useForm({
    resolver: zodResolver(returnInput),
    defaultValues: savedReturnDraft(draftId) ?? blank,
  });
  const { subscribe, control } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveReturnDraft(draftId, values),
      }),
    [subscribe, draftId],
  );

  const { value: chosen = [], onChange } = useController({ control, name: 'lines' }).field;

  return {
    ...usePreview(order, joinAlike(chosen)),
    ...{ form, photos, returnable, chosen, ticked },
    /** With no parts the line is unticked. */
    choose(line: OrderLine, parts: ChosenLine[]) {
      onChange([...chosen.filter(({ lineId }) => lineId !== line.id), ...parts]);
      if (form.formState.isSubmitted) void form.trigger('reason');
    },
    forget() {
      saveReturnDraft(draftId, null);
      photos.clear();
    },
  };
}

export type ReturnDraft = ReturnType<typeof useReturnForm>;
