/** A browser lists its voices in batches, and expo-speech waits only for the first. Safari before 16 has no such event. */
export function watchVoices(onChange: () => void): () => void {
  const watching = new AbortController();
  window.speechSynthesis?.addEventListener?.('voiceschanged', onChange, { signal: watching.signal });
  return () => watching.abort();
}
