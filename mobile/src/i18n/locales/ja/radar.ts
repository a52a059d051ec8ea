import type { Translation } from '../../translation';
import type { radar as english } from '../en/radar';

export const radar: Translation<typeof english> = {
  radar: {
    today_other: 'きょうの おきゃくさん\u00A0{{count, number}}',
    visitors_other: 'おきゃくさん {{count, number}}',
    looking: 'さがして いるよ',
    practice: 'れんしゅうの そら',
    savedToday: 'きょう',
    savedYesterday: 'きのう',
    savedOn: '{{date, dayAndMonth}}',
    comes: '{{when}} {{animal}}が くるよ！',
    zoomIn: 'おおきく する',
    zoomOut: 'ちいさく する',
    list: 'ちかい じゅんの おきゃくさん',
    followed: 'おきにいり',
    hasStory: 'あたらしい おはなしが あるよ',
  },
  guide: {
    visitors:
      'ほんものの うちゅうの いわが、 まいにち ちきゅうの そばを ぶじに とおるよ。 ここでは どうぶつに みえるんだ！',
    spin: 'そらを ゆびで まわそう。 とおさは つきで かぞえるよ。',
    tap: 'タッチして あいさつしよう。 ほんの マークは あたらしい おはなし！',
    skip: 'とばす',
    done: 'いこう！',
  },
};
