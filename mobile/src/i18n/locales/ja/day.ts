import type { Translation } from '../../translation';
import type { day as english } from '../en/day';

export const day: Translation<typeof english> = {
  catch: {
    caught: 'ヒーローを つかまえた！',
    tomorrow: 'あたらしい おはなしは あした',
    tomorrowNote: 'きょうの おはなしは みつけたよ。 みんなに あいさつは できるよ！',
    tomorrowPlusNote: 'この ヒーローの きょうの おはなしは みつけたよ。 あいさつは できるよ！',
    sayHello: 'あいさつする',
  },
  special: {
    first: {
      mouse: 'はじめての ねずみ！',
      rabbit: 'はじめての うさぎ！',
      fox: 'はじめての きつね！',
      tiger: 'はじめての とら！',
      bear: 'はじめての くま！',
      elephant: 'はじめての ぞう！',
      dino: 'はじめての きょうりゅう！',
      whale: 'はじめての くじら！',
    },
    oldFriend: 'まえの ともだちが また きたよ！',
    rare: 'めったに こない おおものだ！',
    closerThanMoon: 'つきより ちかい！',
    biggest: 'いままでで いちばん おおきい！',
    nearest: 'いままでで いちばん ちかい！',
    fastest: 'いままでで いちばん はやい！',
    justSpotted: 'みつかった ばかり！',
  },
  gift: {
    brought: '{{name}}が {{hero}}の おはなしを もってきたよ。',
    startsAtOne: 'この ほんは だい1わから はじまるよ。',
    readFirst: 'さきに だい{{index}}わを よもう。',
  },
  report: {
    everyone: 'みんなに あえたね！',
    handful: 'ともだちが いっぱい！',
    soFar: 'きょうの まとめ',
    nobodyYet: 'みんな まだ ねて いるよ。 タッチして みよう！',
    biggest: 'いちばん おおきい： {{name}}',
    nearest: 'いちばん ちかい： {{name}}',
    fastest: 'いちばん はやい： {{name}}',
    tonight: 'こんやの つき',
    moon: {
      new: 'こんやは かくれんぼ。 すぐ また あえるよ！',
      evening: 'ほそい つき。 ひが しずんだら さがしてね！',
      half: 'はんぶんの つき。 みつかるかな？',
      nearlyFull: 'もうすぐ まんまる。 みつかるかな？',
      full: 'まんまるの つき。 みつかるかな？',
      late: 'すこし かけてきたよ。 よる おそくに でるよ。',
      morningHalf: 'はんぶんの つき。 あさに さがしてね！',
      morning: 'ほそい つき。 よあけまえに でるよ。',
    },
    close: 'そらに もどる',
  },
};
