import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { afterCatching, forAll, stampOn } from '../../test/arbitraries';
import { chapterStates } from '../explorer/progress';
import { ALL_CHAPTERS, chapterKey } from './chapters';
import {
  afterChapter,
  chapterMark,
  chapterToRead,
  isEveryBookFinished,
  lastReadAt,
  latelyRead,
  markRead,
  opensFinale,
} from './reading';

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

test('only an open chapter that is begun and was never finished is half read', () => {
  const bookmarks = { 'fox-1': 3, 'fox-2': 3, 'fox-3': 0, 'fox-5': 3 };
  const marks = INDEXES.map((index) => chapterMark(book(4, [1]), bookmarks, fox(index)));
  assert.deepEqual(marks, ['read', 'halfRead', 'unlocked', 'unlocked', 'locked']);
});

test('the last three chapters that were read, or read again, come latest first', () => {
  const lately = (read) => latelyRead(book(5, read)).map(({ chapter }) => chapter.index);
  assert.deepEqual([lately([]), lately([1, 2]), lately([1, 2, 3, 4, 1])], [[], [2, 1], [1, 4, 3]]);
});

test('whichever chapter is the fortieth opens the finale, once', () => {
  const unlockedAt = Object.fromEntries(ALL_CHAPTERS.map((chapter) => [chapterKey(chapter), stampOn(1).at]));
  forAll(fc.shuffledSubarray([...ALL_CHAPTERS], { minLength: 40 }), (order) => {
    let progress = { ...book(1, []), unlockedAt };
    const opened = [...order, order[39], order[0]].map((chapter, turn) => {
      progress = markRead(progress, chapter, stampOn(turn));
      assert.equal(isEveryBookFinished(progress), turn >= 39);
      return opensFinale(progress, chapter);
    });
    assert.deepEqual(opened, [...Array(39).fill(false), true, false, false]);
  });
});
