import assert from 'node:assert/strict';
import { test } from 'node:test';
import { afterCatching, stampOn } from '../../test/arbitraries';
import { NEW_PROGRESS, spendQuota } from '../explorer/progress';
import { ANIMALS } from '../visitors/animals';
import { offerInstead } from './offers';
import { markRead } from './reading';

const { date: TODAY } = stampOn(20);
const spent = (progress) => spendQuota(progress, TODAY, { storyHeroes: ['tiger'] });
const having = (progress, ...animals) =>
  animals.reduce((before, animal) => markRead(before, { animal, index: 1 }, stampOn(9)), progress);
const offer = (progress, onRadar = ['tiger', 'fox'], plus = false) =>
  offerInstead(progress, 'tiger', onRadar, TODAY, plus);
const read = (animal, index) => ({ kind: 'read', chapter: { animal, index } });

test('the Radar is offered while a catch there would open a chapter', () => {
  assert.deepEqual(offer(NEW_PROGRESS), { kind: 'radar' });
  assert.deepEqual(offer(NEW_PROGRESS, []), read('tiger', 1));
});

test('once the story is spent, an unread chapter is offered: this book’s, then a caught one, then any', () => {
  assert.deepEqual(offer(spent(NEW_PROGRESS)), read('tiger', 1));
  assert.deepEqual(offer(spent(having(afterCatching(['whale']), 'tiger', 'whale'))), read('whale', 2));
  assert.deepEqual(offer(spent(having(NEW_PROGRESS, 'tiger'))), read('mouse', 1));
});

test('with nothing unread it is the Library, unless Plus can still catch another hero', () => {
  const progress = spent(having(NEW_PROGRESS, ...ANIMALS));
  assert.deepEqual(offer(progress), { kind: 'library' });
  assert.deepEqual(offer(progress, ['tiger', 'fox'], true), { kind: 'radar' });
});
