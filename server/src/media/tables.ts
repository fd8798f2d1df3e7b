import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../database/columns';
import { orderId, orders } from '../orders/tables';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    contentHash: text().notNull(),
    blurhash: text().notNull(),
    /** Catalogue and QR pictures. Any other is a buyer's own. */
    isPublic: boolean().notNull(),
    uploadedBy: uuid().references(() => users.id),
    /** The order whose token or pay link it was uploaded with. */
    uploadedFor: uuid().references(() => orders.id),
    /** Cleared when the picture is put to use. */
    discardAt: instant(),
  },
  (table) => [
    index('media_discard')
      .on(table.discardAt)
      .where(sql`${table.discardAt} is not null`),
  ],
);

export const orderPhotos = pgTable(
  'order_photos',
  {
    key: text()
      .notNull()
      .references(() => media.key),
    orderId: orderId(),
  },
  (table) => [primaryKey({ columns: [table.key, table.orderId] })],
);
