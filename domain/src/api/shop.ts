import * as z from 'zod';
import { WEEKDAYS } from '../hours';
import { PAYMENT_METHODS } from '../orderSteps';
import { cleanDigits } from '../typed';
import { readShifts } from '../typedHours';
import * as field from './fields';

const { id, cents } = field;

export const paymentMethod = z.enum(PAYMENT_METHODS);

export const SETUP_STEPS = ['products', 'paymentAccount', 'fulfilment', 'managementLine'] as const;

/** GET /shop, and the answer of PATCH /staff/shop. */
export const shopInfo = z.object({
  demo: z.boolean(),
  nameAr: z.string().nullable(),
  nameEn: z.string().nullable(),
  whatsappPhone: z.string().nullable(),
  managementPhone: z.string().nullable(),
  paymentMethods: z.array(paymentMethod).describe('Those with an active account'),
  missing: z.array(z.enum(SETUP_STEPS)).describe('What is still to be set up'),
});
export type ShopInfo = z.infer<typeof shopInfo>;

/** GET /shop/terms: the shop's own words, shown beside the rules that the app keeps. */
export const shopTerms = z.object({
  returnTermsAr: z.string().nullable(),
  returnTermsEn: z.string().nullable(),
  privacyTermsAr: z.string().nullable(),
  privacyTermsEn: z.string().nullable(),
});
export type ShopTerms = z.infer<typeof shopTerms>;

const TERMS_LENGTH = 5000;
const terms = field.optional(field.text(TERMS_LENGTH));

/** PATCH /staff/shop. What is absent stays; a blank or null clears all but the management line. */
export const shopPatch = z.object({
  nameAr: field.optionalName,
  nameEn: field.optionalName,
  managementPhone: field.diallable.optional(),
  whatsappPhone: field.optional(field.diallable),
  returnTermsAr: terms,
  returnTermsEn: terms,
  privacyTermsAr: terms,
  privacyTermsEn: terms,
});

/** GET /governorates lists the active ones. */
export const governorate = z.object({
  id,
  nameAr: z.string(),
  nameEn: z.string(),
  deliveryFeeCents: cents,
  minDays: z.int().nullable().describe('From confirmed payment to the door; null until set'),
  maxDays: z.int().nullable(),
});
export type Governorate = z.infer<typeof governorate>;

/** GET /staff/governorates lists all fourteen; PATCH /staff/governorates/:id answers one. */
export const staffGovernorate = governorate.extend({
  deliveryFeeCents: cents.nullable(),
  active: z.boolean(),
});
export type StaffGovernorate = z.infer<typeof staffGovernorate>;

const MOST_DELIVERY_DAYS = 365;
export const deliveryDays = z.int().min(0).max(MOST_DELIVERY_DAYS);

/** A first fee also turns delivery on, unless `active` says otherwise. */
export const governoratePatch = z
  .object({
    deliveryFeeCents: field.feeCents,
    active: z.boolean(),
    minDays: deliveryDays.nullable(),
    maxDays: deliveryDays.nullable(),
  })
  .partial();

export const timeOfDay = field.parsed((typed) => {
  const [, hour, minute = '00'] =
    /^([01]?\d|2[0-4])(?:[:.]([0-5]\d))?$/.exec(cleanDigits(typed)) ?? [];
  return hour ? `${String(Number(hour) % 24).padStart(2, '0')}:${minute}` : null;
}, 'invalid');

const shifts = (time: z.ZodString) => z.array(z.object({ open: time, close: time })).max(3);

/** Times as people give them: `9` to `5` is 09:00 to 17:00. */
export const typedShifts = shifts(field.name).transform((typed, context) => {
  const read = readShifts(typed, 'api');
  if (!read) context.addIssue({ code: 'custom', message: 'hours' });
  return read ?? z.NEVER;
});

const weekly = <Day extends z.ZodType>(day: Day) => z.partialRecord(z.enum(WEEKDAYS), day);

/** GET /showrooms lists the active ones, GET /staff/showrooms all. A day with no shift is closed. */
export const showroom = z.object({
  id,
  nameAr: z.string(),
  nameEn: z.string().nullable(),
  addressAr: z.string(),
  addressEn: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  hours: weekly(shifts(z.string())),
  phone: z.string(),
  active: z.boolean(),
  openNow: z.boolean(),
});
export type Showroom = z.infer<typeof showroom>;

/** POST /staff/showrooms. */
export const showroomInput = z.object({
  nameAr: field.name,
  nameEn: field.optionalName,
  addressAr: field.text(),
  addressEn: field.optionalText,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  hours: weekly(typedShifts),
  phone: field.diallable,
  active: z.boolean().optional(),
});

/** PATCH /staff/showrooms/:id. `hours` replaces the week; `dayHours` only the days that it names. */
export const showroomPatch = showroomInput.extend({ dayHours: weekly(typedShifts) }).partial();

/** GET /staff/payment-accounts lists those set; PUT /staff/payment-accounts/:method answers one. */
export const paymentAccount = z.object({
  method: paymentMethod,
  holder: z.string(),
  accountNumber: z.string(),
  instructions: z.string().nullable(),
  qrImageKey: z.string().nullable(),
  active: z.boolean(),
});
export type PaymentAccount = z.infer<typeof paymentAccount>;

export const paymentAccountInput = z.object({
  holder: field.name,
  accountNumber: field.accountNumber,
  instructions: field.optionalText,
  qrImageKey: field.mediaKey
    .nullish()
    .describe('Absent keeps the QR, unless the account changes; null removes it'),
  active: z.boolean(),
});

/** POST /media: multipart field `file`. GET /media/:key?w= serves it. */
export const upload = z.object({ key: z.string() });
export type Upload = z.infer<typeof upload>;
