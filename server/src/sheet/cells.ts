import type { SheetProblemKind } from '@showroom/domain/api/sheet';
import { labelOf } from '@showroom/domain/labels';
import { parseAmount } from '@showroom/domain/money';
import { cleanDigits, stripMarks } from '@showroom/domain/typed';
import type { ZodType } from 'zod';

/** Why a cell has no usable value. */
export class Fault {
  constructor(
    readonly kind: SheetProblemKind,
    readonly value?: string,
  ) {}
}

/** Only XLSX has number cells, and cells that are faulty in themselves. */
export type Cell = string | number | Fault;

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: (Cell | undefined)[];
  /** Its cells are placed by counting delimiters, so one stray comma moves all that follow. */
  delimited?: boolean;
}

export type Reader<Value> = (cell: string | number) => Value | Fault;

export function isBlank(cell: Cell | undefined): boolean {
  return cell === undefined || (typeof cell === 'string' && !stripMarks(cell).trim());
}

// A spreadsheet runs a CSV cell that starts so. A leading apostrophe keeps it text.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

export const guardFormula = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

const DIRECTION_MARKS = /[\p{Bidi_Control}\u200b]/gu;

function textOf(cell: string | number): string {
  const text = String(cell).trim().replace(/\r\n?/g, '\n');
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

/** Holds a value to the rule that the staff's forms hold it to. */
function obeying<Value>(rule: ZodType<Value>, value: unknown): Value | Fault {
  const checked = rule.safeParse(value);
  if (checked.success) return checked.data;
  const problem = checked.error.issues[0]?.message;
  return new Fault(problem === 'tooLong' || problem === 'required' ? problem : 'outOfRange');
}

export const text =
  (rule: ZodType<string>): Reader<string> =>
  (cell) =>
    obeying(rule, textOf(cell));

/** A pasted name carries odd spaces and direction marks, which would make one colour two. */
export const singleLine =
  (rule: ZodType<string>): Reader<string> =>
  (cell) =>
    obeying(rule, textOf(cell).replace(DIRECTION_MARKS, '').replace(/\s+/g, ' '));

/** A spreadsheet saves a long barcode as `6.21123E+12`, with its last digits lost. */
export const unrounded =
  (read: Reader<string>): Reader<string> =>
  (cell) =>
    /^\d(?:[.,]\d+)?E\+\d+$/i.test(String(cell)) ? new Fault('roundedCode') : read(cell);

/** Codes match whatever their case or digits. */
export const comparableCode = (code: string) => cleanDigits(code).toUpperCase();

function hundredthsOf(cell: string | number): number | Fault {
  if (typeof cell === 'number') {
    const hundredths = Math.round(cell * 100);
    return Math.abs(cell * 100 - hundredths) < 1e-6 ? hundredths : new Fault('notAnAmount');
  }
  if (/^\s*[-−(]\s*\$?[\d٠-٩]/.test(cell)) return new Fault('outOfRange');
  const amount = parseAmount(cell);
  if ('cents' in amount) return amount.cents;
  return new Fault(amount.problem === 'ambiguous' ? 'ambiguous' : 'notAnAmount');
}

export const amount =
  (rule: ZodType<number>): Reader<number> =>
  (cell) => {
    const cents = hundredthsOf(cell);
    return cents instanceof Fault ? cents : obeying(rule, cents);
  };

export const whole =
  (rule: ZodType<number>, unit?: RegExp): Reader<number> =>
  (cell) => {
    const bare = typeof cell === 'string' && unit ? cell.replace(unit, '') : cell;
    // Money in a column of counts means that the cells have slipped.
    const hundredths = /\$|USD|دولار/i.test(String(bare)) ? NaN : hundredthsOf(bare);
    if (hundredths instanceof Fault) {
      return hundredths.kind === 'notAnAmount' ? new Fault('notWhole') : hundredths;
    }
    return hundredths % 100 === 0 ? obeying(rule, hundredths / 100) : new Fault('notWhole');
  };

/** One of a few keys, written as the key or as its label in either language. */
export function oneOf<Key extends string>(
  keys: readonly Key[],
  otherwise: SheetProblemKind,
): Reader<Key> {
  const spellings = new Map(
    keys.flatMap((key) =>
      [key, labelOf(key, 'ar'), labelOf(key, 'en')].map((name) => [comparableCode(name), key]),
    ),
  );
  return (cell) => spellings.get(comparableCode(String(cell))) ?? new Fault(otherwise);
}

export const LIST_MARK = '|';

export const list =
  (most: number): Reader<string[]> =>
  (cell) => {
    const items = stripMarks(textOf(cell))
      .split(LIST_MARK)
      .map((item) => item.trim());
    const distinct = [...new Set(items)].filter(Boolean);
    return distinct.length > most ? new Fault('tooManyItems') : distinct;
  };
