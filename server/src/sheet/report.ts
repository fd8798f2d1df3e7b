import { SHEET_LIMITS } from '@showroom/domain/api/sheet';
import type { SheetProblem, SheetProblemKind, SheetSummary } from '@showroom/domain/api/sheet';
import { LIMITS } from '@showroom/domain/limits';

const megabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`;
const SPLIT = 'Split it: rows missing from a sheet stay as they are.';

const WORDING: Record<SheetProblemKind, string> = {
  fileTooLarge: `The file is larger than the limit of ${megabytes(SHEET_LIMITS.fileBytes)}. ${SPLIT}`,
  unpacksTooLarge: `The workbook unpacks larger than the limit of ${megabytes(SHEET_LIMITS.unpackedBytes)}. ${SPLIT}`,
  tooManyRows: `The sheet has more than the limit of ${SHEET_LIMITS.rows} rows. ${SPLIT}`,
  notUtf8: 'The file is not UTF-8. Save it as "CSV UTF-8" or as XLSX.',
  notASheet:
    'The file is damaged, has a password or is in another format. Save it as XLSX or "CSV UTF-8".',
  noHeader:
    'No row names the columns (product_code, sku, price_usd and so on). "showroom export" writes a sheet to start from.',
  missingColumn: 'the header lacks this column',
  repeatedColumn: 'the header has this column twice',
  openQuote: 'a quotation mark is opened and never closed, or the row is far too long',
  wrongCellCount:
    'the cells do not line up with the header; put quotation marks around a cell that has a comma',
  required: 'a value is required',
  tooLong: 'is too long',
  outOfRange: 'is too small or too large',
  ambiguous:
    'is ambiguous: the mark may separate thousands or decimals; write it like 1250 or 1.25',
  notAnAmount: 'is not an amount in dollars with at most two decimals',
  notWhole: 'is not a whole number',
  notADepartment: 'is not furniture or rugs',
  notAPile: 'is not low, medium or high',
  tooManyItems: `lists more than ${LIMITS.variantPhotos} items`,
  dateCell: 'the spreadsheet turned this cell into a date; format it as text and type it again',
  roundedCode:
    'is a code that the spreadsheet rounded; format the column as text and type it again',
  brokenFormula: 'the formula has no result; mend it, recalculate and save',
  disagrees: 'differs from the same product in row {other}',
  repeatedSku: 'is also in row {other}',
  skuOfOtherProduct: 'belongs to the product {other}',
  unknownRelated: 'is not a product code in the sheet or the catalogue',
  relatedToItself: "is the product's own code",
  unknownPicture: 'is not a file in the folder given by --images',
  unreadablePicture: `is not a whole JPEG, PNG or WebP picture within ${megabytes(SHEET_LIMITS.pictureBytes)} and 50 megapixels`,
};

// Quoted as JSON, so that a cell's control characters cannot act on the terminal.
const quoted = (text: string) => JSON.stringify(text);

function describeProblem({ kind, row, column, value, other = '' }: SheetProblem): string {
  const wording = WORDING[kind].replace('{other}', () => other);
  if (row === undefined) return wording;
  return `Row ${row}${column ? `, column ${column}` : ''}: ${value ? `${quoted(value)} ` : ''}${wording}.`;
}

export function describeProblems(problems: SheetProblem[], count = problems.length): string {
  const unlisted = count - problems.length;
  const more = unlisted > 0 ? [`And ${unlisted} more.`] : [];
  return [...problems.map(describeProblem), ...more, 'Nothing was changed.'].join('\n');
}

export function describeSummary(
  summary: SheetSummary,
  options: { setStock?: boolean; dryRun?: boolean },
) {
  const { changes, stockKept, oversold, ignoredColumns } = summary;
  const tally = ({ added, changed, unchanged }: SheetSummary['products']) =>
    `${added} added, ${changed} changed, ${unchanged} unchanged`;
  return [
    ...changes.map(
      ({ code, column, from, to }) => `${code} ${column}: ${quoted(from)} -> ${quoted(to)}`,
    ),
    changes.length === SHEET_LIMITS.listedChanges &&
      `(Only the first ${changes.length} changes are listed.)`,
    `Products: ${tally(summary.products)}`,
    `Variants: ${tally(summary.variants)}`,
    options.setStock
      ? 'Stock is the count in the sheet, less the units held by open orders.'
      : 'Stock is set for new variants only. Use --set-stock to count the others too.',
    stockKept > 0 && `Variants that kept a stock other than the sheet's: ${stockKept}`,
    oversold > 0 && `Variants counted at fewer units than open orders hold, now at 0: ${oversold}`,
    ignoredColumns.length > 0 && `Columns not read: ${ignoredColumns.map(quoted).join(', ')}`,
    options.dryRun && 'This was a dry run: nothing was changed.',
  ]
    .filter(Boolean)
    .join('\n');
}
