import * as z from 'zod';
import type { FieldProblem } from '../errors';
import { LIMITS } from '../limits';
import { parseAmount } from '../money';
import { parseDiallable, parseMobile } from '../phone';
import {
  cleanDigits,
  compactCode,
  holdsTwoReferences,
  parseOrderNumber,
  parseReference,
  stripMarks,
} from '../typed';

// Every issue's message is a FieldProblem, which the app words in the reader's language.
z.config({
  customError: (issue): FieldProblem => {
    if (issue.input === undefined || issue.input === '') return 'required';
    if (issue.code === 'too_big') return issue.origin === 'string' ? 'tooLong' : 'outOfRange';
    return issue.code === 'too_small' ? 'outOfRange' : 'invalid';
  },
});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

function tidy(typed: string): string {
  const kept = typed.replace(UNSTORABLE, '').trim();
  return stripMarks(kept).trim() ? kept : '';
}

const anyText = (maxLength: number) => z.string().overwrite(tidy).max(maxLength);

export const text = (maxLength: number = LIMITS.textLength) => anyText(maxLength).min(1);

/** A field left blank, null or absent is one thing: not given. */
export function optional<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .nullable()
    .transform((typed) => (typed && tidy(typed) ? typed : null))
    .pipe(schema.nullable())
    .optional();
}

export const name = text(LIMITS.nameLength);
export const optionalName = optional(name);
export const optionalText = optional(text());
export const searchText = anyText(LIMITS.searchLength).optional();

/** A typed field with one reading: `parse` gives it, or null. */
export function parsed<Output>(parse: (typed: string) => Output | null, problem: FieldProblem) {
  return name.transform((typed, context) => {
    const value = parse(typed);
    if (value === null) context.addIssue({ code: 'custom', message: problem });
    return value ?? z.NEVER;
  });
}

const matching = (pattern: RegExp) => (typed: string) => {
  const compact = compactCode(typed);
  return pattern.test(compact) ? compact : null;
};

export const mobile = parsed(parseMobile, 'phone');
export const diallable = parsed(parseDiallable, 'phone');
export const reference = name
  .refine((typed) => !holdsTwoReferences(typed), 'twoReferences')
  .pipe(parsed(parseReference, 'reference'));
export const orderNumber = parsed(parseOrderNumber, 'orderNumber');
export const signInCode = parsed(matching(/^\d{6}$/), 'code');
export const inviteCode = parsed(matching(/^[A-Z0-9]{8}$/), 'unknown');
export const accountNumber = name.overwrite(cleanDigits);
export const email = name.overwrite(stripMarks).pipe(z.email('email'));

/** For forms: dollars as typed, to cents. */
export const typedAmount = parsed((typed) => {
  const amount = parseAmount(typed);
  return 'cents' in amount ? amount.cents : null;
}, 'amount');

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const variantParams = z.object({ variantId: id });
export const mediaKey = z.string().regex(/^[a-f0-9]{32}$/);
export const cents = z.int().min(0);
export const feeCents = cents.max(LIMITS.priceCents);
export const priceCents = feeCents.min(1);
export const qty = z.int().min(1).max(LIMITS.lineQty);
export const instant = z.iso.datetime({ offset: true });

export const queryNumber = z.coerce.number<number | string>().int().min(0);
export const queryFlag = z.enum(['true', 'false']).transform((flag) => flag === 'true');

/** A query name that may be repeated. */
export function repeated<Value extends z.ZodType<unknown, string>>(value: Value) {
  return z
    .union([z.array(z.string()), z.string().transform((one) => [one])])
    .pipe(z.array(value).max(LIMITS.pageSize) as z.ZodType<z.output<Value>[], string[]>);
}

export const pageQuery = z.object({
  limit: queryNumber.min(1).max(LIMITS.pageSize).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .optional(),
});

export type PageQuery = z.output<typeof pageQuery>;

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ nextCursor: z.string().optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** The answer of a route that has nothing to say. */
export const done = z.object({ ok: z.literal(true) });

/** Text in an answer, which may have none. */
export const note = z.string().nullable();

export const forStaff = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().describe('Only staff are told');
