import type { Review, reviewInput, Reviews } from '@showroom/domain/api/account';
import type { PageQuery } from '@showroom/domain/api/fields';
import { BONUS_POINTS } from '@showroom/domain/points';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { users, type UserRow } from '../accounts/tables';
import { products } from '../catalogue/tables';
import { nowDate } from '../clock';
import { announce, paging, type Sql } from '../database';
import { orderLines, orders } from '../orders/tables';
import { found, Refusal } from '../refusal';
import { addPoints } from '../rewards';
import { reviews } from './tables';

type ReviewRow = typeof reviews.$inferSelect;

function reviewView({ id, stars, text, createdAt }: ReviewRow, name: string | null): Review {
  // Some people type their phone as their name. عبد is half of a first name.
  const firstName = name?.match(/^(?:(?:عبد|أبو|ابو|أم) )?[\p{L}\p{M}]+/u)?.[0] ?? null;
  return { id, stars, text, firstName, createdAt: createdAt.toISOString() };
}

async function requireProduct(db: Sql, id: string): Promise<void> {
  const [product] = await db.select({ id: products.id }).from(products).where(eq(products.id, id));
  found(product, 'Product');
}

async function hasReceived(db: Sql, userId: string, productId: string): Promise<boolean> {
  const lines = await db
    .select({ id: orderLines.id })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(
      and(
        eq(orders.userId, userId),
        isNotNull(orders.deliveredAt),
        eq(orderLines.productId, productId),
      ),
    )
    .limit(1);
  return lines.length > 0;
}

async function mayReview(db: Sql, userId: string, productId: string): Promise<boolean> {
  const own = and(eq(reviews.userId, userId), eq(reviews.productId, productId));
  return (await hasReceived(db, userId, productId)) && (await db.$count(reviews, own)) === 0;
}

async function countInRating(tx: Sql, { productId, stars }: ReviewRow, sign: 1 | -1) {
  await tx
    .update(products)
    .set({
      ratingSum: sql`${products.ratingSum} + ${sign * stars}`,
      ratingCount: sql`${products.ratingCount} + ${sign}`,
    })
    .where(eq(products.id, productId));
  announce(tx, 'product', [productId]);
}

export async function reviewsOf(
  db: Sql,
  productId: string,
  reader: UserRow | null,
  query: PageQuery,
): Promise<Reviews> {
  await requireProduct(db, productId);
  const shown = and(eq(reviews.productId, productId), eq(reviews.hidden, false));
  const pages = paging(reviews.seq, query);
  const rows = await db
    .select({ seq: reviews.seq, review: reviews, name: users.name })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .where(and(shown, pages.after))
    .orderBy(pages.order)
    .limit(pages.limit);
  const tally = await db
    .select({ stars: reviews.stars, given: count() })
    .from(reviews)
    .where(shown)
    .groupBy(reviews.stars);
  return {
    ...pages.of(rows, ({ review, name }) => reviewView(review, name)),
    starCounts: [1, 2, 3, 4, 5].map(
      (stars) => tally.find((row) => row.stars === stars)?.given ?? 0,
    ),
    canReview: reader !== null && (await mayReview(db, reader.id, productId)),
  };
}

export async function addReview(
  tx: Sql,
  { id: userId, name }: UserRow,
  productId: string,
  { stars, text }: z.output<typeof reviewInput>,
): Promise<Review> {
  await requireProduct(tx, productId);
  if (!(await hasReceived(tx, userId, productId))) {
    throw new Refusal('forbidden', 'Only those who received a product may review it');
  }
  const [review] = await tx
    .insert(reviews)
    .values({ userId, productId, stars, text: text ?? '', createdAt: nowDate() })
    .onConflictDoNothing()
    .returning();
  if (!review) throw new Refusal('already_reviewed', 'You have reviewed this product already');
  await addPoints(tx, { userId, delta: BONUS_POINTS.review, kind: 'review', refId: productId });
  await countInRating(tx, review, 1);
  return reviewView(review, name);
}

export async function hideReview(tx: Sql, id: string): Promise<void> {
  const [row] = await tx.select().from(reviews).where(eq(reviews.id, id)).for('no key update');
  const review = found(row, 'Review');
  if (review.hidden) return;
  await tx.update(reviews).set({ hidden: true }).where(eq(reviews.id, id));
  await countInRating(tx, review, -1);
}
