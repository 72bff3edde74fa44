import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context.ts';

/** Liveness leaves the database out, since restarting a process does not bring that back. */
export function registerProbes(http: FastifyInstance, { db }: Context): void {
  http.get('/health', () => ({ status: 'ok' }));
  http.get('/ready', (_request, reply) =>
    sql`select`.execute(db).then(
      () => ({ status: 'ok' }),
      () => reply.code(503).send({ status: 'the database is not answering' }),
    ),
  );
}
