/** Long enough for a write to localStorage to reach the other tabs, which a lock alone does not wait for. */
const TURN_MS = 250;
/** A tab that is put to sleep during its turn never ends it. */
const LONGEST_WAIT_MS = 2000;

let channel: BroadcastChannel | undefined;

/** Reports each key that another tab of the app writes. */
export function watchOtherWindows(onWrite: (key: string) => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  channel ??= new BroadcastChannel('space-visitors');
  channel.addEventListener('message', ({ data }: MessageEvent<string>) => onWrite(data), { signal });
  window.addEventListener('storage', ({ key }) => key !== null && onWrite(key), { signal });
  return () => watching.abort();
}

/** For a write to IndexedDB. The browser reports those to localStorage by itself. */
export function tellOtherWindows(key: string): void {
  channel?.postMessage(key);
}

/** Resolves at once, unless another tab has only just begun its turn. A page on plain http has no locks. */
export async function waitForTurn(): Promise<void> {
  if (!navigator.locks) return;
  await new Promise<void>((begin) => {
    setTimeout(begin, LONGEST_WAIT_MS);
    const takeTurn = (): Promise<void> => {
      begin();
      return new Promise((end) => setTimeout(end, TURN_MS));
    };
    navigator.locks.request('space-visitors', takeTurn).catch(() => begin());
  });
}
