import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { afterCatching, forAll, stampOn } from '../../test/arbitraries';
import { chapterStates } from '../explorer/progress';
import { afterChapter, chapterToRead, lastReadAt, markRead } from './reading';

const fox = (index) => ({ animal: 'fox', index });
const book = (open, read) =>
  read.reduce(
    (progress, index, turn) => markRead(progress, fox(index), stampOn(9 + turn)),
    afterCatching(Array(open - 1).fill('fox')),
  );

const anyIndex = fc.integer({ min: 1, max: 5 });
const anyReading = fc.array(anyIndex, { maxLength: 20, size: 'max' });
const INDEXES = [1, 2, 3, 4, 5];

test('reading marks an open chapter, and never opens a locked one', () => {
  forAll(anyIndex, anyReading, (open, read) => {
    const states = INDEXES.map((index) => (index > open ? 'locked' : read.includes(index) ? 'read' : 'unlocked'));
    assert.deepEqual(chapterStates(book(open, read), 'fox'), states);
  });
});

test('Read opens the lowest unread open chapter, else the newest', () => {
  forAll(anyIndex, anyReading, (open, read) => {
    const unread = INDEXES.find((index) => index <= open && !read.includes(index));
    assert.deepEqual(chapterToRead(book(open, read), 'fox'), fox(unread ?? open));
  });
});

test('the fifth chapter read, in any order, earns the book’s sticker once', () => {
  forAll(anyReading, (read) => {
    const stickers = book(5, read).pendingEntries.filter(({ kind }) => kind === 'sticker');
    assert.deepEqual(
      stickers.map(({ refId }) => refId),
      new Set(read).size === 5 ? ['book-fox'] : [],
    );
  });
});

test('an ending leads to the next chapter, to the hero, to a skipped chapter, or to the sticker', () => {
  assert.deepEqual(afterChapter(book(2, [1]), fox(1)), { kind: 'read-on', chapter: fox(2) });
  assert.deepEqual(afterChapter(book(2, [1, 2]), fox(2)), { kind: 'find-hero' });
  assert.deepEqual(afterChapter(book(5, [1, 2, 4, 5]), fox(5)), { kind: 'read-on', chapter: fox(3) });
  assert.deepEqual(afterChapter(book(5, INDEXES), fox(5)), { kind: 'book-finished' });
});

test('whichever chapter is read last ends with the whole book, and leads on when it is read again', () => {
  assert.deepEqual(afterChapter(book(5, [2, 3, 4, 5, 1]), fox(1)), { kind: 'book-finished' });
  assert.deepEqual(afterChapter(book(5, [2, 3, 4, 5, 1]), fox(2)), { kind: 'read-on', chapter: fox(3) });
  assert.deepEqual(afterChapter(book(5, [2, 3, 4, 5, 1, 1]), fox(1)), { kind: 'read-on', chapter: fox(2) });
});

test('the last time that a chapter was read is kept', () => {
  const progress = book(3, [1, 2, 1]);
  assert.deepEqual(
    [1, 2, 3].map((index) => lastReadAt(progress, fox(index))),
    [stampOn(11).at, stampOn(10).at, undefined],
  );
});
