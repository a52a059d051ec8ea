import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SHELF, shelfLayout } from './shelfLayout';

test('a phone has shelves of three, a wide tablet of four, and large text fewer', () => {
  const columns = (width, height, textScale = 1) => shelfLayout(8, { width, height }, textScale).columns;
  assert.deepEqual([columns(390, 680), columns(320, 430), columns(1180, 650), columns(360, 500, 2)], [3, 3, 4, 2]);
});

test('books are never wider than their shelf, nor too small to tap', () => {
  const room = fc.record({ width: fc.integer({ min: 280, max: 1920 }), height: fc.integer({ min: 150, max: 1400 }) });
  fc.assert(
    fc.property(fc.constantFrom(8, 9), room, fc.constantFrom(1, 1.3, 2), (count, room, textScale) => {
      const { columns, bookWidth } = shelfLayout(count, room, textScale);
      return bookWidth >= 88 && columns * (bookWidth + SHELF.gap) - SHELF.gap <= room.width - SHELF.margins;
    }),
    { seed: 1 },
  );
});
