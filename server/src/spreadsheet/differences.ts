import type { SpreadsheetSummary } from '@showroom/domain/api/spreadsheet';
import { editedIn } from './asExported';
import { guardFormula, isBlank } from './cells';
import { COLUMNS, spelled, type Cells, type Field } from './columns';
import { sideBySide, type Place, type Problems } from './problems';

/** The product or variant that a cell belongs to. */
export interface Subject {
  code: string;
  marks: string | undefined;
  placeOf(name: Field): Place;
}

/** Reading tidies text, so a stored value that reads as the file's is the same value. */
const readsAs = (name: Field, shop: string, file: string) =>
  shop === file ||
  (file === '' && isBlank(shop)) ||
  COLUMNS[name].read(guardFormula(shop)) === file;

/** Decides each cell on which the file and the shop differ, and keeps the record of it. */
export class Differences {
  readonly changes: SpreadsheetSummary['changes'] = [];
  readonly newerKept: SpreadsheetSummary['newerKept'] = [];

  constructor(private readonly problems: Problems) {}

  /** Whether the file's value is to be stored. */
  takes(subject: Subject, name: Field, file: string, shop: string): boolean {
    if (readsAs(name, shop, file)) return false;
    const side = editedIn(subject.marks, name, file, shop);
    if (side === 'file') this.note(subject.code, name, shop, file);
    else {
      const column = COLUMNS[name].header;
      const [value, other] = sideBySide(file, shop);
      if (side === 'shop')
        this.newerKept.push({ code: subject.code, column, from: value, to: other });
      else
        this.problems.add({ kind: 'editedTwice', ...subject.placeOf(name), column, value, other });
    }
    return side === 'file';
  }

  /** The cells whose value is to be stored. */
  taken<Given extends Partial<Cells>>(subject: Subject, cells: Given, stored: Partial<Cells>) {
    const taken = Object.entries(cells).filter(([key]) => {
      const name = key as Field;
      const [file, shop] = [spelled(name, cells[name]), spelled(name, stored[name])];
      return this.takes(subject, name, file, shop);
    });
    return Object.fromEntries(taken) as Partial<Given>;
  }

  note(code: string, name: Field, before: string, after: string): void {
    const [from, to] = sideBySide(before, after);
    this.changes.push({ code, column: COLUMNS[name].header, from, to });
  }
}
