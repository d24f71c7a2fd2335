import { BUSINESS_TIME_HEADER } from '@flexshift/contract/core/route';
import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../context';
import type { Module } from '../module';
import { VERSION } from '../package';
import { notFound } from '../refusal';
import { replyWithError } from './errors';
import { describeApi } from './openapi';
import { createRateLimit } from './rate-limit';
import { mountHandler, type Authenticate } from './routes';
import { securityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const MAX_BODY_BYTES = 256 * 1024;

/** Builds the HTTP server without listening. */
export async function buildApp(
  services: Services,
  modules: Module[],
  authenticate: Authenticate,
): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // A URL can hold a postcode or a name.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    trustProxy: settings.FLEXSHIFT_TRUSTED_PROXIES ?? false,
    frameworkErrors: replyWithError,
  });
  app.decorate('authenticate', authenticate).decorateRequest('actor', null);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(notFound('route')));

  const headers = securityHeaders();
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.headers(headers);
    done();
  });
  if (settings.FLEXSHIFT_CORS_ORIGINS) {
    await app.register(cors, {
      origin: settings.FLEXSHIFT_CORS_ORIGINS.split(',').map((origin) => origin.trim()),
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: [BUSINESS_TIME_HEADER, 'content-disposition'],
    });
  }

  // Many actions have no body, and clients label those as JSON or as a form all the same.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body as string, done),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body.length > 0 ? body : undefined),
  );

  if (settings.FLEXSHIFT_METRICS_TOKEN) {
    const { serveMetrics } = await import('./metrics');
    serveMetrics(app, services, settings.FLEXSHIFT_METRICS_TOKEN);
  }

  const handlers = modules.flatMap((module) => module.handlers ?? []);
  for (const module of modules) await module.plugin?.(app, services);
  const limitRate = createRateLimit(services);
  for (const handler of handlers) mountHandler(app, services, limitRate, handler);

  let description: object | undefined;
  app.get(
    '/openapi.json',
    () =>
      (description ??= describeApi(
        handlers.map(({ route }) => route),
        VERSION,
      )),
  );
  app.get('/health', async () => {
    await sql`select 1`.execute(services.pool);
    return { ok: true, version: VERSION };
  });
  await serveWebApp(app);
  return app;
}
