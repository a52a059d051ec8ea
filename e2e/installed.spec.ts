import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { writeServiceWorker } from '../mobile/scripts/web/installable';
import { openRadar, tap, test, unlock, whenInstalled } from './app';

test('the browser finds a name, a way to start and icons to install', async ({ page, context, stack }) => {
  await page.goto(stack.url);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons, ...manifest } = JSON.parse(data);
  expect(manifest).toMatchObject({ name: 'Space Visitors', start_url: '/', display: 'standalone' });
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of icons) {
    const png = await (await context.request.get(stack.url + src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('with no network any address opens, but the sky and the chapters are left to the app', async ({
  page,
  context,
  stack,
}) => {
  await unlock(page, ['fox-2']);
  await openRadar(page, stack);
  await whenInstalled(page);
  await page.goto(`${stack.url}/health`);
  await expect(page.locator('#root')).toHaveCount(0);
  await stack.close();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  const failed = [];
  page.on('requestfailed', (request) => request.failure().errorText.includes('REFUSED') && failed.push(request.url()));
  for (const [path, testID] of [
    ['/', 'start'],
    ['/visitor/1', 'visitor-name'],
    ['/play', 'shield-map'],
    ['/grown-ups?from=a.link', 'gate-question'],
    ['/read/whale/1', 'reader-text'],
    ['/read/fox/2', 'reader-offline'],
    ['/no/such/page', 'to-radar'],
  ]) {
    await page.goto(stack.url + path);
    await expect(page.getByTestId(testID), path).toBeVisible();
  }
  expect(failed.filter((url) => !/\/(sky|chapters|icons)\b|sw\.js/.test(url))).toEqual([]);
  const sound = readdirSync('mobile/dist/assets/generated/sound-files')[0];
  const part = await page.evaluate(async (url) => {
    const response = await fetch(url, { headers: { range: 'bytes=0-3' } });
    return [response.status, await response.text()];
  }, `/assets/generated/sound-files/${sound}`);
  expect(part).toEqual([206, 'RIFF']);
});

test.describe('when a release is deployed', () => {
  const deployed = test.extend({
    stackOptions: async ({ stackOptions }, provide) => {
      const webDir = mkdtempSync(join(tmpdir(), 'space-visitors-'));
      cpSync('mobile/dist', webDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
      await provide({ ...stackOptions, webDir });
      rmSync(webDir, { recursive: true });
    },
  });

  /** Gives every script a new name, as a build does, and the old names are gone. */
  async function deploy(webDir) {
    const scripts = join(webDir, '_expo/static/js/web');
    const renamed = (text) => text.replace(/(-[0-9a-f]{32})\.js/g, '$1-new.js');
    for (const file of [join(webDir, 'index.html'), ...readdirSync(scripts).map((name) => join(scripts, name))]) {
      writeFileSync(file, renamed(readFileSync(file, 'utf8')));
      renameSync(file, renamed(file));
    }
    await writeServiceWorker(webDir);
  }

  const releasesIn = (urls) => [
    ...new Set(urls.flatMap((url) => (/_expo/.test(url) ? (/-new/.test(url) ? 'new' : 'old') : []))),
  ];
  const running = async (page) =>
    releasesIn(await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name)));
  const kept = async (page) =>
    releasesIn(
      await page.evaluate(async () => {
        const cache = await caches.open((await caches.keys())[0]);
        return (await cache.keys()).map(({ url }) => url);
      }),
    );

  deployed('the open page runs on, and a reload is the new release', async ({ page, stack, stackOptions }) => {
    await openRadar(page, stack);
    await whenInstalled(page);
    await deploy(stackOptions.webDir);
    await page.reload();
    await expect.poll(() => kept(page), { timeout: 60_000 }).toEqual(['new']);
    await stack.close();
    await tap(page, 'tab-library', 'hero-fox', 'chapter-fox-1');
    await expect(page.getByTestId('reader-text')).toHaveText(/\w/);
    expect(await running(page)).toEqual(['old']);

    await page.reload();
    await expect(page.getByTestId('reader-text')).toHaveText(/\w/);
    expect(await running(page)).toEqual(['new']);
  });

  deployed('a kept release that cannot run gives way to it', async ({ page, stack, stackOptions: { webDir } }) => {
    const entry = join(webDir, /\/_expo[^"]*entry-[^"]*/.exec(readFileSync(join(webDir, 'index.html'), 'utf8'))[0]);
    const working = readFileSync(entry);
    writeFileSync(entry, 'throw new Error()');
    await writeServiceWorker(webDir);
    await page.goto(stack.url);
    await page.evaluate(() => void navigator.serviceWorker.register('/sw.js'));
    await whenInstalled(page);

    writeFileSync(entry, working);
    await deploy(webDir);
    await expect(async () => {
      await page.reload();
      await expect.poll(() => kept(page), { timeout: 20_000 }).toEqual(['new']);
    }).toPass();
    await page.reload();
    await expect(page.getByTestId('start')).toBeVisible({ timeout: 30_000 });
    expect(await running(page)).toEqual(['new']);
  });

  deployed('a page that was still loading starts again', async ({ page, stack, stackOptions }) => {
    await page.route(/laterScreens/, (route) => deploy(stackOptions.webDir).then(() => route.continue()), { times: 1 });
    await page.goto(`${stack.url}/library`, { waitUntil: 'commit' });
    await expect(page.getByTestId('library-screen')).toBeVisible({ timeout: 30_000 });
    expect(await running(page)).toEqual(['new']);
  });
});
