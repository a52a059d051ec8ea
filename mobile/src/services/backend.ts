import { clock, type Clock } from './clock';

// Empty on the web, where the backend also serves the app.
const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

/** How long the backend may stay silent. */
export const PATIENCE_MS = 8000;

export class BackendRefusal extends Error {
  constructor(
    readonly status: number,
    readonly retryAfterMs: number,
  ) {
    super(`The backend answered ${status}`);
  }
}

interface Limits {
  maxBytes: number;
  /** For the whole answer, however steadily it arrives. */
  totalMs: number;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface Connection extends Pick<Clock, 'after'> {
  fetch: typeof fetch;
}

function failOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was given up')));
  });
}

export type FetchText = (path: string, limits: Limits) => Promise<string>;

export async function fetchTextWith(
  { fetch, after }: Connection,
  path: string,
  { maxBytes, totalMs, signal, onProgress }: Limits,
): Promise<string> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const cancelDeadline = after(totalMs, abort);
  let cancelSilence = after(PATIENCE_MS, abort);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(API_URL + path, {
      signal: request.signal,
      credentials: 'omit',
      // The app keeps its own copies, and a browser must not replay a bad answer on retry.
      cache: 'no-store',
      // A hotel's sign-in page would lead the app to a host that is not ours.
      redirect: 'error',
    });
    if (!response.ok || !response.body) {
      throw new BackendRefusal(response.status, (Number(response.headers.get('retry-after')) || 0) * 1000);
    }
    const expectedBytes = Number(response.headers.get('x-uncompressed-length')) || maxBytes;
    const reader = response.body.getReader();
    // On iOS, a read that starts after the connection has dropped never settles, not even when aborted.
    const givenUp = failOnAbort(request.signal);
    const read = (): ReturnType<typeof reader.read> => Promise.race([reader.read(), givenUp]);
    const decoder = new TextDecoder();
    let text = '';
    let bytes = 0;
    for (let chunk = await read(); !chunk.done; chunk = await read()) {
      bytes += chunk.value.length;
      if (bytes > maxBytes) throw new Error(`The answer is over ${maxBytes} bytes`);
      text += decoder.decode(chunk.value, { stream: true });
      onProgress?.(Math.min(1, bytes / expectedBytes));
      cancelSilence();
      cancelSilence = after(PATIENCE_MS, abort);
    }
    return text;
  } catch (error) {
    abort();
    throw error;
  } finally {
    cancelDeadline();
    cancelSilence();
    signal?.removeEventListener('abort', abort);
  }
}

/** The app's only network call. On phones `fetch` is Expo's, which streams like a browser's. */
export const fetchText: FetchText = (path, limits) => fetchTextWith({ fetch, after: clock.after }, path, limits);
