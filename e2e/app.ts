import { test as base } from '@playwright/test';
import { startTestStack, type TestStack, type TestStackOptions } from '../backend/standin';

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

export async function openRadar(page, stack) {
  await page.goto(stack.url);
  await tap(page, 'start', 'guide-skip');
}

export async function unlock(page, keys) {
  const unlockedAt = Object.fromEntries(keys.map((key) => [key, '2026-01-01T00:00:00Z']));
  await page.addInitScript(
    (data) => (localStorage['space-visitors/progress'] ??= JSON.stringify({ format: 1, data })),
    { unlockedAt },
  );
}

/** The data of one record of the save, or undefined if there is none. */
export function saved(page, name) {
  return page.evaluate((key) => JSON.parse(localStorage[key] ?? '{}').data, `space-visitors/${name}`);
}
