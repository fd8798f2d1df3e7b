import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { cleanDigits } from './typed';

function parse(text: string) {
  return parsePhoneNumberFromString(cleanDigits(text), { defaultCountry: 'SY', extract: false });
}

const SYRIAN_MOBILE = /^\+9639\d{8}$/;

/** A Syrian mobile in E.164. The library's `isValid` refuses prefixes that are in use. */
export function parseMobile(text: string): string | null {
  const number = SYRIAN_MOBILE.test(text) ? text : parse(text)?.number;
  return number && SYRIAN_MOBILE.test(number) ? number : null;
}

/** Any number that can be dialled, such as a showroom's landline. */
export function parseDiallable(text: string): string | null {
  const parsed = parse(text);
  return parsed?.isPossible() ? parsed.number : null;
}
