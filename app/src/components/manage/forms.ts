import * as field from '@showroom/domain/api/fields';
import { productInput, variantInput } from '@showroom/domain/api/manage-catalogue';
import { showroomInput, timeOfDay } from '@showroom/domain/api/shop';
import { type OpeningHours, type Weekday, WEEKDAYS } from '@showroom/domain/hours';
import { plainAmount } from '@showroom/domain/money';
import { damascusInstant } from '@showroom/domain/time';
import { cleanDigits } from '@showroom/domain/typed';
import * as z from 'zod';

// The API's own rules, behind readers for what is typed into a text field.

export const typedWhole = field.parsed((typed) => {
  const digits = cleanDigits(typed);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}, 'invalid');

const price = field.typedAmount.pipe(field.priceCents);
const centimetres = typedWhole.pipe(variantInput.shape.widthCm.unwrap().unwrap());

export const amountText = (cents: number | null | undefined) =>
  typeof cents === 'number' ? plainAmount(cents) : '';

export const productForm = productInput.omit({ relatedIds: true });

export const variantForm = variantInput
  .extend({
    widthCm: centimetres,
    lengthCm: centimetres,
    heightCm: field.optional(centimetres),
    priceCents: price,
    compareAtCents: field.optional(price),
    stock: typedWhole.pipe(variantInput.shape.stock),
  })
  .refine(({ priceCents, compareAtCents }) => !compareAtCents || compareAtCents > priceCents, {
    path: ['compareAtCents'],
    message: 'outOfRange',
  });

const damascusTime = (day: string, time: string) =>
  new Date(damascusInstant(day, time)).toISOString();

export const flashSaleForm = z
  .object({
    salePriceCents: price,
    startsNow: z.boolean(),
    startDay: z.iso.date(),
    startsAt: timeOfDay,
    endDay: z.iso.date(),
    endsAt: timeOfDay,
  })
  .transform(({ salePriceCents, startsNow, startDay, startsAt, endDay, endsAt }) => ({
    salePriceCents,
    startsAt: startsNow ? undefined : damascusTime(startDay, startsAt),
    // Midnight on the last day is the end of that day.
    endsAt: damascusTime(endDay, endsAt === '00:00' ? '24:00' : endsAt),
  }));

/** `33.5138, 36.2765`, as a maps app copies it or as its links hold it. */
export function parseLocation(typed: string): { lat: number; lng: number } | null {
  const pair = /(-?\d+\.\d+)°?(?:\s*(?:[,،;]|%2C)\s*|\s+)(-?\d+\.\d+)/i;
  const [, lat, lng] = pair.exec(cleanDigits(typed).replaceAll('٫', '.')) ?? [];
  const place = { lat: Number(lat), lng: Number(lng) };
  return showroomInput.pick({ lat: true, lng: true }).safeParse(place).data ?? null;
}

type Shifts = NonNullable<OpeningHours[Weekday]>;

/** `09:00-14:00, 16:00-21:00`. Nothing at all is a closed day. */
export function parseShifts(typed: string): Shifts | null {
  const shifts = cleanDigits(typed)
    .split(/[,،]/)
    .filter((shift) => shift.trim())
    .map((shift) => {
      const [open, close, extra] = shift.split(/[-–—]/);
      return extra === undefined ? { open, close } : null;
    });
  return showroomInput.shape.hours.safeParse({ sun: shifts }).data?.sun ?? null;
}

export const shiftsText = (shifts: Shifts = []) =>
  shifts.map(({ open, close }) => `${open}-${close}`).join(', ');

const readWith = <Value>(parse: (typed: string) => Value | null) =>
  z.string().transform((typed, context) => {
    const value = parse(typed);
    if (!value) context.addIssue({ code: 'custom', message: typed ? 'invalid' : 'required' });
    return value ?? z.NEVER;
  });

export const showroomForm = showroomInput
  .omit({ lat: true, lng: true })
  .extend({
    location: readWith(parseLocation),
    hours: z.record(z.enum(WEEKDAYS), readWith(parseShifts)),
  })
  .transform(({ location, ...showroom }) => ({ ...showroom, ...location }));
