import { idParams } from '@showroom/domain/api/fields';
import * as contract from '@showroom/domain/api/manage-catalogue';
import { LIMITS } from '@showroom/domain/limits';
import { onShelf } from '@showroom/domain/stock';
import type * as z from 'zod';
import { change, type Routes } from '../../http';
import { invalid, quantityUnavailable } from '../../refusal';
import { lockVariants, moveShelf } from '../stock';
import { staffVariant } from './views';

/** How many units reach or leave the shelf. */
function shelfMove(variant: contract.StaffVariant, asked: z.output<typeof contract.stockChange>) {
  const { id: variantId, priceCents: unitPriceCents, stock, missing } = variant;
  const refusal = (truth: number) =>
    quantityUnavailable([{ variantId, stock: truth, unitPriceCents }]);
  if ('delta' in asked) {
    if (stock + asked.delta < 0) throw refusal(stock);
    if (asked.delta > 0 && stock + asked.delta > LIMITS.stock) {
      throw invalid('delta', 'outOfRange', `Stock cannot pass ${LIMITS.stock}`);
    }
    return asked.delta;
  }
  const truth = asked.onShelf ? onShelf(variant) : stock;
  if (asked.from !== truth) throw refusal(truth);
  // Units can be for sale only once the open orders have theirs.
  return asked.to - truth + (!asked.onShelf && asked.to > 0 ? missing : 0);
}

export const stockRoutes: Routes = (api, shop) => {
  api.post(
    '/staff/variants/:id/stock',
    {
      schema: {
        params: idParams,
        body: contract.stockChange,
        response: { 200: contract.staffVariant },
      },
    },
    (request) =>
      change(shop, request, async (tx) => {
        const { id } = request.params;
        await lockVariants(tx, [id]);
        await moveShelf(tx, new Map([[id, shelfMove(await staffVariant(tx, id), request.body)]]));
        return staffVariant(tx, id);
      }),
  );
};
