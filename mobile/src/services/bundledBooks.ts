import type { BundledBooks } from './bundledBooksTypes';

export async function readBundledBooks(): Promise<BundledBooks> {
  return require('@generated/bundledBooks.json');
}
