import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { API_PREFIX, SERVER_TIME_HEADER } from '@loyalty/shared/contracts/route';
import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Clock } from '../clock';
import { Log } from '../log';
import type { Settings } from '../settings/settings';
import { sendError } from './error.filter';
import { serveApiDocs } from './openapi';
import { apiHeaders, pageHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const BODY_LIMIT = 64 * 1024;
// Below this, compressing costs more time than it saves on the wire.
const COMPRESS_FROM_BYTES = 4096;

function readJsonBodies(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    // Many clients label a POST as JSON even when it has no body.
    if (bytes.length === 0) done(null, undefined);
    else void parseJson(request, bytes.toString(), done);
  });
}

function addHeaders(fastify: FastifyInstance, settings: Settings, clock: Clock): void {
  const forApi = apiHeaders(settings);
  const forPages = pageHeaders(settings);
  fastify.addHook('onRequest', (request, reply, done) => {
    if (request.url.startsWith(API_PREFIX))
      reply.headers(forApi).header(SERVER_TIME_HEADER, clock.now().toISOString());
    else reply.headers(forPages);
    done();
  });
}

/** Builds the HTTP server around the root module, ready to listen. */
export async function createHttpServer(
  root: DynamicModule,
  settings: Settings,
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT,
    trustProxy: settings.env.TRUST_PROXY ?? false,
    frameworkErrors: (error: Error, request: FastifyRequest, reply: FastifyReply) =>
      sendError(error, request, reply, app.get(Log)),
  });
  const app: NestFastifyApplication = await NestFactory.create<NestFastifyApplication>(root, adapter, {
    logger: ['error'],
    bodyParser: false,
    abortOnError: false,
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  app.setGlobalPrefix(API_PREFIX);
  // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
  app.enableCors({ methods: '*', exposedHeaders: [SERVER_TIME_HEADER], maxAge: 86_400 });
  readJsonBodies(fastify);
  addHeaders(fastify, settings, app.get(Clock));
  await fastify.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  await serveWebApp(fastify, settings.env.WEB_DIR);
  serveApiDocs(app);
  return app;
}
