import { zodResolver } from '@hookform/resolvers/zod';
import { type Order, type ReturnInput, returnInput } from '@showroom/domain/api/orders';
import { LIMITS } from '@showroom/domain/limits';
import { unitsKept } from '@showroom/domain/books';
import { planReturn } from '@showroom/domain/returns';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import { usePhotos } from '@/components/photos/usePhotos';
import { returnDraftId, savedReturnDraft, saveReturnDraft } from '@/stores/returnDrafts';

/** A return being written: kept on the device at every change, and priced as it changes. */
export function useReturnForm(order: Order) {
  const draftId = returnDraftId(order);
  const returnable = order.lines.filter(unitsKept);
  const photos = usePhotos(draftId, { max: LIMITS.returnPhotos, orderId: order.id });
  const blank: ReturnInput = {
    lines: returnable.map((line) => ({ lineId: line.id, qty: unitsKept(line) })),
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

  const { value: chosen = [], onChange: choose } = useController({ control, name: 'lines' }).field;
  const sums = planReturn(order, chosen).quote;

  function forget() {
    saveReturnDraft(draftId, null);
    photos.clear();
  }

  return { form, photos, returnable, chosen, choose, sums, forget };
}
