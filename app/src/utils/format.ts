import { formatCents } from '@showroom/domain/money';
import { stripMarks } from '@showroom/domain/typed';
import { isolate, ltr } from './ltr';

/** `$1,250.00`, safe to place inside a sentence in either language. */
export const money = (cents: number) => ltr(formatCents(cents));

/** `0933 123 456` for a Syrian mobile; any other number as it is. */
export const phoneText = (phone: string) =>
  ltr(phone.replace(/^\+963(9\d\d)(\d{3})(\d{3})$/, '0$1 $2 $3'));

/** The same as a field's text, which has no marks of direction. */
export const typedPhone = (phone: string | null) => (phone ? stripMarks(phoneText(phone)) : '');

/** Staff who gave no name are known by their phone. */
export const staffNameText = (name: string) =>
  name.startsWith('+') ? phoneText(name) : isolate(name);
