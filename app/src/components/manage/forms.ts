import * as field from '@showroom/domain/api/fields';
import {
  centimetres,
  productInput,
  units,
  variantInput,
} from '@showroom/domain/api/manage-catalogue';
import { showroomInput, timeOfDay, typedShifts } from '@showroom/domain/api/shop';
import type { FieldProblem } from '@showroom/domain/errors';
import { WEEKDAYS } from '@showroom/domain/hours';
import { parseMapPlace } from '@showroom/domain/mapPlace';
import { parseCentimetres, parseCount, type ParsedWhole } from '@showroom/domain/measures';
import { plainAmount } from '@showroom/domain/money';
import { damascusInstant } from '@showroom/domain/time';
import { cleanDigits } from '@showroom/domain/typed';
import { parseShifts } from '@showroom/domain/typedHours';
import * as z from 'zod';

// The API's own rules, behind readers for what is typed into a text field.

export const typedWhole = field.parsed((typed) => {
  const digits = cleanDigits(typed);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}, 'invalid');

const price = field.typedAmount.pipe(field.priceCents);
const wholeBy = (parse: (typed: string) => ParsedWhole) =>
  field.parsed((typed) => {
    const read = parse(typed);
    return 'value' in read ? read.value : null;
  }, 'invalid');

const dimension = field.optional(wholeBy(parseCentimetres).pipe(centimetres));
const count = field.optional(wholeBy(parseCount).pipe(units));

export const amountText = (cents: number | null | undefined) =>
  typeof cents === 'number' ? plainAmount(cents) : '';

export const productForm = productInput.omit({ relatedIds: true });

export const variantFields = variantInput.extend({
  widthCm: dimension,
  lengthCm: dimension,
  heightCm: dimension,
  priceCents: price,
  compareAtCents: field.optional(price),
  stock: count,
});

export const variantForm = variantFields.extend({ archived: z.boolean(), onShelf: z.boolean() });

const damascusTime = (day: string, time: string) =>
  new Date(damascusInstant(day, time)).toISOString();

const saleFields = z.object({
  salePriceCents: price,
  startDay: z.iso.date(),
  endDay: z.iso.date(),
  endsAt: timeOfDay,
});

export const flashSaleForm = z
  .discriminatedUnion('startsNow', [
    saleFields.extend({ startsNow: z.literal(true), startsAt: z.string() }),
    saleFields.extend({ startsNow: z.literal(false), startsAt: timeOfDay }),
  ])
  .transform(({ salePriceCents, startsNow, startDay, startsAt, endDay, endsAt }) => ({
    salePriceCents,
    startsAt: startsNow ? undefined : damascusTime(startDay, startsAt),
    // Midnight on the last day is the end of that day.
    endsAt: damascusTime(endDay, endsAt === '00:00' ? '24:00' : endsAt),
  }));

const readWith = <Value>(parse: (typed: string) => Value | null, problem: FieldProblem) =>
  z.string().transform((typed, context) => {
    const value = parse(typed);
    if (!value) context.addIssue({ code: 'custom', message: typed ? problem : 'required' });
    return value ?? z.NEVER;
  });

export const showroomForm = showroomInput
  .omit({ lat: true, lng: true })
  .extend({
    location: readWith(parseMapPlace, 'mapPlace'),
    hours: z.record(z.enum(WEEKDAYS), readWith(parseShifts, 'hours').pipe(typedShifts)),
  })
  .transform(({ location, ...showroom }) => ({ ...showroom, ...location }));
