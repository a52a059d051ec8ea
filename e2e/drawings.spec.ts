import { expect } from '@playwright/test';
import foxTwo from '@space-visitors/stories/packed/chapters/fox-2.json';
import { openRadar, tap, test, unlock } from './app';

test('the Radar’s drawings become images', async ({ page, stack }) => {
  await openRadar(page, stack);
  await expect(page.getByTestId('visitor-1').locator('img').first()).toBeVisible();
  await expect(page.getByTestId('radar').locator('svg')).toHaveCount(0);
});

test('no two drawings in a page share an id', async ({ page, stack }) => {
  await page.goto(`${stack.url}/read/fox/1`);
  await tap(page, 'reader-next');
  await page.getByTestId('living-page').waitFor();
  const ids = await page.locator('svg [id]').evaluateAll((all) => all.map(({ id }) => id));
  expect(ids.length).toBeGreaterThan(1);
  expect(new Set(ids).size).toBe(ids.length);
});

test('a downloaded picture that is more than shapes stays out of the page, and loads nothing', async ({
  page,
  stack,
}) => {
  const extra = '<image href="/seen.png" width="9" height="9"/><foreignObject><p>Hello</p></foreignObject></svg>';
  const pages = foxTwo.pages.map(({ scene, ...page }) => ({
    ...page,
    picture: page.picture.replace(/<\/svg>$/, extra),
  }));
  await page.route(/\/chapters\/fox\/2/, (route) => route.fulfill({ json: { ...foxTwo, pages } }));
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await unlock(page, ['fox-1', 'fox-2']);
  await page.goto(`${stack.url}/read/fox/2`);
  await tap(page, 'reader-next');
  await expect(page.locator('[data-testid=reader-sheet]:not([inert]) img')).toHaveAttribute('src', /seen\.png/);
  await expect(page.locator('image, foreignObject')).toHaveCount(0);
  expect(asked.filter((url) => url.startsWith('http') && url.includes('seen.png'))).toEqual([]);
});
