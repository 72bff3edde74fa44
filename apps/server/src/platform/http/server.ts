import { resolve } from 'node:path';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import { TypeBoxValidatorCompiler } from '@fastify/type-provider-typebox';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../feature.ts';
import { Refusal } from '../refusal.ts';
import { appReturnUrls } from '../return-urls.ts';
import { problemSchema, sendProblem } from './problems.ts';
import { registerRoutes, type Authenticators, type Routes } from './routes.ts';

const BODY_LIMIT_BYTES = 64 * 1024;

export async function createHttpServer(
  { db, clock, log, settings }: Context,
  routes: Partial<Routes>,
  authenticators: Authenticators,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const http = fastify({
    loggerInstance,
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: (error, _request, reply) => sendProblem(reply, error),
  });
  http.setValidatorCompiler(TypeBoxValidatorCompiler);
  // Fastify's own serialiser validates every union to choose its branch, which costs more than it saves.
  http.setSerializerCompiler(() => JSON.stringify);
  http.setErrorHandler((error: Error, _request, reply) => sendProblem(reply, error));
  http.addSchema(problemSchema);
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'server-time': clock.now().toISOString(), 'cache-control': 'no-store' });
    done();
  });

  await http.register(cors, {
    origin: appReturnUrls(settings)
      .filter((url) => url.startsWith('http'))
      .map((url) => new URL(url).origin),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['server-time'],
    maxAge: 7200,
  });
  await http.register(multipart);
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'City Transport', version: '1' },
      components: {
        securitySchemes: {
          user: { type: 'http', scheme: 'bearer' },
          machine: { type: 'http', scheme: 'bearer' },
        },
      },
    },
  });
  if (settings.WEB_APP_DIR)
    await http.register(staticFiles, { root: resolve(settings.WEB_APP_DIR) });

  registerRoutes(http, routes, authenticators);
  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  http.get('/health', async () => {
    await sql`select`.execute(db);
    return { status: 'ok' };
  });
  http.setNotFoundHandler(({ url, headers }, reply) => {
    const isScreen = !url.startsWith('/v1/') && headers.accept?.includes('text/html');
    if (settings.WEB_APP_DIR && isScreen) reply.sendFile('index.html');
    else sendProblem(reply, new Refusal('notFound'));
  });
  return http;
}
