import { randomUUID } from 'node:crypto';
import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().$defaultFn(randomUUID);

/** Orders rows as they were written, and is the cursor of their lists. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/** Cents or points that are summed, and so can pass 32 bits. */
export const amount = () => bigint({ mode: 'number' });

export const instant = () => timestamp({ withTimezone: true, precision: 3 });
