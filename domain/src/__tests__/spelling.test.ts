import { expect, it } from 'vitest';
import { foldText, spellingKey, tidyName } from '../spelling';

it.each([
  ['أسود', 'اسود', 'أَسْوَد', 'أسود'.normalize('NFD'), 'أســود', '\u200fأسود ', 'ﺃﺳﻮﺩ'],
  ['رمادي', 'رمادى', 'رمادی'],
  ['قطيفة', 'قطيفه'],
  ['بيج دافئ', 'بيج دافىء', 'بيج  دافي'],
  ['أوف وايت', 'اوفوايت', 'اوف\u00a0وايت'],
  ['Off White', 'off white', 'OFFWHITE'],
  ['200 × 300', '200×300', '٢٠٠×٣٠٠'],
])('%s has one key however it is spelled', (...spellings) => {
  expect(new Set(spellings.map(spellingKey)).size).toBe(1);
});

it.each([
  ['بيج', 'بيج فاتح'],
  ['بني', 'لبني'],
  ['1 20', '120'],
  ['200×300', '300×200'],
])('keeps %s apart from %s', (one, other) => {
  expect(spellingKey(one)).not.toBe(spellingKey(other));
});

it('keeps the words of a text apart', () => {
  expect(foldText(' أحمد   مُصطفى ')).toBe('احمد مصطفي');
});

it('keeps a name as typed, less what cannot be seen', () => {
  expect(tidyName(`\u200f ${'أزرق'.normalize('NFD')}  غامق `)).toBe('أزرق غامق');
});
