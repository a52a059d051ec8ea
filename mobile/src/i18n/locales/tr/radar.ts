import type { Translation } from '../../translation';
import type { radar as english } from '../en/radar';

export const radar: Translation<typeof english> = {
  radar: {
    today_one: 'Bugün {{count, number}} misafir',
    today_other: 'Bugün {{count, number}} misafir',
    visitors_one: '{{count, number}} misafir',
    visitors_other: '{{count, number}} misafir',
    looking: 'Misafirler aranıyor',
    practice: 'Örnek gökyüzü',
    savedToday: 'bugünden',
    savedYesterday: 'dünden',
    savedOn: '{{date, dayAndMonth}}',
    comes: '{{animal}} {{when}} geliyor!',
    zoomIn: 'Yakınlaştır',
    zoomOut: 'Uzaklaştır',
    list: 'Misafirler, en yakından başlayarak',
    followed: 'Bu misafiri takip ediyorsun',
    hasStory: 'Yeni bir öyküsü var',
  },
  guide: {
    visitors: 'Her gün gerçek uzay taşları Dünya’nın yanından güvenle geçer. Burada sevimli hayvanlara dönüşürler!',
    spin: 'Gökyüzünü parmağınla döndür. Uzaklığı Ay adımıyla ölçeriz.',
    tap: 'Merhaba demek için bir misafire dokun. Kitabı olanın yeni bir öyküsü var!',
    skip: 'Geç',
    done: 'Haydi!',
  },
};
