import type { FastifyInstance } from 'fastify';
import type { MovableClock } from './movable-clock.ts';
import type { Store } from './store.ts';

export interface StandInContext {
  clock: MovableClock;
  store: Store;
  apiUrl: string;
  consoleUrl: string;
}

/** A small local server that speaks one outside service's protocol. */
export interface StandIn {
  title: string;
  /** Its routes live under `/<path>`. */
  path: string;
  routes: (http: FastifyInstance) => void;
  /** The settings that point the production adapter at it. */
  environment: (url: string) => Record<string, string>;
  /** Its part of the control page, as HTML. */
  panel: () => string;
  /** Routes under `/control/<path>` for the panel's forms. They work while the service is down. */
  controls?: (http: FastifyInstance) => void;
}
