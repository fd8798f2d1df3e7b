import { idParams, listOf } from '@showroom/domain/api/fields';
import { governorate, governoratePatch, staffGovernorate } from '@showroom/domain/api/shop';
import { and, eq, sql } from 'drizzle-orm';
import { only, prepared, type Sql } from '../database';
import { change, type Routes } from '../http';
import { found, invalid } from '../refusal';
import { governorates } from './tables';

export const GOVERNORATE_NAMES = {
  Damascus: 'دمشق',
  'Rif Dimashq': 'ريف دمشق',
  Aleppo: 'حلب',
  Homs: 'حمص',
  Hama: 'حماة',
  Latakia: 'اللاذقية',
  Tartus: 'طرطوس',
  Idlib: 'إدلب',
  'Deir ez-Zor': 'دير الزور',
  Raqqa: 'الرقة',
  'Al-Hasakah': 'الحسكة',
  Daraa: 'درعا',
  'As-Suwayda': 'السويداء',
  Quneitra: 'القنيطرة',
};

const shown = {
  id: governorates.id,
  nameAr: governorates.nameAr,
  nameEn: governorates.nameEn,
  minDays: governorates.minDays,
  maxDays: governorates.maxDays,
};
// An active one always has a fee: the table checks it.
const forBuyers = { ...shown, deliveryFeeCents: sql<number>`${governorates.deliveryFeeCents}` };
const forStaff = {
  ...shown,
  deliveryFeeCents: governorates.deliveryFeeCents,
  active: governorates.active,
};

const deliveredTo = prepared('delivered_to', (db) =>
  db
    .select(forBuyers)
    .from(governorates)
    .where(and(eq(governorates.id, sql.placeholder('id')), eq(governorates.active, true))),
);

export async function activeGovernorate(db: Sql, id: string, field: string) {
  const [served] = await deliveredTo(db).execute({ id });
  if (!served) throw invalid(field, 'unknown', 'The shop does not deliver to this governorate');
  return served;
}

export const governorateRoutes: Routes = (api, shop) => {
  const db = shop.db.sql;

  api.get('/governorates', { schema: { response: { 200: listOf(governorate) } } }, async () => ({
    items: await db
      .select(forBuyers)
      .from(governorates)
      .where(eq(governorates.active, true))
      .orderBy(governorates.seq),
  }));

  api.get(
    '/staff/governorates',
    { schema: { response: { 200: listOf(staffGovernorate) } } },
    async () => ({ items: await db.select(forStaff).from(governorates).orderBy(governorates.seq) }),
  );

  api.patch(
    '/staff/governorates/:id',
    { schema: { params: idParams, body: governoratePatch, response: { 200: staffGovernorate } } },
    (request) =>
      change(shop, request, async (tx) => {
        const thisOne = eq(governorates.id, request.params.id);
        const [row] = await tx.select().from(governorates).where(thisOne).for('no key update');
        const before = found(row, 'Governorate');
        const { deliveryFeeCents = before.deliveryFeeCents } = request.body;
        const firstFee = before.deliveryFeeCents === null && deliveryFeeCents !== null;
        const { active = before.active || firstFee } = request.body;
        if (active && deliveryFeeCents === null) {
          throw invalid('deliveryFeeCents', 'required', 'Set a delivery fee first');
        }
        const { minDays = before.minDays, maxDays = before.maxDays } = request.body;
        if (minDays !== null && maxDays !== null && minDays > maxDays) {
          throw invalid('maxDays', 'outOfRange', 'maxDays cannot be less than minDays');
        }
        return only(
          await tx
            .update(governorates)
            .set({ deliveryFeeCents, active, minDays, maxDays })
            .where(thisOne)
            .returning(forStaff),
        );
      }),
  );
};
