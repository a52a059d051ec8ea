import { expect } from '@playwright/test';
import { FREE_GAMES, MISSION_THEMES, NEW_SHIELD_RECORD, PLUS_GAMES } from '@space-visitors/domain';
import { openRadar, tap, test } from './app';
import { grant } from './plans';
import { cardLabels, leastFirst, playToTheEnd, solveRound } from './player';
import { journalRecords, seed } from './seeds';
import { giveVoice } from './voices';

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
  [568, 320],
  [844, 390],
  [960, 600],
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

test('on the smallest phone, either way up, Play shows the next reward and its first games', async ({
  page,
  stack,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seed(page, { shield: { ...NEW_SHIELD_RECORD, levelsWon: 8, stickersGiven: 8 } });
  await page.goto(`${stack.url}/play`);
  for (const id of ['shield-level-9', 'shield-reward', 'shield-play']) {
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByTestId('free-game-1')).toBeInViewport({ ratio: 0.5 });

  await page.setViewportSize({ width: 568, height: 320 });
  for (const id of ['shield-reward', 'shield-play', 'free-game-1']) {
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.7 });
  }
});

test('the Distance Map is framed, and the helping hand covers nothing on its card', async ({ page, stack }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`${stack.url}/game/distance-map`);
  await expect(page.getByTestId('map-window')).toHaveCSS('border-top-width', '3px');
  const [nearest, middle, farthest] = leastFirst(await cardLabels(page));
  await tap(page, `card-${middle}`, `card-${farthest}`);
  const card = await page.getByTestId(`card-${nearest}`).boundingBox();
  const hand = await page.getByTestId('helping-hand').boundingBox();
  // The card's own edge and padding are 10 dp.
  expect(hand.y).toBeGreaterThan(card.y + card.height - 12);
  await expect(page.getByTestId('helping-hand')).toBeInViewport({ ratio: 0.7 });
});

test('a game in play outlasts the end of Plus, and the next go does not', async ({ page, stack }) => {
  await grant(page, { plus: true, expiresAt: '2027-01-06T12:00:00Z' });
  await page.clock.setFixedTime('2027-01-06T11:59:00Z');
  await page.goto(`${stack.url}/game/speed-race`);
  await expect(page.getByTestId('instruction')).toBeVisible();
  await page.clock.setFixedTime('2027-01-06T12:01:00Z');
  await playToTheEnd(page, 5);
  await tap(page, 'play-again');
  await expect(page.getByTestId('ask-grown-up')).toBeVisible();
});

test('a mission finished after midnight leaves the new day’s turn', async ({ page, stack }) => {
  await page.clock.setFixedTime('2027-01-06T23:59:00Z');
  await page.goto(`${stack.url}/mission/size-1`);
  await expect(page.getByTestId('instruction')).toBeVisible();
  await page.clock.setFixedTime('2027-01-07T00:01:00Z');
  await playToTheEnd(page, 3);
  await tap(page, 'to-missions');
  await expect(page.getByTestId('mission-size-2')).toContainText('Ready');
});

test('with Read to me on, Play, a game, the missions and Earth Shield each say their line', async ({ page, stack }) => {
  await giveVoice(page, 'en-US');
  await page.goto(`${stack.url}/play`);
  await page.evaluate(() => {
    window.said = [];
    speechSynthesis.speak = ({ text }) => window.said.push(text);
  });
  const expectLine = (line) => expect.poll(() => page.evaluate(() => window.said.at(-1))).toMatch(line);
  await tap(page, 'speaker');
  await expectLine(/^What shall we play/);
  for (const [button, line] of [
    ['free-game-4', /^Stack them/],
    ['open-missions', /^Pick a mission/],
    ['shield-play', /^Let’s pretend/],
  ]) {
    await tap(page, button);
    await expectLine(line);
    await tap(page, 'back');
  }
});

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
      await page.getByTestId('mission-journal').waitFor();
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
