/** Readers that turn one cell, as people really fill it, into a value or a `Fault`. */
import type { SpreadsheetProblemKind } from '@showroom/domain/api/spreadsheet';
import { labelOf } from '@showroom/domain/labels';
import type { ParsedWhole } from '@showroom/domain/measures';
import { parseAmount } from '@showroom/domain/money';
import { spellingKey } from '@showroom/domain/spelling';
import { stripMarks } from '@showroom/domain/typed';
import type { ZodType } from 'zod';
import type { Progress } from './pace';

/** Why a cell has no usable value. */
export class Fault {
  constructor(
    readonly kind: SpreadsheetProblemKind,
    readonly value?: string,
  ) {}
}

export interface NumberFormat {
  decimals: number | undefined;
  /** The letters and signs that it adds: a currency, a unit of length or `%`. */
  unit: string;
  show(value: number): string;
}

/** A number cell that the spreadsheet shows in a format. */
export class ShownNumber {
  constructor(
    readonly value: number,
    readonly format: NumberFormat,
  ) {}

  toString(): string {
    return this.format.show(this.value);
  }
}

type Filled = string | number | ShownNumber;

/** Only XLSX has number cells, and cells that are faulty in themselves. */
export type Cell = Filled | Fault;

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: (Cell | undefined)[];
  /** Its cells are placed by counting delimiters, so one stray comma moves all that follow. */
  delimited?: boolean;
  /** The first and last position of cells that are merged across. The first has the value. */
  spans?: [number, number][];
}

export interface Tab {
  /** Absent when the file has no other. */
  name?: string;
  read(take: (row: Row) => void, progress: Progress): Promise<void>;
}

export type Reader<Value> = (cell: Filled) => Value | Fault;

/** A dash is how people write "none". */
export function isBlank(cell: Cell | undefined): boolean {
  if (typeof cell !== 'string') return cell === undefined;
  return cell === '' || /^[\s\p{Pd}−ـ]*$/u.test(stripMarks(cell));
}

// A spreadsheet runs a CSV cell that starts so. A leading apostrophe keeps it text.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

export const guardFormula = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

function textOf(cell: Filled): string {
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
    obeying(rule, textOf(cell).normalize('NFC'));

// Not the joiners, which are part of how a word or an emoji is written.
const DIRECTION_MARKS = /[\p{Bidi_Control}\u200b\ufeff]/gu;

/** A pasted name carries odd spaces and direction marks. */
export const singleLine =
  (rule: ZodType<string>): Reader<string> =>
  (cell) =>
    obeying(rule, textOf(cell).normalize('NFC').replace(DIRECTION_MARKS, '').replace(/\s+/g, ' '));

const valueOf = (cell: number | ShownNumber) => (typeof cell === 'number' ? cell : cell.value);

/** A spreadsheet keeps 15 digits of a number, and saves a long one to CSV as `6.21123E+12`. */
function lostDigits(cell: Filled): boolean {
  if (typeof cell !== 'string') return Math.abs(valueOf(cell)) >= 1e15;
  return /^\d(?:[.,]\d+)?E\+\d+$/i.test(cell);
}

export const unrounded =
  (read: Reader<string>): Reader<string> =>
  (cell) =>
    lostDigits(cell) ? new Fault('roundedCode') : read(cell);

const DOLLARS = /^(?:usd|us\$|\$|(?:ال)?دولار(?:(?:ال)?امي?ركي|(?:ال)?امريكي)?)$/;

export const namesDollars = (currency: string) => DOLLARS.test(spellingKey(currency));

/** A number cell as someone who reads it off the screen would type it. */
function asTyped(cell: Filled, mostDecimals: number): string {
  if (typeof cell === 'string') return cell;
  const format = typeof cell === 'number' ? undefined : cell.format;
  const scale = 10 ** Math.min(format?.decimals ?? mostDecimals, mostDecimals);
  const rounded = Math.round(Number((valueOf(cell) * scale).toPrecision(15))) / scale;
  const unit = format?.unit ?? '';
  return `${rounded}${unit && namesDollars(unit) ? '$' : unit}`;
}

const isNegative = (typed: string) => /^\s*[-−(]\s*\$?[\d٠-٩]/.test(typed);

export const amount =
  (rule: ZodType<number>): Reader<number> =>
  (cell) => {
    const typed = asTyped(cell, 2);
    if (isNegative(typed)) return new Fault('outOfRange');
    const read = parseAmount(typed);
    if ('cents' in read) return obeying(rule, read.cents);
    return new Fault(read.problem === 'ambiguous' ? 'ambiguous' : 'notAnAmount');
  };

export const whole =
  (rule: ZodType<number>, parse: (typed: string) => ParsedWhole): Reader<number> =>
  (cell) => {
    const typed = asTyped(cell, 6);
    if (isNegative(typed)) return new Fault('outOfRange');
    const read = parse(typed);
    return 'value' in read ? obeying(rule, read.value) : new Fault(read.problem);
  };

/** One of a few keys, written as the key, as its label in either language, or in other words. */
export function oneOf<Key extends string>(
  otherWords: Record<Key, string[]>,
  otherwise: SpreadsheetProblemKind,
): Reader<Key> {
  const spellings = new Map(
    (Object.keys(otherWords) as Key[]).flatMap((key) =>
      [key, labelOf(key, 'ar'), labelOf(key, 'en'), ...otherWords[key]].map((name) => [
        spellingKey(name),
        key,
      ]),
    ),
  );
  return (cell) => spellings.get(spellingKey(String(cell))) ?? new Fault(otherwise);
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
