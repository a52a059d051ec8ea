import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';
import type { PreparedBody } from '../services/preparedBody';
import { COMMON_HEADERS, UNCOMPRESSED_LENGTH } from './commonHeaders';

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

function headersOf(
  body: PreparedBody,
  sharedCacheSeconds: number,
): Record<Encoding | 'unchanged', OutgoingHttpHeaders> {
  const unchanged = {
    ...COMMON_HEADERS,
    etag: body.etag,
    // Devices always revalidate, since the app keeps its own copies.
    'cache-control': `public, max-age=0, s-maxage=${sharedCacheSeconds}`,
    vary: 'Accept-Encoding',
  };
  const json = { ...unchanged, 'content-type': 'application/json; charset=utf-8', [UNCOMPRESSED_LENGTH]: body.length };
  return {
    unchanged,
    identity: { ...json, 'content-length': body.length },
    gzip: { ...json, 'content-length': body.gzip.length, 'content-encoding': 'gzip' },
    br: { ...json, 'content-length': body.br.length, 'content-encoding': 'br' },
  };
}

/** The sender writes straight to the response, with headers made once for each body: it needs nothing of Fastify's. */
export function preparedSender(sharedCacheSeconds: number): (reply: FastifyReply, body: PreparedBody) => void {
  const madeHeaders = new WeakMap<PreparedBody, ReturnType<typeof headersOf>>();
  return (reply, body) => {
    let headers = madeHeaders.get(body);
    if (!headers) madeHeaders.set(body, (headers = headersOf(body, sharedCacheSeconds)));
    const asked = reply.request.raw.headers;
    const { raw } = reply.hijack();
    if (isUnchanged(asked['if-none-match'], body.etag)) {
      raw.writeHead(304, headers.unchanged).end();
    } else {
      const encoding = chooseEncoding(asked['accept-encoding']);
      raw.writeHead(200, headers[encoding]).end(encoding === 'identity' ? Buffer.concat(body.parts) : body[encoding]);
    }
  };
}
