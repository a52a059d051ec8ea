import type { Translation } from '../../translation';
import type { core as english } from '../en/core';

export const core: Translation<typeof english> = {
  languageName: 'Français',
  common: {
    back: 'Retour',
    next: 'Suivant',
    read: 'Lire',
    tryAgain: 'Réessayer',
    readToMe: 'Écouter',
    stopReading: 'Arrêter la lecture',
    toRadar: 'Aller au radar',
  },
  title: { name: 'Visiteurs de l’espace', start: 'Commencer' },
  tabs: { radar: 'Radar', library: 'Livres', play: 'Jeux', journal: 'Journal' },
  animals: {
    mouse: 'La souris',
    rabbit: 'Le lapin',
    fox: 'Le renard',
    tiger: 'Le tigre',
    bear: 'L’ours',
    elephant: 'L’éléphant',
    dino: 'Le dino',
    whale: 'La baleine',
  },
  when: {
    tomorrow: 'demain',
    monday: 'lundi',
    tuesday: 'mardi',
    wednesday: 'mercredi',
    thursday: 'jeudi',
    friday: 'vendredi',
    saturday: 'samedi',
    sunday: 'dimanche',
  },
  distance: {
    moons_one: '{{count, number}} Lune',
    moons_other: '{{count, number}} Lunes',
    moonsAway_one: 'À {{count, number}} Lune',
    moonsAway_other: 'À {{count, number}} Lunes',
    closer: 'Plus près que la Lune',
  },
  lost: {
    page: 'Oups, ce coin de l’espace est vide !',
    visitor: 'Ce visiteur est reparti. Voyons qui est là aujourd’hui !',
    chapter: 'Ce chapitre est encore fermé.',
  },
};
