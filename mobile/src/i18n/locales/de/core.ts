import type { Translation } from '../../translation';
import type { core as english } from '../en/core';

export const core: Translation<typeof english> = {
  languageName: 'Deutsch',
  common: {
    back: 'Zurück',
    next: 'Weiter',
    read: 'Lesen',
    tryAgain: 'Noch mal',
    readToMe: 'Vorlesen',
    stopReading: 'Vorlesen stoppen',
    toRadar: 'Zum Radar',
  },
  title: { name: 'Besuch aus dem All', start: 'Start' },
  tabs: { radar: 'Radar', library: 'Bücher', play: 'Spielen', journal: 'Tagebuch' },
  animals: {
    mouse: 'Die Maus',
    rabbit: 'Der Hase',
    fox: 'Der Fuchs',
    tiger: 'Der Tiger',
    bear: 'Der Bär',
    elephant: 'Der Elefant',
    dino: 'Der Dino',
    whale: 'Der Wal',
  },
  when: {
    tomorrow: 'morgen',
    monday: 'am Montag',
    tuesday: 'am Dienstag',
    wednesday: 'am Mittwoch',
    thursday: 'am Donnerstag',
    friday: 'am Freitag',
    saturday: 'am Samstag',
    sunday: 'am Sonntag',
  },
  distance: {
    moons_one: '{{count, number}} Mond',
    moons_other: '{{count, number}} Monde',
    moonsAway_one: '{{count, number}} Mond entfernt',
    moonsAway_other: '{{count, number}} Monde entfernt',
    closer: 'Näher als der Mond',
  },
  lost: {
    page: 'Huch, hier ist das All ganz leer!',
    visitor: 'Dieser Besucher ist weitergeflogen. Wer ist wohl heute da?',
    chapter: 'Dieses Kapitel ist noch zu.',
  },
};
