import type { Translation } from '../../translation';
import type { day as english } from '../en/day';

export const day: Translation<typeof english> = {
  catch: {
    caught: 'Tu as attrapé un héros !',
    tomorrow: 'Nouvelle histoire demain',
    tomorrowNote: 'Tu as trouvé l’histoire du jour. Tu peux encore saluer tout le monde !',
    tomorrowPlusNote: 'Tu as trouvé l’histoire du jour de ce héros. Tu peux encore dire bonjour !',
    sayHello: 'Dire bonjour',
  },
  special: {
    first: {
      mouse: 'Ta première souris !',
      rabbit: 'Ton premier lapin !',
      fox: 'Ton premier renard !',
      tiger: 'Ton premier tigre !',
      bear: 'Ton premier ours !',
      elephant: 'Ton premier éléphant !',
      dino: 'Ton premier dino !',
      whale: 'Ta première baleine !',
    },
    oldFriend: 'Un vieil ami est de retour !',
    rare: 'Un géant très rare !',
    closerThanMoon: 'Plus près que la Lune !',
    biggest: 'Ton record de taille !',
    nearest: 'Jamais vu de si près !',
    fastest: 'Ton record de vitesse !',
    justSpotted: 'Tout juste découvert !',
  },
  gift: {
    brought: '{{name}} t’apporte un nouveau chapitre avec {{hero}}.',
    startsAtOne: 'Le livre commence au chapitre 1.',
    readFirst: 'Lis d’abord le chapitre {{index}}.',
  },
  report: {
    everyone: 'Tu as salué tout le monde !',
    handful: 'Que de nouveaux amis !',
    soFar: 'Ta journée',
    nobodyYet: 'Tout le monde dort encore. Touche un visiteur !',
    biggest: 'Le plus grand : {{name}}',
    nearest: 'Le plus proche : {{name}}',
    fastest: 'Le plus rapide : {{name}}',
    tonight: 'La Lune ce soir',
    moon: {
      new: 'Elle se cache ce soir. Elle revient bientôt !',
      evening: 'Un fin croissant. Cherche-le après le coucher du Soleil !',
      half: 'Une demi-lune. Tu la vois ?',
      nearlyFull: 'Presque pleine. Tu la vois ?',
      full: 'Toute ronde. Tu la vois ?',
      late: 'Un peu moins ronde. Elle se lève tard.',
      morningHalf: 'Une demi-lune. Cherche-la le matin !',
      morning: 'Un fin croissant. Il se lève juste avant le jour.',
    },
    close: 'Retour au ciel',
  },
};
