import { idParams, listOf } from '@showroom/domain/api/fields';
import * as contract from '@showroom/domain/api/values';
import { spellingKey, tidyName } from '@showroom/domain/spelling';
import { hasSwatch, VALUE_KINDS } from '@showroom/domain/values';
import { eq } from 'drizzle-orm';
import { announce, type Sql } from '../database';
import { change, type Routes } from '../http';
import { publishPictures } from '../media';
import { found, invalid } from '../refusal';
import { valueColumns } from './stored';
import { catalogueValues } from './tables';
import { lockValueLists } from './valueLists';
import { productCounts, productsUsing, replaceValue } from './valueUses';

const selectValues = (db: Sql) =>
  db.select({ id: catalogueValues.id, ...valueColumns }).from(catalogueValues);

type Row = Omit<contract.StaffValue, 'productCount'>;

const sameAs = (name: string) => (other: string) => spellingKey(other) === spellingKey(name);

/** A value, and the others of its list. */
async function lockValue(tx: Sql, id: string) {
  await lockValueLists(tx);
  const value = found((await selectValues(tx).where(eq(catalogueValues.id, id)))[0], 'Value');
  const list = await selectValues(tx).where(eq(catalogueValues.kind, value.kind));
  return { value, others: list.filter((other) => other.id !== id) };
}

async function saveValue(tx: Sql, value: Row): Promise<contract.StaffValue> {
  const { id, kind, name, formerNames, nameEn, colours, imageKey } = value;
  const described = Boolean(formerNames.length || nameEn || colours.length || imageKey);
  await tx
    .update(catalogueValues)
    .set({ name, formerNames, nameEn, colours, imageKey, described })
    .where(eq(catalogueValues.id, id));
  const productIds = await productsUsing(tx, kind, name);
  announce(tx, 'product', productIds);
  return { ...value, productCount: productIds.length };
}

async function renamed(tx: Sql, value: Row, name: string, others: Row[]): Promise<Row> {
  if (name === value.name) return value;
  const isTheName = sameAs(name);
  if (others.some((other) => isTheName(other.name))) {
    throw invalid('name', 'alreadyUsed', 'Another value has this name. Merge the two instead');
  }
  const without = (names: string[]) => names.filter((former) => !isTheName(former));
  for (const other of others.filter(({ formerNames }) => formerNames.some(isTheName))) {
    await saveValue(tx, { ...other, formerNames: without(other.formerNames) });
  }
  await replaceValue(tx, value.kind, value.name, name);
  return { ...value, name, formerNames: without([...value.formerNames, value.name]) };
}

export const valueRoutes: Routes = (api, shop) => {
  api.get('/values', { schema: { response: { 200: listOf(contract.value) } } }, async () => ({
    items: await shop.db.sql
      .select(valueColumns)
      .from(catalogueValues)
      .where(eq(catalogueValues.described, true))
      .orderBy(catalogueValues.seq),
  }));

  api.get(
    '/staff/values',
    {
      schema: {
        querystring: contract.staffValuesQuery,
        response: { 200: listOf(contract.staffValue) },
      },
    },
    async ({ query }) => {
      const lists = [];
      for (const kind of query.kind ? [query.kind] : VALUE_KINDS) {
        const counts = await productCounts(shop.db.sql, kind);
        const rows = await selectValues(shop.db.sql).where(eq(catalogueValues.kind, kind));
        lists.push(rows.map((row) => ({ ...row, productCount: counts.get(row.name) ?? 0 })));
      }
      const byName = new Intl.Collator('ar', { numeric: true }).compare;
      return { items: lists.flatMap((list) => list.sort((a, b) => byName(a.name, b.name))) };
    },
  );

  api.patch(
    '/staff/values/:id',
    {
      schema: {
        params: idParams,
        body: contract.valuePatch,
        response: { 200: contract.staffValue },
      },
    },
    (request) =>
      change(shop, request, async (tx) => {
        const { value, others } = await lockValue(tx, request.params.id);
        const { name = value.name, ...look } = request.body;
        if (!hasSwatch(value.kind) && (look.imageKey || look.colours?.length)) {
          const field = look.imageKey ? 'imageKey' : 'colours';
          throw invalid(field, 'invalid', 'Only a colour or a fabric has a swatch');
        }
        if (value.kind === 'collection' && look.nameEn) {
          throw invalid('nameEn', 'invalid', 'Set it with PATCH /staff/collections/:id');
        }
        if (look.imageKey) await publishPictures(tx, request.viewer, [look.imageKey], 'imageKey');
        return saveValue(tx, { ...(await renamed(tx, value, tidyName(name), others)), ...look });
      }),
  );

  api.post(
    '/staff/values/:id/merge',
    {
      schema: {
        params: idParams,
        body: contract.valueMerge,
        response: { 200: contract.staffValue },
      },
    },
    (request) =>
      change(shop, request, async (tx) => {
        const { value, others } = await lockValue(tx, request.params.id);
        const kept = others.find(({ id }) => id === request.body.intoId);
        if (!kept) throw invalid('intoId', 'unknown', 'Name another value of the same list');
        await replaceValue(tx, value.kind, value.name, kept.name);
        await tx.delete(catalogueValues).where(eq(catalogueValues.id, value.id));
        const { colours, imageKey } = kept.imageKey || kept.colours.length > 0 ? kept : value;
        return saveValue(tx, {
          ...kept,
          formerNames: [...kept.formerNames, ...value.formerNames, value.name],
          nameEn: kept.nameEn ?? value.nameEn,
          colours,
          imageKey,
        });
      }),
  );
};
