import { BUNDLED_BOOKS } from '@generated/phoneBooks';
import type { BundledBooks } from './bundledBooksTypes';

export async function readBundledBooks(): Promise<BundledBooks> {
  return BUNDLED_BOOKS;
}
