import type { Database } from './database';

export interface FileStore {
  read(name: string): Promise<Buffer | undefined>;
  write(name: string, bytes: Buffer): Promise<void>;
  remove(name: string): Promise<void>;
  /** Makes what was written outlast a power cut. */
  flush(): Promise<void>;
}

/** What a command needs to read or change a shop's records. */
export interface Storage {
  db: Database;
  files: FileStore;
}
