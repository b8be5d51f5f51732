import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readCityFolder } from '../src/city/cityFolder';
import { openDatabase } from '../src/db/database';
import { EMPTY_CITY } from '../test/data/client';
import { CLI, type ServerProcess, spawnServer } from '../test/serverProcess';
import { databaseEnv, dropDatabase } from '../test/testDatabase';

if (!process.env.TEST_DATABASE_URL)
  throw new Error('These tests need PostgreSQL. Run them through scripts/with-postgres.sh.');

export const DATABASES = ['PostgreSQL', 'SQLite'] as const;

/** A new database, and ways to run real processes on it. */
export async function newDeployment(kind: (typeof DATABASES)[number]) {
  const dataDir = mkdtempSync(join(tmpdir(), 'city-guide-'));
  const env = kind === 'SQLite' ? { DATABASE_URL: '' } : await databaseEnv(dataDir);
  const { city } = await readCityFolder(EMPTY_CITY);
  const started: ServerProcess[] = [];
  return {
    url: env.DATABASE_URL,
    dataDir,
    connect: (url = env.DATABASE_URL) => openDatabase({ dataDir, url, city }),
    async start(extraEnv: NodeJS.ProcessEnv = {}) {
      const server = await spawnServer({
        city: EMPTY_CITY,
        dataDir,
        apiOnly: true,
        env: { ...env, ...extraEnv },
      });
      started.push(server);
      return server;
    },
    command: (...args: string[]) =>
      promisify(execFile)(process.execPath, [CLI, ...args, '--city', EMPTY_CITY, '--data', dataDir], {
        env: { ...process.env, ...env },
      }),
    async close() {
      await Promise.all(started.map((server) => server.stop('SIGKILL')));
      await dropDatabase(dataDir);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
export type Deployment = Awaited<ReturnType<typeof newDeployment>>;
