import { accountRoutes } from '../../src/accounts/routes';
import { contentRoutes } from '../../src/content/routes';
import { couponRoutes } from '../../src/coupons/routes';
import { syncRoutes } from '../../src/sync/routes';
import { startTestServer } from '../testServer';
import { clientOf, EMPTY_CITY } from './client';

/** The endpoints that keep data, listening on loopback, for a city with no content. */
export async function startDataServer(env: NodeJS.ProcessEnv = {}) {
  const routes = [contentRoutes, accountRoutes, syncRoutes, couponRoutes];
  const { api, services, close } = await startTestServer(routes, { cityDir: EMPTY_CITY, env });
  const url = await api.listen({ port: 0, host: '127.0.0.1' });
  const database = { dataDir: services.dataDir, url: services.env.DATABASE_URL, city: services.folder.city };
  return { api, url, db: services.db, database, guest: clientOf(url), close };
}
export type DataServer = Awaited<ReturnType<typeof startDataServer>>;
