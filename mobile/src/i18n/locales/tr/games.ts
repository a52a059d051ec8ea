import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  missions: {
    themes: {
      size: 'Büyüklük',
      distance: 'Uzaklık',
      speed: 'Hız',
    },
    facts: {
      'size-1': 'En büyük misafir balinadır. Bir dağ kadar büyüktür!',
      'size-2': 'En küçük misafir faredir. Bazıları yalnızca bir araba kadardır.',
      'size-3': 'Hayvanı, misafirin büyüklüğünü gösterir. İki tilkinin büyüklüğü birbirine yakındır.',
      'size-4': 'Her boyda uzay taşı vardır. Küçükler büyüklerden çok daha fazladır.',
      'distance-1': 'Ay sayısı ne kadar azsa misafir Dünya’ya o kadar yakındır.',
      'distance-2': 'Bazı misafirler 100 Ay’dan daha uzaktan geçer. Güneş daha da uzaktadır!',
      'distance-3': 'Çok az misafir Ay’dan daha yakına gelir. Onlar da güvenle geçer.',
      'distance-4': 'Uzay çok geniş! Dünya ile Ay’ın arasına yaklaşık 30 Dünya sığar.',
      'speed-1': 'Çoğu misafir bir arabadan yüzlerce kat hızlı uçar.',
      'speed-2': 'Yavaş bir misafir bile uçaktan hızlıdır.',
      'speed-3': 'Büyük olan hep hızlı değildir. Bir fare, bir balinadan hızlı olabilir!',
      'speed-4': 'Dünya da hızlı! Güneş’in çevresinde arabanın yaklaşık 1000 katı hızla döner.',
    },
  },
};
