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

const SPREADSHEET_PROBLEMS = [
  // The file
  'fileTooLarge',
  'unpacksTooLarge',
  'tooManyRows',
  'notUtf8',
  'notASheet',
  'noHeader',
  'missingColumn',
  'repeatedColumn',
  'openQuote',
  'wrongCellCount',
  // A cell
  'required',
  'tooLong',
  'outOfRange',
  'ambiguous',
  'notAnAmount',
  'otherCurrency',
  'notWhole',
  'notADepartment',
  'notAPile',
  'tooManyItems',
  'dateCell',
  'roundedCode',
  'brokenFormula',
  'damagedMarks',
  // A row beside the others, or beside the catalogue
  'notAbovePrice',
  'editedTwice',
  'lookAlike',
  'unknownSku',
  'disagrees',
  'repeatedSku',
  'skuOfOtherProduct',
  'unknownRelated',
  'relatedToItself',
  'unknownPicture',
  'unreadablePicture',
] as const;
export type SpreadsheetProblemKind = (typeof SPREADSHEET_PROBLEMS)[number];

const spreadsheetProblem = z.object({
  kind: z.enum(SPREADSHEET_PROBLEMS),
  /** Absent when the file has one tab. */
  tab: z.string().optional(),
  /** As the spreadsheet numbers it. Absent when the whole file is at fault. */
  row: z.int().optional(),
  column: z.string().optional(),
  value: z.string().optional(),
  /** The row, code or value that this one clashes with, or the headings that were wanted. */
  other: z.string().optional(),
});
export type SpreadsheetProblem = z.infer<typeof spreadsheetProblem>;

const tally = z.object({ added: z.int(), changed: z.int(), unchanged: z.int() });

/** `code` is a product code or a SKU. */
const cellChange = z.object({
  code: z.string(),
  column: z.string(),
  from: z.string(),
  to: z.string(),
});

const spreadsheetSummary = z.object({
  products: tally,
  variants: tally,
  /** Every change to what is already stored. */
  changes: z.array(cellChange),
  newRows: z.array(
    z.object({
      sku: z.string(),
      nameAr: z.string(),
      options: z.string(),
      priceCents: z.int(),
      stock: z.int(),
    }),
  ),
  /** Changes made in the shop since the file was exported, which the file leaves alone. */
  newerKept: z.array(cellChange),
  /** The SKUs that buyers will not see, since they or their products are archived. */
  archived: z.array(z.string()),
  /** Stored variants whose stock the sheet contradicts, left alone for want of `setStock`. */
  stockKept: z.int(),
  /** With `setStock`: variants counted at fewer units than open orders hold. */
  oversold: z.int(),
  ignoredColumns: z.array(z.string()),
  /** Visible tabs with no header. */
  ignoredTabs: z.array(z.string()),
  /** Rows skipped as headings between products. */
  headingRows: z.array(z.object({ tab: z.string().optional(), row: z.int(), text: z.string() })),
  pictureNames: z.array(z.string()),
});
export type SpreadsheetSummary = z.infer<typeof spreadsheetSummary>;

export const spreadsheetOutcome = z.union([
  z.object({ summary: spreadsheetSummary }),
  z.object({ problems: z.array(spreadsheetProblem), problemCount: z.int() }),
]);
export type SpreadsheetOutcome = z.infer<typeof spreadsheetOutcome>;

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
