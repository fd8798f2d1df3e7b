import type { AttemptedOrder, AttemptQuery, AttemptVerdict } from '@showroom/domain/api/attempts';
import { KEY_LIFE } from '@showroom/domain/time';

import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n';
import { changeCart, useCart } from '@/stores/cart';
import { moveCheckout, useCheckout } from '@/stores/checkout';
import { changeDraft, clearDraft } from '@/stores/checkoutDraft';
import type { OrderAttempt } from '@/stores/checkoutMachine';
import { currentUser, saveOrderToken } from '@/stores/session';

import { api } from './api';
import { refreshQueries } from './queryClient';
import { serverNow } from './serverClock';

/** False once its buyer has signed out, which leaves nothing of theirs on the device. */
export const isCurrent = ({ idempotencyKey }: OrderAttempt) =>
  useCheckout.getState().attempt?.idempotencyKey === idempotencyKey;

/** The cart changes hands only while no attempt is open, so it still names the attempt's account. */
const accountOf = ({ asGuest }: OrderAttempt) =>
  asGuest ? null : (useCart.getState().ownerId ?? currentUser()?.id);

function keepAddress({ request, idempotencyKey }: OrderAttempt) {
  api.post('/me/addresses', request.address, { idempotencyKey }).then(
    () => refreshQueries('account'),
    () => showToast(i18n.t('addressNotSaved'), { tone: 'error' }),
  );
}

/** Each step can be repeated, and the attempt goes last: the app may be closed between any two. */
export async function finishOrder(attempt: OrderAttempt, placed: AttemptedOrder): Promise<void> {
  if (!isCurrent(attempt)) return;
  const { idempotencyKey: key, request, asGuest } = attempt;
  const { id, number, totalCents, accessToken } = placed;
  const late = useCheckout.getState().phase === 'unanswered';
  if (accessToken) await saveOrderToken(id, accessToken);
  await changeCart({ type: 'ordered', key, lines: request.lines, byAccount: !asGuest });
  if (attempt.saveAddress && currentUser()?.id === accountOf(attempt)) keepAddress(attempt);

  const newCheckout = late && useCart.getState().lines.length > 0;
  if (newCheckout) changeDraft({ pointsWanted: undefined, seen: undefined });
  else clearDraft();
  const order = { id, number, totalCents };
  const outcome = { kind: 'placed', order, late, newCheckout } as const;
  await moveCheckout({ type: 'answered', key, outcome });
  void refreshQueries('catalogue');
  if (late) void refreshQueries('orders', 'account');
}

/** Asks the shop what became of an unanswered order. After that it can no longer land. */
export async function resolveAttempt(): Promise<void> {
  const { phase, attempt } = useCheckout.getState();
  if (phase !== 'unanswered') return;
  const key = attempt.idempotencyKey;
  const query: AttemptQuery = { idempotencyKey: key, accountId: accountOf(attempt) };
  const { order } = await api.post<AttemptVerdict>('/orders/attempts/resolve', query);
  if (order) return finishOrder(attempt, order);
  const kind = serverNow() - attempt.at < KEY_LIFE ? 'neverArrived' : 'forgotten';
  await moveCheckout({ type: 'answered', key, outcome: { kind } });
}
