import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server on which tests may make databases. Without it they use PGlite. */
export const POSTGRES = process.env.TEST_DATABASE_URL;

export async function runSql(url, statement, values?) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createPostgresDatabase(server = POSTGRES) {
  const name = `showroom_test_${randomBytes(6).toString('hex')}`;
  await runSql(server, `create database ${name}`);
  const url = new URL(server);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(server, `drop database ${name} with (force)`) };
}
