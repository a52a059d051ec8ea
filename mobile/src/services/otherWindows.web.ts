/** Reports each key that another tab of the app writes. */
export function watchOtherWindows(onWrite: (key: string) => void): () => void {
  const listener = ({ key }: StorageEvent): void => {
    if (key !== null) onWrite(key);
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
