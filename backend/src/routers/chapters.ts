import { LANGUAGES, parseChapterRef } from '@space-visitors/domain';
import type { FastifyInstance } from 'fastify';
import { MissingChapterError, type ChapterShelf } from '../services/chapterShelf';
import { sendError } from './guards';
import { GET_AND_HEAD, sendPrepared } from './sendPrepared';

const SHARED_CACHE_SECONDS = 3600;

interface ChapterRequest {
  Params: { animal: string; index: string };
  Querystring: { lang?: unknown };
}

export function chaptersRouter(app: FastifyInstance, shelf: ChapterShelf): void {
  app.route<ChapterRequest>({
    method: GET_AND_HEAD,
    url: '/chapters/:animal/:index',
    async handler({ params, query }, reply) {
      const ref = parseChapterRef(params.animal, params.index);
      if (!ref) return sendError(reply, 404, 'There is no such chapter.');
      const lang = LANGUAGES.find((language) => language === (query.lang ?? 'en'));
      if (!lang) return sendError(reply, 400, `lang must be one of ${LANGUAGES.join(', ')}.`);
      try {
        return sendPrepared(reply, await shelf.bodyFor(ref, lang), SHARED_CACHE_SECONDS);
      } catch (error) {
        if (error instanceof MissingChapterError) return sendError(reply, 404, 'That chapter has not been packed.');
        throw error;
      }
    },
  });
}
