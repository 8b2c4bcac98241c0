import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '@branchline/domain/core/refusal';
import type { FastifyInstance } from 'fastify';
import { builtPath } from '../built-files';

const HASHED_NAME = /[-.][0-9a-f]{32}\./;

/** Serves the app's browser build under /app. A path that is no file is one of the app's screens. */
export async function serveBrowserApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: builtPath('app'),
    prefix: '/app/',
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      // Home's address is /app, with no slash, which lies outside the worker's own folder.
      if (path.includes('service-worker.js')) response.setHeader('service-worker-allowed', '/app');
    },
  });
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen = request.method === 'GET' && /^\/app(\/|$)/.test(path) && extname(path) === '';
    if (!isScreen) throw notFound('That address');
    return reply.sendFile('index.html');
  });
}
