import type { OpeningHours } from '@showroom/domain/hours';
import { PAYMENT_METHODS } from '@showroom/domain/orderSteps';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { id, sequence } from '../database/columns';

/** One row, written when the database first becomes a demo or a real shop. */
export const shopSettings = pgTable(
  'shop_settings',
  {
    single: boolean().primaryKey().default(true),
    mode: text({ enum: ['demo', 'real'] }).notNull(),
    managementPhone: text(),
    nameAr: text(),
    nameEn: text(),
    whatsappPhone: text(),
    returnTermsAr: text(),
    returnTermsEn: text(),
    privacyTermsAr: text(),
    privacyTermsEn: text(),
  },
  (table) => [check('shop_settings_one_row', sql`${table.single}`)],
);

export const governorates = pgTable(
  'governorates',
  {
    id: id(),
    seq: sequence(),
    nameAr: text().notNull(),
    nameEn: text().notNull().unique('governorates_name_unique'),
    deliveryFeeCents: integer(),
    minDays: integer(),
    maxDays: integer(),
    active: boolean().notNull().default(false),
  },
  (table) => [
    check(
      'governorates_fee_first',
      sql`not ${table.active} or ${table.deliveryFeeCents} is not null`,
    ),
  ],
);

export const showrooms = pgTable('showrooms', {
  id: id(),
  seq: sequence(),
  nameAr: text().notNull(),
  nameEn: text(),
  addressAr: text().notNull(),
  addressEn: text(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hours: jsonb().$type<OpeningHours>().notNull(),
  phone: text().notNull(),
  active: boolean().notNull().default(true),
});

export const paymentAccounts = pgTable('payment_accounts', {
  method: text({ enum: PAYMENT_METHODS }).primaryKey(),
  holder: text().notNull(),
  accountNumber: text().notNull(),
  instructions: text(),
  qrImageKey: text(),
  active: boolean().notNull(),
});
