import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onTwoLines } from './onTwoLines';

test('a phrase breaks once, near its middle, and never at a no-break space', () => {
  assert.equal(onTwoLines('Closer than the Moon'), 'Closer than\nthe Moon');
  assert.equal(onTwoLines('164,2 Ay\u00A0adımı'), '164,2\nAy\u00A0adımı');
  assert.equal(onTwoLines('太空访客'), '太空访客');
});
