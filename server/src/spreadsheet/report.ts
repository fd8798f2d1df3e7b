import { SPREADSHEET_LIMITS } from '@showroom/domain/api/spreadsheet';
import type {
  SpreadsheetProblem,
  SpreadsheetProblemKind,
  SpreadsheetSummary,
} from '@showroom/domain/api/spreadsheet';
import { LIMITS } from '@showroom/domain/limits';
import { formatCents } from '@showroom/domain/money';
import type { Place } from './problems';

const megabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`;
const SPLIT = 'Split it: rows missing from a sheet stay as they are.';

const WORDING: Record<SpreadsheetProblemKind, string> = {
  fileTooLarge: `The file is larger than the limit of ${megabytes(SPREADSHEET_LIMITS.fileBytes)}. ${SPLIT}`,
  unpacksTooLarge: `The workbook unpacks larger than the limit of ${megabytes(SPREADSHEET_LIMITS.unpackedBytes)}. ${SPLIT}`,
  tooManyRows: `The sheet has more than the limit of ${SPREADSHEET_LIMITS.rows} rows. ${SPLIT}`,
  notUtf8: 'The file is not UTF-8. Save it as "CSV UTF-8" or as XLSX.',
  notASheet:
    'The file is damaged, has a password or is in another format. Save it as XLSX or "CSV UTF-8".',
  noHeader:
    'No row names the columns. New pieces need {other}; stored ones need sku and any other column. "showroom export" writes a sheet to start from.',
  missingColumn: 'the header lacks this column, which may also be called {other}',
  repeatedColumn: 'is a second heading for this column',
  openQuote: 'a quotation mark is opened and never closed, or the row is far too long',
  wrongCellCount:
    'the cells do not line up with the header; put quotation marks around a cell that has a comma',
  required: 'a value is required',
  tooLong: 'is too long',
  outOfRange: 'is too small or too large',
  ambiguous:
    'is ambiguous: the mark may separate thousands or decimals; write it like 1250 or 1.25',
  notAnAmount: 'is not an amount in dollars with at most two decimals',
  otherCurrency: 'is not US dollars; prices are in dollars only',
  notAbovePrice: 'must be above the price, {other}; raise it or empty the cell',
  damagedMarks: 'is not as the export wrote it; empty the cell, or start from a new export',
  editedTwice:
    "clashes with {other}, which the shop has had since this file was exported; type that, or empty the row's as_exported cell to overwrite it",
  lookAlike:
    'is new but looks like {other}; correct it, or add the piece in the staff area if it really is another',
  unknownSku: 'is not a SKU of the shop; a new piece needs its product_code',
  notWhole: 'is not a whole number; a length in metres is written like 2.8 m',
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
  unreadablePicture: `is not a whole JPEG, PNG or WebP picture within ${megabytes(SPREADSHEET_LIMITS.pictureBytes)} and 50 megapixels`,
};

// Quoted as JSON, so that a cell's control characters cannot act on the terminal.
const quoted = (text: string) => JSON.stringify(text);
const plain = (text: string) => quoted(text).slice(1, -1);

const rowName = ({ tab, row }: Place) => `${tab ? `Tab ${quoted(tab)}: ` : ''}Row ${row}`;

function describeProblem({
  kind,
  tab,
  row,
  column,
  value,
  other = '',
}: SpreadsheetProblem): string {
  const wording = WORDING[kind].replace('{other}', () =>
    kind === 'editedTwice' ? quoted(other) : plain(other),
  );
  if (row === undefined) return wording;
  return `${rowName({ tab, row })}${column ? `, column ${column}` : ''}: ${value === undefined ? '' : `${quoted(value)} `}${wording}.`;
}

export function describeProblems(problems: SpreadsheetProblem[], count = problems.length): string {
  const unlisted = count - problems.length;
  const more = unlisted > 0 ? [`And ${unlisted} more.`] : [];
  return [...problems.map(describeProblem), ...more, 'Nothing was changed.'].join('\n');
}

const LINES_AFTER_IMPORT = 50;

/** A dry run lists everything; an import, the first lines of each list. */
export function describeSummary(
  summary: SpreadsheetSummary,
  options: { setStock?: boolean; dryRun?: boolean },
) {
  const { changes, stockKept, oversold, ignoredColumns, ignoredTabs } = summary;
  const tally = ({ added, changed, unchanged }: SpreadsheetSummary['products']) =>
    `${added} added, ${changed} changed, ${unchanged} unchanged`;
  function lines<Item>(items: Item[], line: (item: Item) => string): string[] {
    const shown = options.dryRun ? items : items.slice(0, LINES_AFTER_IMPORT);
    const rest = items.length - shown.length;
    return [
      ...shown.map(line),
      ...(rest > 0 ? [`(And ${rest} more; --dry-run lists them all.)`] : []),
    ];
  }
  return [
    ...lines(
      changes,
      ({ code, column, from, to }) => `${plain(code)} ${column}: ${quoted(from)} -> ${quoted(to)}`,
    ),
    ...lines(
      summary.newRows,
      ({ sku, nameAr, options, priceCents, stock }) =>
        `New ${plain(sku)}: ${[nameAr, options].filter(Boolean).map(quoted).join(' ')}, ${formatCents(priceCents)}, stock ${stock}`,
    ),
    ...lines(
      summary.newerKept,
      ({ code, column, from, to }) =>
        `${plain(code)} ${column} stays ${quoted(to)}: it was ${quoted(from)} when this file was exported`,
    ),
    ...lines(summary.archived, (sku) => `${plain(sku)} is archived: buyers will not see it`),
    ...lines(
      summary.headingRows,
      (heading) => `${rowName(heading)} is skipped as a heading: ${quoted(heading.text)}`,
    ),
    `Products: ${tally(summary.products)}`,
    `Variants: ${tally(summary.variants)}`,
    options.setStock
      ? 'Stock is the count in the sheet, less the units held by open orders.'
      : 'Stock is set for new variants only. Use --set-stock to count the others too.',
    stockKept > 0 && `Variants that kept a stock other than the sheet's: ${stockKept}`,
    oversold > 0 && `Variants counted at fewer units than open orders hold, now at 0: ${oversold}`,
    ignoredColumns.length > 0 && `Columns not read: ${ignoredColumns.map(quoted).join(', ')}`,
    ignoredTabs.length > 0 &&
      `Tabs with no header, not read: ${ignoredTabs.map(quoted).join(', ')}`,
    options.dryRun && 'This was a dry run: nothing was changed.',
  ]
    .filter(Boolean)
    .join('\n');
}
