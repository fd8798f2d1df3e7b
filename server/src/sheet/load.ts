import type { SheetOutcome } from '@showroom/domain/api/sheet';
import { lockNames, type Database, type Sql } from '../database';
import { stretch, type Progress } from './pace';
import type { Pictures, PictureSource } from './pictures';
import { Plan } from './plan';
import { SheetRefusal } from './problems';
import { readSheet, type Sheet } from './read';
import { writePlan } from './write';

export interface LoadOptions {
  pictures: PictureSource;
  setStock?: boolean;
  dryRun?: boolean;
  progress?: Progress;
  /** Runs in the import's transaction. */
  record?: (tx: Sql) => Promise<void>;
}

const unwatched: Progress = () => undefined;

/** All of the sheet or, by throwing, none of it. */
export async function saveSheet(tx: Sql, sheet: Sheet, pictures: Pictures, options: LoadOptions) {
  const { setStock = false, progress = unwatched } = options;
  await lockNames(tx, 'catalogue sheet');
  const plan = await Plan.make(tx, sheet, pictures, setStock, stretch(progress, 0.5, 0.6));
  await options.pictures.keep(tx);
  await writePlan(tx, plan, stretch(progress, 0.6, 0.95));
  await options.record?.(tx);
  return plan;
}

export async function loadSheet(
  db: Database,
  bytes: Buffer,
  options: LoadOptions,
): Promise<SheetOutcome> {
  const { setStock = false, dryRun, progress = unwatched } = options;
  try {
    const sheet = await readSheet(bytes, stretch(progress, 0, 0.4));
    if (setStock && !sheet.header.positions.has('stock')) {
      sheet.problems.add({ kind: 'missingColumn', row: sheet.header.row, column: 'stock' });
    }
    const pictures = await options.pictures.find(sheet.pictureNames(), stretch(progress, 0.4, 0.5));
    const plan = dryRun
      ? await Plan.make(db.sql, sheet, pictures, setStock, stretch(progress, 0.5, 1))
      : await db.longTransaction((tx) => saveSheet(tx, sheet, pictures, options));
    return { summary: plan.summary() };
  } catch (error) {
    if (!(error instanceof SheetRefusal)) throw error;
    return { problems: error.problems, problemCount: error.count };
  }
}
