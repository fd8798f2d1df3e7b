/** `product`: product ids. `inbox`: user and order ids. */
export type Topic = 'product' | 'inbox';

/** `all` when too much changed to name, or when news may have been missed. */
export type Changed = readonly string[] | 'all';

export type Changes = Partial<Record<Topic, Changed>>;

type Listener = (changed: Changed) => void | Promise<void>;

export const EVERYTHING: Changes = { product: 'all', inbox: 'all' };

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
