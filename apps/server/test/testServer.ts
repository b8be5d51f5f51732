import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../src/app';
import type { Routes } from '../src/http/api';
import { SAMPLE_CITY_DIR } from '../src/paths';
import { openServices } from '../src/services';
import { databaseEnv, dropDatabase } from './testDatabase';

/** The real server with the given endpoints (all by default), on a data folder of its own. */
export async function startTestServer(
  routes?: Routes[],
  { cityDir = SAMPLE_CITY_DIR, env = {}, say = (_line: string) => {} } = {},
) {
  const dataDir = await mkdtemp(join(tmpdir(), 'city-guide-'));
  const services = await openServices({
    cityDir,
    dataDir,
    env: { RATE_LIMIT: 'off', ...(await databaseEnv(dataDir)), ...env },
    say,
  });
  const api = await buildApp(services, routes);
  const close = async () => {
    await api.close();
    await services.db.destroy();
    await dropDatabase(dataDir);
    await rm(dataDir, { recursive: true, force: true });
  };
  return { api, services, close };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
