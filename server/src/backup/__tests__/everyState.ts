import { damascusDay, DAY, HOUR } from '@showroom/domain/time';
import { placeOrder } from '../../__tests__/buying';
import { signInAt } from '../../__tests__/client';

export const REGULAR_PHONE = '+963933000222';
export const LAMP = 'LAMP-1';

const reason = { reason: 'سبب' };
const refundTo = { method: 'ersal', holder: 'صاحب الحساب', accountNumber: '5555' };

/** What happens to an order of two $500 lamps, by the state that it is left in. */
function storiesOf({ staff }) {
  const lastRefund = async (order) => `/staff/refunds/${(await order.read()).refunds.at(-1).id}`;
  const send = async (order, more?) =>
    staff.post(`${await lastRefund(order)}/sent`, {
      reference: `RF${order.number.slice(2)}`,
      ...more,
    });
  const one = (order) => [{ lineId: order.lines[0].id, qty: 1 }];
  const cancel = (order, body?) => order.buyer.post(`${order.path}/cancel`, body);
  const takeBack = ({ proofs }) =>
    staff.post(`/staff/proofs/${proofs.at(-1).id}/take-back`, reason);
  const moveTo =
    (...statuses) =>
    async (order) => {
      await order.pay();
      for (const status of statuses) await order.move(status);
    };
  const afterDelivery = (then) => async (order) => {
    await order.deliver();
    await then(order);
  };
  return {
    delivered: afterDelivery(() => undefined),
    'return requested': afterDelivery((order) => order.askReturn({ lines: one(order), refundTo })),
    'return approved': afterDelivery(async (order) =>
      staff.post(`${await order.askReturn()}/approve`),
    ),
    'return rejected': afterDelivery(async (order) =>
      staff.post(`${await order.askReturn()}/reject`, reason),
    ),
    'return withdrawn': afterDelivery(async (order) => {
      await order.askReturn();
      await order.buyer.post(`${order.path}/return/withdraw`);
    }),
    'part returned with the fee': afterDelivery((order) =>
      order.giveBack(one(order), { restock: false, refundDeliveryFee: true }),
    ),
    'returned and refunded': afterDelivery(async (order) => {
      await order.giveBack();
      await send(order, { method: 'bank_alsham' });
    }),
    'cancelled and refunded': async (order) => {
      await order.pay();
      await cancel(order, { refundTo });
      await send(order);
    },
    'cancelled by staff': async (order) => {
      await moveTo('preparing')(order);
      await order.move('cancelled', { note: 'انكسر', restock: false });
    },
    'paid late': async (order) => {
      await cancel(order);
      await order.pay(4000);
    },
    'late proof waiting': async (order) => {
      await cancel(order);
      await order.prove();
    },
    confirmed: moveTo(),
    preparing: moveTo('preparing'),
    'out for delivery': moveTo('preparing', 'out_for_delivery'),
    'pickup ready': moveTo('preparing', 'ready_for_pickup'),
    overpaid: (order) => order.pay(order.totalCents + 700),
    'overpaid and claimed': async (order) => {
      await order.pay(order.totalCents + 900);
      await staff.post(`${await lastRefund(order)}/claim`);
    },
    'taken back': async (order) => takeBack(await order.pay()),
    rejected: async (order) => staff.post(`${await order.prove()}/reject`, reason),
    short: (order) => order.pay(2500),
    'second part under review': async (order) => {
      await order.pay(2500);
      await order.prove();
    },
    'guest under review': (order) => order.prove(),
    'guest delivered': afterDelivery(() => undefined),
    unpaid: () => undefined,
  };
}

async function stockLamp({ staff }) {
  const product = { code: 'LAMP', department: 'furniture', category: 'إنارة', nameAr: 'مصباح' };
  const { id } = await staff.post('/staff/products', product);
  await staff.post(`/staff/products/${id}/variants`, {
    ...{ sku: LAMP, colour: 'أبيض', sizeLabel: 'كبير', widthCm: 40, lengthCm: 40 },
    ...{ priceCents: 50_033, stock: 100 },
  });
}

/** Leaves an order in every state, over several days, and says how each order and day then reads. */
export async function liveEveryState(counter, codeFor, passTime) {
  const { staff, anyone } = counter;
  await stockLamp(counter);
  const [{ id: governorateId }] = (await staff.get('/staff/governorates')).items;
  await staff.patch(`/staff/governorates/${governorateId}`, {
    deliveryFeeCents: 1500,
    active: true,
  });
  const home = {
    fulfilment: 'delivery',
    address: { governorateId, city: 'دمشق', street: 'المزة' },
  };
  const regular = await signInAt(counter.url, REGULAR_PHONE, { name: 'زبونة' }, codeFor);
  const days = new Set([damascusDay(Date.now())]);
  const placed = { expired: await placeOrder(counter, { as: regular, buy: { [LAMP]: 2 } }) };
  await placed.expired.pay(1000);
  passTime(2 * DAY + HOUR);

  for (const [state, live] of Object.entries(storiesOf(counter))) {
    const as = state.startsWith('guest') ? anyone : regular;
    const pointsUsed = as === regular && state !== 'delivered' ? 100 : 0;
    const place = state.startsWith('pickup') ? {} : home;
    placed[state] = await placeOrder(counter, { as, buy: { [LAMP]: 2 }, pointsUsed, ...place });
    await live(placed[state]);
    days.add(damascusDay(Date.now()));
    passTime(HOUR);
  }

  const readings = { orders: {}, cashbook: {} };
  for (const [state, order] of Object.entries(placed)) readings.orders[state] = await order.read();
  for (const day of days) readings.cashbook[day] = await staff.get(`/staff/cashbook?day=${day}`);
  const { pointsBalance } = await regular.get('/me');
  return { ...readings, pointsBalance, stock: await counter.stockOf(LAMP) };
}
