import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { BREACHES_SQL } from '../../src/__tests__/books';
import { checkoutFor, newReference, photo } from '../../src/__tests__/buying';
import { clientOf, newPhone, withKey } from '../../src/__tests__/client';
import { until } from './processes';

const BUYERS = 4;

/**
 * Buyers who order, send a receipt and are approved; every other one is then cancelled and
 * refunded. Like the app, each repeats an unanswered request with its key, on any of `servers`.
 */
export async function startTraffic(servers, counter, sku) {
  const checkout = await checkoutFor(counter, counter.anyone, { [sku]: 1 });
  const receipt = await photo();
  const staff = counter.staff.headers;
  let turn = 0;
  let stopping = false;
  let uploading = 0;
  let failure;
  const anyServer = (headers) => clientOf(servers[turn++ % servers.length].url, headers);

  const traffic = {
    /** What the shop has acknowledged of each finished order. */
    done: [],
    troubles: { unanswered: 0, unavailable: 0, uploads: 0 },
    async until(check) {
      await until(() => failure || check());
      if (failure) throw failure;
    },
    flows(orders = 2 * BUYERS) {
      const target = traffic.done.length + orders;
      return traffic.until(() => traffic.done.length >= target);
    },
    /** Runs `change` at a moment when no upload is under way. */
    between: (change) => traffic.until(() => uploading === 0 && (change(), true)),
    abandon: () => void (failure ??= new Error('The test has ended')),
    async stop() {
      stopping = true;
      await Promise.all(buyers);
      if (failure) throw failure;
    },
  };

  async function insist(headers, path, body) {
    const key = withKey();
    while (!failure) {
      const answer = await anyServer(headers)
        .call('POST', path, body, key)
        .catch(() => undefined);
      if (answer?.status < 300) return answer.body;
      if (answer && answer.code !== 'unavailable')
        throw new Error(`${path}: ${JSON.stringify(answer.body)}`);
      traffic.troubles[answer ? 'unavailable' : 'unanswered']++;
      await sleep(50);
    }
    throw failure;
  }

  async function buy(refunded) {
    const phone = newPhone();
    const { id, number, accessToken, totalCents } = await insist({}, '/orders', {
      ...checkout,
      contactPhone: phone,
    });
    const buyer = { 'x-order-token': accessToken };
    // When the photo fails, the typed reference still works.
    uploading++;
    const upload = await anyServer(buyer)
      .upload(receipt)
      .catch(() => undefined);
    uploading--;
    if (upload?.status >= 300 && upload.code !== 'unavailable') throw new Error(upload.code);
    if (upload?.code) traffic.troubles.uploads++;
    const receiptKey = upload?.body.key;
    const { proofs } = await insist(buyer, `/orders/${id}/proof`, {
      reference: newReference(),
      receiptKey,
    });
    await insist(staff, `/staff/proofs/${proofs[0].id}/approve`, { receivedCents: totalCents });
    const order = { id, number, phone, receiptKey, proof: proofs[0].id, refund: null };
    if (refunded) {
      const cancel = { status: 'cancelled', note: 'بطلب من الزبون' };
      order.refund = (await insist(staff, `/staff/orders/${id}/status`, cancel)).refunds[0].id;
      await insist(staff, `/staff/refunds/${order.refund}/sent`, { reference: newReference() });
    }
    traffic.done.push(order);
  }

  const buyers = Array.from({ length: BUYERS }, async (_, buyer) => {
    try {
      for (let orders = buyer; !stopping; orders++) await buy(orders % 2 === 0);
    } catch (error) {
      failure ??= error;
    }
  });
  return traffic;
}

/** The database holds what was acknowledged, each thing once, and nothing else. */
export async function expectExactly(done, { query, counter, sku, stockAtFirst }) {
  const stored = await query(`select o.id, p.id as proof, r.id as refund,
      array(select step from order_events where order_id = o.id order by seq) as steps
    from orders o left join proofs p on p.order_id = o.id left join refunds r on r.order_id = o.id`);
  const paid = ['placed', 'proof_sent', 'payment_confirmed'];
  const refunded = [...paid, 'cancelled_by_staff', 'refund_due', 'refund_sent'];
  const acknowledged = done.map(({ id, proof, refund }) => {
    return { id, proof, refund, steps: refund ? refunded : paid };
  });
  const byId = (one, other) => one.id.localeCompare(other.id);
  expect(stored.sort(byId)).toEqual(acknowledged.sort(byId));
  expect(await query(BREACHES_SQL)).toEqual([]);

  const sold = done.filter(({ refund }) => !refund).length;
  await expect.poll(() => counter.stockOf(sku)).toBe(stockAtFirst - sold);
  const receipts = done.flatMap(({ receiptKey }) => receiptKey ?? []);
  expect(receipts.length).toBeGreaterThan(0);
  for (const key of receipts) await counter.staff.get(`/media/${key}`);
}
