import type { OutgoingHttpHeaders } from 'node:http';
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

/** Writes straight to the response: these bytes are final, and need none of Fastify's serialising. */
export function sendPrepared(reply: FastifyReply, body: PreparedBody, cacheControl: string): void {
  const asked = reply.request.headers;
  const headers = reply.getHeaders() as OutgoingHttpHeaders;
  headers.etag = body.etag;
  headers['cache-control'] = cacheControl;
  headers.vary = 'Accept-Encoding';
  reply.hijack();
  if (isUnchanged(asked['if-none-match'], body.etag)) {
    reply.raw.writeHead(304, headers).end();
    return;
  }
  const encoding = chooseEncoding(asked['accept-encoding']);
  const bytes = encoding === 'identity' ? Buffer.concat(body.parts) : body[encoding];
  if (encoding !== 'identity') headers['content-encoding'] = encoding;
  headers['content-type'] = 'application/json; charset=utf-8';
  headers['content-length'] = bytes.length;
  headers[UNCOMPRESSED_LENGTH] = body.length;
  reply.raw.writeHead(200, headers).end(bytes);
}
