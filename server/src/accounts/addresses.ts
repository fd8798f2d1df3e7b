import { address, addressInput, type Address } from '@showroom/domain/api/account';
import { done, idParams, listOf } from '@showroom/domain/api/fields';
import { LIMITS } from '@showroom/domain/limits';
import { and, desc, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { only, type Sql } from '../database';
import { answerOf, change, forAccount, OK, type Routes } from '../http';
import { found, invalid } from '../refusal';
import { activeGovernorate } from '../settings';
import { governorates } from '../settings/tables';
import { accountOf, lockAccount } from '../viewer';
import { addresses } from './tables';

async function addressesOf(db: Sql, userId: string): Promise<Address[]> {
  const rows = await db
    .select()
    .from(addresses)
    .innerJoin(governorates, eq(governorates.id, addresses.governorateId))
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.seq));
  return rows.map(({ addresses: saved, governorates: { nameAr, nameEn } }) =>
    answerOf(address, { ...saved, governorateAr: nameAr, governorateEn: nameEn }),
  );
}

/** Exactly one address is the default: the one asked for, else the one that was, else the newest. */
async function settleDefault(tx: Sql, userId: string, wantedId?: string): Promise<Address[]> {
  const saved = await addressesOf(tx, userId);
  const defaultId = wantedId ?? (saved.find(({ isDefault }) => isDefault) ?? saved[0])?.id;
  if (!defaultId) return [];
  await tx.update(addresses).set({ isDefault: false }).where(eq(addresses.userId, userId));
  await tx.update(addresses).set({ isDefault: true }).where(eq(addresses.id, defaultId));
  return saved.map((one) => ({ ...one, isDefault: one.id === defaultId }));
}

async function savedAddress(tx: Sql, userId: string, id: string, makeDefault?: boolean) {
  const all = await settleDefault(tx, userId, makeDefault ? id : undefined);
  return only(all.filter((one) => one.id === id));
}

export const addressRoutes: Routes = (api, shop) => {
  const inTurn = <Answer>(
    request: FastifyRequest,
    work: (tx: Sql, userId: string) => Promise<Answer>,
  ) =>
    change(shop, request, async (tx) =>
      work(tx, (await lockAccount(tx, accountOf(request).id)).id),
    );
  const own = (userId: string, id: string) =>
    and(eq(addresses.id, id), eq(addresses.userId, userId));

  api.get(
    '/me/addresses',
    { config: forAccount, schema: { response: { 200: listOf(address) } } },
    async (request) => ({ items: await addressesOf(shop.db.sql, accountOf(request).id) }),
  );

  api.post(
    '/me/addresses',
    { config: forAccount, schema: { body: addressInput, response: { 201: address } } },
    async (request, reply) => {
      const added = await inTurn(request, async (tx, userId) => {
        await activeGovernorate(tx, request.body.governorateId, 'governorateId');
        if ((await tx.$count(addresses, eq(addresses.userId, userId))) >= LIMITS.addresses) {
          throw invalid('label', 'outOfRange', `At most ${LIMITS.addresses} saved addresses`);
        }
        const row = { ...request.body, userId, isDefault: false };
        const { id } = only(await tx.insert(addresses).values(row).returning());
        return savedAddress(tx, userId, id, request.body.isDefault);
      });
      return reply.code(201).send(added);
    },
  );

  api.patch(
    '/me/addresses/:id',
    {
      config: forAccount,
      schema: { params: idParams, body: addressInput.partial(), response: { 200: address } },
    },
    (request) =>
      inTurn(request, async (tx, userId) => {
        const { isDefault, ...changes } = request.body;
        const [before] = await tx.select().from(addresses).where(own(userId, request.params.id));
        // An address stays editable while its own governorate is switched off.
        if (changes.governorateId && changes.governorateId !== before?.governorateId)
          await activeGovernorate(tx, changes.governorateId, 'governorateId');
        const [row] = await tx
          .update(addresses)
          .set({ ...changes, userId })
          .where(own(userId, request.params.id))
          .returning();
        return savedAddress(tx, userId, found(row, 'Address').id, isDefault);
      }),
  );

  api.delete(
    '/me/addresses/:id',
    { config: forAccount, schema: { params: idParams, response: { 200: done } } },
    (request) =>
      inTurn(request, async (tx, userId) => {
        const [row] = await tx.delete(addresses).where(own(userId, request.params.id)).returning();
        found(row, 'Address');
        await settleDefault(tx, userId);
        return OK;
      }),
  );
};
