/** A phone's voices change only in its settings, so they are listed again on coming back from there. */
export function watchVoices(_onChange: () => void): () => void {
  return () => {};
}
