import assert from 'node:assert/strict';
import { test } from 'node:test';
import { typeset } from './typeset';

test('French punctuation is tied to its word', () => {
  assert.equal(
    typeset('Il dit : « Oh ! Toi ? » ; et part.', 'fr').replaceAll('\u00A0', '_'),
    'Il dit_: «_Oh_! Toi_?_»_; et part.',
  );
});

test('no French or German line starts with an ellipsis', () => {
  for (const language of ['fr', 'de']) assert.equal(typeset('3 … 2 …', language), '3\u00A0… 2\u00A0…');
});

test('Chinese may break at each typed space, but shows no gap', () => {
  assert.equal(typeset('你好， 小 月亮！', 'zh-Hans'), '你好，\u200B小\u200B月亮！');
});

test('Japanese keeps its spaces', () => {
  assert.equal(typeset('つきが でた。', 'ja'), 'つきが でた。');
});
