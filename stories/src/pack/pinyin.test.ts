import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pinyinOf, withVaryingReadings } from './pinyin';

for (const [typed, expected] of [
  ['“你好， 月亮！”\n她说。', 'nǐ hǎo yuè liang tā shuō'],
  ['船长 慢慢地 飞得 很高', 'chuán zhǎng màn màn de fēi de hěn gāo'],
  ['我得 去 哪儿 找 梯子', 'wǒ děi qù nǎ r zhǎo tī zi'],
  ['只剩 一只 袜子 在 雪地 上', 'zhǐ shèng yì zhī wà zi zài xuě dì shàng'],
  ['等着 火龙， 睡不着', 'děng zhe huǒ lóng shuì bù zháo'],
  ['忘了 结， 不是', 'wàng le jié bú shì'],
  ['得[dé]了 第一， 长[cháng]得 很', 'dé le dì yī cháng de hěn'],
]) {
  test(`reads ${JSON.stringify(typed)}`, () => assert.equal(pinyinOf(typed), expected));
}

test('shows the reading of each character that often varies', () => {
  assert.equal(withVaryingReadings('她 长大'), '她 长[zhǎng]大');
});
