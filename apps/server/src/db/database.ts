// HANDOVER
import { join } from 'node:path';
import type { City } from '@city-guide/core/wire';
import { Kysely, SqliteDialect } from 'kysely';
import Sqlite from 'libsql';

export type Database = Kysely<object>;

export async function openDatabase({
  dataDir,
}: {
  dataDir: string;
  url?: string;
  city: City;
}): Promise<Database> {
  return new Kysely({
    dialect: new SqliteDialect({ database: new Sqlite(join(dataDir, 'city.db')) as never }),
  });
}
