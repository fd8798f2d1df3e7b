import { PassThrough, type Readable } from 'node:stream';
import ExcelJS from 'exceljs';
import { guardFormula, isBlank } from '../cells';
import { COLUMNS, FIELDS, isMoney, isNumber, spelled, type Cells, type Field } from '../columns';

// XML has no control characters, so XLSX spells them `_x0007_`, and must spell such text too.
const UNSPELLABLE = /[^\t\n\u0020-\u007e\u0080-\ufffd]|_(?=x[\da-f]{4}_)/gi;

function cellOf(name: Field, value: Cells[Field]): string | number | null {
  const text = spelled(name, value);
  if (typeof value === 'number') return Number(text);
  // A text cell is never run. Only what would read back as a guard, or as empty, needs one.
  const guarded = text.startsWith("'") || isBlank(text) ? guardFormula(text) : text;
  const spell = (char: string) => `_x${char.charCodeAt(0).toString(16).padStart(4, '0')}_`;
  return guarded.replace(UNSPELLABLE, spell) || null;
}

// The text format keeps a retyped code's zeros.
const formatOf = (name: Field) => (isMoney(name) ? '0.00' : isNumber(name) ? 'General' : '@');

async function fill(stream: PassThrough, batches: AsyncIterable<Cells[]>): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  const tab = workbook.addWorksheet('catalogue', { views: [{ state: 'frozen', ySplit: 1 }] });
  const styles = FIELDS.map((name) => ({ numFmt: formatOf(name) }));
  tab.columns = styles.map((style) => ({ width: 16, style }));
  tab.addRow(FIELDS.map((name) => COLUMNS[name].header)).commit();
  for await (const rows of batches) {
    if (stream.destroyed) return;
    for (const cells of rows) {
      const row = tab.addRow(FIELDS.map((name) => cellOf(name, cells[name])));
      // exceljs knows a style again by its identity; else it works each cell's out afresh.
      row.eachCell(
        { includeEmpty: true },
        (cell, column) => (cell.style = styles[column - 1] ?? {}),
      );
      row.commit();
    }
  }
  await workbook.commit();
}

export function writeXlsx(batches: AsyncIterable<Cells[]>): Readable {
  const stream = new PassThrough();
  fill(stream, batches).catch((error: Error) => stream.destroy(error));
  return stream;
}
