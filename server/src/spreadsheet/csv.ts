import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { guardFormula, type Row } from './cells';
import { COLUMNS, FIELDS, spelled, type Cells } from './columns';
import { HEADER_DEPTH, isHeader, refuseHeadless } from './header';
import { inParts, type Progress } from './pace';
import { refuse } from './problems';

const CHUNK_BYTES = 32 * 1024;

// Empty lines are kept, so that records are numbered as a spreadsheet numbers its rows.
const DIALECT: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: CHUNK_BYTES * 4,
};

/** The delimiter is the one under which the top of the file has our header. */
function delimiterOf(bytes: Buffer): string {
  const top = bytes.subarray(0, CHUNK_BYTES);
  const options = { ...DIALECT, to: HEADER_DEPTH, skip_records_with_error: true };
  const delimiter = [',', ';', '\t', '؛', '،'].find((candidate) =>
    parseAll(top, { ...options, delimiter: candidate }).some(isHeader),
  );
  return delimiter ?? refuseHeadless();
}

export async function readCsv(bytes: Buffer, take: (row: Row) => void, progress: Progress) {
  if (!isUtf8(bytes) || bytes.subarray(0, 100).includes(0)) refuse({ kind: 'notUtf8' });
  const parser = parse({ ...DIALECT, delimiter: delimiterOf(bytes) });
  let number = 0;
  try {
    await pipeline(inParts(bytes, progress, CHUNK_BYTES), parser, async (records) => {
      for await (const cells of records) take({ number: ++number, cells, delimited: true });
    });
  } catch (error) {
    if (error instanceof CsvError) refuse({ kind: 'openQuote', row: parser.info.records + 1 });
    throw error;
  }
}

/** Quoted so that a spreadsheet that splits on semicolons starts no cell inside a name. */
export const EXCEL_CSV = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

/** Starts with a byte order mark, without which Excel garbles Arabic. */
export async function* writeCsv(batches: AsyncIterable<Cells[]>): AsyncGenerator<string> {
  yield stringify([FIELDS.map((name) => COLUMNS[name].header)], { ...EXCEL_CSV, bom: true });
  for await (const rows of batches) {
    const records = rows.map((row) => FIELDS.map((name) => guardFormula(spelled(name, row[name]))));
    yield stringify(records, EXCEL_CSV);
  }
}
