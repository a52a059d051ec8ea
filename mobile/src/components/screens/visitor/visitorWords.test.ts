import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { LANGUAGES, SAMPLE_VISITORS, visitorFromFlyby } from '@space-visitors/domain';
import { i18n, loadStrings } from '@/i18n';
import { momentOf } from '@/services/clock';
import { arrivalLine, sceneLine, TOPICS, twoGentleFacts, visitorWords } from './visitorWords';

process.env.TZ = 'America/New_York';

before(() => Promise.all(LANGUAGES.map(loadStrings)));

const pathless = visitorFromFlyby({
  ...SAMPLE_VISITORS[0],
  id: '1',
  source: 'live',
  diameterMinM: 100,
  diameterMaxM: 200,
  missKm: 41 * 384_400,
  approachAt: '2027-09-23T22:30:00.000Z',
});
const tracked = {
  ...pathless,
  firstObservedOn: '2002-03-01',
  periodDays: 421,
  path: { bearing: 0, clockwise: true, orbit: [1.1, 0, 0, 0, 0, 0] },
};
const heldByEarth = { ...tracked, path: { bearing: 0, clockwise: true } };

const wordsOn = (at, visitor, { isOnRadar = false, language = 'en' } = {}) =>
  visitorWords(i18n.getFixedT(language), language, visitor, isOnRadar, momentOf(new Date(at)));
const gentle = (words) => words.gentle.map(({ text }) => text);
const everything = (words) => [...gentle(words), ...TOPICS.flatMap((topic) => sceneLine(words, topic))].join('\n');

test('on its own day a visitor is passing, and its time is the child’s own', () => {
  const words = wordsOn('2027-09-23T14:00Z', tracked);
  assert.deepEqual(arrivalLine('Sprout the Tiger', undefined, words, 'size').slice(0, 3), [
    'Sprout the Tiger',
    '41 Moons away',
    'A real space rock, 13 buses long!',
  ]);
  assert.match(gentle(words)[0], /safely/);
  assert.deepEqual(gentle(words).slice(1), [
    'Sprout is closest at dinner time.',
    'People first spotted Sprout 25 years ago.',
    'One trip around the Sun takes Sprout about 14 months.',
  ]);
});

test('a small screen always says that the visitor is safe, and its scenes share out the other gentle facts', () => {
  const words = wordsOn('2027-09-23T14:00Z', tracked);
  const shown = TOPICS.map((topic) => twoGentleFacts(words, topic));
  assert.ok(shown.every(([first]) => first === words.gentle[0]));
  assert.deepEqual(new Set(shown.flat()), new Set(words.gentle));
});

test('years later it says where it is now, and that it passed safely', () => {
  const words = wordsOn('2033-09-23T14:00Z', tracked);
  assert.deepEqual(words.topics.path.headline, {
    text: 'About 480 Moons away now, and coming nearer',
    testID: 'visitor-now',
  });
  assert.equal(words.topics.distance.headline.text, 'Passed by 41 Moons away');
  assert.deepEqual(gentle(words).slice(0, 2), [
    'Sprout passed Earth safely and is flying on around the Sun.',
    'Sprout was closest on September 23, 2027.',
  ]);
});

test('with no orbit it says only how close it came, and one that Earth holds is not said to circle the Sun', () => {
  for (const visitor of [pathless, heldByEarth]) {
    const words = wordsOn('2027-10-23T14:00Z', visitor);
    assert.equal(words.whereabouts, 'Passed by 41 Moons away');
    assert.doesNotMatch(everything(words), /\bnow\b/);
  }
  assert.doesNotMatch(everything(wordsOn('2027-10-23T14:00Z', heldByEarth)), /Sun/);
});

test('a practice visitor is passing on the Radar, and long gone in the Journal', () => {
  const [shown, kept] = [true, false].map((isOnRadar) =>
    wordsOn('2027-09-23T14:00Z', SAMPLE_VISITORS[0], { isOnRadar }),
  );
  assert.doesNotMatch(everything(shown), /passed|closest/i);
  assert.match(gentle(kept)[0], /passed Earth safely/);
});

test('in every language, every kind of visitor has two gentle facts beside each scene, and no gap in a sentence', () => {
  for (const language of LANGUAGES) {
    for (const visitor of [pathless, tracked, heldByEarth, SAMPLE_VISITORS[0]]) {
      for (const at of ['2027-09-23T14:00Z', '2030-01-01T14:00Z']) {
        const words = wordsOn(at, visitor, { language, isOnRadar: true });
        for (const topic of TOPICS) assert.equal(new Set(twoGentleFacts(words, topic)).size, 2);
        assert.doesNotMatch(everything(words), /[{}]|undefined|NaN|visitor\.|km|こぶん|个月亮/);
      }
    }
  }
});
