import {
  cart,
  cartChanges,
  cartMerge,
  cartQuantity,
  type Cart,
} from '@showroom/domain/api/account';
import { variantParams } from '@showroom/domain/api/fields';
import { LIMITS } from '@showroom/domain/limits';
import { sumQuantities } from '@showroom/domain/totals';
import { and, eq } from 'drizzle-orm';
import { variantsForSale, type WithCatalogue } from '../catalogue';
import type { Sql } from '../database';
import { change, forAccount, requiredKeyOf, type Routes } from '../http';
import { found, quantityUnavailable } from '../refusal';
import { accountOf, lockAccount } from '../viewer';
import { cartLines } from './tables';

async function setQuantity(tx: Sql, userId: string, variantId: string, qty: number) {
  if (qty === 0) {
    await tx
      .delete(cartLines)
      .where(and(eq(cartLines.userId, userId), eq(cartLines.variantId, variantId)));
    return;
  }
  await tx
    .insert(cartLines)
    .values({ userId, variantId, qty })
    .onConflictDoUpdate({ target: [cartLines.userId, cartLines.variantId], set: { qty } });
}

function linesOf(db: Sql, userId: string) {
  return db.select().from(cartLines).where(eq(cartLines.userId, userId)).orderBy(cartLines.seq);
}

/** Moves each line by its `qty`, up or down. The caller has locked the account. */
async function addToCart(tx: Sql, userId: string, moves: { variantId: string; qty: number }[]) {
  const held = await linesOf(tx, userId);
  for (const [variantId, move] of sumQuantities(moves, (line) => line.variantId)) {
    const before = held.find((line) => line.variantId === variantId)?.qty ?? 0;
    const qty = Math.max(0, Math.min(before + move, LIMITS.lineQty));
    if (qty !== before) await setQuantity(tx, userId, variantId, qty);
  }
}

/** Ordered units leave the cart, and the rest stay. */
export function takeFromCart(tx: Sql, userId: string, lines: { variantId: string; qty: number }[]) {
  const moves = lines.map(({ variantId, qty }) => ({ variantId, qty: -qty }));
  return addToCart(tx, userId, moves);
}

export const cartRoutes: Routes<WithCatalogue> = (api, shop) => {
  const response = { 200: cart };

  async function cartOf(db: Sql, userId: string): Promise<Cart> {
    const lines = (await linesOf(db, userId)).flatMap(({ variantId, qty }) => {
      const summary = shop.catalogue.summaryOf(variantId);
      return summary ? [{ ...summary, qty }] : [];
    });
    return { lines };
  }

  api.get('/cart', { config: forAccount, schema: { response } }, (request) =>
    cartOf(shop.db.sql, accountOf(request).id),
  );

  api.put(
    '/cart/lines/:variantId',
    { config: forAccount, schema: { params: variantParams, body: cartQuantity, response } },
    (request) =>
      change(shop, request, async (tx) => {
        const { id } = await lockAccount(tx, accountOf(request).id);
        const [variant] = await variantsForSale(tx, [request.params.variantId]);
        const { variantId, stock, unitPriceCents } = found(variant, 'Variant');
        if (request.body.qty > stock)
          throw quantityUnavailable([{ variantId, stock, unitPriceCents }]);
        await setQuantity(tx, id, variantId, request.body.qty);
        return cartOf(tx, id);
      }),
  );

  api.post(
    '/cart/changes',
    { config: forAccount, schema: { body: cartChanges, response } },
    (request) => {
      requiredKeyOf(request);
      const { lines } = request.body;
      return change(shop, request, async (tx) => {
        const { id } = await lockAccount(tx, accountOf(request).id);
        const variants = await variantsForSale(
          tx,
          lines.map(({ variantId }) => variantId),
        );
        const moves = lines
          .filter((line) => variants.some(({ variantId }) => variantId === line.variantId))
          .map(({ variantId, delta }) => ({ variantId, qty: delta }));
        await addToCart(tx, id, moves);
        return cartOf(tx, id);
      });
    },
  );

  api.post(
    '/cart/merge',
    { config: forAccount, schema: { body: cartMerge, response } },
    (request) => {
      requiredKeyOf(request);
      const { lines, keepSoldOut } = request.body;
      return change(shop, request, async (tx) => {
        const { id } = await lockAccount(tx, accountOf(request).id);
        const wanted = sumQuantities(
          [...lines, ...(await linesOf(tx, id))],
          (line) => line.variantId,
        );
        const variants = await variantsForSale(
          tx,
          lines.map(({ variantId }) => variantId),
        );
        for (const [variantId, qty] of wanted) {
          const stock = variants.find((variant) => variant.variantId === variantId)?.stock;
          if (stock === undefined) continue;
          const most = stock === 0 && keepSoldOut ? qty : stock;
          await setQuantity(tx, id, variantId, Math.min(qty, most, LIMITS.lineQty));
        }
        return cartOf(tx, id);
      });
    },
  );
};
