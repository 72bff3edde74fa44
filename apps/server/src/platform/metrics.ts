import fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './feature.ts';
import { registerProbes } from './http/probes.ts';

/** A figure that is read from the database each time the metrics are asked for. */
export interface Reading {
  name: string;
  help: string;
  read: () => Promise<number>;
}

export function createMetrics(context: Context, readings: Reading[]) {
  const registry = new Registry();
  const latency = new Histogram({
    name: 'city_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  for (const { name, help, read } of readings) {
    const collect = async function (this: Gauge) {
      // With the database down, the other metrics matter all the more.
      this.set(await read().catch(() => NaN));
    };
    registry.registerMetric(new Gauge({ name: `city_${name}`, help, collect, registers: [] }));
  }

  return {
    noteRequest: (route: string, status: number, seconds: number) =>
      latency.observe({ route, status }, seconds),

    /** On a port of its own, so that whatever exposes the API does not expose this. */
    async listen(host: string, port: number): Promise<() => Promise<void>> {
      collectDefaultMetrics({ register: registry });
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
