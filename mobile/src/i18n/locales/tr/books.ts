import type { Translation } from '../../translation';
import type { books as english } from '../en/books';

export const books: Translation<typeof english> = {
  library: {
    chapter: 'Bölüm {{index}}',
    state: { locked: 'Kilitli', unlocked: 'Okumaya hazır', read: 'Bitti' },
    notMet: 'Henüz tanışmadınız',
    summary: '5 bölümden {{unlocked}} tanesi açık, {{read}} tanesi bitti',
    lookFor: {
      mouse: 'Yeni bölüm için Radar’da bir fare yakala.',
      rabbit: 'Yeni bölüm için Radar’da bir tavşan yakala.',
      fox: 'Yeni bölüm için Radar’da bir tilki yakala.',
      tiger: 'Yeni bölüm için Radar’da bir kaplan yakala.',
      bear: 'Yeni bölüm için Radar’da bir ayı yakala.',
      elephant: 'Yeni bölüm için Radar’da bir fil yakala.',
      dino: 'Yeni bölüm için Radar’da bir dinozor yakala.',
      whale: 'Yeni bölüm için Radar’da bir balina yakala.',
    },
    hereNow: '{{animal}} şimdi Radar’da!',
    allOpen: 'Beş bölümü de buldun!',
  },
  reader: {
    downloading: 'Öykün yolda',
    downloaded: 'Öykün hazır',
    offline: 'İnternet gerekli, sonra dene',
    previousPage: 'Önceki sayfa',
    nextPage: 'Sonraki sayfa',
    page: 'Sayfa {{page}}/{{pages}}',
    theEnd: 'Bölümü bitirdin!',
    readOn: '{{index}}. bölümü oku',
    bookFinished: 'Bütün kitabı bitirdin!',
    sticker: 'Bu çıkartma artık Günlüğünde!',
    toLibrary: 'Kitaplığa git',
  },
};
