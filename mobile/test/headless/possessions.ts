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

/** Each explorer's possessions, by number. Whoever was playing is playing again afterwards. */
export async function familyPossessions({ app }) {
  const playing = app.useExplorer.getState().number;
  const family = {};
  for (const number of app.useExplorerList.getState().numbers) {
    await app.pickExplorer(number);
    family[number] = await possessions(app.useExplorer.getState());
  }
  await app.pickExplorer(playing);
  return family;
}
