import type { Catalogue } from './catalogue';
import type { Database } from './database';
import type { FileStore } from './media';
import type { SmsGateway } from './sms';

/** What a command needs to read or change a shop's records. */
export interface Storage {
  db: Database;
  files: FileStore;
}

/** What a running server has. */
export interface Shop extends Storage {
  catalogue: Catalogue;
  /** The demo has no gateway, and signs in with a fixed code. */
  mode: { kind: 'demo' } | { kind: 'real'; sms: SmsGateway };
}
