import { refusals } from '@city/contract';
import type { FastifyError, FastifyReply } from 'fastify';
import { Outage } from '../outside-service.ts';
import { BUSY, Refusal } from '../refusal.ts';

const RETRY_AFTER_SECONDS = 2;

export const problemSchema = {
  $id: 'Problem',
  description: 'A refusal, as an RFC 9457 problem',
  type: 'object',
  required: ['type', 'title', 'status', 'code'],
  properties: {
    type: { type: 'string' },
    title: { type: 'string' },
    status: { type: 'integer' },
    code: { type: 'string', enum: Object.keys(refusals) },
    params: { type: 'object', additionalProperties: true },
  },
};

function toRefusal(error: Error & Partial<FastifyError>): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Outage) return new Refusal('serviceUnavailable', { service: error.service });
  if (error.statusCode === 413) return new Refusal('requestTooLarge');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('invalidRequest', { detail: error.message });
  return new Refusal('serverFault');
}

export function sendProblem(reply: FastifyReply, error: Error): void {
  const { problem } = toRefusal(error);
  if (problem.status >= 500 && error !== BUSY) reply.log.error({ err: error }, 'a request failed');
  if (problem.status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.code(problem.status).type('application/problem+json').send(problem);
}
