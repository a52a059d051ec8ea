import { v4 } from 'uuid';

/** An entry's id never leaves the device and guards nothing, so it need not depend on `crypto` being there. */
export function newId(): string {
  return v4({ rng: () => Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}
