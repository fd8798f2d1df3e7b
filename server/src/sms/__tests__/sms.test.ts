import { ORDER_STEPS } from '@showroom/domain/orderSteps';
import { DAY, MINUTE, SECOND } from '@showroom/domain/time';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { placeOrder } from '../../__tests__/buying';
import { newPhone, signInAt } from '../../__tests__/client';
import { passTime, useShop } from '../../__tests__/harness';
import { furnishHere, RUG } from '../../__tests__/realShop';
import { kannelGateway } from '..';
import { goesBySms, movedText, signInText, stepText } from '../texts';
import { GATEWAY_PASSWORD, startGateway } from './standIn';

const gateway = await startGateway();
const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
const shop = useShop({ sms: kannelGateway(gateway.url) });
let counter;

beforeAll(async () => void (counter = await furnishHere(shop, gateway.codeFor)));
afterEach(() => void Object.assign(gateway, { answer: 202, barred: undefined }));
afterAll(() => gateway.close());

const order = () => placeOrder(counter, { buy: { [RUG]: 1 } });

async function sweepAfter(milliseconds) {
  passTime(milliseconds);
  await shop.sweep();
}

describe('the gateway', () => {
  it('is sent the text as UTF-8, to be delivered as UCS-2', async () => {
    const text = 'أهلاً & 100% + ؟\n#2';
    expect(await kannelGateway(gateway.url).send('+963933123456', text)).toBe('accepted');
    expect(gateway.taken.at(-1)).toMatchObject({
      to: '+963933123456',
      text,
      coding: '2',
      charset: 'UTF-8',
    });
  });

  it.each([
    [503, 'retry'],
    ['never', 'retry'],
    ['hang up', 'retry'],
    [400, 'refused'],
    [302, 'refused'],
  ])('answering %s means %s, and logs no secret', async (answer, outcome) => {
    gateway.answer = answer;
    logged.mockClear();
    const timeout = answer === 'never' ? 50 : undefined;
    expect(await kannelGateway(gateway.url, timeout).send(newPhone(), '471147')).toBe(outcome);
    expect(logged).toHaveBeenCalledOnce();
    expect(logged.mock.calls.join()).not.toMatch(new RegExp(`${GATEWAY_PASSWORD}|471147`));
  });

  it('is never given more than one part, after which Kannel cuts a text by default', () => {
    const steps = ORDER_STEPS.filter(goesBySms);
    expect(steps).toContain('payment_short');
    const texts = steps.map((step) => stepText('A-240517', step, Number.MAX_SAFE_INTEGER));
    expect(
      [signInText('123456'), movedText('A-240517'), ...texts].filter((text) => text.length > 70),
    ).toEqual([]);
  });
});

describe('a sign-in code', () => {
  it.each([503, 403, 'queue'])(
    'can be asked for again and again while the gateway answers %s',
    async (answer) => {
      const phone = newPhone();
      gateway.answer = answer;
      for (let tries = 0; tries < 7; tries++) {
        expect(await shop.anyone.refusal('/auth/otp', { phone })).toBe('unavailable');
      }
      gateway.answer = 202;
      expect((await signInAt(shop.url, phone, {}, gateway.codeFor)).user.phone).toBe(phone);
    },
  );

  it('that only joined a queue soon expires there, and spares the code before it', async () => {
    const phone = newPhone();
    await shop.anyone.post('/auth/otp', { phone });
    gateway.answer = 'queue';
    expect(await shop.anyone.refusal('/auth/otp', { phone })).toBe('unavailable');
    const { text, validity } = gateway.tries.at(-1);
    const verify = (code) => shop.anyone.refusal('/auth/verify', { phone, code });
    expect([validity, await verify(/\d{6}/.exec(text)[0])]).toEqual(['1', 'wrong_code']);
    expect(await verify(gateway.codeFor(phone))).toBeUndefined();
  });
});

describe('order messages', () => {
  it('are left in the queue of a gateway that has no link, and not sent twice', async () => {
    const placed = await order();
    gateway.answer = 'queue';
    await placed.pay();
    await shop.sweep();
    await sweepAfter(MINUTE);
    expect(gateway.tries.filter(({ to }) => to === placed.contactPhone)).toHaveLength(1);
  });

  it('go once for each decision that needs the buyer, and for no other step', async () => {
    const placed = await order();
    await placed.pay(10_000);
    await placed.deliver();
    await shop.sweep();
    await sweepAfter(MINUTE);
    expect(gateway.textsTo(placed.contactPhone)).toEqual([
      `الطلب ${placed.number}: وصلتنا دفعتك. المتبقي $25.50`,
      stepText(placed.number, 'payment_confirmed'),
      stepText(placed.number, 'ready_for_pickup'),
    ]);
  });

  it('tell a guest of a change that staff made, and not of their own', async () => {
    const placed = await placeOrder(counter, { buy: { [RUG]: 3 } });
    const [{ id: lineId, unitPriceCents }] = placed.lines;
    const keep = (qty) => ({ lines: [{ lineId, qty }], expectedTotalCents: qty * unitPriceCents });
    await placed.buyer.post(`${placed.path}/change`, keep(2));
    await shop.sweep();
    expect(gateway.textsTo(placed.contactPhone)).toEqual([]);
    await counter.staff.post(`${placed.path}/change`, { ...keep(1), reason: 'مكسور' });
    await counter.staff.post(`${placed.path}/change`, { contactName: 'سلمى', reason: 'خطأ' });
    await shop.sweep();
    expect(gateway.textsTo(placed.contactPhone)).toEqual([
      stepText(placed.number, 'changed_by_staff'),
      stepText(placed.number, 'balance_due', unitPriceCents),
      stepText(placed.number, 'contact_corrected'),
    ]);
  });

  it.each([503, 'hang up', 403, 400])('outlast %s and keep their order', async (answer) => {
    gateway.answer = answer;
    const placed = await order();
    expect((await placed.pay()).status).toBe('confirmed');
    await shop.sweep();
    await sweepAfter(DAY);
    expect(gateway.tries.filter(({ to }) => to === placed.contactPhone)).toHaveLength(2);

    gateway.answer = 202;
    await placed.move('cancelled', { note: 'نفدت الكمية' });
    await shop.sweep();
    await sweepAfter(10 * MINUTE);
    expect(gateway.textsTo(placed.contactPhone)).toEqual([
      stepText(placed.number, 'payment_confirmed'),
      stepText(placed.number, 'cancelled_by_staff'),
    ]);
  });

  it('to a number that is refused hold up no other, and are tried less and less often', async () => {
    const [refused, other] = [await order(), await order()];
    gateway.barred = refused.contactPhone;
    await refused.pay();
    await other.pay();
    await shop.sweep();
    expect(gateway.textsTo(other.contactPhone)).toHaveLength(1);

    await sweepAfter(DAY);
    const tries = gateway.tries.length;
    await sweepAfter(30 * SECOND);
    expect(gateway.tries).toHaveLength(tries);
  });
});

it("tells the old phone when a guest's order moves, and the new one from then on", async () => {
  const placed = await order();
  const phone = newPhone();
  await placed.buyer.post(`${placed.path}/change`, { contactPhone: phone });
  await placed.pay();
  await sweepAfter(SECOND);
  expect(gateway.taken.filter(({ text }) => text.includes(placed.number))).toMatchObject([
    { to: placed.contactPhone, text: movedText(placed.number) },
    { to: phone, text: stepText(placed.number, 'payment_confirmed') },
  ]);
});
