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
    instruction: 'おきゃくさんの したに シールドを うごかそう！',
    missed: 'おしい！ ぐるっと まわって また くるよ。',
    count: 'とおった かずは {{done}}、 ぜんぶで {{all}}',
    won: 'レベル {{number}} クリア！',
    wonAgain: 'みんな ぶじに とおったよ！',
    tomorrow: 'また あした きてね',
    tomorrowNote: 'シールドは おやすみちゅう。 ほかの ゲームで あそぼう！',
    left: 'シールドを ひだりへ',
    right: 'シールドを みぎへ',
  },
};
