import type { Translation } from '../../translation';
import type { visitor as english } from '../en/visitor';

export const visitor: Translation<typeof english> = {
  catch: {
    caught: 'Tu as attrapé un héros !',
    newChapter: 'Un nouveau chapitre pour {{hero}}',
    tomorrow: 'Nouvelle histoire demain',
    tomorrowNote: 'Tu as trouvé l’histoire du jour. Tu peux encore saluer tout le monde !',
    tomorrowPlusNote: 'Tu as trouvé l’histoire du jour de ce héros. Tu peux encore dire bonjour !',
    sayHello: 'Dire bonjour',
  },
  visitor: {
    size: {
      mouse: 'Le plus petit des visiteurs, c’est une souris !',
      rabbit: 'Plus grand qu’un visiteur souris, plus petit qu’un visiteur renard',
      fox: 'Plus grand qu’un visiteur lapin, plus petit qu’un visiteur tigre',
      tiger: 'Plus grand qu’un visiteur renard, plus petit qu’un visiteur ours',
      bear: 'Plus grand qu’un visiteur tigre, plus petit qu’un visiteur éléphant',
      elephant: 'Plus grand qu’un visiteur ours, plus petit qu’un visiteur dino',
      dino: 'Plus grand qu’un visiteur éléphant, plus petit qu’un visiteur baleine',
      whale: 'Le plus grand des visiteurs, c’est une baleine !',
    },
    oneMoon: 'Une Lune, c’est le trajet de la Terre à la Lune.',
    speed_one: '{{count, number}} fois la vitesse d’une voiture',
    speed_other: '{{count, number}} fois la vitesse d’une voiture',
    safe: {
      flyingPast: '{{name}} passe près de la Terre en toute sécurité.',
      wavingHello: '{{name}} fait coucou et passe en toute sécurité.',
      plentyOfRoom: '{{name}} a toute la place pour passer en sécurité.',
    },
    flownOn: '{{name}} a dépassé la Terre sans souci et continue autour du Soleil.',
    own: {
      children: '{{name}} a la longueur d’environ {{amount, number}} enfants couchés à la file.',
      buses: '{{name}} a la longueur d’environ {{amount, number}} bus.',
      fields: '{{name}} a la longueur d’environ {{amount, number}} terrains de foot.',
      hoursToMoon: '{{name}} irait de la Terre à la Lune en {{amount, number}} heures environ.',
      minutesRoundEarth: '{{name}} ferait le tour de la Terre en {{amount, number}} minutes environ.',
      lightSeconds: 'La lumière mettrait environ {{amount, number}} secondes pour atteindre {{name}}.',
    },
    circlesSun: '{{name}} tourne autour du Soleil, comme la Terre.',
    follow: 'Suivre',
    unfollow: 'Ne plus suivre',
  },
};
