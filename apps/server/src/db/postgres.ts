import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { isDatabaseAway } from './away';

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
/** So that an instance that vanishes in a transaction does not keep its locks. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/**
 * pg keeps a connection whose query it has given up on. If that was a "begin" and arrives late, the next
 * borrower's write would be acknowledged inside a transaction that nobody commits. So such a connection is closed.
 */
function closedOnFailure(client: pg.PoolClient): PostgresPoolClient {
  let failure: unknown;
  const query = async (sql: string, parameters: unknown[]): Promise<pg.QueryResult> => {
    // Closing the connection is the rollback, and a second wait for it would only delay the answer.
    if (failure) throw failure;
    return client.query(sql, parameters).catch((error: unknown) => {
      if (isDatabaseAway(error)) failure = error;
      throw error;
    });
  };
  return {
    // Its other form is for cursors, which this dialect is not given.
    query: query as unknown as PostgresPoolClient['query'],
    release: (broken?: boolean) => client.release(broken || !!failure),
  };
}

export function postgresDialect(url: string): Dialect {
  const types = new pg.TypeOverrides();
  // Times and counters are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A lost connection fails its query and leaves the pool. Unheard, its event would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({
    pool: { connect: async () => closedOnFailure(await pool.connect()), end: () => pool.end() },
  });
}
