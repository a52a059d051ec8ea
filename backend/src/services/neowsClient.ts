import { text } from 'node:stream/consumers';
import type { IsoDate } from '@space-visitors/domain';
import { errorCode } from '../core/log';
import { parseFeed, type Feed } from './feed';

/** A real detailed week is 0.3 MB, and eight plain days of 500 objects are about 5. */
export const MAX_FEED_BYTES = 8_000_000;
const TIMEOUT_MS = 30_000;

/** Its message is always our own wording, never the reply's or the request's, so it cannot hold the key. */
export class NeowsError extends Error {
  constructor(
    message: string,
    readonly retryAfterMs = 0,
    /** NASA turned the caller away, so a lighter call would fare no better. */
    readonly isRefusal = false,
  ) {
    super(message);
  }
}

export interface FeedQuery {
  start: IsoDate;
  end: IsoDate;
  /** With each object's orbit. */
  isDetailed: boolean;
}

export type FetchFeed = (query: FeedQuery, cancel?: AbortSignal) => Promise<Feed>;

interface ClientOptions {
  baseUrl: string;
  apiKey: string;
  now: () => number;
  /** Covers the whole call, the body too. */
  timeoutMs?: number;
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function retryAfterMs(header: string | null, nowMs: number): number {
  if (!header) return 0;
  return /^\d+$/.test(header) ? Number(header) * 1000 : Math.max(Date.parse(header) - nowMs, 0) || 0;
}

function refusal({ status, headers }: Response, nowMs: number): NeowsError {
  const isBadKey = status === 401 || status === 403;
  const waitMs = retryAfterMs(headers.get('retry-after'), nowMs);
  const isRefusal = isBadKey || status === 429 || waitMs > 0;
  return new NeowsError(`status ${status}${isBadKey ? ' (check NASA_API_KEY)' : ''}`, waitMs, isRefusal);
}

async function* withinLimit(body: Response['body']): AsyncGenerator<Uint8Array> {
  let bytes = 0;
  for await (const chunk of body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_FEED_BYTES) throw new NeowsError(`a reply of more than ${MAX_FEED_BYTES} bytes`);
    yield chunk;
  }
}

export function neowsClient({ baseUrl, apiKey, now, timeoutMs = TIMEOUT_MS }: ClientOptions): FetchFeed {
  return async ({ start, end, isDetailed }, cancel) => {
    const query = new URLSearchParams({
      start_date: start,
      end_date: end,
      ...(isDetailed && { detailed: 'true' }),
      api_key: apiKey,
    });
    const call = new AbortController();
    const timer = setTimeout(() => call.abort(new NeowsError(`no full reply in ${timeoutMs / 1000} s`)), timeoutMs);
    cancel?.addEventListener('abort', () => call.abort(), { signal: call.signal });
    try {
      cancel?.throwIfAborted();
      // A redirect is a failure: following it could hand the key to another host.
      const response = await fetch(`${baseUrl}/neo/rest/v1/feed?${query}`, { redirect: 'manual', signal: call.signal });
      if (response.status !== 200) throw refusal(response, now());
      const feed = parseFeed(JSON.parse(await text(withinLimit(response.body))));
      if (!feed) throw new NeowsError('a reply that is not a readable feed');
      return feed;
    } catch (error) {
      if (error instanceof NeowsError) throw error;
      throw new NeowsError(error instanceof SyntaxError ? 'a reply that is not JSON' : errorCode(error));
    } finally {
      clearTimeout(timer);
      call.abort();
    }
  };
}
