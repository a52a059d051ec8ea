import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';
import type { PreparedBody } from '../services/preparedBody';
import { UNCOMPRESSED_LENGTH } from './commonHeaders';

/** Fastify's automatic HEAD route would give a 304 a length of 0, which a cache may take for the body's. */
export const GET_AND_HEAD = ['GET', 'HEAD'];

type Encoding = 'br' | 'gzip' | 'plain';

// Devices send only a handful of different Accept-Encoding headers, so each is parsed once.
const choices = new Map<string, Encoding>();
const MAX_CHOICES = 64;

function chooseEncoding(accepted = ''): Encoding {
  let choice = choices.get(accepted);
  if (!choice) {
    const acceptable = new Negotiator({ headers: { 'accept-encoding': accepted } }).encodings(['br', 'gzip']);
    choice = (['br', 'gzip'] as const).find((encoding) => acceptable.includes(encoding)) ?? 'plain';
    if (choices.size >= MAX_CHOICES) choices.clear();
    choices.set(accepted, choice);
  }
  return choice;
}

/** `If-None-Match` compares weakly: the `W/` does not count. */
function isUnchanged(ifNoneMatch: string | undefined, etag: string): boolean {
  return ifNoneMatch !== undefined && (ifNoneMatch === '*' || ifNoneMatch.includes(etag.slice('W/'.length)));
}

export function sendPrepared(reply: FastifyReply, body: PreparedBody, sharedCacheSeconds: number): FastifyReply {
  const { request } = reply;
  // Devices always revalidate, since the app keeps its own copies.
  const cacheControl = `public, max-age=0, s-maxage=${sharedCacheSeconds}`;
  reply.headers({ etag: body.etag, 'cache-control': cacheControl, vary: 'Accept-Encoding' });
  if (isUnchanged(request.headers['if-none-match'], body.etag)) return reply.code(304).send();

  reply.type('application/json; charset=utf-8').header(UNCOMPRESSED_LENGTH, body.plain.length);
  const encoding = chooseEncoding(request.headers['accept-encoding']);
  if (encoding !== 'plain') reply.header('content-encoding', encoding);
  return reply.send(body[encoding]);
}
