import { randomUUID } from 'node:crypto';
import { SECOND } from '@showroom/domain/time';
import pg from 'pg';
import { EVERYTHING, type ChangeFeed, type Changes } from './changes';

const CHANNEL = 'showroom_changes';

// A NOTIFY payload holds under 8,000 bytes.
const IDS_A_MESSAGE = 150;
const HEARTBEAT = 5 * SECOND;

/** Carries changes between the servers of one shop by LISTEN and NOTIFY. */
export class ChangeRelay {
  private sender = randomUUID();
  private client?: pg.Client;
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly connection: pg.ClientConfig,
    private readonly feed: ChangeFeed,
  ) {}

  /** SQL that, run before COMMIT, tells the other servers exactly when the commit succeeds. */
  statementsFor(changes: Changes): string {
    const messages: Changes[] = [];
    for (const [topic, changed] of Object.entries(changes)) {
      const count = changed === 'all' ? 1 : changed.length;
      for (let start = 0; start < count; start += IDS_A_MESSAGE) {
        const part = changed === 'all' ? changed : changed.slice(start, start + IDS_A_MESSAGE);
        messages.push({ [topic]: part });
      }
    }
    const payloads = messages.map((message) => JSON.stringify([this.sender, message]));
    return payloads.map((payload) => `notify ${CHANNEL}, ${pg.escapeLiteral(payload)};`).join('');
  }

  /** For a commit that got no answer: it may have happened, or may happen yet. */
  hearUnconfirmed(changes: Changes): void {
    this.sender = randomUUID();
    void this.feed.deliver(changes);
  }

  async listen(): Promise<void> {
    const client = new pg.Client({ ...this.connection, query_timeout: HEARTBEAT });
    this.client = client;
    client.on('error', () => this.reconnect(client));
    client.on('notification', ({ payload = '' }) => {
      const [sender, changes] = JSON.parse(payload) as [string, Changes];
      if (sender !== this.sender) void this.feed.deliver(changes);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    this.watch(client);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.timer);
    await this.client?.end();
  }

  // A cut cable raises no error on a connection that only listens.
  private watch(client: pg.Client): void {
    if (this.closed || client !== this.client) return;
    this.timer = setTimeout(() => {
      client.query('select 1').then(
        () => this.watch(client),
        () => this.reconnect(client),
      );
    }, HEARTBEAT);
  }

  private reconnect(lost: pg.Client | undefined): void {
    if (this.closed || !lost || lost !== this.client) return;
    this.client = undefined;
    clearTimeout(this.timer);
    void lost.end();
    this.timer = setTimeout(() => {
      this.listen().then(
        () => this.feed.deliver(EVERYTHING),
        () => this.reconnect(this.client),
      );
    }, SECOND / 2);
  }
}
