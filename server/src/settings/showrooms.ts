import { idParams, listOf } from '@showroom/domain/api/fields';
import type { ShowroomCopy } from '@showroom/domain/api/orders';
import { showroom, showroomInput, showroomPatch, type Showroom } from '@showroom/domain/api/shop';
import { isOpenAt } from '@showroom/domain/hours';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { now } from '../clock';
import { only, prepared, type Sql } from '../database';
import { answerOf, change, type Routes } from '../http';
import { found, invalid } from '../refusal';
import { showrooms } from './tables';

const isActive = eq(showrooms.active, true);

const pickupPlace = prepared('pickup_place', (db) => {
  const { id, nameAr, nameEn, addressAr, addressEn, phone } = showrooms;
  return db
    .select({ id, nameAr, nameEn, addressAr, addressEn, phone })
    .from(showrooms)
    .where(and(eq(id, sql.placeholder('id')), isActive));
});

export async function activeShowroom(db: Sql, id: string): Promise<ShowroomCopy> {
  const [place] = await pickupPlace(db).execute({ id });
  if (!place) throw invalid('showroomId', 'unknown', 'No such showroom');
  return place;
}

function showroomView(place: typeof showrooms.$inferSelect): Showroom {
  return answerOf(showroom, { ...place, openNow: isOpenAt(place.hours, now()) });
}

export const showroomRoutes: Routes = (api, shop) => {
  const listed = { schema: { response: { 200: listOf(showroom) } } };
  const list = async (where?: SQL) => {
    const rows = await shop.db.sql.select().from(showrooms).where(where).orderBy(showrooms.seq);
    return { items: rows.map(showroomView) };
  };

  api.get('/showrooms', listed, () => list(isActive));
  api.get('/staff/showrooms', listed, () => list());

  api.post(
    '/staff/showrooms',
    { schema: { body: showroomInput, response: { 201: showroom } } },
    async (request, reply) => {
      const added = await change(shop, request, async (tx) =>
        showroomView(only(await tx.insert(showrooms).values(request.body).returning())),
      );
      return reply.code(201).send(added);
    },
  );

  api.patch(
    '/staff/showrooms/:id',
    { schema: { params: idParams, body: showroomPatch, response: { 200: showroom } } },
    (request) =>
      change(shop, request, async (tx) => {
        const { id } = request.params;
        const { hours, dayHours = {}, ...fields } = request.body;
        const week = hours ? sql`${JSON.stringify(hours)}::text::jsonb` : showrooms.hours;
        const [row] = await tx
          .update(showrooms)
          .set({ ...fields, hours: sql`${week} || ${JSON.stringify(dayHours)}::text::jsonb` })
          .where(eq(showrooms.id, id))
          .returning();
        return showroomView(found(row, 'Showroom'));
      }),
  );
};
