import { Asset } from 'expo-asset';
import type { BundledBooks } from './bundledBooksTypes';

/** A file of its own, which the Title does not wait for. */
export async function readBundledBooks(): Promise<BundledBooks> {
  const response = await fetch(Asset.fromModule(require('@generated/bundledBooks.txt')).uri);
  if (!response.ok) throw new Error(`The first chapters were refused with ${response.status}`);
  return response.json();
}
