import fastify from 'fastify';
import * as prometheus from 'prom-client';
import type { Context } from './context.ts';
import { registerProbes } from './http/probes.ts';

/** A figure that is read from the database each time the metrics are asked for. */
export interface Gauge {
  name: string;
  help: string;
  /** One figure, or one for each kind. */
  read: (context: Context) => Promise<number | Record<string, number>>;
}

export function createMetrics(context: Context, gauges: Gauge[]) {
  const registry = new prometheus.Registry();
  const latency = new prometheus.Histogram({
    name: 'city_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  for (const { name, help, read } of gauges) {
    const collect = async function (this: prometheus.Gauge) {
      // With the database down, the other metrics matter all the more.
      const value = await read(context).catch(() => NaN);
      this.reset();
      if (typeof value === 'number') this.set(value);
      else for (const [kind, figure] of Object.entries(value)) this.set({ kind }, figure);
    };
    registry.registerMetric(
      new prometheus.Gauge({
        name: `city_${name}`,
        help,
        labelNames: ['kind'],
        collect,
        registers: [],
      }),
    );
  }

  return {
    noteRequest: (route: string, status: number, seconds: number) =>
      latency.observe({ route, status }, seconds),

    /** On a port of its own, so that whatever exposes the API does not expose this. */
    async listen(host: string, port: number): Promise<() => Promise<void>> {
      prometheus.collectDefaultMetrics({ register: registry });
      const http = fastify();
      http.get('/metrics', async (_request, reply) =>
        reply.type(registry.contentType).send(await registry.metrics()),
      );
      registerProbes(http, context);
      await http.listen({ host, port });
      return () => http.close();
    },
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
