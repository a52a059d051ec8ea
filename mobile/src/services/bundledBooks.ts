import type { AnimalType, Catalogue, ChapterPackage } from '@space-visitors/domain';
import bear from '@space-visitors/stories/packed/chapters/bear-1.json';
import dino from '@space-visitors/stories/packed/chapters/dino-1.json';
import elephant from '@space-visitors/stories/packed/chapters/elephant-1.json';
import fox from '@space-visitors/stories/packed/chapters/fox-1.json';
import mouse from '@space-visitors/stories/packed/chapters/mouse-1.json';
import rabbit from '@space-visitors/stories/packed/chapters/rabbit-1.json';
import tiger from '@space-visitors/stories/packed/chapters/tiger-1.json';
import whale from '@space-visitors/stories/packed/chapters/whale-1.json';
import packedCatalogue from '@space-visitors/stories/packed/catalogue.json';

// Import this module with `import()` only: on the web it is a file of its own, which the Title does not wait for.

export const catalogue: Catalogue = packedCatalogue;

// Packing has checked each against the schema.
export const firstChapters = { mouse, rabbit, fox, tiger, bear, elephant, dino, whale } as Record<
  AnimalType,
  ChapterPackage
>;
