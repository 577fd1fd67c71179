import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { Refusal } from '../errors';

const PAGE = 'index.html';
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export const hasWebBuild = (webDir: string): boolean => existsSync(join(webDir, PAGE));

/** Serves the single-page web build, if any, and answers whatever matches no route. */
export function serveWebApp(app: FastifyInstance, webDir: string | undefined): void {
  if (webDir) {
    app.register(fastifyStatic, {
      root: webDir,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }

  app.setNotFoundHandler(({ method, headers }, reply) => {
    const isNavigation = method === 'GET' && headers.accept?.includes('text/html');
    if (isNavigation && webDir && hasWebBuild(webDir)) return reply.sendFile(PAGE);
    reply.header('cache-control', 'no-store');
    const message = isNavigation ? 'This server has no web build.' : 'There is no such route.';
    throw new Refusal(404, 'not_found', message);
  });
}
