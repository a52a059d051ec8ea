import { ANIMALS, chapterKey, chaptersOf, chapterState, isBundled, SAMPLE_VISITORS } from '@space-visitors/domain';

const TO_CATCH = ANIMALS.flatMap(chaptersOf).filter((chapter) => !isBundled(chapter));

export const sample = (animal) => SAMPLE_VISITORS.find((visitor) => visitor.animal === animal);

/** All that a child would miss, each list sorted. */
export async function possessions(child) {
  await child.loadJournal();
  const progress = child.useProgress.getState();
  const entries = child.useJournal.getState().filter(({ kind }) => kind === 'visitor');
  return {
    chapters: TO_CATCH.filter((chapter) => chapterState(progress, chapter) !== 'locked')
      .map(chapterKey)
      .sort(),
    heroes: Object.keys(progress.heroCaughtAt).sort(),
    follows: Object.keys(progress.followedAt).sort(),
    journal: entries.map(({ refId }) => refId).sort(),
  };
}
