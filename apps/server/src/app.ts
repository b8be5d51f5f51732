import cors from '@fastify/cors';
import fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes';
import { adminRoutes } from './admin/routes';
import { basemapRoutes } from './basemap/routes';
import { contentRoutes } from './content/routes';
import { couponRoutes } from './coupons/routes';
import { geocodingRoutes } from './geocoding/routes';
import type { Api, Routes } from './http/api';
import { sendError, sendNotFound } from './http/errorHandler';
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
  const api = fastify({ pluginTimeout: 0 }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler(sendNotFound);
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  api.get('/health', () => ({ status: 'ok' }));
  for (const register of routes)
    await api.register(async (scope) => register(scope.withTypeProvider<ZodTypeProvider>(), services));
  return api;
}
