import type { Translation } from '../../translation';
import type { radar as english } from '../en/radar';

export const radar: Translation<typeof english> = {
  radar: {
    today_one: '{{count, number}} visiteur aujourd’hui',
    today_other: '{{count, number}} visiteurs aujourd’hui',
    visitors_one: '{{count, number}} visiteur',
    visitors_other: '{{count, number}} visiteurs',
    looking: 'On cherche des visiteurs',
    practice: 'Ciel d’essai',
    savedToday: 'd’aujourd’hui',
    savedYesterday: 'd’hier',
    savedOn: 'du {{date, dayAndMonth}}',
    comes: '{{animal}} arrive {{when}} !',
    zoomIn: 'Zoomer',
    zoomOut: 'Dézoomer',
    list: 'Visiteurs, du plus proche au plus lointain',
    followed: 'Tu suis ce visiteur',
    hasStory: 'A une nouvelle histoire',
  },
  guide: {
    visitors:
      'Chaque jour, de vrais rochers de l’espace passent tranquillement près de la Terre. Ici, ce sont des animaux !',
    spin: 'Fais tourner le ciel avec ton doigt. On compte les distances en Lunes.',
    tap: 'Touche un visiteur pour lui dire bonjour. S’il a un livre, il a une histoire pour toi !',
    skip: 'Passer',
    done: 'C’est parti !',
  },
};
