import { ROLES } from '@showroom/domain/api/account';
import { eq, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { amount, id, instant, sequence } from '../database/columns';
import { governorates } from '../settings/tables';

export const users = pgTable(
  'users',
  {
    id: id(),
    /** Null once the account is deleted; the blank row keeps orders and the staff log whole. */
    phone: text().unique(),
    name: text(),
    email: text(),
    role: text({ enum: ROLES }).notNull().default('customer'),
    owner: boolean().notNull().default(false),
    pointsBalance: amount().notNull().default(0),
    inviteCode: text().notNull().unique('users_invite_code_unique'),
    invitedBy: uuid().references((): AnyPgColumn => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('users_staff')
      .on(table.id)
      .where(sql`${table.role} = 'staff'`),
  ],
);

export const isMember = eq(users.role, 'staff');

/** How colleagues know a member of staff. */
export const staffName = sql<string | null>`coalesce(${users.name}, ${users.phone})`;

export type UserRow = typeof users.$inferSelect;

export const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userId(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('sessions_user').on(table.userId),
    index('sessions_expiry').on(table.expiresAt),
  ],
);

export const signInCodes = pgTable('sign_in_codes', {
  phone: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

export const addresses = pgTable(
  'addresses',
  {
    id: id(),
    seq: sequence(),
    userId: userId(),
    label: text(),
    governorateId: uuid()
      .notNull()
      .references(() => governorates.id),
    city: text().notNull(),
    street: text().notNull(),
    details: text(),
    phone: text(),
    isDefault: boolean().notNull(),
  },
  (table) => [
    index('addresses_user').on(table.userId),
    uniqueIndex('addresses_one_default')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);
