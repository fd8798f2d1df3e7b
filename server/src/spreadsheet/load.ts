import type { SpreadsheetOutcome } from '@showroom/domain/api/spreadsheet';
import { ValueLists } from '../catalogue';
import type { Database, Sql } from '../database';
import { missingColumn } from './header';
import { stretch, type Progress } from './pace';
import type { Pictures, PictureSource } from './pictures';
import { makePlan } from './plan';
import { SpreadsheetRefusal } from './problems';
import { readSpreadsheet } from './read';
import type { Spreadsheet } from './rows';
import { storedCodes } from './stored';
import { writePlan } from './write';

export interface LoadOptions {
  pictures: PictureSource;
  setStock?: boolean;
  dryRun?: boolean;
  progress?: Progress;
  /** Runs in the import's transaction. */
  record?: (tx: Sql) => Promise<void>;
}

/** All of the sheet or, by throwing, none of it. */
export async function saveSpreadsheet(
  tx: Sql,
  sheet: Spreadsheet,
  pictures: Pictures,
  options: LoadOptions,
) {
  const { setStock = false, progress } = options;
  const lists = await ValueLists.lock(tx);
  const plan = await makePlan(
    tx,
    { sheet, pictures, lists, setStock },
    stretch(progress, 0.5, 0.6),
  );
  await lists.save(tx);
  await options.pictures.keep(tx);
  await writePlan(tx, plan, stretch(progress, 0.6, 0.95));
  await options.record?.(tx);
  return plan;
}

export async function loadSpreadsheet(
  db: Database,
  bytes: Buffer,
  options: LoadOptions,
): Promise<SpreadsheetOutcome> {
  const { setStock = false, dryRun, progress } = options;
  try {
    const sheet = await readSpreadsheet(
      bytes,
      stretch(progress, 0, 0.4),
      await storedCodes(db.sql),
    );
    if (setStock && !sheet.headers.some(({ positions }) => positions.has('stock'))) {
      for (const header of sheet.headers) sheet.problems.add(missingColumn(header, 'stock'));
    }
    const pictures = await options.pictures.find(sheet.pictureNames(), stretch(progress, 0.4, 0.5));
    const plan = dryRun
      ? await makePlan(
          db.sql,
          { sheet, pictures, lists: await ValueLists.read(db.sql), setStock },
          stretch(progress, 0.5, 1),
        )
      : await db.longTransaction((tx) => saveSpreadsheet(tx, sheet, pictures, options));
    return { summary: plan.summary() };
  } catch (error) {
    if (!(error instanceof SpreadsheetRefusal)) throw error;
    return { problems: error.problems, problemCount: error.count };
  }
}
