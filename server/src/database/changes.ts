/** `product`: product ids. `inbox`: user and order ids. `settings`: no ids. */
export type Topic = 'product' | 'inbox' | 'settings';

/** `all` when too much changed to name, or when news may have been missed. */
export type Changed = readonly string[] | 'all';

export type Changes = Partial<Record<Topic, Changed>>;

type Listener = (changed: Changed) => void | Promise<void>;

export const EVERYTHING: Changes = { product: 'all', inbox: 'all', settings: 'all' };

/** Tells this process what committed transactions changed, here or on another server. */
export class ChangeFeed {
  private readonly listeners: { topic: Topic; listener: Listener }[] = [];

  constructor(private readonly onError: (error: unknown) => void) {}

  on(topic: Topic, listener: Listener): void {
    this.listeners.push({ topic, listener });
  }

  /** Never rejects: the change is committed whatever a listener makes of it. */
  async deliver(changes: Changes): Promise<void> {
    await Promise.all(
      this.listeners.map(async ({ topic, listener }) => {
        const changed = changes[topic];
        try {
          if (changed) await listener(changed);
        } catch (error) {
          this.onError(error);
        }
      }),
    );
  }
}

const gathering = new WeakMap<object, Map<Topic, Set<string>>>();

/** Listeners hear of it if the transaction commits, and before its caller carries on. */
export function announce(tx: object, topic: Topic, ids: Iterable<string> = []): void {
  const topics = gathering.get(tx);
  if (!topics) throw new Error('Changes are announced inside a transaction');
  const named = topics.get(topic) ?? new Set();
  for (const id of ids) named.add(id);
  topics.set(topic, named);
}

const MOST_NAMED = 3000;

export async function gatherChanges<Tx extends object, Result>(
  tx: Tx,
  work: (tx: Tx) => Promise<Result>,
): Promise<{ result: Result; changes: Changes }> {
  const topics = new Map<Topic, Set<string>>();
  gathering.set(tx, topics);
  try {
    const result = await work(tx);
    const changes: Changes = {};
    for (const [topic, ids] of topics) changes[topic] = ids.size > MOST_NAMED ? 'all' : [...ids];
    return { result, changes };
  } finally {
    gathering.delete(tx);
  }
}
