import type { Translation } from '../../translation';
import type { core as english } from '../en/core';

export const core: Translation<typeof english> = {
  languageName: '日本語',
  common: {
    back: 'もどる',
    next: 'つぎへ',
    read: 'よむ',
    tryAgain: 'もういちど',
    readToMe: 'よんで',
    stopReading: 'とめる',
    toRadar: 'レーダーへ',
  },
  title: { name: 'うちゅうの おきゃくさん', start: 'スタート' },
  tabs: { radar: 'レーダー', library: 'ほんだな', play: 'あそぶ', journal: 'にっき' },
  animals: {
    mouse: 'ねずみ',
    rabbit: 'うさぎ',
    fox: 'きつね',
    tiger: 'とら',
    bear: 'くま',
    elephant: 'ぞう',
    dino: 'きょうりゅう',
    whale: 'くじら',
  },
  when: {
    tomorrow: 'あした',
    monday: 'げつようびに',
    tuesday: 'かようびに',
    wednesday: 'すいようびに',
    thursday: 'もくようびに',
    friday: 'きんようびに',
    saturday: 'どようびに',
    sunday: 'にちようびに',
  },
  distance: {
    moons_other: 'つき {{count, number}}こぶん',
    moonsAway_other: 'つき {{count, number}}こぶんの とおさ',
    closer: 'つきより ちかい',
  },
  lost: {
    page: 'あれれ、 ここは からっぽ！',
    visitor: 'もう とんで いったよ。 きょうは だれが いるかな？',
    chapter: 'この おはなしは まだ よめないよ。',
  },
};
