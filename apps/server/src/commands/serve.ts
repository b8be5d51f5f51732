import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Command } from 'commander';
import { buildApp } from '../app';
import { PACKAGE_ROOT } from '../paths';
import { openServices } from '../services';
import { type CityOptions, toServiceOptions, withCityOptions } from './cityOptions';

export const serveCommand = withCityOptions(new Command('serve'))
  .description('serve a city: the API, the app preview and the back office')
  .option('--port <n>', 'the port', '8080')
  .option('--api-only', 'serve no web pages')
  .action(async (options: CityOptions & { port: string; apiOnly?: boolean }) => {
    const api = await buildApp(await openServices(await toServiceOptions(options)));
    if (!options.apiOnly) await api.register(fastifyStatic, { root: join(PACKAGE_ROOT, 'dist', 'web') });
    console.log(`App preview: ${await api.listen({ port: Number(options.port), host: '127.0.0.1' })}`);
  });
