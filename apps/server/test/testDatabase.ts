import { createHash } from 'node:crypto';
import pg from 'pg';

const schemaOf = (dataDir: string) =>
  `test_${createHash('sha256').update(dataDir).digest('hex').slice(0, 16)}`;

/** Runs a statement on the PostgreSQL database that `TEST_DATABASE_URL` names. */
async function onTestPostgres(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * The setting for a data folder's database: a PostgreSQL schema of its own when `TEST_DATABASE_URL` is set,
 * and otherwise SQLite. It is never the developer's own `DATABASE_URL`.
 */
export async function databaseEnv(dataDir: string): Promise<{ DATABASE_URL: string }> {
  if (!process.env.TEST_DATABASE_URL) return { DATABASE_URL: '' };
  const schema = schemaOf(dataDir);
  await onTestPostgres(`select pg_advisory_xact_lock(0); create schema if not exists ${schema}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { DATABASE_URL: url.href };
}

export async function dropDatabase(dataDir: string): Promise<void> {
  if (process.env.TEST_DATABASE_URL)
    await onTestPostgres(`drop schema if exists ${schemaOf(dataDir)} cascade`);
}
