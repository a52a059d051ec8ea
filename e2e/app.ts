import { expect, test as base } from '@playwright/test';
import { startTestStack, type TestStack, type TestStackOptions } from '../backend/standin';
import { seed } from './seeds';

export const test = base.extend<{ stackOptions: TestStackOptions; stack: TestStack }>({
  stackOptions: [{}, { option: true }],
  stack: async ({ stackOptions }, provide) => {
    const stack = await startTestStack({
      days: [
        { id: 1, metres: 150, moons: 44.8, kmh: 31_200 },
        { id: 2, metres: 70, moons: 0.5 },
      ],
      ...stackOptions,
    });
    await provide(stack);
    await stack.close();
  },
});

export async function tap(page, ...testIDs) {
  for (const testID of testIDs) await page.getByTestId(testID).last().click();
}

/** Turns each page in its own way, until the ending. */
export async function readToTheEnd(page, turn = tap) {
  const openSheet = page.locator('[data-testid=reader-sheet]:not([inert])');
  await openSheet.waitFor();
  while (await page.getByTestId('reader-next').count()) {
    const words = await openSheet.textContent();
    await turn(page, 'reader-next');
    await expect.poll(() => openSheet.textContent()).not.toBe(words);
  }
}

export async function openRadar(page, stack) {
  await page.goto(stack.url);
  await tap(page, 'start', 'guide-skip');
}

export async function unlock(page, keys) {
  const unlockedAt = Object.fromEntries(keys.map((key) => [key, '2026-01-01T00:00:00Z']));
  await seed(page, { progress: { unlockedAt } });
}

/** The data of one record of the save, or undefined if there is none. */
export function saved(page, name) {
  return page.evaluate((key) => JSON.parse(localStorage[key] ?? '{}').data, `space-visitors/${name}`);
}

/** Waits until the service worker has all of the app's files. */
export async function whenInstalled(page) {
  const state = () => page.evaluate(async () => (await navigator.serviceWorker.getRegistration())?.active?.state);
  await expect.poll(state, { timeout: 60_000 }).toBe('activated');
}

/** From now until `window.isMended`, no screen that shows a figure can be drawn. */
export function breakFigures(page) {
  return page.evaluate(() => {
    const format = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        if (window.isMended) return format.get.call(this);
        throw new Error('broken');
      },
    });
  });
}
