import { setTimeout as sleep } from 'node:timers/promises';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';
import { isSqliteBusy, SqliteHandle } from './sqliteHandle';

const LOCK_WAIT_MS = 30_000;
const LOCK_RETRY_MS = 5;

/** SQLite's own wait for a lock would stop the event loop, so wait on a timer. */
async function whenUnlocked(work: () => void): Promise<void> {
  const deadline = performance.now() + LOCK_WAIT_MS;
  for (;;) {
    try {
      return work();
    } catch (error) {
      if (!isSqliteBusy(error) || performance.now() > deadline) throw error;
      await sleep(LOCK_RETRY_MS);
    }
  }
}

/** One database file: a handle for reads, which never wait, and one that writers take in turn. */
class SqliteFile {
  readonly reader: SqliteHandle;
  readonly writer: SqliteHandle;
  #lastTurn = Promise.resolve();

  constructor(readonly path: string) {
    this.writer = new SqliteHandle(path);
    this.reader = new SqliteHandle(path);
  }

  /** Begins a write transaction, and gives the function that lets the next writer in. */
  async beginWriting(): Promise<() => void> {
    const previous = this.#lastTurn;
    let endTurn!: () => void;
    this.#lastTurn = new Promise((resolve) => (endTurn = resolve));
    await previous;
    try {
      await whenUnlocked(() => this.writer.exec('begin immediate'));
      return endTurn;
    } catch (error) {
      endTurn();
      throw error;
    }
  }

  async close(): Promise<void> {
    await this.#lastTurn;
    this.reader.close();
    this.writer.close();
  }
}

class SqliteConnection implements DatabaseConnection {
  #transaction?: { handle: SqliteHandle; release: () => void };

  constructor(private readonly file: SqliteFile) {}

  async begin({ accessMode }: TransactionSettings): Promise<void> {
    if (accessMode === 'read only') {
      const handle = new SqliteHandle(this.file.path);
      handle.exec('begin');
      this.#transaction = { handle, release: () => handle.close() };
    } else {
      this.#transaction = { release: await this.file.beginWriting(), handle: this.file.writer };
    }
  }

  end(command: 'commit' | 'rollback'): void {
    if (!this.#transaction) return;
    const { handle, release } = this.#transaction;
    // After some errors, such as a full disk, SQLite has already rolled back.
    if (command === 'commit' || handle.inTransaction) handle.exec(command);
    this.#transaction = undefined;
    release();
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.#transaction) return this.#transaction.handle.run(query);
    if (query.query.kind === 'SelectQueryNode') return this.file.reader.run(query);
    await this.begin({});
    try {
      const result = this.file.writer.run<Row>(query);
      this.end('commit');
      return result;
    } finally {
      this.end('rollback');
    }
  }

  async *streamQuery<Row>(query: CompiledQuery): AsyncIterableIterator<QueryResult<Row>> {
    yield await this.executeQuery<Row>(query);
  }
}

function createDriver(path: string): Driver {
  let file: SqliteFile;
  return {
    async init() {
      file = new SqliteFile(path);
      await whenUnlocked(() => file.writer.exec('pragma journal_mode = wal; pragma synchronous = full'));
    },
    acquireConnection: async () => new SqliteConnection(file),
    beginTransaction: (connection: SqliteConnection, settings) => connection.begin(settings),
    commitTransaction: async (connection: SqliteConnection) => connection.end('commit'),
    rollbackTransaction: async (connection: SqliteConnection) => connection.end('rollback'),
    releaseConnection: async () => {},
    destroy: () => file.close(),
  };
}

/**
 * Kysely's SQLite dialect on a driver of our own. The stock driver has one connection, so that a long
 * write would hold up every read, and it takes the write lock too late to share the file with a command.
 */
export function sqliteDialect(path: string): Dialect {
  return {
    createDriver: () => createDriver(path),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
