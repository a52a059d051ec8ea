import { expect } from '@playwright/test';
import { FREE_GAMES, MISSION_THEMES, PLUS_GAMES } from '@space-visitors/domain';
import { openRadar, tap, test } from './app';
import { grant } from './plans';
import { cardLabels, leastFirst, playToTheEnd, solveRound } from './player';
import { journalRecords, seed } from './seeds';

async function openPlay(page, stack) {
  await openRadar(page, stack);
  await tap(page, 'tab-play');
}

test('10. Wrong answer', async ({ page, stack }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.sounds = [];
    HTMLMediaElement.prototype.play = function () {
      window.sounds.push(this.src.match(/(\w+)\.\w+\.wav/)[1]);
      return play.call(this);
    };
  });
  const sounds = () => page.evaluate(() => window.sounds);
  await openPlay(page, stack);
  await page.getByRole('button', { name: 'Size Stack' }).click();
  await expect(page.getByTestId('instruction')).toBeVisible();
  const [smallest, middle, biggest] = leastFirst(await cardLabels(page));
  await page.evaluate(() => (window.sounds = []));

  await page.getByTestId(`card-${smallest}`).dblclick();
  await expect(page.getByTestId('hint')).toHaveText('Good try! Bigger visitors have more gold steps.');
  await expect(page.getByTestId('hint')).toBeInViewport({ ratio: 1 });
  await tap(page, `card-${middle}`);
  await expect(page.getByTestId('hint')).toContainText('You can do it!');
  await expect(page.getByTestId(`card-${biggest}`).getByTestId('helping-hand')).toBeVisible();
  // Only the click that every tap makes. The chime below shows that other sounds would have been heard.
  await expect.poll(sounds).toEqual(['tap', 'tap']);

  await solveRound(page);
  await expect(page.getByTestId('round-stars')).toHaveAccessibleName('1 of 5 stars');
  await expect.poll(sounds).toContain('chime');
});

for (const [shelf, games] of Object.entries({ free: FREE_GAMES, plus: PLUS_GAMES })) {
  games.forEach((game, i) => {
    test(`${game} is played to its end`, async ({ page, stack }) => {
      await grant(page, { plus: shelf === 'plus' });
      await openPlay(page, stack);
      await tap(page, `${shelf}-game-${i + 1}`);
      await playToTheEnd(page, game === 'space-memory' ? 3 : 5);
      await expect(page.getByTestId('game-won')).toContainText('You did it!');
      await tap(page, 'play-again');
      await expect(page.getByTestId('round-stars')).toHaveAccessibleName(/^0 of/);
    });
  });
}

test('a double tap makes one hop', async ({ page, stack }) => {
  await grant(page, { plus: true });
  await page.goto(`${stack.url}/game/moon-hops`);
  const goal = parseInt(await page.getByTestId('hops-to-go').innerText());
  await page.getByTestId('card-0').dblclick();
  await expect(page.getByTestId('hops-to-go')).toHaveText(new RegExp(`^${goal - 1} Moons? to go`));
});

for (const [width, height] of [
  [844, 390],
  [1280, 720],
]) {
  test(`at ${width}×${height} the tallest rounds fit without scrolling`, async ({ page, stack }) => {
    await page.setViewportSize({ width, height });
    for (const [game, roundsBefore] of Object.entries({ 'size-stack': 0, 'flyby-snap': 0, 'space-memory': 2 })) {
      await page.goto(`${stack.url}/game/${game}`);
      for (let round = 0; round < roundsBefore; round++) {
        await solveRound(page);
        await tap(page, 'next-round');
      }
      await expect(page.getByTestId('round-stars')).toHaveAccessibleName(new RegExp(`^${roundsBefore} of`));
      const hiddenHeights = await page
        .getByTestId('game-screen')
        .locator('div')
        .evaluateAll((views) =>
          views
            .filter((view) => getComputedStyle(view).overflowY === 'auto')
            .map((view) => view.scrollHeight - view.clientHeight),
        );
      expect(hiddenHeights, game).toEqual([0]);
    }
  });
}

test('a lock says "Ask a grown-up" with no price, from a tile or a link', async ({ page, stack }) => {
  await openPlay(page, stack);
  for (const [i, game] of PLUS_GAMES.entries()) {
    for (const open of [() => tap(page, `plus-game-${i + 1}`), () => page.goto(`${stack.url}/game/${game}`)]) {
      await open();
      await expect(page.getByTestId('ask-grown-up')).toContainText('Ask a grown-up');
      await expect(page.getByTestId('ask-grown-up')).not.toContainText(/\d|Plus/);
      await expect(page.getByTestId('game-screen')).toHaveCount(0);
      await tap(page, 'pick-game');
      await expect(page.getByTestId('play-screen')).toBeVisible();
    }
  }
});

test('a link to no game or mission shows the way back', async ({ page, stack }) => {
  for (const path of ['game/constructor', 'game/size-1', 'mission/size-5']) {
    await page.goto(`${stack.url}/${path}`);
    await expect(page.getByTestId('way-back')).toBeVisible();
  }
});

test('a replayed mission opens the Journal at its facts, though a visitor is newer', async ({ page, stack }) => {
  await seed(page, {
    ...journalRecords(1, [['fact', 'size-1']]),
    progress: { missionDoneAt: { 'size-1': '2025-01-01T00:00:00.000Z' } },
  });
  await page.goto(`${stack.url}/journal`);
  for (let replay = 0; replay < 2; replay++) {
    await expect(page.getByTestId('entry-v0')).toBeVisible();
    await tap(page, 'tab-play', 'open-missions', 'mission-size-1');
    await playToTheEnd(page, 3);
    await tap(page, 'mission-journal');
    await expect(page.getByTestId('entry-size-1')).toBeInViewport();
    await tap(page, 'journal-visitors');
  }
});

for (const theme of MISSION_THEMES) {
  test(`a free child does one ${theme} mission a day, and finds its fact in the Journal`, async ({ page, stack }) => {
    const FACTS = { size: 'as big as a mountain', distance: 'The fewer Moons away', speed: 'hundreds of times' };
    await openPlay(page, stack);
    await tap(page, 'open-missions', `mission-${theme}-1`);
    await playToTheEnd(page, 3);
    await expect(page.getByTestId('mission-complete')).toContainText(FACTS[theme]);
    await tap(page, 'mission-journal');
    await expect(page).toHaveURL(/\/journal/);
    await expect(page.getByTestId(`entry-${theme}-1`).getByText(FACTS[theme])).toBeInViewport();

    await page.goto(`${stack.url}/mission/${theme}-2`);
    await expect(page.getByTestId('mission-tomorrow')).toContainText('New mission tomorrow');
    await tap(page, 'to-missions');
    await expect(page.getByRole('button', { name: /Ready$/ })).toHaveCount(2);
    await tap(page, `mission-${theme}-3`);
    await expect(page.getByTestId('mission-locked')).toBeVisible();
    await tap(page, 'to-missions', `mission-${theme}-1`);
    await expect(page.getByTestId('instruction')).toBeVisible();
    await tap(page, 'back');

    await page.clock.setFixedTime(Date.now() + 24 * 3_600_000);
    await expect(page.getByTestId(`mission-${theme}-2`)).toContainText('Ready');
  });

  test(`with Plus, all four ${theme} missions are done in a day, and each leads to its fact`, async ({
    page,
    stack,
  }) => {
    await grant(page, { plus: true });
    await openPlay(page, stack);
    for (const order of [1, 2, 3, 4]) {
      await tap(page, 'open-missions', `mission-${theme}-${order}`);
      await playToTheEnd(page, 3);
      const celebration = await page.getByTestId('mission-complete').innerText();
      await tap(page, 'mission-journal');
      const entry = page.getByTestId(`entry-${theme}-${order}`);
      await expect(entry).toBeInViewport();
      await expect(entry).toContainText(celebration.split('\n')[1]);
      await tap(page, 'tab-play');
    }
    await expect(page.getByTestId('open-missions')).toContainText('4 of 12 done');
  });
}
