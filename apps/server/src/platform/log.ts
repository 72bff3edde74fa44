import type { FastifyRequest } from 'fastify';
import { pino, stdSerializers, type Logger } from 'pino';

export const routeOf = ({ method, routeOptions }: FastifyRequest) =>
  `${method} ${routeOptions.url ?? 'unknown'}`;

export function createLog(level: string): Logger {
  return pino({
    level,
    serializers: {
      // The route's pattern and never the address, which can hold a code, an id or a search.
      req: (request: FastifyRequest) => routeOf(request),
      // Without the error's other fields: PostgreSQL's quote the row that failed.
      err: (error: Error) => {
        const { type, message, stack } = stdSerializers.err(error);
        return { type, message, stack };
      },
    },
  });
}
