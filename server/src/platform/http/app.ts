import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@branchline/domain/core/limits';
import { tooOften } from '@branchline/domain/core/refusal';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Feature } from '../feature';
import type { Services } from '../services';
import { VERSION } from '../version';
import { serveBrowserApp } from './browser-app';
import { answerError } from './errors';
import { describeApi } from './openapi';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set when the request carries a valid access token. */
    sessionId: string | undefined;
  }
}

async function addGuards(app: FastifyInstance, { tokens, config }: Services): Promise<void> {
  app.decorateRequest('sessionId');
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.sessionId = token && (await tokens.readAccess(token));
  });
  const overHttps = config.PUBLIC_URL?.startsWith('https:') ?? false;
  await app.register(helmet, {
    hsts: overHttps,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: overHttps ? [] : null,
      },
    },
  });
  // Calls carry a bearer token and no cookie, so another origin gains nothing by making them.
  await app.register(cors, { methods: ['GET', 'POST', 'PATCH', 'PUT', 'DELETE'], maxAge: 3600 });
  await app.register(rateLimit, {
    max: LIMITS.requestsPerMinute,
    timeWindow: '1 minute',
    cache: 50_000,
    keyGenerator: (request) => request.sessionId ?? request.ip,
    errorResponseBuilder: () =>
      tooOften(`The limit is ${LIMITS.requestsPerMinute.toLocaleString('en')} requests a minute. Try again shortly.`),
  });
}

export async function buildApp(services: Services, features: Feature[]): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: services.config.TRUST_PROXY ?? false,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  // An action such as "complete" may be sent with a JSON content type and no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
  await addGuards(app, services);
  await app.register(compress, { encodings: ['gzip'], threshold: 4096, zlibOptions: { level: 1 } });
  await serveBrowserApp(app);
  for (const feature of features) await feature.setUp?.(app, services);

  const routes = features.flatMap((feature) => feature.routes);
  for (const { endpoint, bodyLimit, handle } of routes) {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit,
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const result = await handle(services, request, reply);
        if (result === undefined && reply.statusCode === 200) reply.status(204);
        return reply.send(result);
      },
    });
  }
  const endpoints = routes.map((route) => route.endpoint);
  app.get('/health', (_request, reply) => reply.status(204).send());
  app.get('/openapi.json', () => describeApi(endpoints, VERSION));
  return app;
}
