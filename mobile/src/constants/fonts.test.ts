import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fontFor } from './fonts';

test('only a Chinese title with a figure in it leaves the title font', () => {
  assert.equal(fontFor('速度是汽车的154倍', 'zh-Hans', 'title'), 'NotoSansSC_500Medium');
  assert.equal(fontFor('太空访客', 'zh-Hans', 'title'), 'ZCOOLKuaiLe_400Regular');
  assert.equal(fontFor('154 times', 'en', 'title'), 'LilitaOne_400Regular');
});
