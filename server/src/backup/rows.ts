import { sql, type SQL } from 'drizzle-orm';
import type { Sql } from '../database';

const ROWS_A_BATCH = 500;

// Plain SQL serves PostgreSQL and the embedded database alike, in either direction.
async function rowsOf<Row>(tx: Sql, statement: SQL): Promise<Row[]> {
  return ((await tx.execute(statement)) as { rows: Row[] }).rows;
}

/** A table as JSON arrays of PostgreSQL's own text for each row, which it reads back exactly. */
export async function* batchesOf(tx: Sql, table: string): AsyncGenerator<string> {
  await tx.execute(sql`declare batches no scroll cursor for
    select (whole.*)::text as text from ${sql.identifier(table)} as whole`);
  for (;;) {
    const rows = await rowsOf<{ text: string }>(tx, sql.raw(`fetch ${ROWS_A_BATCH} from batches`));
    if (rows.length === 0) break;
    yield JSON.stringify(
      rows.map(({ text }) => text),
      null,
      1,
    );
  }
  await tx.execute(sql`close batches`);
}

export async function insertBatch(tx: Sql, table: string, batch: string): Promise<void> {
  const name = sql.identifier(table);
  await tx.execute(sql`insert into ${name} overriding system value
    select * from unnest(array(select json_array_elements_text(${batch}::text::json)::${name}))`);
}

/** What a server writes by merely running, before anyone has an account or adds a product. */
const WRITTEN_UNASKED = [
  'shop_identity',
  'shop_settings',
  'governorates',
  'attempts',
  'idempotency_keys',
  'sign_in_codes',
];

export async function holdsRecords(tx: Sql, tables: string[]): Promise<boolean> {
  const firstRows = tables
    .filter((table) => !WRITTEN_UNASKED.includes(table))
    .map((table) => sql`(select from ${sql.identifier(table)} limit 1)`);
  return (await rowsOf(tx, sql.join(firstRows, sql` union all `))).length > 0;
}

/** Drops the tables unless they hold a shop's records, and says whether it did. */
export async function dropIfEmpty(tx: Sql, tables: string[]): Promise<boolean> {
  const names = tables.map((table) => sql.identifier(table));
  // Looked at before the lock too, so that a shop that is open is never made to wait.
  if (await holdsRecords(tx, tables)) return false;
  await tx.execute(sql`lock table ${sql.join(names, sql`, `)}`);
  if (await holdsRecords(tx, tables)) return false;
  await tx.execute(sql`drop table ${sql.join(names, sql`, `)}`);
  return true;
}

export async function runAll(tx: Sql, statements: string[]): Promise<void> {
  for (const statement of statements) await tx.execute(sql.raw(statement));
}

const oneOf = (tables: string[]) => sql`any(${sql.param(tables)}::text[]::regclass[])`;

/** Lets rows come in any order. Putting each key back checks every row against it. */
export async function withoutForeignKeys(tx: Sql, tables: string[], load: () => Promise<void>) {
  const keys = await rowsOf<{ lift: string; restore: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
      from pg_constraint where contype = 'f' and conrelid = ${oneOf(tables)}`,
  );
  await runAll(
    tx,
    keys.map(({ lift }) => lift),
  );
  await load();
  await runAll(
    tx,
    keys.map(({ restore }) => restore),
  );
}

/** Makes each numbered column carry on after its highest row. */
export async function resumeSequences(tx: Sql, tables: string[]): Promise<void> {
  const columns = await rowsOf<{ resume: string }>(
    tx,
    sql`select format('select setval(%L, max(%I)) from %s',
        pg_get_serial_sequence(attrelid::regclass::text, attname), attname, attrelid::regclass) as resume
      from pg_attribute where attidentity <> '' and not attisdropped and attrelid = ${oneOf(tables)}`,
  );
  await runAll(
    tx,
    columns.map(({ resume }) => resume),
  );
}

/** What triggers would write is in the backup already. */
export async function withoutTriggers(tx: Sql, tables: string[], load: () => Promise<void>) {
  const turn = (state: string) =>
    runAll(
      tx,
      tables.map((table) => `alter table "${table}" ${state} trigger user`),
    );
  await turn('disable');
  await load();
  await turn('enable');
}
