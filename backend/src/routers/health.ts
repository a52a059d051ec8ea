import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { SkyCache } from '../services/skyCache';

export const HealthSchema = v.object({
  status: v.picklist(['ok', 'degraded']),
  sky: v.object({
    fetchedAt: v.nullable(v.string()),
    ageSeconds: v.nullable(v.number()),
    failedCalls: v.number(),
    nextCallInSeconds: v.number(),
  }),
  paths: v.object({ visitors: v.number(), withPath: v.number(), pending: v.number() }),
});
export type Health = v.InferOutput<typeof HealthSchema>;

/** Always 200: restarting the backend, as a failed check would, cannot mend NASA. */
export function healthRouter(app: FastifyInstance, cache: SkyCache): void {
  app.get('/health', (_request, reply): Health => {
    const { complete, ...sky } = cache.status();
    reply.header('cache-control', 'no-store');
    return { status: complete && sky.failedCalls === 0 ? 'ok' : 'degraded', sky, paths: cache.pathCounts() };
  });
}
