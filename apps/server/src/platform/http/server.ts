import { STAFF_ROLES } from '@city/domain';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { TypeBoxValidatorCompiler } from '@fastify/type-provider-typebox';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../feature.ts';
import { appReturnUrls } from '../return-urls.ts';
import { problemSchema, sendProblem } from './problems.ts';
import { registerRoutes, type Authenticators, type Routes } from './routes.ts';
import { serveWebApps } from './web-apps.ts';

const BODY_LIMIT_BYTES = 64 * 1024;
const STAFF_COOKIE = { type: 'apiKey', in: 'cookie', name: '__Host-staff' } as const;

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
          ...Object.fromEntries(
            ['staff', ...STAFF_ROLES].map((audience) => [audience, STAFF_COOKIE]),
          ),
        },
      },
    },
  });
  await serveWebApps(http, settings);

  registerRoutes(http, routes, authenticators);
  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  http.get('/health', async () => {
    await sql`select`.execute(db);
    return { status: 'ok' };
  });
  return http;
}
