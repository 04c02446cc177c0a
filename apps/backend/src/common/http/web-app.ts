import { existsSync } from 'node:fs';
import { extname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '@loyalty/shared/contracts/refusal';
import type { FastifyInstance } from 'fastify';
import { Refused } from '../refused';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build, if there is one. Its screens are routed in the browser, from index.html. */
export async function serveWebApp(fastify: FastifyInstance, webDir: string): Promise<void> {
  const root = resolve(webDir);
  if (!existsSync(root)) return;
  // Expo puts fonts under node_modules/.pnpm, a path with a dot folder.
  await fastify.register(fastifyStatic, { root, serve: false, preCompressed: true, dotfiles: 'allow' });
  fastify.get<{ Params: { '*': string } }>('/*', { compress: false }, (request, reply) => {
    const path = request.params['*'];
    if (path.startsWith('api/')) throw new Refused(notFound);
    const file = extname(path) ? path : 'index.html';
    const caching = CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', caching).sendFile(file, { cacheControl: false });
  });
}
