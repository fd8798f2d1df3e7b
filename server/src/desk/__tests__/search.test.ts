import { deskSearchOf } from '@showroom/domain/desk';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { placeOrder } from '../../__tests__/buying';
import { useShop } from '../../__tests__/harness';

const shop = useShop();
const made = {};

const list = (name, query) => shop.staff.get(`/staff/${name}?${new URLSearchParams(query)}`);
const namesOf = (ids) => ids.map((id) => Object.keys(made).find((name) => made[name].id === id));
const orders = async (query) => namesOf((await list('orders', query)).items.map(({ id }) => id));
const proofs = async (query) =>
  namesOf((await list('proofs', query)).items.map(({ orderId }) => orderId));

beforeAll(async () => {
  const buy = (qty) => ({ 'CSH-01-01': qty });
  made.khatib = await placeOrder(shop, {
    ...{ contactName: 'أَحْمد مصطفى الخطيـب', contactPhone: '0933 765 432', buy: buy(1) },
  });
  made.fatima = await placeOrder(shop, {
    ...{ contactName: 'فاطمة عبد الله', contactPhone: '0944111222', buy: buy(2) },
    paymentMethod: 'ersal',
  });
  made.jose = await placeOrder(shop, {
    ...{ contactName: 'José O’Neil', contactPhone: '0955000999', buy: buy(3) },
  });
  await shop.staff.post(`${await made.fatima.prove({ reference: 'FIRST-18462789' })}/approve`, {
    receivedCents: 1234,
  });
  await made.fatima.prove({ reference: 'NEXT99887766', senderName: 'علي إدريس', amountCents: 777 });
  await made.jose.prove({ reference: 'ZZ5544332' });
});

it.each([
  ['الخطيب', 'khatib'],
  ['احمد الخطيب', 'khatib'],
  ['خطيب مصطفي', 'khatib'],
  ['فاطمه', 'fatima'],
  ['عبدالله', 'fatima'],
  ['ادريس', 'fatima'],
  ['على', 'fatima'],
  ['JOSE', 'jose'],
  ["o'neil", 'jose'],
  ['٧٦٥٤٣٢', 'khatib'],
  ['0933 76', 'khatib'],
  ['+963 933 765 432', 'khatib'],
  ['00963933765', 'khatib'],
  ['۴۶۲۷۸۹', 'fatima'],
  ['next 9988', 'fatima'],
  ['$12.34', 'fatima'],
  ['٧٫٧٧', 'fatima'],
])('finds an order by %s', async (q, name) => {
  expect(await orders({ q })).toEqual([name]);
});

it('finds an order by any part of its number, and by its total', async () => {
  const { number, totalCents } = made.jose;
  for (const q of [number, number.slice(2), number.toLowerCase().slice(0, 6), totalCents / 100]) {
    expect(await orders({ q })).toEqual(['jose']);
  }
});

it.each(['%%%%', '____', "'; --", '093', 'اح', 'احمد فاطمة', '\\\\\\\\'])(
  'finds nothing by %s',
  async (q) => {
    expect([await orders({ q }), await proofs({ q })]).toEqual([[], []]);
  },
);

it('folds every Arabic letter and mark the same way in the database as in a search', async () => {
  const block = Array.from({ length: 0x66d - 0x621 }, (_, at) => String.fromCharCode(0x621 + at));
  const names = [block.join(''), 'ٱلرحمٰن یک ۱۲۳ ﻻ ﷲ\u200f', 'Ünal-Çelik (Jr.)'];
  for (const name of names) {
    const { rows } = await shop.db.sql.execute(sql`select search_text(${name}) as folded`);
    expect(rows[0].folded).toBe(deskSearchOf(name).parts.join(''));
  }
});

it('matches a waiting proof by its own reference only, and keeps to the method', async () => {
  expect(await proofs({ q: '7766' })).toEqual(['fatima']);
  expect(await proofs({ q: '7.77' })).toEqual(['fatima']);
  expect(await proofs({ q: 'فاطمه' })).toEqual(['fatima']);
  expect(await proofs({ q: '18462789' })).toEqual([]);
  expect(await proofs({ method: 'sham_cash' })).toEqual(['jose']);
  expect(await proofs({ q: '7766', method: 'sham_cash' })).toEqual([]);
  expect(await orders({ owing: 'due' })).toEqual(['khatib']);
  expect((await shop.staff.get('/staff/counts')).proofsByMethod).toEqual({
    ...{ sham_cash: 1, ersal: 1, bank_alsham: 0 },
  });
});

it('follows a corrected name, and a refund that is sent', async () => {
  const order = (made.later = await placeOrder(shop, { contactName: 'سلمى' }));
  await shop.staff.post(`${order.path}/change`, { contactName: 'رؤى الحلبي', reason: 'خطأ' });
  expect([await orders({ q: 'سلمى' }), await orders({ q: 'رؤي' })]).toEqual([[], ['later']]);
  const { refunds } = await order.pay(order.totalCents + 100);
  await shop.staff.post(`/staff/refunds/${refunds[0].id}/sent`, { reference: 'BACK314159' });
  expect(await orders({ q: '14159' })).toEqual(['later']);
});

it('follows a waiting proof through a corrected name, a rejection and the next proof', async () => {
  const order = (made.twice = await placeOrder(shop, { contactName: 'ميساء' }));
  const first = await order.prove({ reference: 'ONE27182' });
  await shop.staff.post(`${order.path}/change`, { contactName: 'ليلى', reason: 'خطأ' });
  expect([await proofs({ q: 'ميساء' }), await proofs({ q: 'ليلي' })]).toEqual([[], ['twice']]);
  await shop.staff.post(`${first}/reject`, { reason: 'لم تصل' });
  await order.prove({ reference: 'TWO16180' });
  expect([await proofs({ q: '27182' }), await proofs({ q: '16180' })]).toEqual([[], ['twice']]);
});

it('pages through matches that lie behind thousands of newer orders', async () => {
  await shop.db.sql.execute(sql`
    insert into orders overriding user value
    select (jsonb_populate_record(o, jsonb_build_object(
      'id', gen_random_uuid(), 'number', 'Q-' || lpad(n::text, 6, '0'), 'status', 'cancelled',
      'contact_name', case when n % 700 = 0 then 'هبة الخطيب' else 'زبون' end))).*
    from orders o, generate_series(1, 2200) as n where id = ${made.jose.id} order by n`);
  const seen = [];
  for (let cursor; cursor !== null;) {
    const page = await list('orders', { q: 'الخطيب', limit: 2, ...(cursor && { cursor }) });
    seen.push(...page.items.map(({ number }) => number));
    cursor = page.nextCursor ?? null;
  }
  expect(seen).toEqual(['Q-002100', 'Q-001400', 'Q-000700', made.khatib.number]);
  expect(await orders({ q: '$12.34' })).toEqual(['fatima']);
  expect(await orders({ q: 'الخطيب', status: 'pending_payment' })).toEqual(['khatib']);
  expect((await list('orders', { q: 'الخطيب', status: 'cancelled' })).items).toHaveLength(3);
});
