import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes';
import { adminRoutes } from './admin/routes';
import { basemapRoutes } from './basemap/routes';
import { contentRoutes } from './content/routes';
import { couponRoutes } from './coupons/routes';
import { geocodingRoutes } from './geocoding/routes';
import type { Api, Routes } from './http/api';
import { createApi } from './http/createApi';
import { serveHealth } from './http/health';
import { photoRoutes } from './photos/routes';
import { routingRoutes } from './routing/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

const ALL_ROUTES = [
  contentRoutes,
  routingRoutes,
  geocodingRoutes,
  basemapRoutes,
  photoRoutes,
  accountRoutes,
  syncRoutes,
  couponRoutes,
  adminRoutes,
];

export async function buildApp(services: Services, routes: Routes[] = ALL_ROUTES): Promise<Api> {
  const api = await createApi(services);
  serveHealth(api);
  // Raw SQL counts as a write, and would wait for an import to end.
  api.healthChecks.set('database', () => services.db.selectNoFrom((eb) => eb.lit(1).as('one')).execute());
  for (const register of routes)
    await api.register(async (scope) => register(scope.withTypeProvider<ZodTypeProvider>(), services));
  return api;
}
