import type { Changed } from '../database';

/** Requests held open until something lands in one of their inboxes. */
export class WaitingRoom {
  private readonly byInbox = new Map<string, Set<() => void>>();

  /** Enter before reading the inbox, so that nothing can land unheard in between. */
  enter(inboxes: string[], onNews: () => void): () => void {
    for (const inbox of inboxes) {
      this.byInbox.set(inbox, (this.byInbox.get(inbox) ?? new Set()).add(onNews));
    }
    return () => {
      for (const inbox of inboxes) {
        const waiting = this.byInbox.get(inbox);
        waiting?.delete(onNews);
        if (waiting?.size === 0) this.byInbox.delete(inbox);
      }
    };
  }

  wake(changed: Changed): void {
    for (const inbox of changed === 'all' ? this.byInbox.keys() : changed) {
      for (const onNews of this.byInbox.get(inbox) ?? []) onNews();
    }
  }
}
