import type { Translation } from '../../translation';
import type { journal as english } from '../en/journal';

export const journal: Translation<typeof english> = {
  journal: {
    pages: {
      visitor: 'おきゃくさん',
      fact: 'はっけん',
      sticker: 'シール',
    },
    records: 'いちばんの おきゃくさん',
    record: { biggest: 'いちばん おおきい', nearest: 'いちばん ちかい', fastest: 'いちばん はやい' },
    following: 'おきにいり',
    showAll: '{{total, number}}にん ぜんぶ みる',
    showFewer: 'とじる',
    days: {
      today: 'きょう',
      yesterday: 'きのう',
      monday: 'げつようび',
      tuesday: 'かようび',
      wednesday: 'すいようび',
      thursday: 'もくようび',
      friday: 'きんようび',
      saturday: 'どようび',
      sunday: 'にちようび',
    },
    empty: {
      visitor: {
        title: 'おきゃくさんは まだ いないよ',
        note: 'レーダーで タッチすると ここに のこるよ。',
      },
      fact: {
        title: 'はっけんは まだ ないよ',
        note: 'ミッションを クリアして みつけよう。',
      },
      sticker: {
        title: 'シールは まだ ないよ',
        note: 'アースシールドを クリアしたり ほんを よみおえたり すると もらえるよ。',
      },
    },
    line: 'みつけた ものは ぜんぶ にっきに あるよ。',
    unreadable: 'いまは にっきを ひらけないよ。',
    decorate: 'かざる',
    done: 'できた',
    howToDecorate: 'かざりを えらんで カードを タッチしよう。',
    lockedNote: 'おきゃくさんや はっけんや シールは あつめられるよ！',
    decorations: {
      heart: 'ハート',
      crown: 'おうかん',
      bow: 'リボン',
      flower: 'おはな',
      rainbow: 'にじ',
      balloon: 'ふうせん',
    },
  },
};
