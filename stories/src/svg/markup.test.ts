import assert from 'node:assert/strict';
import { test } from 'node:test';
import { place } from './markup';

const dot = '<circle r="1"/>';

test('a lone shape fades without a see-through group, which costs Android a bitmap', () => {
  assert.equal(place(dot, { opacity: 0.5 }), '<circle r="1" opacity="0.5"/>');
  assert.equal(place(dot, { x: 2, opacity: 0.5 }), '<g transform="translate(2 0)"><circle r="1" opacity="0.5"/></g>');
});

test('shapes that may overlap, or that are already faded, fade as a group', () => {
  for (const shapes of [dot + dot, '<circle r="1" opacity="0.2"/>']) {
    assert.equal(place(shapes, { opacity: 0.5 }), `<g opacity="0.5">${shapes}</g>`);
  }
});
