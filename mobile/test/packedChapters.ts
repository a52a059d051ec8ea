import { ANIMALS, chapterKey, chaptersOf } from '@space-visitors/domain';

export const PACKED_CHAPTERS = ANIMALS.flatMap(chaptersOf).map((ref) =>
  require(`@space-visitors/stories/packed/chapters/${chapterKey(ref)}.json`),
);
