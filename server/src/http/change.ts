import { DAY } from '@showroom/domain/time';
import { eq, lte, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { accountOf } from '../accounts/viewer';
import { now, nowDate } from '../clock';
import { lockNames, placeholders, prepared, sendAhead, sweepRows, type Sql } from '../database';
import { invalid, Refusal } from '../refusal';
import { fingerprint } from '../secrets';
import type { Storage } from '../storage';
import { idempotencyKeys, staffActions } from './tables';

const KEY_LIFE = 7 * DAY;

const firstAnswer = prepared('first_answer', (db) =>
  db
    .select({ requestHash: idempotencyKeys.requestHash, answer: idempotencyKeys.answer })
    .from(idempotencyKeys)
    .where(eq(idempotencyKeys.keyHash, sql.placeholder('keyHash'))),
);

const keepAnswer = prepared('keep_answer', (db) =>
  db.insert(idempotencyKeys).values(placeholders('keyHash', 'requestHash', 'answer', 'expiresAt')),
);

export function requiredKeyOf(request: FastifyRequest): string {
  const key = String(request.headers['idempotency-key'] ?? '');
  if (key.length >= 16 && key.length <= 100) return key;
  const problem = key ? 'invalid' : 'required';
  throw invalid('Idempotency-Key', problem, 'Idempotency-Key must have 16 to 100 characters');
}

/** A body that the route has no schema for was never checked, and says nothing. */
function checkedBodyOf({ routeOptions, body }: FastifyRequest): unknown {
  return routeOptions.schema?.body ? body : {};
}

function repeatOf(request: FastifyRequest) {
  if (request.headers['idempotency-key'] === undefined) return undefined;
  const { user, tokenOrderIds } = request.viewer;
  const { id = '' } = request.params as { id?: string };
  // A guest's answer is repeated only to a holder of that order's token.
  const caller = user?.id ?? (tokenOrderIds.includes(id) ? id : 'guest');
  return {
    keyHash: fingerprint(
      request.method,
      request.routeOptions.url ?? '',
      caller,
      requiredKeyOf(request),
    ),
    requestHash: fingerprint(JSON.stringify([request.params, checkedBodyOf(request)])),
  };
}

export async function logStaffAction(tx: Sql, request: FastifyRequest): Promise<void> {
  await tx.insert(staffActions).values({
    staffId: accountOf(request).id,
    action: `${request.method} ${request.routeOptions.url}`,
    input: { params: request.params, body: checkedBodyOf(request) },
    at: nowDate(),
  });
}

/**
 * Runs a request's change in one transaction. A repeat of its Idempotency-Key gets the first
 * answer instead, and a staff route records who did it.
 */
export function change<Answer>(
  { db }: Storage,
  request: FastifyRequest,
  work: (tx: Sql) => Promise<Answer>,
): Promise<Answer> {
  const repeat = repeatOf(request);
  const { access } = request.routeOptions.config;
  return db.transaction(async (tx) => {
    if (repeat) {
      await lockNames(tx, repeat.keyHash);
      const [first] = await firstAnswer(tx).execute(repeat);
      if (first?.requestHash === repeat.requestHash) return JSON.parse(first.answer) as Answer;
      if (first) throw new Refusal('idempotency_conflict', 'This key was used for another request');
    }
    const answer = await work(tx);
    if (access === 'staff' || access === 'owner') await logStaffAction(tx, request);
    if (repeat) {
      const expiresAt = new Date(now() + KEY_LIFE);
      sendAhead(
        tx,
        keepAnswer(tx).execute({ ...repeat, answer: JSON.stringify(answer), expiresAt }),
      );
    }
    return answer;
  });
}

export async function forgetOldKeys({ db }: Storage): Promise<void> {
  await sweepRows(db.sql, idempotencyKeys, lte(idempotencyKeys.expiresAt, nowDate()));
}
