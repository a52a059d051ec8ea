/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function watchOtherWindows(_onWrite: (key: string) => void): () => void {
  return () => {};
}

export function tellOtherWindows(_key: string): void {}

export const waitForTurn: (() => Promise<void>) | undefined = undefined;
