import type { onRequestAsyncHookHandler } from 'fastify';

export const requireApiKey =
  (apiKey: string): onRequestAsyncHookHandler =>
  async ({ headers }, reply) => {
    if (headers.authorization !== `Bearer ${apiKey}`) await reply.code(401).send();
  };
