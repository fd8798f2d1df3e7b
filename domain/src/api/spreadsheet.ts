import * as z from 'zod';
import type { ErrorBody } from '../errors';
import { mediaKey } from './fields';

export const SPREADSHEET_LIMITS = {
  rows: 100_000,
  fileBytes: 40 * 1024 * 1024,
  unpackedBytes: 200 * 1024 * 1024,
  pictureBytes: 25 * 1024 * 1024,
  listedProblems: 100,
} as const;

export const SPREADSHEET_FORMATS = ['csv', 'xlsx'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export type SpreadsheetProblemKind =
  // The file
  | 'fileTooLarge'
  | 'unpacksTooLarge'
  | 'tooManyRows'
  | 'notUtf8'
  | 'notASheet'
  | 'noHeader'
  | 'missingColumn'
  | 'repeatedColumn'
  | 'openQuote'
  | 'wrongCellCount'
  // A cell
  | 'required'
  | 'tooLong'
  | 'outOfRange'
  | 'ambiguous'
  | 'notAnAmount'
  | 'otherCurrency'
  | 'notWhole'
  | 'notADepartment'
  | 'notAPile'
  | 'tooManyItems'
  | 'dateCell'
  | 'roundedCode'
  | 'brokenFormula'
  | 'damagedMarks'
  // A row beside the others, or beside the catalogue
  | 'notAbovePrice'
  | 'editedTwice'
  | 'lookAlike'
  | 'unknownSku'
  | 'disagrees'
  | 'repeatedSku'
  | 'skuOfOtherProduct'
  | 'unknownRelated'
  | 'relatedToItself'
  | 'unknownPicture'
  | 'unreadablePicture';

export interface SpreadsheetProblem {
  kind: SpreadsheetProblemKind;
  /** Absent when the file has one tab. */
  tab?: string;
  /** As the spreadsheet numbers it. Absent when the whole file is at fault. */
  row?: number;
  column?: string;
  value?: string;
  /** The row, code or value that this one clashes with, or the headings that were wanted. */
  other?: string;
}

type Tally = Record<'added' | 'changed' | 'unchanged', number>;

/** `code` is a product code or a SKU. */
interface CellChange {
  code: string;
  column: string;
  from: string;
  to: string;
}

export interface SpreadsheetSummary {
  products: Tally;
  variants: Tally;
  /** Every change to what is already stored. */
  changes: CellChange[];
  newRows: {
    sku: string;
    nameAr: string;
    options: string;
    priceCents: number;
    stock: number;
  }[];
  /** Changes made in the shop since the file was exported, which the file leaves alone. */
  newerKept: CellChange[];
  /** The SKUs that buyers will not see, since they or their products are archived. */
  archived: string[];
  /** Stored variants whose stock the sheet contradicts, left alone for want of `setStock`. */
  stockKept: number;
  /** With `setStock`: variants counted at fewer units than open orders hold. */
  oversold: number;
  ignoredColumns: string[];
  /** Visible tabs with no header. */
  ignoredTabs: string[];
  /** Rows skipped as headings between products. */
  headingRows: { tab?: string; row: number; text: string }[];
  pictureNames: string[];
}

export type SpreadsheetOutcome =
  { summary: SpreadsheetSummary } | { problems: SpreadsheetProblem[]; problemCount: number };

/**
 * POST /staff/sheet/preview and /staff/sheet/import take multipart: these as JSON in the field
 * `options`, and the sheet in `file`.
 */
export const spreadsheetOptions = z.object({
  setStock: z.boolean().default(false),
  /** Keys from POST /media, by the file names in the sheet. A preview needs none. */
  pictures: z.record(z.string(), mediaKey).default({}),
});
export type SpreadsheetOptions = z.input<typeof spreadsheetOptions>;

/** Both answer in lines of JSON: progress from 0 to 1, then an outcome or an error. */
export type SpreadsheetLine = { progress: number } | SpreadsheetOutcome | ErrorBody;

export const spreadsheetExportQuery = z.object({
  format: z.enum(SPREADSHEET_FORMATS).default('xlsx'),
});

/** Picture names match whatever their case, and however the system composes their letters. */
export function comparableFileName(name: string): string {
  return name.normalize('NFC').replaceAll('\\', '/').toLowerCase();
}
