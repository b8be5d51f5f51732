import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../services';
import { readSettings } from '../settings';
import type { Api } from './api';
import { compressAnswers } from './compression';
import { createErrorHandler, sendNotFound } from './errorHandler';
import { loggerOptions, logRequest, warnOfUntrustedProxy } from './logging';
import { describeApi } from './openApi';
import { shedOverload } from './overload';
import { httpSettingsSchema } from './settings';

/** Time enough to upload a photo on a poor connection. */
const REQUEST_TIMEOUT_MS = 120_000;

/** A shared group travels in the preview's address. */
const MOST_HEADER_BYTES = 64 * 1024;

/** A server with all that every endpoint shares: checks, errors, headers, limits and logs. */
export async function createApi({ env, say }: Pick<Services, 'env' | 'say'>): Promise<Api> {
  const settings = readSettings(httpSettingsSchema, env);
  const sendError = createErrorHandler();
  const api = fastify({
    http: { maxHeaderSize: MOST_HEADER_BYTES },
    pluginTimeout: 0,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY,
    // Fastify's own refusal while closing is not in our error format, and such a request can still be answered.
    return503OnClosing: false,
    frameworkErrors: sendError,
    logger: loggerOptions(settings.LOG_LEVEL, say),
    logController: new LogController({ disableRequestLogging: true }),
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler(sendNotFound);
  if (settings.LOG_LEVEL === 'info') api.addHook('onResponse', logRequest);
  if (!settings.TRUST_PROXY) warnOfUntrustedProxy(api);

  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
  // The longer security headers are for pages. On the API they would outweigh most answers.
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  if (settings.RATE_LIMIT !== 'off')
    await api.register(rateLimit, { max: settings.RATE_LIMIT, timeWindow: '1 minute' });
  shedOverload(api, settings.MAX_REQUESTS);
  await compressAnswers(api);
  await describeApi(api);
  return api;
}
