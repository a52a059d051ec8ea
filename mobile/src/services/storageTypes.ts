/** Text by key. Each call rejects if the disk refuses. */
export interface TextStorage {
  read(key: string): Promise<string | null>;
  /** Replaces a key's text, knowing what is there at that moment: another tab may have written since it was read. */
  update(key: string, change: (text: string | null) => string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
}
