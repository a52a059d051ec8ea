import { expect } from '@playwright/test';
import { childName, LANGUAGES } from '@space-visitors/domain';
import { openRadar, saved, tap, test } from './app';
import { middleOf } from './hand';

const hoverOver = async (locator) => {
  await locator.hover();
  return middleOf(locator);
};

async function expectOneCatchAndOneScreen(page) {
  await tap(page, 'say-hello');
  await expect(page.getByTestId('visitor-screen')).toHaveCount(1);
  const { heroCaughtAt, unlockedAt } = await saved(page, 'progress');
  expect([heroCaughtAt, unlockedAt].map((table) => Object.keys(table).length)).toEqual([1, 1]);
  await tap(page, 'back');
  await expect(page).toHaveURL(/radar$/);
  await expect(page.getByTestId('visitor-screen')).toHaveCount(0);
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

  for (const target of ['visitor-1', 'row-1']) {
    test(`two taps on ${target} make one catch and one screen`, async ({ page, stack }) => {
      await openRadar(page, stack);
      const { x, y } = await hoverOver(page.getByTestId(target));
      await page.mouse.dblclick(x, y);
      await expect(page.getByTestId('catch-moment')).toBeVisible();
      await expectOneCatchAndOneScreen(page);
    });
  }

  for (const targets of [
    ['visitor-1', 'visitor-2'],
    ['row-1', 'row-2'],
    ['visitor-1', 'row-2'],
  ]) {
    test(`two fingers on ${targets.join(' and ')} make one catch and one screen`, async ({ page, context, stack }) => {
      await openRadar(page, stack);
      const fingers = [];
      for (const [id, target] of targets.entries())
        fingers.push({ id, ...(await hoverOver(page.getByTestId(target))) });
      const device = await context.newCDPSession(page);
      const touch = (type, touchPoints) => device.send('Input.dispatchTouchEvent', { type, touchPoints });
      await Promise.all([
        touch('touchStart', fingers.slice(0, 1)),
        touch('touchStart', fingers),
        touch('touchEnd', []),
      ]);
      await expectOneCatchAndOneScreen(page);
    });
  }
});

test.describe('in Tokyo', () => {
  test.use({
    timezoneId: 'Asia/Tokyo',
    stackOptions: {
      now: () => Date.parse('2027-01-06T14:00:00Z'),
      days: {
        '2027-01-06': [{ id: 1, metres: 150 }],
        '2027-01-07': [
          { id: 2, metres: 70 },
          { id: 3, metres: 1200 },
        ],
      },
    },
  });

  test('midnight renews the story and the sky with the app open, and 09:00 renews nothing', async ({ page, stack }) => {
    await page.clock.setSystemTime('2027-01-06T23:30:00+09:00');
    await openRadar(page, stack);
    await tap(page, 'row-1', 'say-hello', 'back', 'report-close');

    await page.clock.setSystemTime('2027-01-06T23:59:59+09:00');
    await expect(page.getByTestId(/^row-/)).toHaveCount(2);
    await tap(page, 'row-2');
    await expect(page.getByTestId('catch-moment')).toContainText('Juno’s book');
    await tap(page, 'say-hello', 'back');

    await page.clock.setSystemTime('2027-01-07T09:00:01+09:00');
    await tap(page, 'row-3');
    await expect(page.getByTestId('story-tomorrow')).toBeVisible();
    const dates = stack.requests.flatMap(({ url }) => url.match(/(?<=^\/sky\?date=).*/) ?? []);
    expect([...new Set(dates)]).toEqual(['2027-01-06', '2027-01-07']);
  });
});

test('a clock set a year ahead and corrected keeps the sky live and loses nothing', async ({ page, stack }) => {
  const skyRequests = () => stack.requests.filter(({ url }) => url.startsWith('/sky')).map(({ url }) => url);
  await openRadar(page, stack);
  await tap(page, 'row-1', 'say-hello', 'back');
  const [todays] = skyRequests();
  for (const [daysAhead, request] of [
    [365, '/sky'],
    [0, todays],
  ]) {
    await page.clock.setSystemTime(Date.now() + daysAhead * 24 * 3_600_000);
    await expect.poll(() => skyRequests().at(-1)).toBe(request);
    await expect(page.getByTestId(/^row-/)).toHaveCount(2);
    await expect(page.getByTestId('practice-badge')).toHaveCount(0);
  }
  await tap(page, 'tab-library');
  await expect(page.getByLabel('Tavi the Tiger, 2 of 5 chapters open')).toBeVisible();
});

test('a stalled backend holds up neither the saved sky nor a catch', async ({ page, stack }) => {
  await openRadar(page, stack);
  await expect(page.getByTestId('row-1')).toBeVisible();
  stack.failSky('stall');
  await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
  await page.reload();
  await tap(page, 'row-1');
  await expect(page.getByTestId('catch-moment')).toBeVisible();
  await tap(page, 'say-hello', 'back');
  await expect(page.getByTestId('practice-badge')).toHaveText('Practice sky (from today)');
});

for (const fault of ['oversized', 'redirect']) {
  test(`a first sky that meets ${fault} is refused for the practice sky`, async ({ page, stack }) => {
    stack.failSky(fault);
    await openRadar(page, stack);
    await expect(page.getByTestId('practice-badge')).toHaveText('Practice sky');
    expect(stack.requests.map(({ url }) => url)).not.toContain('/moved');
  });
}

test('a link that leads nowhere unlocks nothing and shows the way back to the Radar', async ({ page, stack }) => {
  await openRadar(page, stack);
  const links = [
    '/read/fox/2',
    '/read/fox/6',
    '/read/fox/01',
    '/read/cat/1',
    '/book/constructor',
    '/visitor/999',
    '/visitor/__proto__',
    '/game/chess',
    '/mission/size-9',
    '/no/such/page',
    '/_sitemap',
  ];
  for (const link of links) {
    await page.goto(stack.url + link);
    await expect(page.getByTestId('way-back'), link).toBeVisible();
    await tap(page, 'to-radar');
    await expect(page.getByTestId('row-1'), link).toBeVisible();
  }
  await page.goto(`${stack.url}/visitor/1`);
  await expect(page.getByTestId('visitor-name')).toBeVisible();
  expect(await saved(page, 'progress')).toBeUndefined();
  expect(stack.requests.filter(({ url }) => url.startsWith('/chapters'))).toEqual([]);
});

test.describe('with 300 visitors', () => {
  const days = Array.from({ length: 300 }, (_, i) => ({
    id: i + 1,
    metres: 5 + ((i * 37) % 1200),
    moons: 0.3 + i * 0.6,
  }));
  test.use({ stackOptions: { days }, contextOptions: { reducedMotion: 'reduce' } });

  test('the Radar draws those that fit, and the row reaches the last', async ({ page, stack }) => {
    await openRadar(page, stack);
    await expect(page.getByRole('heading', { name: '300 visitors today' })).toBeVisible();
    const tokens = page.getByTestId(/^visitor-\d+$/);
    await expect(tokens).toHaveCount(31);
    const id = (await tokens.last().getAttribute('data-testid')).replace('visitor-', '');
    await tokens.last().click();
    await expect(page).toHaveURL(`${stack.url}/visitor/${id}`);
    await tap(page, 'say-hello', 'back');

    await expect(async () => {
      await page.getByTestId('visitor-row').evaluate((row) => (row.scrollLeft = row.scrollWidth));
      expect(await page.getByTestId('row-300').count()).toBe(1);
    }).toPass({ intervals: [100] });
    await tap(page, 'row-300');
    await expect(page).toHaveURL(/visitor\/300$/);
  });
});

const ONE_AND_A_HALF_MOONS = { en: '1.5 Moons', fr: '1,5 Lune', de: '1,5 Monde', es: '1,5 Lunas' };

for (const locale of LANGUAGES) {
  test.describe(() => {
    test.use({ locale, stackOptions: { days: [{ id: 1, metres: 150, moons: 1.5 }] } });

    test(`without crypto and Intl.PluralRules, as on Hermes, a child catches and reads in ${locale}`, async ({
      page,
      stack,
    }) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(error));
      await page.addInitScript(() => {
        Object.defineProperty(window, 'crypto', { value: undefined });
        for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale']) {
          delete Intl[name];
        }
      });
      await openRadar(page, stack);
      await expect(page.getByTestId('row-1')).toHaveText(ONE_AND_A_HALF_MOONS[locale] ?? /^(?!.*Moon).*1[.,]5/s);
      await tap(page, 'row-1', 'say-hello');
      await expect(page.getByTestId('visitor-name')).toHaveText(childName({ id: '1', animal: 'tiger' }, locale));
      await tap(page, 'visitor-read');
      await expect(page.getByTestId('reader-text')).toBeVisible();
      expect((await saved(page, 'progress')).unlockedAt).toHaveProperty('tiger-2');
      expect(errors).toEqual([]);
    });
  });
}
