import type { Translation } from '../../translation';
import type { shield as english } from '../en/shield';

export const shield: Translation<typeof english> = {
  shield: {
    name: 'Dünya Kalkanı',
    level: 'Seviye {{number}}',
    play: 'Oyna',
    keepGoing: 'Devam et',
    pause: 'Duraklat',
    nextLevel: 'Sonraki seviye',
    nextSticker: 'Sıradaki çıkartma',
    howToEarn: '{{number}}. seviyeyi bitir, senin olsun!',
    allStickers: 'Bütün çıkartmalar sende!',
    replay: 'Yine oynamak için birine dokun.',
    instruction: 'Bu sadece bir oyun! Kalkanı her misafirin altına kaydır.',
    real: 'Gerçek misafirler kendi başlarına güvenle geçer.',
    missed: 'Az kaldı! Dönüp yine gelecek.',
    count: '{{all}} misafirden {{done}} tanesi güvenle geçti',
    won: 'Seviye {{number}} tamam!',
    wonAgain: 'Herkes güvenle geçti!',
    tomorrow: 'Yarın yine gel',
    tomorrowNote: 'Kalkanın dinleniyor. Başka oyunlar seni bekliyor!',
    left: 'Kalkanı sola kaydır',
    right: 'Kalkanı sağa kaydır',
  },
};
