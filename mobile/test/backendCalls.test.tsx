// Runs Expo's own `fetch` and `TextDecoder` on a stand-in for their native half, which follows NativeResponse.swift.
import { fetchText, PATIENCE_MS } from '@/services/backend';

const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
const LIMITS = { maxBytes: 1000, totalMs: 90_000 };
const TEXT = 'うさぎ 🐰 tavşan';
const BYTES = new TextEncoder().encode(TEXT);

jest.useFakeTimers();
Object.defineProperties(NativeResponse.prototype, { status: { value: 200 }, _rawHeaders: { value: [] } });
afterEach(() => jest.restoreAllMocks());

/** `stream` is given the response when the app first reads from it. */
async function call(stream, limits) {
  jest.spyOn(NativeResponse.prototype, 'startStreaming').mockImplementation(async function () {
    return stream(this) ?? null;
  });
  const outcome = jest.fn();
  fetchText('/chapters/fox/2', { ...LIMITS, ...limits }).then(outcome, () => outcome('failed'));
  await jest.advanceTimersByTimeAsync(1);
  return outcome;
}

test('an answer that arrives a byte at a time keeps its letters whole, without cookies or redirects', async () => {
  const start = jest.spyOn(NativeRequest.prototype, 'start');
  const onProgress = jest.fn();
  const outcome = await call(
    (response) => {
      for (const byte of BYTES) response.emit('didReceiveResponseData', Uint8Array.of(byte));
      response.emit('didComplete');
    },
    { onProgress },
  );
  expect(outcome).toHaveBeenCalledWith(TEXT);
  expect(onProgress).toHaveBeenCalledTimes(BYTES.length);
  expect(start.mock.calls[0][1]).toMatchObject({ credentials: 'omit', redirect: 'error' });
});

test('an answer that was complete before the first read is read', async () => {
  const outcome = await call((response) => {
    response.emit('readyForJSFinalization');
    return BYTES;
  });
  expect(outcome).toHaveBeenCalledWith(TEXT);
});

test('a connection that drops half-way fails at once', async () => {
  const outcome = await call((response) => {
    response.emit('didReceiveResponseData', BYTES);
    response.emit('didFailWithError', 'The network connection was lost.');
  });
  expect(outcome).toHaveBeenCalledWith('failed');
});

test('a connection that drops between the headers and the first read fails, though the phone says nothing', async () => {
  const outcome = await call((response) => void response.emit('readyForJSFinalization'));
  await jest.advanceTimersByTimeAsync(PATIENCE_MS);
  expect(outcome).toHaveBeenCalledWith('failed');
});

test('leaving the Reader cancels the request', async () => {
  const cancel = jest.spyOn(NativeRequest.prototype, 'cancel');
  const reader = new AbortController();
  const outcome = await call(() => {}, { signal: reader.signal });
  reader.abort();
  await jest.advanceTimersByTimeAsync(1);
  expect(outcome).toHaveBeenCalledWith('failed');
  expect(cancel).toHaveBeenCalledTimes(1);
});
