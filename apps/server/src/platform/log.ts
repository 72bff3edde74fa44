import type { FastifyRequest } from 'fastify';
import { pino, stdSerializers, type Logger } from 'pino';

export function createLog(level: string): Logger {
  return pino({
    level,
    serializers: {
      // Without the query, which can hold an authorization code.
      req: ({ method, url }: FastifyRequest) => ({ method, path: url.split('?')[0] }),
      // Without the error's other fields: PostgreSQL's quote the row that failed.
      err: (error: Error) => {
        const { type, message, stack } = stdSerializers.err(error);
        return { type, message, stack };
      },
    },
  });
}
