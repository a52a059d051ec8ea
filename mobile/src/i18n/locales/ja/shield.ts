import type { Translation } from '../../translation';
import type { shield as english } from '../en/shield';

export const shield: Translation<typeof english> = {
  shield: {
    name: 'アースシールド',
    level: 'レベル {{number}}',
    play: 'あそぶ',
    keepGoing: 'つづける',
    pause: 'ひとやすみ',
    nextLevel: 'つぎの レベル',
    nextSticker: 'つぎの シール',
    howToEarn: 'レベル {{number}}を クリアして もらおう！',
    allStickers: 'シールが ぜんぶ そろったよ！',
    replay: 'タッチすると もういちど あそべるよ。',
    instruction: 'ごっこあそびだよ！ おきゃくさんの したに シールドを うごかそう。',
    real: 'ほんとうの おきゃくさんは、 じぶんで ぶじに とおって いくよ。',
    missed: 'おしい！ ぐるっと まわって また くるよ。',
    count: '{{all}}にんの うち {{done}}にん とおったよ',
    won: 'レベル {{number}} クリア！',
    wonAgain: 'みんな ぶじに とおったよ！',
    tomorrow: 'また あした きてね',
    tomorrowNote: 'シールドは おやすみちゅう。 ほかの ゲームで あそぼう！',
    left: 'シールドを ひだりへ',
    right: 'シールドを みぎへ',
  },
};
