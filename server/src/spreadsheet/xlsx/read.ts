import { LIMITS } from '@showroom/domain/limits';
import { Fault, type Cell, type Row, type Tab } from '../cells';
import type { Progress } from '../pace';
import { refuse, SpreadsheetRefusal } from '../problems';
import { Archive, type Visitor } from './archive';
import { readStyles, type Styles } from './formats';
import { MOST_COLUMNS, positionOf, withMerges } from './merges';

/** Gathers a string's runs or a cell's value, leaving out formulas and phonetic hints. */
class CellText {
  private gathered = '';
  private reading = false;
  private inHint = false;

  open(element: string): void {
    if (element === 'rPh') this.inHint = true;
    this.reading = (element === 't' || element === 'v') && !this.inHint;
  }

  add(text: string): void {
    if (this.reading) this.gathered += text;
  }

  close(element: string): void {
    if (element === 'rPh') this.inHint = false;
    this.reading = false;
  }

  take(): string {
    const text = this.gathered;
    this.gathered = '';
    return text;
  }
}

function stringOf(raw: string): string | Fault {
  // Refused here, since one shared string can fill every cell of a sheet.
  if (raw.length > LIMITS.textLength * 2) return new Fault('tooLong');
  const text = raw.replace(/_x([\da-f]{4})_/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  // A copy, since a slice of the XML would keep all of its chunk in memory.
  return text.length < 13 ? text : Buffer.from(text).toString();
}

async function readStrings(archive: Archive, path: string): Promise<Cell[]> {
  const strings: Cell[] = [];
  const content = new CellText();
  await archive.visit(path, {
    open: (element) => content.open(element),
    text: (text) => content.add(text),
    close(element) {
      content.close(element);
      if (element === 'si') strings.push(stringOf(content.take()));
    },
  });
  return strings;
}

function rowVisitor(strings: Cell[], styles: Styles, take: (row: Row) => void): Visitor {
  const content = new CellText();
  let row: Row = { number: 0, cells: [] };
  let cell = { position: -1, type: 'n', style: 0, hasFormula: false };

  function valueOf(raw: string): Cell {
    if (cell.type === 'e') return new Fault('brokenFormula', raw);
    if (cell.type === 'str' || cell.type === 'inlineStr') return stringOf(raw);
    if (raw === '') return cell.hasFormula ? new Fault('brokenFormula') : '';
    if (cell.type === 's') return strings[Number(raw)] ?? refuse({ kind: 'notASheet' });
    if (cell.type === 'b') return raw === '1' ? 'TRUE' : 'FALSE';
    if (cell.type === 'd') return new Fault('dateCell');
    // A spreadsheet shows 15 digits; the rest is binary noise.
    return styles(cell.style)(Number(Number(raw).toPrecision(15)));
  }

  return {
    open(element, { r, t = 'n', s }) {
      content.open(element);
      if (element === 'c') {
        const position = r ? positionOf(r) : cell.position + 1;
        cell = { position, type: t, style: Number(s ?? 0), hasFormula: false };
      } else if (element === 'f') cell.hasFormula = true;
      else if (element === 'row') {
        row = { number: Number(r) || row.number + 1, cells: [] };
        cell.position = -1;
      }
    },
    text: (text) => content.add(text),
    close(element) {
      content.close(element);
      if (element === 'row') take(row);
      if (element !== 'c') return;
      const value = valueOf(content.take());
      if (value !== '' && cell.position < MOST_COLUMNS) row.cells[cell.position] = value;
    },
  };
}

function damaged(error: unknown): never {
  if (error instanceof SpreadsheetRefusal) throw error;
  refuse({ kind: 'notASheet' });
}

async function openWorkbook(bytes: Buffer) {
  const archive = await Archive.open(bytes);
  const workbook = (await archive.linksOf()).find(({ type }) => type === 'officeDocument');
  if (!workbook) refuse({ kind: 'notASheet' });
  const links = await archive.linksOf(workbook.path);
  const paths = new Map(links.map(({ id, path }) => [id, path]));
  // By path, so that no part is read twice.
  const names = new Map<string, string>();
  await archive.visit(workbook.path, {
    open(element, attributes) {
      if (element !== 'sheet' || (attributes.state ?? 'visible') !== 'visible') return;
      const [, id] = Object.entries(attributes).find(([name]) => name.endsWith(':id')) ?? [];
      const path = paths.get(id);
      if (path) names.set(path, attributes.name ?? '');
    },
  });
  const [strings, styles] = ['sharedStrings', 'styles'].map((wanted) =>
    links.find(({ type }) => type === wanted),
  );
  return {
    archive,
    names,
    strings: strings ? await readStrings(archive, strings.path) : [],
    styles: await readStyles(archive, styles?.path),
  };
}

/** The visible tabs, in the workbook's order. */
export async function tabsOf(bytes: Buffer): Promise<Tab[]> {
  const { archive, names, strings, styles } = await openWorkbook(bytes).catch(damaged);
  async function read(path: string, take: (row: Row) => void, progress: Progress) {
    const visitor = rowVisitor(strings, styles, await withMerges(archive, path, take));
    await archive.visit(path, visitor, progress);
  }
  return [...names].map(([path, name]) => ({
    name: names.size > 1 ? name : undefined,
    read: (take, progress) => read(path, take, progress).catch(damaged),
  }));
}
