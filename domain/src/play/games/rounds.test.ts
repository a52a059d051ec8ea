import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as rules from '../..';

const { ANIMALS, FREE_GAMES, PLUS_GAMES, MISSIONS, NEW_ATTEMPT, SAMPLE_VISITORS } = rules;
const EVERYTHING = [...FREE_GAMES, ...PLUS_GAMES, ...MISSIONS.map(({ id }) => id)];

// Each figure is often one of a few that tie, tie once rounded, sit on a boundary or equal a sample visitor's.
const figure = (awkward, ofSample, max) =>
  fc.oneof(
    fc.constantFrom(...awkward),
    fc.constantFrom(...SAMPLE_VISITORS.map(ofSample)),
    fc.double({ min: 0.01, max, noNaN: true }),
  );
const flyby = fc.tuple(
  figure([5, 19.9, 20, 150], rules.meanDiameter, 5000),
  figure([0.2, 0.94, 0.96, 1.4, 1.5, 39, 39.4, 5000], (visitor) => visitor.lunarDist, 400),
  figure([20, 31_200, 31_249, 41_000, 75_000], (visitor) => visitor.speedKmh, 200_000),
);
const skies = fc
  .oneof(
    fc.array(flyby, { maxLength: 31, size: 'max' }),
    fc.array(flyby, { maxLength: 3 }),
    fc.tuple(flyby, fc.nat(31)).map(([same, count]) => Array(count).fill(same)),
  )
  .map((flybys) =>
    flybys.map(([metres, moons, speedKmh], i) =>
      rules.visitorFromFlyby({
        ...SAMPLE_VISITORS[0],
        id: String(i),
        diameterMinM: metres,
        diameterMaxM: metres,
        missKm: moons * rules.MOON_DISTANCE_KM,
        speedKmh,
        source: 'live',
      }),
    ),
  );

/** What a child can read off a card, worked out here from the visitor alone. */
function seen(card) {
  if (!card.visitor) return card.figure ?? card.side;
  const { animal, lunarDist, speedKmh } = card.visitor;
  if (card.kind !== 'visitor') return animal;
  const shown = {
    size: ANIMALS.indexOf(animal) + 1,
    distance: lunarDist < 1 ? 0 : Math.round(lunarDist),
    speed: Math.round(speedKmh / 100),
  }[card.measure];
  assert.equal(card.figure, shown);
  return shown;
}

const most = (value, left) => value === Math.max(...left);
const least = (value, left) => value === Math.min(...left);
const same = (value, _, [clue]) => value === clue;
const continues = (value, _, row) => [...row, value].every((stars, i) => stars === row[0] + i * (row[1] - row[0]));

/** Each instruction, as a test of one card against the cards left and the clues. */
const OBEYS = {
  biggest: most,
  farthest: most,
  fastest: most,
  race: most,
  stack: most,
  podium: most,
  smallest: least,
  nearest: least,
  slowest: least,
  map: least,
  sameSize: same,
  snap: same,
  faster: (value, _, [clue]) => value >= clue,
  slower: (value, _, [clue]) => value <= clue,
  ring: (side, _, [moons]) => (side === 'inside' ? moons <= 1 : moons >= 1),
  grows: (value, _, row) => row[1] > row[0] && continues(value, _, row),
  shrinks: (value, _, row) => row[1] < row[0] && continues(value, _, row),
  repeats: (value, _, row) => [1, 2, 3].some((run) => [...row, value].every((face, i) => face === row[i % run])),
};

const accepted = (round, attempt, cards) =>
  cards.filter((card) => rules.tapCard(round, attempt, card).found.length > attempt.found.length);

function solveByLooking(round) {
  const values = round.cards.map(seen);
  const clues = (round.clues ?? []).map(seen);
  let attempt = NEW_ATTEMPT;
  while (!rules.isSolved(round, attempt)) {
    const left = [...values.keys()].filter((card) => !attempt.found.includes(card));
    let fits = left.filter((card) =>
      OBEYS[round.task]?.(
        values[card],
        left.map((other) => values[other]),
        clues,
      ),
    );
    if (round.mechanic === 'pairs') {
      attempt = rules.tapCard(round, attempt, left[0]);
      fits = left.slice(1).filter((card) => values[card] === values[left[0]]);
    }
    assert.equal(fits.length, 1, `${round.task}: ${values} with ${clues}`);
    assert.deepEqual(accepted(round, attempt, left), fits);
    attempt = rules.tapCard(round, attempt, fits[0]);
  }
}

function hopByDigits(round) {
  const digits = [...String(seen(round.goal))].reverse();
  const taps = digits.flatMap((digit, card) => Array(Number(digit)).fill(card));
  assert.ok(taps.length <= 20);
  let attempt = NEW_ATTEMPT;
  for (const card of taps) {
    assert.equal(rules.isSolved(round, attempt), false);
    attempt = rules.tapCard(round, attempt, card);
  }
  assert.equal(rules.isSolved(round, attempt), true);
}

const cardCounts = (rounds) => rounds.map((round) => round.cards.length);

test('every round has one right answer, as the child sees it, on any sky of 0 to 31 visitors', () => {
  const holds = fc.property(skies, fc.string(), (sky, seed) => {
    for (const id of EVERYTHING) {
      const rounds = rules.dealRounds(id, sky, seed);
      assert.deepEqual(cardCounts(rounds), cardCounts(rules.dealRounds(id, [], 'sample')), id);
      for (const round of rounds) (round.mechanic === 'hops' ? hopByDigits : solveByLooking)(round);
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 400 });
});

test('a Plus game has five rounds and a mission three, each with a choice to make', () => {
  for (const id of PLUS_GAMES) assert.equal(rules.dealRounds(id, [], '').length, 5);
  for (const { id } of MISSIONS) assert.equal(rules.dealRounds(id, [], '').length, 3);
  for (const id of EVERYTHING) assert.ok(Math.min(...cardCounts(rules.dealRounds(id, [], ''))) >= 2);
});

test('today’s visitors are dealt before any from the sample sky', () => {
  const today = ['mouse', 'fox', 'bear'].map((animal, i) => ({
    ...SAMPLE_VISITORS[0],
    id: String(i),
    animal,
    lunarDist: 10 + 20 * i,
    speedKmh: 20_000 * (i + 1),
  }));
  for (const id of ['distance-map', 'speed-race', 'size-4']) {
    const [{ cards }] = rules.dealRounds(id, today, 'seed');
    assert.deepEqual(new Set(cards.map((card) => card.visitor)), new Set(today));
  }
});

test('however small the sky, no round repeats another’s cards, and no visitor is the answer twice', () => {
  const holds = fc.property(skies, fc.string(), (sky, seed) => {
    for (const id of EVERYTHING) {
      const rounds = rules.dealRounds(id, sky, seed);
      const hands = rounds.map(({ goal, clues = [], cards }) =>
        String([...(goal ? [goal] : []), ...clues, ...cards].map((card) => `${card.visitor?.id} ${seen(card)}`).sort()),
      );
      if (id !== 'star-patterns') assert.equal(new Set(hands).size, rounds.length, id);
      const answers = rounds.map(({ cards, answer }) => cards[answer?.[0]]).filter((card) => card?.kind === 'visitor');
      const winners = answers.map(({ visitor, measure }) => (measure === 'size' ? visitor.animal : visitor.id));
      assert.equal(new Set(winners).size, answers.length, id);
    }
  });
  fc.assert(holds, { seed: 3, numRuns: 150 });
});

test('any two bars that a hint points to differ by 15% of the longest', () => {
  const holds = fc.property(skies, fc.string(), (sky, seed) => {
    for (const { cards, clues = [] } of EVERYTHING.flatMap((id) => rules.dealRounds(id, sky, seed))) {
      const hasBar = (card) => card.kind === 'cars' || ['distance', 'speed'].includes(card.measure);
      const bars = [...cards, ...(cards[0].kind === 'cars' ? [] : clues)]
        .filter(hasBar)
        .map(seen)
        .sort((a, b) => a - b);
      bars.slice(1).forEach((bar, i) => assert.ok(bar - bars[i] >= 0.15 * bars.at(-1), String(bars)));
    }
  });
  fc.assert(holds, { seed: 4, numRuns: 100 });
});

test('a slip takes nothing away, and a child who taps anything and follows the hand always finishes', () => {
  const holds = fc.property(skies, fc.constantFrom(...EVERYTHING), fc.string(), (sky, id, seed) => {
    const random = rules.seededRandom(seed);
    for (const round of rules.dealRounds(id, sky, seed)) {
      let attempt = NEW_ATTEMPT;
      for (let taps = 0; !rules.isSolved(round, attempt); taps++) {
        assert.ok(taps < 500);
        const pointed = rules.pointedCard(round, attempt);
        const after = rules.tapCard(round, attempt, pointed ?? Math.floor(random() * round.cards.length));
        assert.deepEqual(after.found.slice(0, attempt.found.length), attempt.found);
        if (pointed !== undefined) assert.ok(after.found.length > attempt.found.length);
        attempt = after;
      }
      assert.equal(rules.tapCard(round, attempt, 0), attempt);
    }
  });
  fc.assert(holds, { seed: 2, numRuns: 300 });
});
