import type { Translation } from '../../translation';
import type { visitor as english } from '../en/visitor';

export const visitor: Translation<typeof english> = {
  catch: {
    caught: 'Bir kahraman yakaladın!',
    newChapter: '{{hero}} için yeni bölüm',
    tomorrow: 'Yeni öykü yarın',
    tomorrowNote: 'Bugünün öyküsünü buldun. Yine de herkese merhaba diyebilirsin!',
    tomorrowPlusNote: 'Bu kahramanın bugünkü öyküsünü buldun. Yine de merhaba diyebilirsin!',
    sayHello: 'Merhaba de',
  },
  visitor: {
    size: {
      mouse: 'En küçük misafir: fare!',
      rabbit: 'Fare misafirden büyük, tilki misafirden küçük',
      fox: 'Tavşan misafirden büyük, kaplan misafirden küçük',
      tiger: 'Tilki misafirden büyük, ayı misafirden küçük',
      bear: 'Kaplan misafirden büyük, fil misafirden küçük',
      elephant: 'Ayı misafirden büyük, dinozor misafirden küçük',
      dino: 'Fil misafirden büyük, balina misafirden küçük',
      whale: 'En büyük misafir: balina!',
    },
    oneMoon: 'Bir Ay adımı, Dünya’dan Ay’a kadar olan yoldur.',
    speed_one: 'Arabadan {{count, number}} kat hızlı',
    speed_other: 'Arabadan {{count, number}} kat hızlı',
    safe: {
      flyingPast: '{{name}} Dünya’nın yanından güvenle geçiyor.',
      wavingHello: '{{name}} el sallayıp güvenle geçiyor.',
      plentyOfRoom: '{{name}} Dünya’nın epey uzağından güvenle geçiyor.',
    },
    flownOn: '{{name}} güvenle geçti, Güneş’in çevresinde yoluna devam ediyor.',
    own: {
      children: '{{name}} yaklaşık {{amount, number}} çocuk boyunda.',
      buses: '{{name}} yaklaşık {{amount, number}} otobüs uzunluğunda.',
      fields: '{{name}} yaklaşık {{amount, number}} futbol sahası uzunluğunda.',
      hoursToMoon: '{{name}} Dünya’dan Ay’a yaklaşık {{amount, number}} saatte uçabilir.',
      minutesRoundEarth: '{{name}} Dünya’nın çevresini yaklaşık {{amount, number}} dakikada dolaşabilir.',
      lightSeconds: '{{name}} öyle uzakta ki ışık ona yaklaşık {{amount, number}} saniyede varır.',
    },
    circlesSun: '{{name}}, Dünya gibi Güneş’in çevresinde döner.',
    follow: 'Takip et',
    unfollow: 'Takibi bırak',
  },
};
