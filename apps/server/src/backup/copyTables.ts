import { type Kysely, sql } from 'kysely';
import type { Database, Tables } from '../db/schema';

type Row = Record<string, unknown>;
type AnyDatabase = Kysely<Record<string, Row>>;

/**
 * Each table's primary key. Parents come before their children, and the order is the one in which
 * transactions take their locks. Being typed, this does not compile until a new table is in it.
 */
const KEYS: { [Table in keyof Tables]: (keyof Tables[Table] & string)[] } = {
  meta: ['key'],
  feed: ['id'],
  users: ['id'],
  content: ['kind', 'id'],
  photos: ['id'],
  password_resets: ['user_id'],
  sessions: ['token_hash'],
  attempts: ['key'],
  library: ['owner_id', 'kind', 'id'],
  redemptions: ['id'],
};
export const TABLES = Object.keys(KEYS) as (keyof Tables)[];

const pageRows = (table: keyof Tables): number => (table === 'photos' ? 16 : 500);

async function copyTable(from: AnyDatabase, to: AnyDatabase, table: keyof Tables): Promise<void> {
  const keys: string[] = KEYS[table];
  const columns = sql.join(keys.map((key) => sql.ref(key)));
  const first = from.selectFrom(table).selectAll().orderBy(columns).limit(pageRows(table));
  for (let rows = await first.execute(); rows.length > 0;) {
    await to.insertInto(table).values(rows).execute();
    const last = rows.at(-1)!;
    rows = await first
      .where(sql<boolean>`(${columns}) > (${sql.join(keys.map((key) => last[key]))})`)
      .execute();
  }
}

/** Replaces every row of `to`, a transaction, with those of `from`, a page at a time. */
export async function copyTables(from: Database, to: Database): Promise<void> {
  for (const table of TABLES.toReversed()) await to.deleteFrom(table).execute();
  for (const table of TABLES)
    await copyTable(from as unknown as AnyDatabase, to as unknown as AnyDatabase, table);
}
