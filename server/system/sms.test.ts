import { beforeAll, describe, expect, it } from 'vitest';
import { placeOrder } from '../src/__tests__/buying';
import { newPhone, signInAt } from '../src/__tests__/client';
import { RUG } from '../src/__tests__/realShop';
import { kannelGateway } from '../src/sms';
import { signInText, stepText } from '../src/sms/texts';
import { startKannel } from './support/kannel';
import { useCluster } from './support/postgres';
import { realShop } from './support/showroom';

const cluster = useCluster();
const LONG = 'سجادة فارسية 200×300، بسعر $1,250.00 + توصيل 100% مجاني & سريع؟ '.repeat(3) + 'شكراً';

let kannel;
beforeAll(async () => void (kannel = await startKannel()));

describe('a text longer than one SMS', () => {
  it("arrives whole, as parts that the phone joins, with the manual's settings", async () => {
    const phone = newPhone();
    expect(await kannelGateway(kannel.url).send(phone, LONG)).toBe('accepted');
    await expect.poll(() => kannel.textsTo(phone).join('')).toBe(LONG);
    const places = kannel.partsTo(phone).map(({ header }) => `${header[5]} of ${header[4]}`);
    expect(places).toEqual(['1 of 3', '2 of 3', '3 of 3']);
  });

  it("is cut at 70 characters by Kannel's defaults, which is why ours are shorter", async () => {
    const plain = await startKannel((settings) =>
      settings.replace(/^(max-messages|concatenation).*\n/gm, ''),
    );
    const phone = newPhone();
    expect(await kannelGateway(plain.url).send(phone, LONG)).toBe('accepted');
    await expect.poll(() => plain.textsTo(phone)).toEqual([LONG.slice(0, 70)]);
  });
});

it('a Kannel that queues while its operator is away has not sent a code', async () => {
  const queuing = await startKannel((settings) => settings.replace(/^sms-outgoing.*\n/m, ''));
  const [gateway, phone] = [kannelGateway(queuing.url), newPhone()];
  await queuing.loseOperator();
  expect(await gateway.sendNow(newPhone(), signInText('123456'))).toBe(false);
  expect(await gateway.send(phone, 'لاحقاً')).toBe('accepted');
  await queuing.linkOperator();
  await expect.poll(() => queuing.textsTo(phone)).toEqual(['لاحقاً']);
});

describe('a real shop', () => {
  let shop, server, counter;
  beforeAll(async () => {
    shop = await realShop(cluster, kannel.url);
    ({ server, counter } = await shop.open(kannel.codeFor));
  });

  const order = () => placeOrder(counter, { buy: { [RUG]: 1 } });
  const askForCode = () => server.anyone.call('POST', '/auth/otp', { phone: newPhone() });
  const expectConfirmation = ({ contactPhone, number }) =>
    expect
      .poll(() => kannel.textsTo(contactPhone))
      .toEqual([stepText(number, 'payment_confirmed')]);

  it('sends a sign-in code in Arabic, and the code works', async () => {
    const { phone, user } = await signInAt(server.url, newPhone(), {}, kannel.codeFor);
    expect(user.phone).toBe(phone);
    expect(kannel.textsTo(phone)).toEqual([signInText(await kannel.codeFor(phone))]);
  });

  it('says to try again when the gateway is too slow', async () => {
    kannel.smsbox.child.kill('SIGSTOP');
    const answer = await askForCode();
    kannel.smsbox.child.kill('SIGCONT');
    expect(answer.status).toBe(503);
    expect(answer.body.error).toEqual({
      code: 'unavailable',
      message: 'The code could not be sent; try again',
    });
    expect((await askForCode()).status).toBe(200);
  });

  it('confirms an order while the gateway is stopped, and says so when it is back', async () => {
    await kannel.smsbox.stop('SIGKILL');
    expect((await askForCode()).code).toBe('unavailable');
    const placed = await order();
    server.output = '';
    expect((await placed.pay()).status).toBe('confirmed');
    await server.printed(/The SMS gateway is not answering/);
    await kannel.startSmsbox();
    await expectConfirmation(placed);
  });

  it('with the operator away says to try again, spends nothing, and sends no old code', async () => {
    const [phone, placed] = [newPhone(), await order()];
    await kannel.loseOperator();
    for (let tries = 0; tries < 7; tries++) {
      expect(await server.anyone.refusal('/auth/otp', { phone })).toBe('unavailable');
    }
    await placed.pay();
    await kannel.linkOperator();
    await expectConfirmation(placed);
    expect(kannel.textsTo(phone)).toEqual([]);
    await signInAt(server.url, phone, {}, kannel.codeFor);
    expect(kannel.textsTo(phone)).toHaveLength(1);
  });

  it('keeps a message while its password is wrong, and logs that', async () => {
    const placed = await order();
    const proof = await placed.prove();
    await server.stop();
    const mistaken = await shop.serve({ SMS_URL: `${kannel.url}-mistyped` });
    await mistaken.anyone.post(`${proof}/approve`, {}, counter.staff.headers);
    await mistaken.printed(/refused a message.*"status":403/);
    await mistaken.stop();
    expect(mistaken.output).not.toContain('SMS_PASSWORD');
    expect(kannel.textsTo(placed.contactPhone)).toEqual([]);

    await shop.serve();
    await expectConfirmation(placed);
  });
});
