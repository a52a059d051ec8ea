import { expect } from '@playwright/test';
import foxOne from '@space-visitors/stories/packed/chapters/fox-1.json';
import { NEW_PROGRESS } from '@space-visitors/domain';
import { tap, test } from './app';
import { answerGate } from './gate';
import { everyChapterRead, seed } from './seeds';

test('a hero on the Title laughs at a tap, and Start still starts', async ({ page, stack }) => {
  await page.goto(stack.url);
  await tap(page, 'tickle-tiger');
  await expect(page.getByTestId('laughing-tiger')).toBeVisible();
  await expect(page.getByTestId('laughing-tiger')).toHaveCount(0);
  await tap(page, 'start');
  await expect(page).toHaveURL(/radar$/);
});

test('a chapter left in the middle is marked, and finishing the fortieth brings the finale', async ({
  page,
  stack,
}) => {
  await seed(page, { progress: everyChapterRead('fox-1') });
  await page.goto(`${stack.url}/finale`);
  await expect(page).toHaveURL(/library$/);
  await expect(page.getByTestId('library-finale')).toHaveCount(0);
  await tap(page, 'hero-fox', 'chapter-fox-1', 'reader-next', 'back', 'back');
  await expect(page.getByTestId('hero-fox')).toHaveAccessibleName(/Half read$/);
  await tap(page, 'hero-fox');
  await expect(page.getByTestId('chapter-fox-1')).toHaveAccessibleName(/Half read$/);

  await tap(page, 'chapter-fox-1', ...foxOne.pages.map(() => 'reader-next'));
  await tap(page, 'to-finale');
  await expect(page.getByTestId('finale').getByTestId(/^tickle-/)).toHaveCount(8);
  await tap(page, 'finale-done');
  await expect(page.getByTestId('hero-fox')).toHaveAccessibleName(/5 finished$/);
  await tap(page, 'library-finale');
  await expect(page.getByTestId('finale')).toContainText('You read all forty stories!');
});

test('a grown-up sees what each explorer read lately, with its idea and a question', async ({ page, stack }) => {
  const readAt = { 'mouse-1': '2026-01-01T12:00:00Z', 'whale-2': '2026-01-02T12:00:00Z' };
  await seed(page, {
    explorers: { numbers: [1, 2], lastPicked: 1, removed: [] },
    'explorer-2/progress': { ...NEW_PROGRESS, readAt },
  });
  await page.goto(`${stack.url}/grown-ups`);
  await answerGate(page);
  await expect(page.getByTestId('lately-read-1')).toContainText('No chapter has been finished yet.');
  await expect(page.getByTestId('lately-read-2').getByTestId(/^talk-/)).toHaveText([
    /January 2, 2026.*Uranus spins lying on its side.*Can you spin like Earth/,
    /Who Nibbled the Moon.*The Moon is always whole.*What shape was the Moon/,
  ]);
});
