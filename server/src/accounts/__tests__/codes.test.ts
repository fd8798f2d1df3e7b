import { DAY, MINUTE } from '@showroom/domain/time';
import { expect, test, vi } from 'vitest';
import { newAddress, newPhone, OWNER_PHONE } from '../../__tests__/client';
import { passTime, useShop } from '../../__tests__/harness';

const shop = useShop();
const ask = (phone) => shop.anyone.refusal('/auth/otp', { phone });
const verify = (phone, code, as = shop.anyone) => as.refusal('/auth/verify', { phone, code });

test('wrong codes lock nobody out while no code is live', async () => {
  for (let wrong = 0; wrong < 8; wrong++) {
    expect(await verify(OWNER_PHONE, '111111')).toBe('wrong_code');
  }
  expect((await shop.signIn(OWNER_PHONE)).user.owner).toBe(true);
});

test('an address gets 50 wrong codes in ten minutes, over any number of phones', async () => {
  const guesser = shop.anyone.with({ 'x-forwarded-for': newAddress() });
  const phones = Array.from({ length: 13 }, newPhone);
  await Promise.all(phones.map(ask));
  for (let wrong = 0; wrong < 50; wrong++) {
    expect(await verify(phones[wrong % 13], '111111', guesser)).toBe('wrong_code');
  }
  expect(await verify(phones[0], '000000', guesser)).toBe('too_many_attempts');
  expect(await verify(phones[0], '000000')).toBeUndefined();
  passTime(10 * MINUTE);
  expect(await verify(phones[1], '111111', guesser)).toBe('wrong_code');
});

test("past the day's ceiling only known phones get a code, and staff are told once", async () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const known = await shop.signIn();
  passTime(DAY);
  shop.mode.newPhoneCodesPerDay = 3;
  const answers = await Promise.all(Array.from({ length: 6 }, () => ask(newPhone())));
  expect(answers.filter((code) => code === 'too_many_attempts')).toHaveLength(3);
  expect(await ask(known.phone)).toBeUndefined();
  expect((await shop.staff.get('/notifications')).items).toMatchObject([{ kind: 'code_ceiling' }]);
  expect((await known.get('/notifications')).items).toEqual([]);
  expect(logged.mock.calls).toEqual([[expect.stringContaining('NEW_PHONE_CODES_PER_DAY')]]);
  passTime(DAY);
  expect(await ask(newPhone())).toBeUndefined();
});
