import type { Changed, Database } from '../database';
import { readVocabularyFiles, Vocabulary } from '../search';
import { CatalogueCopy } from './copy';
import { readProductIds, readProducts } from './stored';

/** Small enough that a full reload never holds up requests for long. */
const PRODUCTS_A_READ = 100;

/**
 * The copy, kept equal to the database. Reads take turns, so an older one never lands on a newer,
 * and all the changes that arrive during one read share the next.
 */
export class Catalogue extends CatalogueCopy {
  private turn: Promise<unknown> = Promise.resolve();
  private waiting?: { ids: Set<string>; read: Promise<void> };
  /** What a failed read left out of date. */
  private stale: Set<string> | 'all' = new Set();

  constructor(
    private readonly database: Database,
    vocabulary: Vocabulary,
  ) {
    super(vocabulary);
  }

  /** Resolves once the copy shows everything that was committed before the call. */
  async refresh(changed: Changed): Promise<void> {
    try {
      const ids = changed === 'all' ? await readProductIds(this.database.sql) : changed;
      for (let start = 0; start < ids.length; start += PRODUCTS_A_READ) {
        await this.readSoon(ids.slice(start, start + PRODUCTS_A_READ));
      }
    } catch (error) {
      if (changed === 'all' || this.stale === 'all') this.stale = 'all';
      else for (const id of changed) this.stale.add(id);
      throw error;
    }
  }

  async retryFailed(): Promise<void> {
    const { stale } = this;
    this.stale = new Set();
    await this.refresh(stale === 'all' ? stale : [...stale]);
  }

  private readSoon(ids: readonly string[]): Promise<void> {
    if (!this.waiting) {
      const batch = new Set<string>();
      const read = this.turn.then(async () => {
        this.waiting = undefined;
        for (const product of await readProducts(this.database.sql, [...batch])) {
          this.put(product);
        }
      });
      this.waiting = { ids: batch, read };
      // A failure reaches those who wait for this read, and must not stop the next one.
      this.turn = read.catch(() => undefined);
    }
    for (const id of ids) this.waiting.ids.add(id);
    return this.waiting.read;
  }
}

export interface WithCatalogue {
  catalogue: Catalogue;
}

export async function openCatalogue(db: Database, dataDir?: string): Promise<Catalogue> {
  const catalogue = new Catalogue(db, new Vocabulary(readVocabularyFiles(dataDir)));
  // Listening comes first, so that nothing committed during the load is missed.
  db.changes.on('product', (changed) => catalogue.refresh(changed));
  await catalogue.refresh('all');
  return catalogue;
}
