import type { Translation } from '../../translation';
import type { visitor as english } from '../en/visitor';

export const visitor: Translation<typeof english> = {
  catch: {
    caught: 'ヒーローを つかまえた！',
    newChapter: '{{hero}}の あたらしい おはなし',
    tomorrow: 'あたらしい おはなしは あした',
    tomorrowNote: 'きょうの おはなしは みつけたよ。 みんなに あいさつは できるよ！',
    tomorrowPlusNote: 'この ヒーローの きょうの おはなしは みつけたよ。 あいさつは できるよ！',
    sayHello: 'あいさつする',
  },
  visitor: {
    size: {
      mouse: 'ねずみは いちばん ちいさい おきゃくさん！',
      rabbit: 'おきゃくさんの なかでは、 ねずみより おおきく、 きつねより ちいさいよ',
      fox: 'おきゃくさんの なかでは、 うさぎより おおきく、 とらより ちいさいよ',
      tiger: 'おきゃくさんの なかでは、 きつねより おおきく、 くまより ちいさいよ',
      bear: 'おきゃくさんの なかでは、 とらより おおきく、 ぞうより ちいさいよ',
      elephant: 'おきゃくさんの なかでは、 くまより おおきく、 きょうりゅうより ちいさいよ',
      dino: 'おきゃくさんの なかでは、 ぞうより おおきく、 くじらより ちいさいよ',
      whale: 'くじらは いちばん おおきい おきゃくさん！',
    },
    oneMoon: 'つき 1こぶんは、 ちきゅうから つきまでの ながさ。',
    speed_other: 'くるまの {{count, number}}ばいの はやさ',
    safe: {
      flyingPast: '{{name}}は ちきゅうの そばを ぶじに とおるよ。',
      wavingHello: '{{name}}は てを ふって ぶじに とおるよ。',
      plentyOfRoom: '{{name}}は ちきゅうから はなれて ぶじに とおるよ。',
    },
    flownOn: '{{name}}は ぶじに とおって、 たいようの まわりを とんで いるよ。',
    own: {
      children: '{{name}}は こども {{amount, number}}にんぶん くらいの ながさ。',
      buses: '{{name}}は バス {{amount, number}}だいぶん くらいの ながさ。',
      fields: '{{name}}は サッカーコート {{amount, number}}こぶん くらいの ながさ。',
      hoursToMoon: '{{name}}なら つきまで {{amount, number}}じかん くらい。',
      minutesRoundEarth: '{{name}}なら {{amount, number}}分くらいで ちきゅうを ひとまわり できるよ。',
      lightSeconds: 'ひかりが {{name}}に とどくまで {{amount, number}}びょう くらい。',
    },
    circlesSun: '{{name}}も たいようの まわりを まわるよ。',
    follow: 'おきにいり',
    unfollow: 'はずす',
  },
};
