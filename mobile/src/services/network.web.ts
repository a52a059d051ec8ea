/** Calls back at once, and on each change. NetInfo skips these two events in browsers that have `navigator.connection`. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
