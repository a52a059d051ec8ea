import type { Translation } from '../../translation';
import type { day as english } from '../en/day';

export const day: Translation<typeof english> = {
  catch: {
    caught: 'Bir kahraman yakaladın!',
    tomorrow: 'Yeni öykü yarın',
    tomorrowNote: 'Bugünün öyküsünü buldun. Yine de herkese merhaba diyebilirsin!',
    tomorrowPlusNote: 'Bu kahramanın bugünkü öyküsünü buldun. Yine de merhaba diyebilirsin!',
    sayHello: 'Merhaba de',
  },
  special: {
    first: {
      mouse: 'İlk faren!',
      rabbit: 'İlk tavşanın!',
      fox: 'İlk tilkin!',
      tiger: 'İlk kaplanın!',
      bear: 'Tanıştığın ilk ayı!',
      elephant: 'İlk filin!',
      dino: 'İlk dinozorun!',
      whale: 'İlk balinan!',
    },
    oldFriend: 'Eski bir dost geri geldi!',
    rare: 'Az görülen bir dev!',
    closerThanMoon: 'Ay’dan bile yakın!',
    biggest: 'Şimdiye dek en büyüğü!',
    nearest: 'Şimdiye dek en yakını!',
    fastest: 'Şimdiye dek en hızlısı!',
    justSpotted: 'Yeni keşfedildi!',
  },
  gift: {
    brought: '{{name}} sana {{hero}} kitabından bir bölüm getirdi.',
    startsAtOne: 'Kitap 1. bölümle başlıyor.',
    readFirst: 'Önce {{index}}. bölüm var.',
  },
  report: {
    everyone: 'Herkesle tanıştın!',
    handful: 'Ne çok yeni arkadaş!',
    soFar: 'Bugün şimdiye dek',
    nobodyYet: 'Herkes hâlâ uyuyor. Bir misafire dokun!',
    biggest: 'En büyük: {{name}}',
    nearest: 'En yakın: {{name}}',
    fastest: 'En hızlı: {{name}}',
    tonight: 'Bu gece Ay',
    moon: {
      new: 'Bu gece saklanıyor. Yakında dönecek!',
      evening: 'İncecik bir hilal. Güneş batınca ara!',
      half: 'Yarım ay. Bulabilir misin?',
      nearlyFull: 'Neredeyse dolunay. Bulabilir misin?',
      full: 'Kocaman, yusyuvarlak. Bulabilir misin?',
      late: 'Artık o kadar yuvarlak değil. Geç doğuyor.',
      morningHalf: 'Yarım ay. Sabah ara!',
      morning: 'İncecik bir hilal. Sabaha karşı doğuyor.',
    },
    close: 'Gökyüzüne dön',
  },
};
