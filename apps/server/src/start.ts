import { SECOND_MS } from '@city/domain';
import { parts } from './features.ts';
import { createAccessTokens } from './features/auth/index.ts';
import { createDashboardReader } from './features/dashboard/index.ts';
import { checkSecret } from './features/secrets/index.ts';
import { encrypted } from './integrations/file-store/index.ts';
import type { OutsideServices } from './integrations/index.ts';
import type { Clock } from './platform/clock.ts';
import { openDatabase } from './platform/database/connection.ts';
import { migrate } from './platform/database/migrate.ts';
import { SERVER_NAME } from './platform/database/pool.ts';
import { createEncryption } from './platform/encryption.ts';
import { createHttpServer } from './platform/http/server.ts';
import { outboxGauges } from './platform/jobs/outbox.ts';
import { queueLag } from './platform/jobs/queue-lag.ts';
import { createWorker, LISTENING_CONNECTIONS } from './platform/jobs/worker.ts';
import { createLog } from './platform/log.ts';
import { createMetrics } from './platform/metrics.ts';
import { watchServiceHealth } from './platform/service-health.ts';
import type { Settings } from './platform/settings.ts';

export const ROLES = ['api', 'worker'] as const;
export type Role = (typeof ROLES)[number];

interface Dependencies {
  settings: Settings;
  clock: Clock;
  services: OutsideServices;
  roles: readonly Role[];
}

export async function start({ settings, clock, services, roles }: Dependencies) {
  const log = createLog(settings.LOG_LEVEL);
  // A migration may take longer than any statement should while serving.
  const unhurried = openDatabase(settings.DATABASE_URL, log);
  await migrate(unhurried).finally(() => unhurried.pool.end());

  const { db, pool, readQueueMs } = openDatabase(settings.DATABASE_URL, log, {
    name: SERVER_NAME,
    size: settings.DATABASE_POOL_SIZE + (roles.includes('worker') ? LISTENING_CONNECTIONS : 0),
    deadlineMs: settings.DATABASE_TIMEOUT_SECONDS * SECOND_MS,
  });
  await using running = new AsyncDisposableStack();
  running.defer(() => pool.end());
  running.defer(services.notifier.close);

  const encryption = createEncryption(settings.ENCRYPTION_SECRET);
  await checkSecret({ ...parts, ...services, db }, encryption);
  const fileStore = encrypted(services.fileStore, encryption);
  const base = { ...parts, ...services, fileStore, db, clock, log, settings, encryption };
  const context = {
    ...base,
    accessTokens: createAccessTokens(base),
    readDashboard: createDashboardReader(base),
  };

  running.defer(watchServiceHealth(context));

  const schedules = [...parts.schedules, ...parts.deliveries];
  const metrics = createMetrics(context, [
    queueLag(schedules, clock.now()),
    ...outboxGauges(parts.deliveries),
    ...parts.gauges,
  ]);
  if (settings.METRICS_PORT)
    running.defer(await metrics.listen(settings.METRICS_HOST, settings.METRICS_PORT));

  const worker = createWorker(context, pool, { jobs: parts.jobs, schedules });
  if (roles.includes('worker')) running.defer(worker.keepRunning());

  if (roles.includes('api')) {
    const routes = Object.fromEntries(
      parts.routes.flatMap((routesOf) => Object.entries(routesOf(context))),
    );
    const { user, machine, ticketing, staff } = parts.authenticators;
    const authenticators = {
      user: user(context),
      machine: machine(context),
      ticketing: ticketing(context),
      staff: staff(context),
    };
    const http = await createHttpServer(context, routes, authenticators, metrics, {
      readQueueMs,
      urgentRoutes: parts.urgentRoutes,
    });
    await http.listen({ host: settings.HOST, port: settings.PORT });
    running.defer(() => http.close());
  }

  const started = running.move();
  return { db, runDueJobs: () => worker.runDue(), stop: () => started.disposeAsync() };
}
