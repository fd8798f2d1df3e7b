import { comparableCode } from '@showroom/domain/codes';
import { foldText, tidyName } from '@showroom/domain/spelling';

export interface StoredCode {
  id: string;
  code: string;
  /** What a twin of it would share: a SKU's product id, or a product's name. */
  kin: string;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const KEPT_DIGITS = 15;

/** Letters that pass for digits become those digits. A capital L does not: it is a size. */
const unmistaken = (code: string) =>
  foldText(code.replace(/[lI]/g, '1')).replace(/[oо]/g, '0').replace(/i/g, '1');

const runsOf = (code: string) => unmistaken(code).match(/\d+|[\p{L}+]+/gu) ?? [];

const unpadded = (runs: string[]) => runs.map((run) => run.replace(/^0+(?=.)/, ''));

/** What is left of a code when its separators are retyped, or a spreadsheet makes it a number. */
function shapeOf(code: string): string {
  const number = /^\d{1,3}(?:,\d{3})+$/.test(code) ? code.replaceAll(',', '') : code;
  const runs = runsOf(/^\d+\.\d+$/.test(number) ? number.replace(/\.?0+$/, '') : number);
  return (/^\d+$/.test(runs.join('')) ? unpadded(runs) : runs).join(' ');
}

/** What a spreadsheet makes of a code that it takes for a long number. */
function asNumbers(code: string): string[] {
  if (/^\d+E\d{1,2}$/i.test(code)) return [String(Number(code))];
  if (!/^\d{16,}$/.test(code)) return [];
  const rounded = Number(code)
    .toPrecision(KEPT_DIGITS)
    .replace(/\.|e.*/g, '');
  return [code.slice(0, KEPT_DIGITS), rounded].map((kept) => kept.padEnd(code.length, '0'));
}

/** The codes, such as `3-12`, that a spreadsheet would have saved as this date. */
function beforeDate(code: string): string[] {
  const parts = foldText(code).split(/[-/. ]/);
  const numbers = parts.map((part) => MONTHS.indexOf(part) + 1 || Number(part));
  const isDate = parts.some((part) => MONTHS.includes(part) || /^20\d\d$/.test(part));
  if (!isDate || parts.length < 2 || parts.length > 3 || !numbers.every(Boolean)) return [];
  const short = numbers.map((number) => number % 2000);
  const dayAndMonth = numbers.filter((number) => number < 2000);
  return [dayAndMonth, short].flatMap((some) =>
    some.length > 1 ? [some.join(' '), some.toReversed().join(' ')] : [],
  );
}

/** `A-1` and `A-01`, or `A-1-02` and `A102`, may be two shops' habits. Among kin they are a slip. */
const kinShapes = (code: string, kin: string) => {
  const runs = runsOf(code);
  return [unpadded(runs).join(' '), runs.join('')].map((shape) => `${kin}\n${shape}`);
};

/** The catalogue's product codes, or its SKUs. */
export class StoredCodes {
  private readonly byKey = new Map<string, StoredCode>();
  /** Codes stored before case stopped counting, such as `sof-01` beside `SOF-01`. */
  private readonly twinned = new Set<string>();
  private shapes?: Map<string, string>;

  constructor(readonly all: StoredCode[] = []) {
    const seen = new Set<string>();
    for (const key of all.map(({ code }) => comparableCode(code))) {
      (seen.has(key) ? this.twinned : seen).add(key);
    }
    for (const stored of all) this.byKey.set(this.keyOf(stored.code), stored);
  }

  /** The same for two spellings of one code. Twins are told apart by their exact spelling. */
  keyOf(code: string): string {
    const key = comparableCode(code);
    return this.twinned.has(key) ? `${key}\n${tidyName(code)}` : key;
  }

  find(code: string): StoredCode | undefined {
    return this.byKey.get(this.keyOf(code));
  }

  /** The stored code of which a new one may be a slip, or a spreadsheet's rewriting. */
  lookAlike(code: string, kin = ''): string | undefined {
    if (this.all.length === 0) return undefined;
    const shapes = (this.shapes ??= this.indexShapes());
    const candidates = [shapeOf(code), ...beforeDate(code), comparableCode(code)];
    // `A-1-12` and `A-11-2` are two codes, though both would join into `A112`.
    candidates.push(...kinShapes(code, kin).slice(0, /\d\D+\d/.test(code) ? 1 : 2));
    return candidates.map((shape) => shapes.get(shape)).find(Boolean);
  }

  private indexShapes(): Map<string, string> {
    const shapes = new Map<string, string>();
    for (const { code, kin } of this.all) {
      for (const form of [code, ...asNumbers(code)]) shapes.set(shapeOf(form), code);
      for (const shape of kinShapes(code, kin)) shapes.set(shape, code);
    }
    for (const key of this.twinned) shapes.set(key, key);
    return shapes;
  }
}

export class CatalogueCodes {
  private readonly productCodes: Map<string | undefined, string>;

  constructor(
    readonly products = new StoredCodes(),
    readonly skus = new StoredCodes(),
  ) {
    this.productCodes = new Map(products.all.map(({ id, code }) => [id, code]));
  }

  productCodeOf(sku: string): string | undefined {
    return this.productCodes.get(this.skus.find(sku)?.kin);
  }
}
