import { expect } from '@playwright/test';
import { breakFigures, openRadar, tap, test } from './app';
import { giveVoice } from './voices';

test('the page refuses translation and forced dark mode', async ({ page, stack }) => {
  await page.goto(stack.url);
  await expect(page.locator('html')).toHaveAttribute('translate', 'no');
  await expect(page.locator('meta[name=color-scheme]')).toHaveAttribute('content', 'only light');
});

test('read-aloud survives a translator that rewrites the page all the same', async ({ page, stack }) => {
  await giveVoice(page, 'en-US');
  await page.goto(`${stack.url}/read/fox/1`);
  await tap(page, 'reader-next');
  const translate = () =>
    page.evaluate(() => {
      const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
      const nodes = [];
      while (texts.nextNode()) nodes.push(texts.currentNode);
      for (const node of nodes)
        node.replaceWith(Object.assign(document.createElement('font'), { textContent: node.data }));
    });
  for (const button of ['speaker', 'reader-next', 'speaker']) {
    await translate();
    await tap(page, button);
  }
  await expect(page.getByTestId('page-dots')).toHaveAccessibleName(/^Page 2 /);
});

test('a screen that cannot be drawn shows a way back, and can be tried again', async ({ page, stack }) => {
  await openRadar(page, stack);
  await breakFigures(page);
  await tap(page, 'tab-journal');
  await expect(page.getByTestId('error-screen')).toBeVisible();
  await tap(page, 'to-radar');
  await expect(page).toHaveURL(/radar/);

  await page.evaluate(() => (window.isMended = true));
  await tap(page, 'tab-journal', 'error-retry');
  await expect(page.getByTestId('error-screen')).toHaveCount(0);
  await expect(page.getByTestId('journal-screen')).toBeVisible();
});
