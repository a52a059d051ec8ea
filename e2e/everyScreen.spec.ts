import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { expect } from '@playwright/test';
import { saved, tap, test, whenInstalled } from './app';
import { ROUTES, STATES, takeTour } from './tour';

/** Playwright's own `networkidle` can come in the pause while a busy machine starts the script. */
async function loadWhole(page, stack) {
  const pending = new Set();
  let changes = 0;
  page.on('request', (request) => pending.add(request) && changes++);
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => pending.delete(request));
  await page.goto(stack.url);
  await page.getByTestId('start').waitFor();
  let before;
  do {
    before = changes;
    await page.evaluate(() => new Promise((done) => setTimeout(() => requestIdleCallback(done), 700)));
  } while (changes !== before || pending.size > 0);
}

test('the tour has every route', () => {
  const routes = readdirSync('mobile/src/app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !/[_+]/.test(path))
    .map((path) => `/${path.replaceAll(sep, '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  expect(new Set([...ROUTES, ...STATES].map(([route]) => route))).toEqual(new Set(routes));
});

test('every route opens after the network has gone', async ({ page, context, stack }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  await loadWhole(page, stack);
  await context.setOffline(true);
  await takeTour(page, ROUTES);
  expect(errors).toEqual([]);
});

/** What a browser sends with any request, whatever the page does. */
const BROWSER_HEADER =
  /^(host|connection|accept.*|user-agent|sec-.*|origin|referer|range|if-.*|cache-control|pragma|upgrade-insecure-requests|service-worker)$/;
const API_REQUEST = /^\/sky\?date=\d{4}-\d\d-\d\d$|^\/chapters\/[a-z]+\/[2-5]\?lang=en$/;
const APP_FILE = /^\/(favicon\.ico|index\.html|sw\.js|manifest\.webmanifest|(_expo|assets|icons)\/[^?]+)?$/;

test('a whole visit asks only our backend, and no request carries an identifier', async ({ page, context, stack }) => {
  const asked = [];
  context.on('request', (request) => asked.push(request.url()));
  page.on('websocket', (socket) => asked.push(socket.url()));
  // A request that the page's policy stops is never made, but a phone has no such policy.
  await page.exposeFunction('reportBlocked', (url) => asked.push(url));
  await page.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ blockedURI }) => window.reportBlocked(blockedURI));
  });

  await page.goto(stack.url);
  await takeTour(page, ROUTES);
  await whenInstalled(page);
  await tap(page, 'back', 'chapter-fox-2');
  await expect.poll(() => saved(page, 'downloads')).toHaveProperty('fox-2');

  expect(asked.filter((url) => !url.startsWith(`${stack.url}/`) && !/^(data|blob):/.test(url))).toEqual([]);
  expect(stack.requests.filter(({ url }) => API_REQUEST.test(url)).length).toBeGreaterThanOrEqual(2);
  for (const { method, url, headers } of stack.requests) {
    expect(headers.referer ?? `${stack.url}/`, url).toBe(`${stack.url}/`);
    expect(method, url).toBe('GET');
    expect(API_REQUEST.test(url) || APP_FILE.test(url), url).toBe(true);
    expect(
      Object.keys(headers).filter((name) => !BROWSER_HEADER.test(name)),
      url,
    ).toEqual([]);
  }
  expect(await context.cookies()).toEqual([]);
});
