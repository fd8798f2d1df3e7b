import { showroom } from '@showroom/domain/api/shop';
import { expect, test } from 'vitest';
import { answerOf } from '../answers';

test('an answer made from a row leaves out the columns that its schema does not name', () => {
  const row = { nameAr: 'المزة', nameEn: null, seq: 7, rentCents: 90_000 };
  const schema = showroom.pick({ nameAr: true, nameEn: true });
  expect(answerOf(schema, row)).toStrictEqual({ nameAr: 'المزة', nameEn: null });
});
