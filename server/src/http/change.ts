import { KEY_LIFE } from '@showroom/domain/time';
import { eq, lte, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { now, nowDate } from '../clock';
import { only, placeholders, prepared, sendAhead, sweepRows, type Sql } from '../database';
import { invalid, Refusal } from '../refusal';
import { fingerprint } from '../secrets';
import type { Storage } from '../storage';
import { accountOf } from '../viewer';
import { idempotencyKeys, staffActions } from './tables';

/** Stands for the request of a key that was closed unused: no real one matches it. */
const CLOSED = 'closed';

/** The answer of a key that this transaction has just claimed. No other ever sees it. */
const UNANSWERED = '';

const claim = prepared('claim_key', (db) =>
  db
    .insert(idempotencyKeys)
    .values({ ...placeholders('keyHash', 'requestHash', 'expiresAt'), answer: UNANSWERED })
    // Changes nothing, but makes the statement return the row that is there.
    .onConflictDoUpdate({
      target: idempotencyKeys.keyHash,
      set: { answer: idempotencyKeys.answer },
    })
    .returning({ requestHash: idempotencyKeys.requestHash, answer: idempotencyKeys.answer }),
);

const keepAnswer = prepared('keep_answer', (db) =>
  db
    .update(idempotencyKeys)
    .set({ answer: sql`${sql.placeholder('answer')}` })
    .where(eq(idempotencyKeys.keyHash, sql.placeholder('keyHash'))),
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

interface KeyUse {
  method: string;
  url: string;
  /** An account or an order; none for any other guest. */
  caller?: string | null;
  key: string;
}

const keyHashOf = ({ method, url, caller, key }: KeyUse) =>
  fingerprint(method, url, caller ?? 'guest', key);

/**
 * Gives the key's first use, after waiting for it if it is under way. If there was none the key is
 * this transaction's, which must `remember` an answer.
 */
async function claimKey(tx: Sql, use: { keyHash: string; requestHash: string }) {
  const first = only(await claim(tx).execute({ expiresAt: new Date(now() + KEY_LIFE), ...use }));
  return first.answer === UNANSWERED ? undefined : first;
}

function remember(tx: Sql, keyHash: string, answer: unknown) {
  sendAhead(tx, keepAnswer(tx).execute({ keyHash, answer: JSON.stringify(answer) }));
}

/** The answer that a key was given. If there was none, no request may use the key from now on. */
export async function answerOrCloseKey<Answer>(
  tx: Sql,
  use: KeyUse,
  beforeClosing: () => Promise<void>,
): Promise<Answer | null> {
  const keyHash = keyHashOf(use);
  const first = await claimKey(tx, { keyHash, requestHash: CLOSED });
  if (first) return JSON.parse(first.answer) as Answer | null;
  await beforeClosing();
  remember(tx, keyHash, null);
  return null;
}

function repeatOf(request: FastifyRequest) {
  if (request.headers['idempotency-key'] === undefined) return undefined;
  const { method, routeOptions } = request;
  const { user, tokenOrderIds, linkedOrderId } = request.viewer;
  const { id = '' } = request.params as { id?: string };
  // A guest's answer is repeated only to a holder of that order's token.
  const caller = user?.id ?? linkedOrderId ?? (tokenOrderIds.includes(id) ? id : null);
  return {
    keyHash: keyHashOf({
      method,
      url: routeOptions.url ?? '',
      caller,
      key: requiredKeyOf(request),
    }),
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
      const first = await claimKey(tx, repeat);
      if (first?.requestHash === repeat.requestHash) return JSON.parse(first.answer) as Answer;
      if (first) throw new Refusal('idempotency_conflict', 'This key was used for another request');
    }
    const answer = await work(tx);
    if (access === 'staff' || access === 'owner') await logStaffAction(tx, request);
    if (repeat) remember(tx, repeat.keyHash, answer);
    return answer;
  });
}

export async function forgetOldKeys({ db }: Storage): Promise<void> {
  await sweepRows(db.sql, idempotencyKeys, lte(idempotencyKeys.expiresAt, nowDate()));
}
