import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: 'だい{{index}}わ',
    state: { locked: 'まだ よめない', unlocked: 'よめるよ', read: 'よんだ' },
    notMet: 'まだ あって いない',
    summary: '5わの うち {{unlocked}}わ よめる、 {{read}}わ よんだ',
    lookFor: {
      mouse: 'レーダーで ねずみを つかまえると、 つづきが よめるよ。',
      rabbit: 'レーダーで うさぎを つかまえると、 つづきが よめるよ。',
      fox: 'レーダーで きつねを つかまえると、 つづきが よめるよ。',
      tiger: 'レーダーで とらを つかまえると、 つづきが よめるよ。',
      bear: 'レーダーで くまを つかまえると、 つづきが よめるよ。',
      elephant: 'レーダーで ぞうを つかまえると、 つづきが よめるよ。',
      dino: 'レーダーで きょうりゅうを つかまえると、 つづきが よめるよ。',
      whale: 'レーダーで くじらを つかまえると、 つづきが よめるよ。',
    },
    hereNow: '{{animal}}が いま レーダーに いるよ！',
    allOpen: '5わ ぜんぶ みつけた！',
  },
  reader: {
    downloading: 'おはなしが くるよ',
    downloaded: 'おはなしが とどいたよ',
    offline: 'インターネットが ひつようだよ。 あとで ためしてね',
    previousPage: 'まえの ページ',
    nextPage: 'つぎの ページ',
    page: '{{page}}/{{pages}} ページ',
    theEnd: 'さいごまで よめたね！',
    readOn: 'だい{{index}}わを よむ',
    bookFinished: '1さつ ぜんぶ よめたね！',
    sticker: 'この シールを にっきに はったよ！',
    toLibrary: 'ほんだなへ',
  },
};
