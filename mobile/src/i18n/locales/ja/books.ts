import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: 'だい{{index}}わ',
    state: { locked: 'まだ よめない', unlocked: 'よめるよ', halfRead: 'よみかけ', read: 'よんだ' },
    notCaught: 'まだ あって いない',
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
    anotherDay: 'きょうの おはなしは もう みつけたね。 つづきは また こんど。',
    pickBook: 'どうぶつを おすと、 えほんが ひらくよ。',
    pickChapter: 'あかるい えを おして、 おはなしを よもう。',
    hereNow: '{{animal}}が いま レーダーに いるよ！',
    allOpen: '5わ ぜんぶ みつけた！',
  },
  finale: {
    name: 'おいわい',
    title: '40わ ぜんぶ よめたね！',
    message:
      'みんなが ありがとうを いいに きたよ。 タッチして みてね！ あたらしい おきゃくさんは これからも まいにち くるよ。',
    tapGreen: 'みどりの ボタンを おしてね。 みんなが まってるよ！',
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
    readHero: '{{hero}}の おはなし',
    tapGreen: 'みどりの ボタンを おすと、 つぎの おはなしだよ。',
    turnForMe: 'じどうで めくる',
    more: 'つづきを みる',
    notKept: 'おはなしを しまう ばしょが ないよ。 おとなの ひとに いってね。',
  },
  readingHelp: {
    title: '読み上げ',
    pinyin: 'ピンイン',
    pinyinHint: '絵本の漢字の上に表示します',
    noVoice:
      'この端末にはオフラインで使える日本語の音声がないため、読み上げは表示されません。音声を追加してから戻ってください。iPhone・iPad：設定、アクセシビリティ、リーダーと読み上げ（または読み上げコンテンツ）、声。Android：設定、ユーザー補助、テキスト読み上げ。パソコン：音声の設定で追加し、ブラウザを再起動します。',
    howTo:
      'スピーカーを押すと各画面を読み上げ、読み上げ中に押すと止まります。絵本では、ことばを押すとその部分を読みます。',
  },
  trip: {
    title: 'おでかけの準備',
    hint: 'すべてのおはなしをダウンロードし、オフラインでも開けるようにします。ロックは解除されません。',
    start: 'すべてダウンロード',
    resume: '再開',
    size: '残りのダウンロード：{{size}}',
    cancel: 'キャンセル',
    progress: '{{total}}話中{{done}}話',
    done: 'すべてのおはなしがこの端末に入っています。',
    offline: 'ダウンロードが止まりました。接続を確認して再開してください。',
    full: '端末の空き容量がありません。空きを作って再開してください。',
  },
};
