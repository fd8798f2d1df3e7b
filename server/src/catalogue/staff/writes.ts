import { comparableCode } from '@showroom/domain/codes';
import { sql } from 'drizzle-orm';
import type { Sql } from '../../database';
import { Refusal } from '../../refusal';
import type { products, variants } from '../tables';

/** `comparableCode`, in SQL. What follows the digits has no counterpart, and is dropped. */
const OTHER_DIGITS_AND_MARKS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹\u061c\u200b\u200e\u200f';
const comparable = (code: unknown) =>
  sql`upper(translate(${code}, ${OTHER_DIGITS_AND_MARKS}, '01234567890123456789'))`;

/**
 * Refuses codes, given by their field's path, that repeat each other or a stored one other than
 * `own`. No index can do this, since earlier versions let in codes that differ only in case. The
 * caller holds `lockValueLists`, as an import does.
 */
export async function refuseTakenCodes(
  tx: Sql,
  column: typeof products.code | typeof variants.sku,
  codes: ReadonlyMap<string, string>,
  own = '',
): Promise<void> {
  const wanted = sql`select ${comparable(sql`wanted`)} from unnest(${sql.param([...codes.values()])}::text[]) as wanted`;
  const stored = await tx
    .select({ code: column })
    .from(column.table)
    .where(sql`${comparable(column)} in (${wanted}) and ${column} <> ${own}`);
  const taken = new Set(stored.map(({ code }) => comparableCode(code)));
  const repeated = [...codes].filter(
    ([, code]) => taken.size === taken.add(comparableCode(code)).size,
  );
  if (repeated.length === 0) return;
  const fields = Object.fromEntries(repeated.map(([path]) => [path, 'alreadyUsed' as const]));
  throw new Refusal('invalid', 'This code is already in use', { fields });
}

/** An update that sets nothing is an error in SQL, but a harmless request. */
export const setsAnything = (values: object) =>
  Object.values(values).some((value) => value !== undefined);
