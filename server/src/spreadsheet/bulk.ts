import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Sql } from '../database';

// Rows travel as one JSON value. A parameter for each cell takes drizzle several times as long.

function asJson(table: PgTable, rows: object[]) {
  const columns = Object.entries(getTableColumns(table))
    .filter(([key]) => rows.some((row) => Reflect.get(row, key) !== undefined))
    .map(([key, column]) => ({ key, column, name: toSnakeCase(key) }));
  const names = columns.map(({ name }) => sql.identifier(name));
  const records = (fallback: (column: { default: unknown }) => unknown) =>
    JSON.stringify(
      rows.map((row) => {
        const record: Record<string, unknown> = {};
        for (const { key, name, column } of columns) {
          const value: unknown = Reflect.get(row, key);
          record[name] = value === undefined ? fallback(column) : value;
        }
        return record;
      }),
    );
  return { names: sql.join(names, sql`, `), records };
}

type Values<Table extends PgTable> = {
  [Key in keyof Table['$inferInsert']]?: Table['$inferInsert'][Key] | null;
};

export async function insertAll<Table extends PgTable>(
  tx: Sql,
  table: Table,
  rows: Values<Table>[],
) {
  if (rows.length === 0) return;
  const { names, records } = asJson(table, rows);
  const json = records((column) => column.default);
  await tx.execute(sql`
    insert into ${table} (${names})
    select ${names} from json_populate_recordset(null::${table}, ${json}::text::json)`);
}

/** Each row keeps its stored value for whatever its patch leaves undefined. */
export async function patchAll<Table extends PgTable>(
  tx: Sql,
  table: Table,
  patches: (Values<Table> & { id: string | undefined })[],
) {
  if (patches.length === 0) return;
  const { names, records } = asJson(table, patches);
  const ids = sql.param(patches.map(({ id }) => id));
  await tx.execute(sql`
    update ${table} as stored
    set (${names}) = (select ${names} from jsonb_populate_record(stored, patch))
    from jsonb_array_elements(${records(() => undefined)}::text::jsonb) as patch
    where stored.id = (patch ->> 'id')::uuid and stored.id = any(${ids})`);
}
