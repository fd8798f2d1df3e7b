import { SPREADSHEET_LIMITS } from '@showroom/domain/api/spreadsheet';
import type { Row, Tab } from './cells';
import { CatalogueCodes } from './codes';
import { readCsv } from './csv';
import { HEADER_DEPTH, isHeader, readHeader, refuseHeadless, type Header } from './header';
import { fieldOf } from './headings';
import { stretch, type Progress } from './pace';
import { refuse } from './problems';
import { Spreadsheet } from './rows';

const startsWith = (bytes: Buffer, hex: string) => bytes.toString('hex', 0, 4) === hex;
const ZIP = '504b0304';
// The old .xls format, which Excel also uses for a workbook with a password.
const COMPOUND_FILE = 'd0cf11e0';

async function tabsOf(bytes: Buffer): Promise<Tab[]> {
  if (startsWith(bytes, COMPOUND_FILE)) refuse({ kind: 'notASheet' });
  if (startsWith(bytes, ZIP)) return (await import('./xlsx/read')).tabsOf(bytes);
  return [{ read: (take, progress) => readCsv(bytes, take, progress) }];
}

/** Further down, a header is known by a heading in the SKU's column or the first. */
function startsHeader(header: Header | undefined, { number, cells }: Row): boolean {
  if (!header) return number <= HEADER_DEPTH && isHeader(cells);
  const sku = cells[header.positions.get('sku') ?? 0];
  return (
    cells.length > 1 &&
    !/\d/.test(String(sku)) &&
    !!(fieldOf(sku) ?? fieldOf(cells[0])) &&
    isHeader(cells)
  );
}

/** Reads CSV or XLSX, whatever the file is called. */
export async function readSpreadsheet(
  bytes: Buffer,
  progress?: Progress,
  codes = new CatalogueCodes(),
) {
  const sheet = new Spreadsheet(codes);
  const tabs = await tabsOf(bytes);
  let rows = 0;
  for (const [done, { name, read }] of tabs.entries()) {
    let header: Header | undefined;
    let filled = false;
    const take = (row: Row) => {
      filled = true;
      if (startsHeader(header, row)) sheet.headers.push((header = readHeader(row, name)));
      else if (!header || !sheet.take(header, row)) return;
      if (++rows > SPREADSHEET_LIMITS.rows + tabs.length) refuse({ kind: 'tooManyRows' });
    };
    await read(take, stretch(progress, done / tabs.length, (done + 1) / tabs.length));
    if (!header && filled && name) sheet.ignoredTabs.push(name);
  }
  return sheet.headers.length > 0 ? sheet.finish() : refuseHeadless();
}
