import { zodResolver } from '@hookform/resolvers/zod';
import type { ChangeInput } from '@showroom/domain/api/changes';
import type { Order, OrderLine } from '@showroom/domain/api/orders';
import { keepsFee, planChange } from '@showroom/domain/orderChange';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useGovernorates } from '@/services/shop';

import { lineChangesOf, type LineDraft, unitsLeave } from './lineDraft';
import {
  changeFields,
  type CheckedChange,
  fieldsOf,
  placeDiffers,
  type TypedChange,
} from './typedFields';
import { useSwappables } from './useSwappables';

/** Undefined until the form names a governorate that the shop delivers to. */
function useFee(order: Order, { fulfilment, address }: TypedChange['place']): number | undefined {
  const { data: governorates } = useGovernorates();
  if (fulfilment === 'pickup') return 0;
  if (keepsFee(order, address.governorateId)) return order.deliveryFeeCents;
  return governorates?.find(({ id }) => id === address.governorateId)?.deliveryFeeCents;
}

/** A change being written, priced at each tap by the plan that the server will run. */
export function useChangeForm(order: Order, forStaff: boolean) {
  const [saved] = useState(() => fieldsOf(order));
  const form = useForm({ resolver: zodResolver(changeFields(forStaff)), defaultValues: saved });
  const [place, contactName, contactPhone] = useWatch({
    control: form.control,
    name: ['place', 'contactName', 'contactPhone'],
  });
  const [drafts, setDrafts] = useState<Record<string, LineDraft>>({});
  const draftOf = (line: OrderLine) => drafts[line.id] ?? { qty: line.qty };

  const variants = useSwappables(order.lines.filter((line) => draftOf(line).variantId));
  const lines = order.lines.flatMap((line) => lineChangesOf(line, draftOf(line)));
  const deliveryFeeCents = useFee(order, place);
  const plan =
    deliveryFeeCents === undefined
      ? undefined
      : planChange(order, { lines, deliveryFeeCents }, variants);
  const moves = placeDiffers(order, place);
  const newName = contactName !== saved.contactName;
  const newPhone = contactPhone !== saved.contactPhone;
  const edited = { pieces: lines.length > 0, place: moves, contact: newName || newPhone };

  return {
    form,
    edited,
    plan,
    draftOf,
    setDraft: (line: OrderLine, draft: LineDraft) =>
      setDrafts((before) => ({ ...before, [line.id]: draft })),
    touched: Object.values(edited).includes(true),
    restockUnsaid:
      forStaff &&
      order.lines.some(
        (line) => unitsLeave(line, draftOf(line)) && draftOf(line).restock === undefined,
      ),
    /** Names only what was edited, so that nothing else can be written over. */
    wishOf: (checked: CheckedChange): ChangeInput => ({
      lines,
      ...(moves && checked.place),
      ...(newName && { contactName: checked.contactName }),
      ...(newPhone && { contactPhone: checked.contactPhone }),
      reason: checked.reason,
      revision: order.revision,
    }),
  };
}

export type ChangeDraft = ReturnType<typeof useChangeForm>;
