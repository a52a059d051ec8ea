import { readFile, truncate, writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { NEW_SHIELD_RECORD } from '@space-visitors/domain';
import { playedDaily } from '../bench/app/longSave';
import { openRadar, saved, tap, test } from './app';
import { answerGate } from './gate';

async function openGrownUps(page, stack) {
  await page.goto(`${stack.url}/grown-ups`);
  await answerGate(page);
  await page.getByTestId('grown-ups-screen').waitFor();
}

async function saveBackup(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'backup-save')]);
  expect(download.suggestedFilename()).toMatch(/^space-visitors-\d{4}-\d\d-\d\d\.json$/);
  return download.path();
}

async function chooseFile(page, path) {
  // A second tap on one button within half a second is ignored.
  await expect(async () => {
    const opening = page.waitForEvent('filechooser', { timeout: 2000 });
    const [chooser] = await Promise.all([opening, tap(page, 'backup-restore')]);
    await chooser.setFiles(path);
  }).toPass();
}

async function expectOnlyChapter(page, hero, entry) {
  await tap(page, 'tab-library');
  await expect(page.getByLabel(/2 of 5 chapters open/)).toHaveAccessibleName(new RegExp(hero));
  await tap(page, 'tab-journal');
  await expect(page.getByTestId(/^entry-/)).toHaveAttribute('data-testid', entry);
}

test('two children each get their own story on one day, and both arrive on an empty device', async ({
  page,
  browser,
  stack,
}) => {
  await openRadar(page, stack);
  await expect(page.getByTestId('switch-explorer')).toHaveCount(0);
  await tap(page, 'row-1', 'say-hello', 'back', 'gear');
  await answerGate(page);
  await tap(page, 'explorer-add', 'back', 'switch-explorer', 'explorer-2', 'guide-skip', 'row-2');
  await expect(page.getByTestId('catch-moment')).toBeVisible();
  await page.goto(`${stack.url}/radar`);
  await expectOnlyChapter(page, 'Fox', 'entry-2');
  await openGrownUps(page, stack);
  const file = await saveBackup(page);

  const empty = await browser.newPage();
  await openGrownUps(empty, stack);
  await chooseFile(empty, file);
  await expect(empty.getByTestId('backup-contents')).toContainText(/Rocket.*open: 9.*entries: 1.*Robot.*open: 9/);
  expect(await saved(empty, 'progress')).toBeUndefined();
  await tap(empty, 'backup-confirm');
  await expect(empty.getByTestId('backup-note')).toHaveText('The backup is restored.');
  await empty.goto(stack.url);
  await tap(empty, 'start', 'explorer-1');
  await expectOnlyChapter(empty, 'Tiger', 'entry-1');
  await tap(empty, 'switch-explorer', 'explorer-2');
  await expectOnlyChapter(empty, 'Fox', 'entry-2');

  await openGrownUps(empty, stack);
  await tap(empty, 'explorer-remove-2', 'explorer-keep', 'explorer-remove-2', 'explorer-confirm-remove');
  await expect.poll(() => saved(empty, 'explorer-2/progress')).toBeUndefined();
  await empty.goto(stack.url);
  await tap(empty, 'start');
  await expectOnlyChapter(empty, 'Tiger', 'entry-1');
  await empty.close();
});

test('a wrong, cut-off, newer or oversized file is refused by its cause, and changes nothing', async ({
  page,
  stack,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => !(window.wasAskedToKeep = true);
  });
  await openRadar(page, stack);
  await tap(page, 'row-1', 'say-hello');
  expect(await page.evaluate(() => window.wasAskedToKeep), 'a child is asked nothing').toBeUndefined();
  await openGrownUps(page, stack);
  await expect(page.getByTestId('storage-not-kept')).toBeVisible();
  expect(await page.evaluate(() => window.wasAskedToKeep)).toBe(true);

  const text = await readFile(await saveBackup(page), 'utf8');
  const storage = () => page.evaluate(() => ({ ...localStorage }));
  const before = await storage();
  const FILES = {
    'not a Space Visitors backup': (path) => writeFile(path, 'Milk, eggs'),
    'cut off': (path) => writeFile(path, text.slice(0, -40)),
    'newer version': (path) => writeFile(path, text.replace(/"format":\d+/, '"format":99')),
    'the limit is 50 MB': (path) => writeFile(path, text).then(() => truncate(path, 50_000_001)),
  };
  for (const [message, write] of Object.entries(FILES)) {
    const path = test.info().outputPath('backup.json');
    await write(path);
    await chooseFile(page, path);
    await expect(page.getByTestId('backup-note')).toContainText(message);
    await expect(page.getByTestId('backup-confirm')).toHaveCount(0);
  }
  expect(await storage()).toEqual(before);
});

test('four children’s ten years of five visitors a day, each with an orbit, fit in a browser', async ({
  page,
  stack,
}) => {
  const { progress, ...months } = playedDaily(3653, new Date().toISOString().slice(0, 10));
  const child = {
    progress,
    preferences: {},
    bookmarks: {},
    shield: NEW_SHIELD_RECORD,
    journal: Object.values(months).flat(),
  };
  await openGrownUps(page, stack);
  const empty = JSON.parse(await readFile(await saveBackup(page), 'utf8'));
  const path = test.info().outputPath('backup.json');
  await writeFile(path, JSON.stringify({ ...empty, explorers: [1, 2, 3, 4].map((number) => ({ number, ...child })) }));
  await chooseFile(page, path);
  await tap(page, 'backup-confirm');
  await expect(page.getByTestId('backup-note')).toHaveText('The backup is restored.', { timeout: 90_000 });

  await page.goto(stack.url);
  await tap(page, 'start', 'explorer-4', 'guide-skip', 'row-1');
  await page.getByTestId('visitor-screen').waitFor();
  await expect(page.getByTestId('unsaved-notice')).toHaveCount(0);
  await openGrownUps(page, stack);
  const { explorers } = JSON.parse(await readFile(await saveBackup(page), 'utf8'));
  expect(explorers.map(({ journal }) => journal.length - child.journal.length)).toEqual([0, 0, 0, 1]);
  expect(JSON.stringify(explorers[2].journal) === JSON.stringify(child.journal)).toBe(true);
});
