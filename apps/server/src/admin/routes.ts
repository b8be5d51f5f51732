import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { requireEditor } from '../accounts/guards';
import type { Routes } from '../http/api';
import { contentEditingRoutes } from './contentRoutes';
import { redemptionRoutes } from './redemptions';
import { setupRoutes } from './setup';
import { uploadRoutes } from './uploads';

/** Every route here is for editors alone, and is checked before its body is read. */
const editorRoutes: Routes = async (api, services) => {
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    await requireEditor(services.db, request);
  });
  api.get('/city', () => services.folder.city);
  for (const register of [contentEditingRoutes, redemptionRoutes, uploadRoutes])
    await register(api, services);
};

export const adminRoutes: Routes = async (api, services) => {
  await setupRoutes(api, services);
  await api.register(async (scope) => editorRoutes(scope.withTypeProvider<ZodTypeProvider>(), services), {
    prefix: '/admin/api',
  });
};
