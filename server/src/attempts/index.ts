import { attemptQuery, attemptVerdict } from '@showroom/domain/api/attempts';
import type { Order } from '@showroom/domain/api/orders';
import { HOUR } from '@showroom/domain/time';
import { answerOrCloseKey, type Routes } from '../http';
import { addressLimitOf, spendAttempt } from '../limits';
import { orderTokenOf } from '../orders';

// Closing a key stores a row for a stranger. A buyer needs one for each order that a bad line lost.
const keysClosedFrom = addressLimitOf('closed keys', 300, HOUR);

export const attemptRoutes: Routes = (api, { db }) => {
  api.post(
    '/orders/attempts/resolve',
    { schema: { body: attemptQuery, response: { 200: attemptVerdict } } },
    async ({ body: { idempotencyKey: key, accountId }, ip }) => {
      const use = { method: 'POST', url: `${api.prefix}/orders`, caller: accountId, key };
      const placed = await db.transaction((tx) =>
        answerOrCloseKey<Order>(tx, use, () => spendAttempt(tx, keysClosedFrom(ip))),
      );
      if (!placed) return { order: null };
      const { id, number, totalCents, placedAsGuest } = placed;
      const accessToken = placedAsGuest ? orderTokenOf(id, key) : undefined;
      return { order: { id, number, totalCents, accessToken } };
    },
  );
};
