import type { Translation } from '../../translation';
import type { core as english } from '../en/core';

export const core: Translation<typeof english> = {
  languageName: 'Türkçe',
  common: {
    back: 'Geri',
    next: 'İleri',
    read: 'Oku',
    tryAgain: 'Yine dene',
    readToMe: 'Bana oku',
    stopReading: 'Okumayı durdur',
    toRadar: 'Radar’a git',
  },
  title: { name: 'Uzay Misafirleri', start: 'Başla' },
  tabs: { radar: 'Radar', library: 'Kitaplık', play: 'Oyun', journal: 'Günlük' },
  animals: {
    mouse: 'Fare',
    rabbit: 'Tavşan',
    fox: 'Tilki',
    tiger: 'Kaplan',
    bear: 'Ayı',
    elephant: 'Fil',
    dino: 'Dinozor',
    whale: 'Balina',
  },
  when: {
    tomorrow: 'yarın',
    monday: 'pazartesi günü',
    tuesday: 'salı günü',
    wednesday: 'çarşamba günü',
    thursday: 'perşembe günü',
    friday: 'cuma günü',
    saturday: 'cumartesi günü',
    sunday: 'pazar günü',
  },
  distance: {
    moons_one: '{{count, number}} Ay\u00A0adımı',
    moons_other: '{{count, number}} Ay\u00A0adımı',
    moonsAway_one: '{{count, number}} Ay adımı uzakta',
    moonsAway_other: '{{count, number}} Ay adımı uzakta',
    closer: 'Ay’dan daha yakın',
  },
  lost: {
    page: 'Uzayın burası bomboş!',
    visitor: 'Bu misafir uçup gitti. Bakalım bugün kim var!',
    chapter: 'Bu bölüm henüz kilitli.',
  },
};
