import type { Translation } from '../../translation';
import type { journal as english } from '../en/journal';

export const journal: Translation<typeof english> = {
  journal: {
    pages: {
      visitor: 'Misafirler',
      fact: 'Bilgiler',
      sticker: 'Çıkartmalar',
    },
    records: 'Rekortmen misafirlerim',
    record: { biggest: 'En büyük', nearest: 'En yakın', fastest: 'En hızlı' },
    following: 'Takip ettiklerim',
    showAll: 'Hepsini göster ({{total, number}})',
    showFewer: 'Daha az göster',
    days: {
      today: 'Bugün',
      yesterday: 'Dün',
      monday: 'Pazartesi',
      tuesday: 'Salı',
      wednesday: 'Çarşamba',
      thursday: 'Perşembe',
      friday: 'Cuma',
      saturday: 'Cumartesi',
      sunday: 'Pazar',
    },
    empty: {
      visitor: {
        title: 'Henüz misafir yok',
        note: 'Radar’da bir misafire dokun, burada kalsın.',
      },
      fact: {
        title: 'Henüz bilgi yok',
        note: 'Bir görevi bitir, yeni bir şey öğren.',
      },
      sticker: {
        title: 'Henüz çıkartma yok',
        note: 'Bir kitabı ya da Dünya Kalkanı’nda bir seviyeyi bitir.',
      },
    },
    line: 'Bulduğun her şey Günlüğünde.',
    unreadable: 'Günlüğünü şu anda açamıyoruz.',
    decorate: 'Süsle',
    done: 'Bitti',
    howToDecorate: 'Birini seç, sonra bir karta dokun.',
    lockedNote: 'Yine de misafir, bilgi ve çıkartma toplayabilirsin!',
    decorations: {
      heart: 'Kalp',
      crown: 'Taç',
      bow: 'Fiyonk',
      flower: 'Çiçek',
      rainbow: 'Gökkuşağı',
      balloon: 'Balon',
    },
  },
};
