import type { AnimalType, Catalogue, ChapterPackage } from '@space-visitors/domain';

/** Packing has checked all of it against the schemas. */
export interface BundledBooks {
  catalogue: Catalogue;
  firstChapters: Record<AnimalType, ChapterPackage>;
}
