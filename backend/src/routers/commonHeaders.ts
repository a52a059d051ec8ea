import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** The decoded size, for a progress bar: `Content-Length` counts compressed bytes. */
export const UNCOMPRESSED_LENGTH = 'X-Uncompressed-Length';

const COMMON_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': `${UNCOMPRESSED_LENGTH}, ETag, Retry-After`,
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
};

export async function addCommonHeaders(app: FastifyInstance): Promise<void> {
  app.addHook('onSend', (_request, reply, _payload, next) => {
    reply.headers(COMMON_HEADERS);
    next();
  });
  // In a scope of its own the plugin answers only preflights, and costs the busy routes nothing.
  await app.register(async (preflights) => preflights.register(cors, { methods: ['GET', 'HEAD'] }));
}
