import { expect } from '@playwright/test';
import { tap } from './app';

// Plays in English from what the screen says, as a child with a screen reader would. It knows no answer beforehand.

const labelsOf = (locator) => locator.evaluateAll((nodes) => nodes.map((node) => node.getAttribute('aria-label')));
export const cardLabels = (page) => labelsOf(page.getByTestId(/^card-\d+$/));

/** The first number on a card. "Closer than the Moon" has none, and counts as 0. */
const figure = (label) => Number(label.replace(/(\d),(\d)/g, '$1$2').match(/\d+/)?.[0] ?? 0);

export const leastFirst = (labels) => [...labels.keys()].sort((a, b) => figure(labels[a]) - figure(labels[b]));
const mostFirst = (labels) => leastFirst(labels).reverse();

function nextInRow(cards, clues) {
  const stars = clues.map(figure);
  if (stars[0] > 0) return cards.findIndex((card) => figure(card) === 2 * stars.at(-1) - stars.at(-2));
  return cards.indexOf(clues[clues.length % new Set(clues).size]);
}

function hops(goal) {
  return [...String(figure(goal))].reverse().flatMap((digit, card) => Array(Number(digit)).fill(card));
}

const TAPS_FOR = [
  [/biggest first|fastest first/, mostFirst],
  [/nearest first/, leastFirst],
  [/biggest|farthest|fastest|faster|race/, (cards) => mostFirst(cards).slice(0, 1)],
  [/smallest|nearest|slowest|slower/, (cards) => leastFirst(cards).slice(0, 1)],
  [/same/, (cards, [clue]) => [cards.findIndex((card) => figure(card) === figure(clue))]],
  [/Inside/, (cards, [clue]) => [cards.indexOf(figure(clue) === 0 ? 'Inside' : 'Outside')]],
  [/next/, (cards, clues) => [nextInRow(cards, clues)]],
  [/Hop/, (_, [goal]) => hops(goal)],
  [/shadow/, (cards) => cards.slice(0, cards.length / 2).flatMap((face, i) => [i, cards.indexOf(`Shadow: ${face}`)])],
];

/** Looks at the cards two by two, then pairs up those that are left. */
async function playMemory(page, count) {
  const card = (i) => page.getByTestId(`card-${i}`);
  const seen = [];
  for (let i = 0; i < count; i++) {
    await expect(card(i)).toHaveAccessibleName(`Card ${i + 1}`);
    await card(i).click();
    await expect(card(i)).not.toHaveAccessibleName(/^Card/);
    seen.push(await card(i).getAttribute('aria-label'));
  }
  for (const animal of new Set(seen)) {
    const pair = [seen.indexOf(animal), seen.lastIndexOf(animal)];
    if (await card(pair[0]).isEnabled()) for (const i of pair) await card(i).click();
  }
}

export async function solveRound(page) {
  const instruction = await page.getByTestId('instruction').innerText();
  const cards = await cardLabels(page);
  if (/twins/.test(instruction)) return playMemory(page, cards.length);
  const clues = [
    ...(await labelsOf(page.getByTestId('clue'))),
    ...(await page.getByTestId('hop-goal').allInnerTexts()),
  ];
  const [, tapsFor] = TAPS_FOR.find(([words]) => words.test(instruction));
  for (const card of tapsFor(cards, clues)) {
    await tap(page, `card-${card}`);
    await expect(page.getByTestId('hint')).toHaveCount(0);
  }
}

export async function playToTheEnd(page, rounds) {
  for (let round = 0; round < rounds; round++) {
    await expect(page.getByTestId('round-stars')).toHaveAccessibleName(`${round} of ${rounds} stars`);
    await solveRound(page);
    await tap(page, 'next-round');
    await expect(page.getByTestId('next-round')).toHaveCount(round === rounds - 1 ? 1 : 0);
  }
}
