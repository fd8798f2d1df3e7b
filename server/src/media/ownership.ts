import { eq } from 'drizzle-orm';
import { isAnyOf, type Sql } from '../database';
import { orders } from '../orders/tables';
import { invalid } from '../refusal';
import { isStaff, isTrustedBuyerOf, type Viewer } from '../viewer';
import { media, orderPhotos } from './tables';

const buyerOfOrder = { id: orders.id, userId: orders.userId, placedAsGuest: orders.placedAsGuest };

function pictureRows(db: Sql, keys: string[]) {
  return db
    .select({ picture: media, uploadedFor: buyerOfOrder })
    .from(media)
    .leftJoin(orders, eq(orders.id, media.uploadedFor))
    .where(isAnyOf(media.key, keys));
}

type PictureRow = Awaited<ReturnType<typeof pictureRows>>[number];

/** What was uploaded with an order's token or pay link belongs to that order. */
function isUploader(viewer: Viewer, { picture, uploadedFor }: PictureRow): boolean {
  if (picture.uploadedBy === viewer.user?.id) return true;
  if (!uploadedFor) return false;
  return uploadedFor.id === viewer.linkedOrderId || isTrustedBuyerOf(viewer, uploadedFor);
}

export async function visibilityOf(db: Sql, viewer: Viewer, key: string) {
  const [row] = await pictureRows(db, [key]);
  if (!row) return undefined;
  if (row.picture.isPublic) return 'public';
  if (isStaff(viewer) || isUploader(viewer, row)) return 'private';
  const shownOn = await db
    .select(buyerOfOrder)
    .from(orderPhotos)
    .innerJoin(orders, eq(orders.id, orderPhotos.orderId))
    .where(eq(orderPhotos.key, key));
  return shownOn.some((order) => isTrustedBuyerOf(viewer, order)) ? 'private' : undefined;
}

async function claim(tx: Sql, keys: string[], field: string, may: (row: PictureRow) => boolean) {
  const rows = await pictureRows(tx, keys).for('no key update', { of: media });
  if (rows.length < new Set(keys).size || !rows.every(may)) {
    throw invalid(field, 'unknown', 'Upload the picture first, and use the key you are given');
  }
  return rows.map(({ picture }) => picture);
}

/** Keeps the viewer's own uploads as photos of an order. */
export async function attachPhotos(
  tx: Sql,
  viewer: Viewer,
  { keys, orderId, field }: { keys: string[]; orderId: string; field: string },
) {
  if (keys.length === 0) return [];
  const photos = await claim(
    tx,
    keys,
    field,
    (row) => !row.picture.isPublic && isUploader(viewer, row),
  );
  await tx.update(media).set({ discardAt: null }).where(isAnyOf(media.key, keys));
  await tx
    .insert(orderPhotos)
    .values(photos.map(({ key }) => ({ key, orderId })))
    .onConflictDoNothing();
  return photos;
}

/** Shows the staff member's own unused uploads to everyone. A receipt can never be published. */
export async function publishPictures(tx: Sql, viewer: Viewer, keys: string[], field: string) {
  if (keys.length === 0) return;
  await claim(tx, keys, field, (row) => {
    return row.picture.isPublic || (row.picture.discardAt !== null && isUploader(viewer, row));
  });
  await tx.update(media).set({ isPublic: true, discardAt: null }).where(isAnyOf(media.key, keys));
}
