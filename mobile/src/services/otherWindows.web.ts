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
