import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS, STAFF_ROLES } from '@city/domain';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { TypeBoxValidatorCompiler } from '@fastify/type-provider-typebox';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { routeOf } from '../log.ts';
import type { Metrics } from '../metrics.ts';
import { appReturnUrls } from '../return-urls.ts';
import { createAdmission } from './admission.ts';
import { createLoadShedding, type Load } from './load-shedding.ts';
import { registerProbes } from './probes.ts';
import { problemSchema, sendProblem } from './problems.ts';
import { registerRoutes, type Authenticators, type Routes } from './routes.ts';
import { serveWebApps } from './web-apps.ts';

const BODY_LIMIT_BYTES = 64 * 1024;
/** For a whole request to arrive: the largest upload, at half a megabit a second. */
const REQUEST_DEADLINE_MS = 6 * MINUTE_MS;
const STAFF_COOKIE = { type: 'apiKey', in: 'cookie', name: '__Host-staff' } as const;

export async function createHttpServer(
  context: Context,
  routes: Partial<Routes>,
  authenticators: Authenticators,
  metrics: Metrics,
  load: Load,
): Promise<FastifyInstance> {
  const { clock, log, settings } = context;
  const loggerInstance: FastifyBaseLogger = log;
  const http = fastify({
    loggerInstance,
    genReqId: () => randomUUID(),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    connectionTimeout: settings.IDLE_TIMEOUT_SECONDS * SECOND_MS,
    requestTimeout: REQUEST_DEADLINE_MS,
    frameworkErrors: (error, _request, reply) => sendProblem(reply, error),
  });
  http.setValidatorCompiler(TypeBoxValidatorCompiler);
  // Fastify's own serialiser validates every union to choose its branch, which costs more than it saves.
  http.setSerializerCompiler(() => JSON.stringify);
  http.setErrorHandler((error: Error, _request, reply) => sendProblem(reply, error));
  http.addSchema(problemSchema);
  http.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      'request-id': request.id,
      'server-time': clock.now().toISOString(),
      'cache-control': 'no-store',
    });
    done();
  });
  http.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const route = routeOf(request);
    metrics.noteRequest(route, status, elapsedTime / SECOND_MS);
    request.log.info({ status, ms: Math.round(elapsedTime) }, route);
    // A kept-alive connection would otherwise hold up a shutdown for over a minute after its answer.
    if (!http.server.listening) request.socket.end();
    done();
  });
  http.addHook('preClose', (done) => {
    setTimeout(
      () => http.server.closeAllConnections(),
      settings.SHUTDOWN_SECONDS * SECOND_MS,
    ).unref();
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
          ticketing: { type: 'http', scheme: 'bearer' },
          ...Object.fromEntries(
            ['staff', ...STAFF_ROLES].map((audience) => [audience, STAFF_COOKIE]),
          ),
        },
      },
    },
  });
  await serveWebApps(http, settings);

  const admit = await createAdmission(http, settings);
  const shedding = await createLoadShedding(http, settings, load);
  registerRoutes(http, routes, authenticators, admit, shedding);
  registerProbes(http, context);
  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  return http;
}
