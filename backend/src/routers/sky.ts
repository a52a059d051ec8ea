import type { FastifyInstance } from 'fastify';
import type { SkyCache } from '../services/skyCache';
import { sendError } from './guards';
import { GET_AND_HEAD, sendPrepared } from './sendPrepared';

const SHARED_CACHE_SECONDS = 300;
const SHORTEST_RETRY_SECONDS = 5;

export function skyRouter(app: FastifyInstance, sky: SkyCache): void {
  app.route<{ Querystring: { date?: unknown } }>({
    method: GET_AND_HEAD,
    url: '/sky',
    async handler(request, reply) {
      const dates = sky.dates();
      const [, utcToday] = dates;
      const { date: asked = utcToday } = request.query;
      const date = dates.find((served) => served === asked);
      if (!date) return sendError(reply, 400, `date must be one of ${dates.join(', ')}.`);
      const body = await sky.bodyFor(date);
      if (body) return sendPrepared(reply, body, SHARED_CACHE_SECONDS);
      reply.header('retry-after', Math.max(sky.status().nextCallInSeconds, SHORTEST_RETRY_SECONDS));
      return sendError(reply, 503, 'The sky for that date has not arrived from NASA yet. Try again later.');
    },
  });
}
