import type { Changes, Topic } from './changes';
import { AFTER_FAILURE, sqlState } from './failures';

interface Underway {
  announced: Map<Topic, Set<string> | 'all'>;
  sentAhead: Promise<unknown>[];
}

const underway = new WeakMap<object, Underway>();

function stateOf(tx: object): Underway {
  const state = underway.get(tx);
  if (!state) throw new Error('This needs a transaction');
  return state;
}

/** Listeners hear of it if the transaction commits, and before its caller carries on. */
export function announce(tx: object, topic: Topic, ids: Iterable<string> | 'all'): void {
  const { announced } = stateOf(tx);
  const named = announced.get(topic) ?? new Set();
  if (named === 'all' || ids === 'all') return void announced.set(topic, 'all');
  for (const id of ids) named.add(id);
  announced.set(topic, named);
}

/** A drizzle builder runs again each time that it is awaited. Give its `execute()` instead. */
type Started<Part> = Part extends { execute: unknown } ? never : Part;

/**
 * For a prepared statement whose result is not needed: later ones share its round trip, and still
 * run after it. The transaction commits only if it succeeded.
 */
export function sendAhead<Sent extends Promise<unknown>>(
  tx: object,
  executing: Started<Sent>,
): void {
  executing.catch(() => undefined);
  stateOf(tx).sentAhead.push(executing);
}

/**
 * Like `Promise.all`, but every part ends before the first failure, in the order given, is thrown.
 * So no part can send a statement after its transaction has been rolled back. A part that failed
 * only for following a failed statement never hides that statement's own error.
 */
export async function together<const Parts extends unknown[]>(
  ...parts: Parts & { [At in keyof Parts]: Started<Parts[At]> }
) {
  const failures = (await Promise.allSettled<unknown[]>(parts)).filter(
    (part) => part.status === 'rejected',
  );
  const cause = failures.find(({ reason }) => sqlState(reason) !== AFTER_FAILURE) ?? failures[0];
  if (cause) throw cause.reason;
  return Promise.all<Parts>(parts);
}

const MOST_NAMED = 3000;

/** Runs a transaction's work, up to the moment that it may be committed. */
export async function runWork<Tx extends object, Result>(
  tx: Tx,
  work: (tx: Tx) => Promise<Result>,
): Promise<{ result: Result; changes: Changes }> {
  const state: Underway = { announced: new Map(), sentAhead: [] };
  underway.set(tx, state);
  try {
    // A statement that failed ahead is the cause of whatever failed after it, so it wins.
    const working = work(tx);
    const sending = working.catch(() => undefined).then(() => together(...state.sentAhead));
    const [, result] = await together(sending, working);
    const changes: Changes = {};
    for (const [topic, ids] of state.announced) {
      changes[topic] = ids === 'all' || ids.size > MOST_NAMED ? 'all' : [...ids];
    }
    return { result, changes };
  } finally {
    underway.delete(tx);
  }
}
