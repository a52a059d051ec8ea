import { tap } from './app';

/** Answers the question on screen, wrongly if `offBy` is not 0. */
export async function answerGate(page, offBy = 0) {
  const [teen, factor] = (await page.getByTestId('gate-question').innerText()).split('×').map(Number);
  await tap(page, ...[...String(teen * factor + offBy)].map((digit) => `gate-key-${digit}`), 'gate-submit');
}
