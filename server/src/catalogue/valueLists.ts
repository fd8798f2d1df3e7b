import { spellingKey, tidyName } from '@showroom/domain/spelling';
import { VALUE_KINDS, type ValueKind } from '@showroom/domain/values';
import { lockNames, type Sql } from '../database';
import { catalogueValues } from './tables';

type Listed = Pick<typeof catalogueValues.$inferSelect, 'kind' | 'name' | 'formerNames'>;

type Named = Partial<Record<ValueKind, string | null>>;

const ROWS_AN_INSERT = 1000;

/** Writes that name a value, and changes to the lists, take turns. It comes before any row lock. */
export const lockValueLists = async (tx: Sql) => lockNames(tx, 'catalogue values');

/**
 * The shop's lists of colours, fabrics and the like. Products hold a value by its name, so every
 * write passes its names through `resolve`, and then calls `save`. The first spelling of a value is
 * the one that stays, until staff rename it.
 */
export class ValueLists {
  private readonly byKey = new Map<string, string>();
  /** A sheet repeats a few spellings many thousand times. */
  private readonly byTyped = new Map<string, string>();
  private readonly added: Pick<Listed, 'kind' | 'name'>[] = [];

  private constructor(values: Listed[]) {
    for (const { kind, name, formerNames } of values) {
      for (const spelling of [...formerNames, name]) {
        this.byKey.set(`${kind} ${spellingKey(spelling)}`, name);
      }
    }
  }

  /** For a preview, which saves nothing. */
  static async read(db: Sql): Promise<ValueLists> {
    const { kind, name, formerNames } = catalogueValues;
    return new ValueLists(await db.select({ kind, name, formerNames }).from(catalogueValues));
  }

  static async lock(tx: Sql): Promise<ValueLists> {
    await lockValueLists(tx);
    return ValueLists.read(tx);
  }

  nameFor(kind: ValueKind, typed: string): string {
    const seen = this.byTyped.get(`${kind} ${typed}`);
    if (seen !== undefined) return seen;
    const key = `${kind} ${spellingKey(typed)}`;
    const name = this.byKey.get(key) ?? tidyName(typed);
    if (!this.byKey.has(key)) this.added.push({ kind, name });
    this.byKey.set(key, name);
    this.byTyped.set(`${kind} ${typed}`, name);
    return name;
  }

  /** The same fields, with each value in the shop's own spelling. */
  resolve<Fields extends object>(fields: Fields & Named): Fields {
    const names: Partial<Record<ValueKind, string>> = {};
    for (const kind of VALUE_KINDS) {
      const typed = fields[kind];
      if (typed) names[kind] = this.nameFor(kind, typed);
    }
    return { ...fields, ...names };
  }

  /** Adds the values that were new to the lists. */
  async save(tx: Sql): Promise<void> {
    while (this.added.length > 0) {
      await tx.insert(catalogueValues).values(this.added.splice(0, ROWS_AN_INSERT));
    }
  }
}

/** For a write of one product or variant: its fields in the shop's spelling, with new values kept. */
export async function inShopSpelling<Fields extends object>(
  tx: Sql,
  fields: Fields & Named,
): Promise<Fields> {
  if (!VALUE_KINDS.some((kind) => fields[kind])) return fields;
  const lists = await ValueLists.lock(tx);
  const resolved = lists.resolve<Fields>(fields);
  await lists.save(tx);
  return resolved;
}
