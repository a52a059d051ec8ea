import { expect } from '@playwright/test';
import { saved, tap, test } from './app';
import { grant } from './plans';
import { journalRecords, seed } from './seeds';

const KEEPSAKES = [
  ['sticker', 'book-fox'],
  ['sticker', 'shield-3'],
  ['fact', 'size-1'],
];
const cards = (page) => page.getByTestId(/^entry-/);

test('an empty page says how to fill it, and leads there', async ({ page, stack }) => {
  for (const [kind, url] of Object.entries({ visitors: /radar$/, facts: /missions$/, stickers: /shield$/ })) {
    await page.goto(`${stack.url}/journal`);
    await tap(page, `journal-${kind}`);
    await expect(page.getByTestId('journal-empty')).toContainText(`No ${kind} yet`);
    await tap(page, 'journal-fill');
    await expect(page).toHaveURL(url);
  }
});

test('it keeps visitors, facts and stickers, and opening one catches nothing', async ({ page, stack }) => {
  await seed(page, journalRecords(3, KEEPSAKES));
  await page.goto(`${stack.url}/journal`);
  await tap(page, 'entry-v0');
  await expect(page.getByTestId('visitor-screen')).toContainText('flying on around the Sun');
  await page.getByRole('button', { name: 'Follow' }).click();
  await tap(page, 'back');
  await expect(page.getByTestId('followed-v0')).toContainText(/Moons away/);
  await expect(page.getByTestId('entry-v0')).toHaveAccessibleName(/You follow this visitor/);
  await expect(cards(page)).toHaveCount(3);
  const progress = await saved(page, 'progress');
  expect([progress.heroCaughtAt, progress.unlockedAt]).toEqual([{}, {}]);

  await tap(page, 'journal-facts');
  await expect(cards(page)).toContainText(['as big as a mountain']);
  await tap(page, 'journal-stickers');
  await expect(cards(page)).toHaveText(['Level 3', 'Juno the Fox']);
});

test('decorations need Plus, and stay after it lapses', async ({ page, stack }) => {
  const expiresAt = Date.now() + 3_600_000;
  await grant(page, { plus: true, expiresAt });
  await seed(page, journalRecords(2, KEEPSAKES));
  await page.goto(`${stack.url}/journal`);
  await tap(page, 'decorate', 'entry-v1', 'decoration-crown', 'entry-v0');
  await expect(page.getByTestId('entry-v1')).toHaveAccessibleName(/Heart$/);
  await tap(page, 'entry-v1', 'entry-v1', 'journal-stickers', 'decoration-bow', 'entry-book-fox');
  await expect(page.getByTestId('placed-bow')).toBeVisible();

  await page.clock.setFixedTime(expiresAt + 1000);
  await expect(page.getByTestId('decoration-tray')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('entry-v0')).toHaveAccessibleName(/Crown$/);
  await expect(cards(page).getByTestId(/^placed-/)).toHaveCount(1);
  await tap(page, 'decorate');
  await expect(page.getByTestId('ask-grown-up')).toContainText('Ask a grown-up');
  await tap(page, 'to-journal', 'decorate', 'tab-library', 'tab-journal', 'journal-stickers');
  await expect(page.getByTestId('placed-bow')).toBeVisible();
});

test('a star and a decoration sit on their own card, and not on its row', async ({ page, stack }) => {
  await grant(page, { plus: true, expiresAt: Date.now() + 3_600_000 });
  await seed(page, { ...journalRecords(3), progress: { followedAt: { v1: '2025-01-03T00:00:00Z' } } });
  await page.goto(`${stack.url}/journal`);
  await tap(page, 'decorate', 'entry-v0');
  const [starred, decorated] = [page.getByTestId('entry-v1'), page.getByTestId('entry-v0')];
  await expect(starred.locator('svg')).toHaveCount(2);
  for (const [card, mark] of [
    [starred, starred.locator('svg').last()],
    [decorated, decorated.getByTestId('placed-heart')],
  ]) {
    const [around, { x, width }] = [await card.boundingBox(), await mark.boundingBox()];
    expect(x + width / 2).toBeGreaterThan(around.x);
    expect(x + width / 2).toBeLessThan(around.x + around.width);
  }
});

test('with 5,000 entries, only the rows near the screen are mounted, from top to bottom', async ({ page, stack }) => {
  await seed(page, journalRecords(5000));
  await page.goto(`${stack.url}/journal`);
  await expect(page.getByTestId('journal-visitors')).toHaveAccessibleName('Visitors, 5,000');
  await expect(page.getByTestId('entry-v4999')).toBeInViewport();
  // The list learns its length as it measures rows.
  await expect(async () => {
    await page.getByTestId('journal-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByTestId('entry-v0')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(cards(page).filter({ hasNot: page.locator('svg') })).toHaveCount(0);
  expect(await cards(page).count()).toBeLessThan(100);

  await tap(page, 'entry-v0', 'back');
  await expect(page.getByTestId('entry-v0')).toBeInViewport();
  expect(await cards(page).count()).toBeLessThan(100);
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo', viewport: { width: 390, height: 2400 } });

  test('records and the followed come first, then the child’s own days', async ({ page, stack }) => {
    await page.clock.setFixedTime('2025-01-08T03:00:00Z');
    const followedAt = { v1: '2025-01-03T00:00:00Z', v2: '2025-01-02T00:00:00Z', v3: '2025-01-01T00:00:00Z' };
    await seed(page, { ...journalRecords(10), progress: { followedAt } });
    await page.goto(`${stack.url}/journal`);
    // The tenth was caught at 21:36 UTC on the 1st.
    const headings = ['My record visitors', 'Following', 'Thursday', 'January 1'];
    await expect(page.getByTestId('journal-list').getByRole('heading')).toHaveText(headings);
    await expect(page.getByTestId('record-fastest')).toHaveAccessibleName(/^Fastest: .* times as fast as a car$/);
    await expect(page.getByTestId(/^followed-v/)).toHaveCount(2);
    await tap(page, 'followed-more', 'followed-v3');
    await expect(page).toHaveURL(/visitor\/v3$/);
  });
});

test('a Journal that cannot be read says so, and opens on another try', async ({ page, stack }) => {
  await seed(page, journalRecords(1));
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('journal/') && !window.isMended) throw new Error('The disk cannot be read');
      return getItem.call(this, key);
    };
  });
  await page.goto(`${stack.url}/journal`);
  await page.getByTestId('journal-retry').waitFor();
  await page.evaluate(() => (window.isMended = true));
  await tap(page, 'journal-retry');
  await expect(page.getByTestId('entry-v0')).toBeVisible();
});

test('on a phone held sideways, a whole card shows above the decorations', async ({ page, stack }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await grant(page, { plus: true });
  await seed(page, journalRecords(9));
  await page.goto(`${stack.url}/journal`);
  await tap(page, 'decorate');
  for (const id of ['decoration-tray', 'record-biggest'])
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
});
