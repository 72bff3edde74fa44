import type { Endpoint, Route } from '@city/contract';
import underPressure from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';
import { BUSY } from '../refusal.ts';
import type { Settings } from '../settings.ts';

const SAMPLE_MS = 500;

/** The share of MAX_QUEUE_MS at which each kind of request is turned away. */
const PATIENCE = { heavy: 0.5, usual: 1, urgent: 5 };

export interface Load {
  /** How long the first in the queue for a database connection has waited. */
  readQueueMs: () => number;
  urgentRoutes: Route[];
}

/** Gives each route a check that refuses it while work is queueing, for the CPU or the database. */
export async function createLoadShedding(
  http: FastifyInstance,
  { MAX_QUEUE_MS }: Settings,
  { readQueueMs, urgentRoutes }: Load,
) {
  await http.register(underPressure, { sampleInterval: SAMPLE_MS });

  return (route: Route, { uploads, downloads }: Endpoint) => {
    const unlessUrgent = uploads || downloads ? 'heavy' : 'usual';
    const limitMs = MAX_QUEUE_MS * PATIENCE[urgentRoutes.includes(route) ? 'urgent' : unlessUrgent];
    return (): void => {
      const { eventLoopDelay } = http.memoryUsage();
      // Infinity stands for a sample that one turn of the loop took up whole.
      const delayMs = Number.isFinite(eventLoopDelay) ? eventLoopDelay : SAMPLE_MS;
      if (Math.max(delayMs, readQueueMs()) > limitMs) throw BUSY;
    };
  };
}

export type LoadShedding = Awaited<ReturnType<typeof createLoadShedding>>;
