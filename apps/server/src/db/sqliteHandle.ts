import type { CompiledQuery, QueryResult } from 'kysely';
import Sqlite from 'libsql';

const MOST_STATEMENTS = 200;
const COPY_LOCK_WAIT_MS = 5000;

/** libsql gives an ArrayBuffer for a blob, where pg gives a Buffer. */
function withBuffers(row: Record<string, unknown>): Record<string, unknown> {
  for (const column in row) {
    const value = row[column];
    if (value instanceof ArrayBuffer) row[column] = Buffer.from(value);
  }
  return row;
}

export const isSqliteBusy = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && String(error.code).startsWith('SQLITE_BUSY');

/** One libsql connection, which keeps its prepared statements. */
export class SqliteHandle {
  readonly #db: Sqlite.Database;
  readonly #statements = new Map<string, Sqlite.Statement<unknown[]>>();

  constructor(path: string) {
    this.#db = new Sqlite(path);
    this.#db.exec('pragma foreign_keys = on');
  }

  get inTransaction(): boolean {
    return this.#db.inTransaction;
  }

  exec(sql: string): void {
    this.#db.exec(sql);
  }

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.#prepare(sql);
    if (!statement.reader) return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    return { rows: (statement.all(parameters) as Record<string, unknown>[]).map(withBuffers) as Row[] };
  }

  close(): void {
    this.#statements.clear();
    this.#db.close();
  }

  #prepare(sql: string): Sqlite.Statement<unknown[]> {
    let statement = this.#statements.get(sql);
    if (!statement) {
      if (this.#statements.size >= MOST_STATEMENTS) this.#statements.clear();
      statement = this.#db.prepare(sql);
      this.#statements.set(sql, statement);
    }
    return statement;
  }
}

/** Copies a database, which may be in use, as it is at one moment to a new file that stands alone. */
export function copySqliteFile(from: string, to: string): void {
  const db = new Sqlite(from, { timeout: COPY_LOCK_WAIT_MS });
  try {
    db.prepare('vacuum into ?').run([to]);
  } finally {
    db.close();
  }
}
