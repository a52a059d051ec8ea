import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';
import type { PreparedBody } from '../services/preparedBody';

/** The decoded size, for a progress bar: `Content-Length` counts compressed bytes. */
export const UNCOMPRESSED_LENGTH = 'X-Uncompressed-Length';

type Encoding = 'br' | 'gzip' | 'identity';

// Devices send only a handful of different Accept-Encoding headers, so each is parsed once.
const choices = new Map<string, Encoding>();
const MAX_CHOICES = 64;

function chooseEncoding(accepted = ''): Encoding {
  let choice = choices.get(accepted);
  if (!choice) {
    const acceptable = new Negotiator({ headers: { 'accept-encoding': accepted } }).encodings(['br', 'gzip']);
    choice = (['br', 'gzip'] as const).find((encoding) => acceptable.includes(encoding)) ?? 'identity';
    if (choices.size >= MAX_CHOICES) choices.clear();
    choices.set(accepted, choice);
  }
  return choice;
}

/** `If-None-Match` compares weakly: the `W/` does not count. */
function isUnchanged(ifNoneMatch: string | undefined, etag: string): boolean {
  return ifNoneMatch !== undefined && (ifNoneMatch === '*' || ifNoneMatch.includes(etag.slice('W/'.length)));
}

/** Devices always revalidate, since the app keeps its own copies. Shared caches keep the reply for a while. */
export function sharedCacheFor(seconds: number): string {
  return `public, max-age=0, s-maxage=${seconds}`;
}

export function sendPrepared(reply: FastifyReply, body: PreparedBody, cacheControl: string): FastifyReply {
  const { headers } = reply.request;
  reply.header('etag', body.etag).header('cache-control', cacheControl).header('vary', 'Accept-Encoding');
  if (isUnchanged(headers['if-none-match'], body.etag)) {
    return reply.code(304).send();
  }
  const encoding = chooseEncoding(headers['accept-encoding']);
  reply.header('content-type', 'application/json; charset=utf-8').header(UNCOMPRESSED_LENGTH, body.length);
  if (encoding === 'identity') return reply.send(Buffer.concat(body.parts));
  return reply.header('content-encoding', encoding).send(body[encoding]);
}
