import type { Page, PageQuery } from '@showroom/domain/api/fields';
import {
  asc,
  desc,
  getTableColumns,
  gt,
  lt,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Sql } from './database';

/**
 * Builds and prepares a statement once for each connection. Building costs drizzle more than
 * running costs PostgreSQL, so hot paths use this.
 */
export function prepared<Statement>(
  name: string,
  build: (db: Sql) => { prepare(name: string): Statement },
): (db: Sql) => Statement {
  const statements = new WeakMap<Sql, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement;
  };
}

/** The `values` of a prepared insert: each column takes the argument of its own name. */
export function placeholders<Name extends string>(...names: Name[]) {
  const entries = names.map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries) as Record<Name, Placeholder>;
}

/**
 * A list argument of a prepared statement. The subquery hides its length from the planner, which
 * would otherwise plan the statement again on every run.
 */
export function listArgument(list: Placeholder, itemType: string): SQL {
  const type = sql.raw(`${itemType}[]`);
  return sql`(select ${list}::${type})::${type}`;
}

/** Selects a table's whole rows from one argument: a JSON list of them. */
export function rowsArgument(table: PgTable, json: Placeholder): SQL {
  const fields = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${json}::text::json) as given(${sql.join(fields, sql`, `)})`;
}

/** Like `inArray`, but one parameter however long the list. */
export function isAnyOf(column: Column, values: readonly string[] | Placeholder): SQL {
  const list = 'name' in values ? listArgument(values, column.getSQLType()) : sql.param(values);
  return sql`${column} = any(${list})`;
}

/** The row that a statement is certain to give. */
export function only<Row>([row]: Row[]): Row {
  if (!row) throw new Error('A statement gave no row');
  return row;
}

const takeLocks = prepared('take_locks', (db) =>
  db
    .select({ taken: sql`pg_advisory_xact_lock(hashtextextended(name, 0))` })
    .from(sql`unnest(${sql.placeholder('names')}::text[]) as name`),
);

/** Transactions that name the same thing take turns from here. */
export async function lockNames(tx: Sql, ...names: string[]): Promise<void> {
  await takeLocks(tx).execute({ names: names.toSorted() });
}

const ROWS_A_SWEEP = 5000;

/** For timed work: deletes no more than fits one short statement, and waits for nobody. */
export async function sweepRows(db: Sql, table: PgTable, stale: SQL | undefined): Promise<void> {
  await db.delete(table).where(sql`ctid = any(array(
    select ctid from ${table} where ${stale} limit ${ROWS_A_SWEEP} for update skip locked))`);
}

/** The parts of a query that pages along a `sequence()` column. */
export function paging(seq: Column, query: PageQuery, first: 'newest' | 'oldest' = 'newest') {
  const [beyond, direction] = first === 'newest' ? [lt, desc] : [gt, asc];
  return {
    after: query.cursor === undefined ? undefined : beyond(seq, query.cursor),
    order: direction(seq),
    limit: query.limit + 1,
    of<Row extends { seq: number }, Item>(rows: Row[], view: (row: Row) => Item): Page<Item> {
      const shown = rows.slice(0, query.limit);
      const nextCursor = rows.length > shown.length ? String(shown.at(-1)?.seq) : undefined;
      return { items: shown.map(view), nextCursor };
    },
  };
}
