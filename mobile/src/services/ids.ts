import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no `crypto` for uuid to find by itself. */
export function newId(): string {
  return v4({ rng: () => getRandomValues(new Uint8Array(16)) });
}
